import {Canvas, FitBox, Picture, Skia, type SkPicture} from '@shopify/react-native-skia';
import {type ReactNode, useEffect, useImperativeHandle, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type SharedValue, useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {useLayoutSize} from '../../../src/hooks/useLayoutSize';
import {recordPicture} from '../../../src/renderer/recordPicture';
import type {ViewfinderProps} from '../../../src/services/Camera';
import {DeviceError} from '../../../src/services/DeviceError';
import {createTemporaryFile} from '../browserFileStorage';
import {deviceState, recordSystemCall} from '../deviceState';
import {FRAME_SIZE, readFrame} from './frameSource';
import {useFrameSource} from './useFrameSource';

const EMPTY_PICTURE = recordPicture(FRAME_SIZE, () => {});

function recordCameraFrame(
  frame: OffscreenCanvas,
  drawFrame: ViewfinderProps['drawFrame'],
): SkPicture {
  const image = Skia.Image.MakeImageFromNativeBuffer(frame);
  const picture = recordPicture(FRAME_SIZE, canvas =>
    drawFrame(canvas, {image, matrix: Skia.Matrix(), outputSize: FRAME_SIZE}),
  );
  image.dispose();
  return picture;
}

function replacePicture(picture: SharedValue<SkPicture>, nextPicture: SkPicture): void {
  const previousPicture = picture.get();
  picture.set(nextPicture);
  if (previousPicture !== EMPTY_PICTURE) {
    previousPicture.dispose();
  }
}

/** Draws each frame of the webcam, but a sample photo only when the zoom or `drawFrame` changes. */
export function PreviewViewfinder({ref, ...props}: ViewfinderProps): ReactNode {
  const {position, zoom, drawFrame} = props;
  const source = useFrameSource(props);
  const picture = useSharedValue(EMPTY_PICTURE);
  const [size, handleLayout] = useLayoutSize();
  const [zoomFactor, setZoomFactor] = useState(1);
  useAnimatedReaction(
    () => zoom.get(),
    current => setZoomFactor(current),
    [zoom],
  );

  useEffect(() => {
    let animationFrameId = 0;
    function showFrame(): void {
      if (source) {
        replacePicture(
          picture,
          recordCameraFrame(readFrame(source, position, zoomFactor), drawFrame),
        );
      }
      if (source instanceof HTMLVideoElement) {
        animationFrameId = requestAnimationFrame(showFrame);
      }
    }
    showFrame();
    return () => cancelAnimationFrame(animationFrameId);
  }, [source, position, zoomFactor, drawFrame, picture]);

  useEffect(() => () => replacePicture(picture, EMPTY_PICTURE), [picture]);

  useImperativeHandle(ref, () => ({
    async capturePhoto({isFlashOn}) {
      const {cameraMode} = deviceState.getState();
      if (!source || cameraMode === 'capture fails') {
        throw new DeviceError('capture_failed', `no photo in cameraMode ${cameraMode}`);
      }
      recordSystemCall(`capture with flash ${isFlashOn ? 'on' : 'off'}`);
      const frame = readFrame(source, position, zoomFactor);
      const blob = await frame.convertToBlob({type: 'image/jpeg', quality: 1});
      return {uri: createTemporaryFile(blob), ...FRAME_SIZE, byteCount: blob.size};
    },
    focusAtPoint: ({x, y}) => recordSystemCall(`focus at ${Math.round(x)}, ${Math.round(y)}`),
  }));

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && (
        <Canvas style={size}>
          <FitBox src={{x: 0, y: 0, ...FRAME_SIZE}} dst={{x: 0, y: 0, ...size}} fit="cover">
            <Picture picture={picture} />
          </FitBox>
        </Canvas>
      )}
    </View>
  );
}
