import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {OverlayLabel} from '../../../components/OverlayLabel';
import type {Rect} from '../../../project/geometry';
import {SPACING} from '../../../theme/layout';

interface CanvasLabelProps {
  isComparing: SharedValue<boolean>;
  comparedName: string;
  isApproximate: boolean;
  unzoomedRect: Rect;
}

/** Names the picture whenever the canvas does not show what Save would write. */
export function CanvasLabel({
  isComparing,
  comparedName,
  isApproximate,
  unzoomedRect,
}: CanvasLabelProps): ReactNode {
  const position = {left: unzoomedRect.x + SPACING.sm, top: unzoomedRect.y + SPACING.sm};
  const comparedStyle = useAnimatedStyle(() => ({display: isComparing.get() ? 'flex' : 'none'}));
  const approximateStyle = useAnimatedStyle(() => ({display: isComparing.get() ? 'none' : 'flex'}));
  return (
    <>
      <Animated.View style={[styles.label, position, comparedStyle]}>
        <OverlayLabel>{comparedName}</OverlayLabel>
      </Animated.View>
      {isApproximate && (
        <Animated.View style={[styles.label, position, approximateStyle]}>
          <OverlayLabel icon="eye-outline">Approximate preview</OverlayLabel>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', pointerEvents: 'none'},
});
