import {Canvas, Picture, type SkCanvas, Skia, StrokeCap} from '@shopify/react-native-skia';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {LiveText} from '../../../components/LiveText';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {roundOffError} from '../../../project/cropBox';
import {straightenCrop} from '../../../project/cropEditing';
import {type Crop, MAX_STRAIGHTEN_DEGREES} from '../../../project/cropParams';
import {clamp, type Size} from '../../../project/geometry';
import {useAppContext} from '../../../providers/AppContextProvider';
import {useTheme} from '../../../providers/ThemeProvider';
import {recordPicture} from '../../../renderer/recordPicture';
import {formatDegrees} from '../../../text/cropText';
import {SIZE, SPACING} from '../../../theme/layout';
import {MOTION} from '../../../theme/motion';
import type {LiveCrop} from './useLiveCrop';

const POINTS_PER_DEGREE = 10;
/** The finger travels this far on each side of 0° before the angle changes. */
const DETENT_POINTS = 6;
const ACCESSIBILITY_STEP_DEGREES = 0.5;
const MAJOR_TICK_DEGREES = 5;
const SCALE_HEIGHT = 26;

interface StraightenDialProps {
  crop: Crop;
  imageSize: Size;
  liveCrop: LiveCrop;
  onChange: (crop: Crop) => void;
}

/** Returns the angle, in tenths of a degree, after the scale is dragged by `translationX`. */
function computeDraggedDegrees(startDegrees: number, translationX: number): number {
  'worklet';
  const offset =
    startDegrees * POINTS_PER_DEGREE + Math.sign(startDegrees) * DETENT_POINTS - translationX;
  const magnitude = clamp(
    (Math.abs(offset) - DETENT_POINTS) / POINTS_PER_DEGREE,
    0,
    MAX_STRAIGHTEN_DEGREES,
  );
  return roundOffError((Math.sign(offset) * Math.round(magnitude * 10)) / 10);
}

/** Draws a tick for each degree, with `degrees` at the centre. The ticks fade towards both ends. */
function drawTicks(canvas: SkCanvas, degrees: number, width: number, color: string): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(1.5);
  paint.setStrokeCap(StrokeCap.Round);
  for (let tick = -MAX_STRAIGHTEN_DEGREES; tick <= MAX_STRAIGHTEN_DEGREES; tick++) {
    const x = width / 2 + (tick - degrees) * POINTS_PER_DEGREE;
    const isMajor = tick % MAJOR_TICK_DEGREES === 0;
    const halfLength = isMajor ? 7 : 4;
    const opacity = isMajor ? 0.55 : 0.35;
    const fade = clamp(Math.min(x, width - x) / (width / 4), 0, 1);
    paint.setAlphaf(fade * (tick === 0 ? 1 : opacity));
    canvas.drawLine(x, SCALE_HEIGHT / 2 - halfLength, x, SCALE_HEIGHT / 2 + halfLength, paint);
  }
  paint.dispose();
}

/** A scale that slides under a fixed needle. A double tap returns it to 0°. */
export function StraightenDial({
  crop,
  imageSize,
  liveCrop: {crop: liveCrop, fineGridOpacity},
  onChange,
}: StraightenDialProps): ReactNode {
  const {palette} = useTheme();
  const {playEffect} = useAppContext().services.haptics;
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 1;
  const tickColor = palette.textPrimary;
  const degrees = useDerivedValue(() => liveCrop.get().straightenDegrees);
  const degreesText = useDerivedValue(() => formatDegrees(degrees.get()));
  const picture = useDerivedValue(() => {
    const centerDegrees = degrees.get();
    return recordPicture({width, height: SCALE_HEIGHT}, canvas =>
      drawTicks(canvas, centerDegrees, width, tickColor),
    );
  });

  function commitDegrees(nextDegrees: number): void {
    const limited = clamp(nextDegrees, -MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES);
    onChange(straightenCrop(crop, roundOffError(limited), imageSize));
  }

  const startCrop = useSharedValue(crop);
  const pan = usePanGesture({
    testID: 'straighten-pan',
    activeOffsetX: [-2, 2],
    onActivate: () => {
      startCrop.set(liveCrop.get());
      fineGridOpacity.set(withTiming(1, {duration: MOTION.pressDurationMs}));
    },
    onUpdate: ({translationX}) => {
      const previousDegrees = liveCrop.get().straightenDegrees;
      const nextDegrees = computeDraggedDegrees(startCrop.get().straightenDegrees, translationX);
      if (previousDegrees !== 0 && Math.sign(nextDegrees) !== Math.sign(previousDegrees)) {
        scheduleOnRN(playEffect, 'selection');
      }
      liveCrop.set(straightenCrop(startCrop.get(), nextDegrees, imageSize));
    },
    onDeactivate: () => {
      fineGridOpacity.set(withTiming(0, {duration: MOTION.crossFadeDurationMs}));
      scheduleOnRN(onChange, liveCrop.get());
    },
  });
  const doubleTap = useTapGesture({
    testID: 'straighten-double-tap',
    numberOfTaps: 2,
    onActivate: () => scheduleOnRN(commitDegrees, 0),
  });
  const gesture = useExclusiveGestures(pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Straighten"
        aria-valuetext={formatDegrees(crop.straightenDegrees)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          commitDegrees(crop.straightenDegrees + direction * ACCESSIBILITY_STEP_DEGREES);
        }}
        onLayout={handleLayout}
        style={styles.dial}
      >
        <LiveText
          text={degreesText}
          variant="captionStrong"
          color="accent"
          style={styles.degrees}
        />
        <View style={styles.scale}>
          <Canvas style={StyleSheet.absoluteFill}>
            <Picture picture={picture} />
          </Canvas>
          <View style={[styles.needle, {backgroundColor: palette.accent}]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: {flex: 1, minHeight: SIZE.touchTarget, paddingTop: SPACING.xs},
  degrees: {width: '100%'},
  scale: {height: SCALE_HEIGHT, alignItems: 'center', pointerEvents: 'none'},
  needle: {width: 2, height: SCALE_HEIGHT, borderRadius: 1},
});
