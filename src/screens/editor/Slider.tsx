import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {clamp} from '../../project/geometry';
import type {LocalEdit} from '../../project/op';
import {useAppContext} from '../../providers/AppContextProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {RADIUS, SIZE} from '../../theme/layout';
import type {EditSession} from './useEditSession';

const MAX_VALUE = 100;
const ZERO_SNAP_DISTANCE = 3;
const ACCESSIBILITY_STEP = 10;
const DOUBLE_TAP_INTERVAL_MS = 350;
const THUMB_SIZE = 26;
const TICK_COUNT = 21;

export interface SliderProps {
  session: EditSession;
  label: string;
  /** With -100, the slider has ticks and fills from its centre. */
  minValue: -100 | 0;
  /** The value after a double tap. */
  defaultValue: number;
  value: number;
  liveValue: DerivedValue<number>;
  /** A worklet that makes `liveValue` follow the finger. */
  onPreview: (value: number) => void;
  createEdit: (value: number) => LocalEdit;
}

/** A drag moves the thumb, and so does a tap beside it. */
export function Slider({
  session,
  label,
  minValue,
  defaultValue,
  value,
  liveValue,
  onPreview,
  createEdit,
}: SliderProps): ReactNode {
  const {palette} = useTheme();
  const {playEffect} = useAppContext().services.haptics;
  const [size, handleLayout] = useLayoutSize();
  const pointsPerStep = size ? (size.width - THUMB_SIZE) / (MAX_VALUE - minValue) : 0;
  const touchedValue = useSharedValue(value);
  const previousTapAtMs = useSharedValue(0);
  /** The value that the previous tap committed, or null when it did not move the thumb. */
  const previousTapValue = useSharedValue<number | null>(null);

  function commitValue(nextValue: number): void {
    session.commitEdit(createEdit(nextValue));
  }

  /** A double tap is one op, so the reset replaces what its first tap committed. */
  function commitReset(firstTapValue: number | null): void {
    if (firstTapValue === null) {
      commitValue(defaultValue);
    } else {
      session.replaceEdit(createEdit(firstTapValue), createEdit(defaultValue));
    }
  }

  const getValueAt = (x: number): number => {
    'worklet';
    return clamp(minValue + (x - THUMB_SIZE / 2) / pointsPerStep, minValue, MAX_VALUE);
  };
  const previewAt = (x: number): void => {
    'worklet';
    const exactValue = getValueAt(x);
    const nextValue = Math.abs(exactValue) <= ZERO_SNAP_DISTANCE ? 0 : Math.round(exactValue);
    if (nextValue === 0 && touchedValue.get() !== 0) {
      scheduleOnRN(playEffect, 'selection');
    }
    touchedValue.set(nextValue);
    onPreview(nextValue);
  };

  const pan = usePanGesture({
    testID: `${label}-pan`,
    activeOffsetX: [-4, 4],
    onUpdate: ({x}) => previewAt(x),
    onActivate: ({x}) => previewAt(x),
    onDeactivate: () => scheduleOnRN(commitValue, touchedValue.get()),
  });
  // A separate double-tap gesture would delay each tap, until the slider may show another value.
  const tap = useTapGesture({
    testID: `${label}-tap`,
    onActivate: ({x}) => {
      const nowMs = Date.now();
      const isDoubleTap = nowMs - previousTapAtMs.get() < DOUBLE_TAP_INTERVAL_MS;
      const firstTapValue = previousTapValue.get();
      previousTapAtMs.set(nowMs);
      previousTapValue.set(null);
      if (isDoubleTap) {
        onPreview(defaultValue);
        scheduleOnRN(commitReset, firstTapValue);
      } else if (Math.abs(getValueAt(x) - liveValue.get()) * pointsPerStep > THUMB_SIZE / 2) {
        previewAt(x);
        previousTapValue.set(touchedValue.get());
        scheduleOnRN(commitValue, touchedValue.get());
      }
    },
  });
  const gesture = useExclusiveGestures(pan, tap);

  const fillStyle = useAnimatedStyle(() => ({
    left: THUMB_SIZE / 2 + (Math.min(liveValue.get(), 0) - minValue) * pointsPerStep,
    width: Math.abs(liveValue.get()) * pointsPerStep,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (liveValue.get() - minValue) * pointsPerStep}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps role="slider" to no trait, so VoiceOver could not adjust it by swiping.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minValue}
        aria-valuemax={MAX_VALUE}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) => {
          const step =
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          commitValue(clamp(value + step, minValue, MAX_VALUE));
        }}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={[styles.track, {backgroundColor: palette.track}]}>
          {minValue < 0 &&
            Array.from({length: TICK_COUNT}, (_value, index) => (
              <View key={index} style={[styles.tick, {backgroundColor: palette.track}]} />
            ))}
        </View>
        <Animated.View style={[styles.fill, {backgroundColor: palette.accent}, fillStyle]} />
        {minValue < 0 && <View style={[styles.zeroMark, {backgroundColor: palette.textPrimary}]} />}
        {size && (
          <Animated.View
            style={[styles.thumb, {backgroundColor: palette.overlayText}, thumbStyle]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {height: SIZE.touchTarget, justifyContent: 'center'},
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
  tick: {width: 1, height: 12},
  zeroMark: {position: 'absolute', alignSelf: 'center', width: 2, height: 22, borderRadius: 1},
  fill: {position: 'absolute', height: 4, borderRadius: RADIUS.pill},
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
  },
});
