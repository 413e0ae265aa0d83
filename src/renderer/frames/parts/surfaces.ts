import {BlendMode, type SkCanvas, Skia, type SkImage} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createTextureFill} from '../../drawing/fills';
import {drawShape, type Shape} from '../../drawing/shapes';

const SHADING_BAND_COUNT = 24;

/** Lightens and darkens `shape` by the texture's difference from middle grey. */
export function drawTexture(
  canvas: SkCanvas,
  shape: Shape,
  texture: SkImage,
  opacity: number,
): void {
  drawShape(canvas, shape, {
    fill: createTextureFill(texture),
    blendMode: BlendMode.HardLight,
    opacity,
  });
}

/**
 * Fills `rect` with a vertical gradient between two similar colours. It draws opaque bands, which
 * a CPU surface fills over a hundred times faster than a gradient shader.
 */
export function drawShading(
  canvas: SkCanvas,
  rect: Rect,
  topColor: string,
  bottomColor: string,
): void {
  const top = Skia.Color(topColor);
  const bottom = Skia.Color(bottomColor);
  const height = rect.height / SHADING_BAND_COUNT;
  for (let index = 0; index < SHADING_BAND_COUNT; index++) {
    const fraction = index / (SHADING_BAND_COUNT - 1);
    const color = top.map(
      (value, channel) => value + ((bottom[channel] ?? value) - value) * fraction,
    );
    drawShape(
      canvas,
      {...rect, y: rect.y + index * height, height},
      {fill: paint => paint.setColor(color), isAliased: true},
    );
  }
}
