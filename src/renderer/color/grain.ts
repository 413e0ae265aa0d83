import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';
import type {Rect} from '../../project/geometry';
import {runInDisposalScope} from '../drawing/disposalScope';
import {generateImage, rasterizeImage} from '../drawing/images';
import {createRandom} from '../drawing/random';

/** Along the photo's short edge, whatever its pixel size. */
const PHOTO_CELL_COUNT = 900;
const TILE_CELL_COUNT = 256;
/** The tile is interpolated once, because linear sampling triples the cost on a CPU surface. */
const TEXELS_PER_CELL = 3;
const TILE_EDGE_TEXELS = TILE_CELL_COUNT * TEXELS_PER_CELL;
/** Standard deviations, for values from 0 to 1: of the tile, and of middle grey at grain 100. */
const TILE_DEVIATION = 0.144;
const MAX_DEVIATION = 0.07;
/** Weaker grain changes no 8-bit value. */
const MIN_DEVIATION = 0.0005;

/** Returns seamless grey noise around middle grey. It is the same in every project. */
export function createGrainTile(): SkImage {
  const getRandom = createRandom(1);
  return runInDisposalScope(track => {
    const cells = track(
      generateImage({width: TILE_CELL_COUNT, height: TILE_CELL_COUNT}, () => {
        const level = getRandom(0, 128) + getRandom(0, 128);
        return [level, level, level, 255];
      }),
    );
    const {Repeat} = TileMode;
    const paint = track(Skia.Paint());
    paint.setShader(
      track(cells.makeShaderOptions(Repeat, Repeat, FilterMode.Linear, MipmapMode.None)),
    );
    return rasterizeImage(TILE_EDGE_TEXELS, canvas => {
      canvas.scale(TEXELS_PER_CELL, TEXELS_PER_CELL);
      canvas.drawPaint(paint);
    });
  });
}

/** `photoRect` is in pixels, and `grain` from 0 to 100. The overlay mode spares black and white. */
export function drawGrain(canvas: SkCanvas, tile: SkImage, photoRect: Rect, grain: number): void {
  'worklet';
  const cellPx = Math.min(photoRect.width, photoRect.height) / PHOTO_CELL_COUNT;
  const texelPx = cellPx / TEXELS_PER_CELL;
  // Cells that share a pixel average out, as they do when an export is downscaled.
  const deviation = (grain / 100) * MAX_DEVIATION * Math.min(cellPx, 1);
  if (deviation < MIN_DEVIATION) {
    return;
  }
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Overlay);
  paint.setAlphaf(deviation / TILE_DEVIATION);
  canvas.save();
  canvas.clipRect(photoRect, ClipOp.Intersect, false);
  canvas.translate(photoRect.x, photoRect.y);
  canvas.scale(texelPx, texelPx);
  // On a CPU surface, separate tiles cost about a tenth less than a repeating shader.
  for (let y = 0; y * texelPx < photoRect.height; y += TILE_EDGE_TEXELS) {
    for (let x = 0; x * texelPx < photoRect.width; x += TILE_EDGE_TEXELS) {
      canvas.drawImageOptions(tile, x, y, FilterMode.Nearest, MipmapMode.None, paint);
    }
  }
  canvas.restore();
  paint.dispose();
}
