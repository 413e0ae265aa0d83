import type {BlendMode, SkCanvas} from '@shopify/react-native-skia';
import type {Rect, Size} from '../../../project/geometry';
import {runInDisposalScope} from '../../drawing/disposalScope';
import {createImageFill} from '../../drawing/fills';
import {generateImage, type Rgba} from '../../drawing/images';
import {drawShape} from '../../drawing/shapes';

interface LightField {
  rect: Rect;
  /** The number of samples along each axis. */
  resolution: Size;
  blendMode?: BlendMode;
  /** `u` and `v` run from 0 to 1 across the width and the height. */
  getColor(u: number, v: number): Rgba;
}

/** Draws soft light as one stretched image, which is faster than stacked gradients. */
export function drawLightField(
  canvas: SkCanvas,
  {rect, resolution, blendMode, getColor}: LightField,
): void {
  runInDisposalScope(track => {
    const image = track(
      generateImage(resolution, (x, y) =>
        getColor(x / (resolution.width - 1), y / (resolution.height - 1)),
      ),
    );
    drawShape(canvas, rect, {fill: createImageFill(image, rect), blendMode});
  });
}
