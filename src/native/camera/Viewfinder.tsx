import {
  type ReactNode,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {stat} from 'react-native-fs';
import {type CameraPhotoOutput, usePhotoOutput} from 'react-native-vision-camera';
import {
  SkiaCamera,
  type SkiaCameraProps,
  type SkiaCameraRef,
} from 'react-native-vision-camera-skia';
import type {ViewfinderProps} from '../../services/Camera';
import {DeviceError} from '../../services/DeviceError';
import type {SourcePhoto} from '../../services/imaging';
import type {Logger} from '../../services/system';
import {throwWriteError, toFileUri} from '../files';
import {renderFrame} from './renderFrame';

async function capturePhoto(output: CameraPhotoOutput, isFlashOn: boolean): Promise<SourcePhoto> {
  try {
    const {filePath} = await output.capturePhotoToFile({flashMode: isFlashOn ? 'on' : 'off'}, {});
    const {width, height} = output.currentResolution ?? {width: 0, height: 0};
    return {uri: toFileUri(filePath), width, height, byteCount: (await stat(filePath)).size};
  } catch (error) {
    return throwWriteError(new DeviceError('capture_failed', `cannot capture a photo: ${error}`));
  }
}

/**
 * True for a focus request that a later one cancelled or that timed out, and for a zoom request
 * that preceded the camera's start. The session is unaffected. The library's errors have no code.
 */
function isAbortedRequest(error: Error): boolean {
  return /OperationCanceledException|metering operation has (been canceled|timeouted)/.test(
    error.message,
  );
}

/** Frames have the photo's aspect ratio through the Skia package's patch in `patches/`. */
export function Viewfinder({
  ref,
  position,
  isActive,
  zoom,
  drawFrame,
  onRunningChange,
  onError,
  logger,
}: ViewfinderProps & {logger: Logger}): ReactNode {
  const skiaCameraRef = useRef<SkiaCameraRef>(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg', quality: 1});
  const outputs = useMemo(() => [photoOutput], [photoOutput]);
  const [isStarted, setIsStarted] = useState(false);
  // The session continues during a lens switch, so only `onConfigured` reports its end.
  const [configuredPosition, setConfiguredPosition] = useState<typeof position | null>(null);
  const isRunning = isStarted && configuredPosition === position;
  useEffect(() => onRunningChange(isRunning), [isRunning, onRunningChange]);

  useImperativeHandle(ref, () => ({
    capturePhoto: ({isFlashOn}) => capturePhoto(photoOutput, isFlashOn),
    focusAtPoint(point) {
      skiaCameraRef.current?.focusTo(point).catch((error: Error) => {
        if (!isAbortedRequest(error)) {
          logger.logError(error);
        }
      });
    },
  }));

  const handleFrame = useCallback<SkiaCameraProps['onFrame']>(
    (frame, render) => {
      'worklet';
      renderFrame(frame, render, drawFrame);
    },
    [drawFrame],
  );

  // `SkiaCamera` is memoized. Each of its renders replaces the frame callback, which drops frames.
  const listeners = useMemo(
    () => ({
      onConfigured: () => setConfiguredPosition(position),
      onStarted: () => setIsStarted(true),
      onStopped: () => setIsStarted(false),
      onInterruptionStarted: () => setIsStarted(false),
      onInterruptionEnded: () => setIsStarted(isActive),
      onError(error: Error) {
        if (!isAbortedRequest(error)) {
          onError(error);
        }
      },
    }),
    [position, isActive, onError],
  );

  return (
    <SkiaCamera
      ref={skiaCameraRef}
      device={position}
      isActive={isActive}
      zoom={zoom}
      outputs={outputs}
      // The interface is locked to portrait, but a photo follows the way the phone is held.
      orientationSource="device"
      // Without this, iOS delivers frames as large as the photo, and each is copied to the CPU.
      enablePreviewSizedOutputBuffers
      onFrame={handleFrame}
      {...listeners}
      style={StyleSheet.absoluteFill}
    />
  );
}
