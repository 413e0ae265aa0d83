import {type BlendMode, FilterMode, type SkCanvas} from '@shopify/react-native-skia';
import type {Rect, Size} from '../../../project/geometry';
import {runInDisposalScope} from '../../drawing/disposalScope';
import {createImageFill} from '../../drawing/fills';
import {generateImage, rasterizeImage, type Rgba} from '../../drawing/images';
import {drawShape} from '../../drawing/shapes';

/** At this size, adjacent pixels of a field differ too little for nearest sampling to show steps. */
const INTERPOLATED_EDGE_PX = 512;

interface LightField {
  rect: Rect;
  /** The number of samples along each axis. */
  resolution: Size;
  blendMode?: BlendMode;
  /** `u` and `v` run from 0 to 1 across the width and the height. */
  getColor(u: number, v: number): Rgba;
}

/**
 * Draws soft light as one stretched image, which is faster than stacked gradients. The samples are
 * interpolated here, because linear sampling at export size costs three times as much as nearest.
 */
export function drawLightField(
  canvas: SkCanvas,
  {rect, resolution, blendMode, getColor}: LightField,
): void {
  runInDisposalScope(track => {
    const samples = track(
      generateImage(resolution, (x, y) =>
        getColor(x / (resolution.width - 1), y / (resolution.height - 1)),
      ),
    );
    const square = {x: 0, y: 0, width: INTERPOLATED_EDGE_PX, height: INTERPOLATED_EDGE_PX};
    const image = track(
      rasterizeImage(INTERPOLATED_EDGE_PX, imageCanvas =>
        drawShape(imageCanvas, square, {fill: createImageFill(samples, square)}),
      ),
    );
    drawShape(canvas, rect, {fill: createImageFill(image, rect, FilterMode.Nearest), blendMode});
  });
}
