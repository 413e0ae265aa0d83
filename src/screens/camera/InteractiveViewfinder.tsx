import {type ReactNode, type RefObject, useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {EditPreset} from '../../project/editPreset';
import {clamp, type Point} from '../../project/geometry';
import {useAppContext} from '../../providers/AppContextProvider';
import {createCameraOverlay, drawCameraOverlay} from '../../renderer/cameraOverlay';
import {drawCameraFrame} from '../../renderer/drawCameraFrame';
import type {CameraDevice, ViewfinderHandle, ViewfinderProps} from '../../services/Camera';
import {FocusMark} from './FocusMark';
import {ZoomButtons} from './ZoomButtons';

/** A phone may offer a digital zoom of over 100, which leaves too few pixels for a photo. */
const MAX_ZOOM = 8;
const MAX_TAP_DISTANCE = 12;
const FOCUS_ACTIONS = [{name: 'activate', label: 'Focus on the middle'}];

interface InteractiveViewfinderProps extends Pick<
  ViewfinderProps,
  'isActive' | 'onRunningChange' | 'onError'
> {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  device: CameraDevice;
  preset: EditPreset;
}

/** The camera's frames in the preset's edits, with tap to focus and pinch to zoom. */
export function InteractiveViewfinder({
  viewfinderRef,
  device,
  preset,
  isActive,
  onRunningChange,
  onError,
}: InteractiveViewfinderProps): ReactNode {
  const {services, renderResources} = useAppContext();
  const {aesthetics, colorResources} = renderResources;
  const [size, handleLayout] = useLayoutSize();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  // A device starts with the current value, which must lie in that device's range.
  const zoom = {back: useSharedValue(1), front: useSharedValue(1)}[device.position];
  const maxZoom = Math.min(device.maxZoom, MAX_ZOOM);

  // Android returns to a zoom of 1 whenever the camera restarts.
  useEffect(() => {
    if (isActive) {
      zoom.set(1);
    }
  }, [isActive, zoom]);

  const overlay = useMemo(
    () => createCameraOverlay(preset, renderResources),
    [preset, renderResources],
  );
  const drawFrame = useCallback<ViewfinderProps['drawFrame']>(
    (canvas, frame) => {
      'worklet';
      drawCameraFrame(canvas, frame, preset, {aesthetics, colorResources});
      drawCameraOverlay(canvas, overlay, frame.outputSize);
    },
    [preset, overlay, aesthetics, colorResources],
  );

  function focusAtPoint(point: Point): void {
    viewfinderRef.current?.focusAtPoint(point);
    setFocusPoint(point);
  }

  const pinch = usePinchGesture({
    testID: 'viewfinder-pinch',
    onUpdate: event => zoom.set(clamp(zoom.get() * event.scaleChange, 1, maxZoom)),
  });
  const tap = useTapGesture({
    testID: 'viewfinder-tap',
    enabled: device.canFocus,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => scheduleOnRN(focusAtPoint, {x, y}),
  });
  const gesture = useCompetingGestures(pinch, tap);

  return (
    <>
      <services.camera.Viewfinder
        ref={viewfinderRef}
        position={device.position}
        isActive={isActive}
        zoom={zoom}
        drawFrame={drawFrame}
        onRunningChange={onRunningChange}
        onError={onError}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Viewfinder, ${device.position} camera`}
          accessibilityActions={device.canFocus ? FOCUS_ACTIONS : []}
          onAccessibilityAction={() =>
            size && focusAtPoint({x: size.width / 2, y: size.height / 2})
          }
          onLayout={handleLayout}
          style={styles.touchArea}
        />
      </GestureDetector>
      {focusPoint && <FocusMark point={focusPoint} onExpired={() => setFocusPoint(null)} />}
      {maxZoom > 1 && <ZoomButtons key={device.position} zoom={zoom} maxZoom={maxZoom} />}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: {flex: 1},
});
