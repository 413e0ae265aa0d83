import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {Rect} from '../../../project/geometry';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS, SPACING} from '../../../theme/layout';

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
        <AppText variant="footnote" color="overlayText" {...SINGLE_LINE}>
          {comparedName}
        </AppText>
      </Animated.View>
      {isApproximate && (
        <Animated.View style={[styles.label, position, approximateStyle]}>
          <Icon name="eye-outline" size={14} color="overlayText" />
          <AppText variant="footnote" color="overlayText" {...SINGLE_LINE}>
            Approximate preview
          </AppText>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
    pointerEvents: 'none',
  },
});
