import type {ReactNode} from 'react';
import type {DimensionValue} from 'react-native';
import {RADIUS} from '../theme/layout';
import {TEXT_STYLES, type TextVariant} from '../theme/typography';
import {Pulse} from './Pulse';

const BAR_TO_FONT_SIZE_RATIO = 0.8;

interface TextSkeletonProps {
  variant: TextVariant;
  width: DimensionValue;
}

/** A loading bar that takes the height of one line of `variant`. */
export function TextSkeleton({variant, width}: TextSkeletonProps): ReactNode {
  const {fontSize, lineHeight} = TEXT_STYLES[variant];
  const height = fontSize * BAR_TO_FONT_SIZE_RATIO;
  const marginVertical = (lineHeight - height) / 2;
  return <Pulse style={{width, height, marginVertical, borderRadius: RADIUS.pill}} />;
}
