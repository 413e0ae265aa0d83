import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type {Point} from '../../project/geometry';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/layout';
import {MOTION} from '../../theme/motion';

const MARK_EDGE = 68;
const INITIAL_SCALE = 1.4;
/** The camera returns to continuous autofocus after the same time. */
const DISPLAY_DURATION_MS = 5_000;

interface FocusMarkProps {
  point: Point;
  onExpired: () => void;
}

export function FocusMark({point, onExpired}: FocusMarkProps): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  const handleExpired = useEffectEvent(onExpired);

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(INITIAL_SCALE, {duration: 0}),
        withTiming(1, {duration: MOTION.cardDurationMs}),
      ),
    );
    const timer = setTimeout(() => handleExpired(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [point, scale]);

  const position = {left: point.x - MARK_EDGE / 2, top: point.y - MARK_EDGE / 2};
  return (
    <Animated.View testID="focus-mark" style={[styles.mark, position, animatedStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const OUTLINE = `0 0 3px ${FIXED_COLORS.scrim}`;

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_EDGE,
    height: MARK_EDGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: FIXED_COLORS.overlayText,
    boxShadow: `${OUTLINE}, inset ${OUTLINE}`,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayText,
    boxShadow: OUTLINE,
  },
});
