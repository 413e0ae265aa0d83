import {type ReactNode, useEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import {MOTION} from '../theme/motion';

const MIN_OPACITY = 0.45;

interface PulseProps {
  color?: ColorName;
  style: StyleProp<ViewStyle>;
}

/** A block of colour that fades in and out. With its default colour it is a loading skeleton. */
export function Pulse({color = 'tileSurface', style}: PulseProps): ReactNode {
  const {palette} = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, {duration: MOTION.pulseDurationMs}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[style, {backgroundColor: palette[color]}, animatedStyle]} />;
}
