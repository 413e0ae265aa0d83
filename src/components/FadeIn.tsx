import {type ReactNode, useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {MOTION} from '../theme/motion';

const RISE_DISTANCE = 14;

interface FadeInProps extends ViewProps {
  /** Delays the entrance, so that the items of a list enter one after another. */
  staggerIndex?: number;
}

/** The card entrance: its children fade in and rise when it mounts. */
export function FadeIn({staggerIndex = 0, style, ...viewProps}: FadeInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    const delayMs = staggerIndex * MOTION.cardStaggerMs;
    progress.set(withDelay(delayMs, withTiming(1, {duration: MOTION.cardDurationMs})));
  }, [progress, staggerIndex]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
