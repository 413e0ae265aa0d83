import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {FIXED_COLORS} from '../theme/colors';
import {DISABLED_OPACITY, SIZE} from '../theme/layout';
import {MOTION} from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.82;

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  /** False for a control that has colours of its own for its disabled state. */
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button of at least 44 × 44 pt that shrinks while it is pressed. */
export function PressableScale({
  isDimmedWhenDisabled = true,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const guardedPress = useGuardedPress(pressableProps['aria-label'], onPress);
  const pressProgress = useSharedValue(0);
  const isDimmed = isDimmedWhenDisabled && pressableProps.disabled && !pressableProps['aria-busy'];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{scale: interpolate(pressProgress.get(), [0, 1], [1, MOTION.pressScale])}],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[styles.touchTarget, style, animatedStyle]}
      onPress={guardedPress.onPress}
      onPressIn={event => {
        guardedPress.onPressIn(event);
        pressProgress.set(withTiming(1, {duration: MOTION.pressDurationMs}));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withTiming(0, {duration: MOTION.pressDurationMs}));
        onPressOut?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    // On Android, a touch on a view with no background also reaches a gesture detector behind it.
    backgroundColor: FIXED_COLORS.overlayTransparent,
  },
});
