import {MipmapMode, type SkCanvas} from '@shopify/react-native-skia';
import type {AestheticId} from '../../catalog/aiEditIds';
import type {CameraFrame} from '../../services/Camera';
import type {AestheticResources} from './aestheticResources';
import {drawTransformedAesthetic} from './drawAesthetic';

/** Larger seeds would exceed the precision of the shader's noise. */
const GRAIN_SEED_COUNT = 100;

/** Draws a viewfinder frame upright. Each call uses a new `grainSeed`, which animates the grain. */
export function drawCameraFrame(
  canvas: SkCanvas,
  {image, matrix, outputSize}: CameraFrame,
  aestheticId: AestheticId | undefined,
  resources: AestheticResources,
): void {
  'worklet';
  if (aestheticId) {
    const source = {image, matrix, mipmapMode: MipmapMode.None};
    const grainSeed = Math.floor(Math.random() * GRAIN_SEED_COUNT);
    drawTransformedAesthetic(canvas, source, outputSize, aestheticId, resources, grainSeed);
  } else {
    canvas.save();
    canvas.concat(matrix);
    canvas.drawImage(image, 0, 0);
    canvas.restore();
  }
}
