import type {Frame} from 'react-native-vision-camera';
import type {SkiaOnFrameState} from 'react-native-vision-camera-skia';
import type {ViewfinderProps} from '../../services/Camera';

/** Calls `drawFrame` with an upright canvas, and then releases `frame` to the camera. */
export function renderFrame(
  frame: Frame,
  render: (onDraw: (state: SkiaOnFrameState) => void) => void,
  drawFrame: ViewfinderProps['drawFrame'],
): void {
  'worklet';
  const {width, height, orientation} = frame;
  const isSideways = orientation === 'left' || orientation === 'right';
  const outputSize = isSideways ? {width: height, height: width} : {width, height};
  render(({canvas, frameTexture}) => {
    // The library has saved the canvas and turned it to the sensor's orientation, which would also
    // turn an aesthetic's lighting. That transform is moved from the canvas to the image.
    const matrix = canvas.getTotalMatrix();
    canvas.restore();
    canvas.save();
    drawFrame(canvas, {image: frameTexture, matrix, outputSize});
    matrix.dispose();
  });
  frame.dispose();
}
