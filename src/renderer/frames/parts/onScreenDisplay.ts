import type {SkCanvas} from '@shopify/react-native-skia';
import type {GetRandom} from '../../drawing/random';
import {drawShapes, type Shape} from '../../drawing/shapes';
import {drawText, type TextStyle} from '../../drawing/text';

const DISPLAY_COLOR = '#FAFAF5';
/** Keeps the white display legible on a white photo. */
const OUTLINE_COLOR = '#1010148C';
const OUTLINE_STROKE_WIDTH = 7;

export function drawDisplayText(
  canvas: SkCanvas,
  text: string,
  style: Omit<TextStyle, 'fill'>,
): void {
  drawText(canvas, text, {...style, fill: OUTLINE_COLOR, strokeWidth: OUTLINE_STROKE_WIDTH});
  drawText(canvas, text, {...style, fill: DISPLAY_COLOR});
}

/** Fills the shapes, or strokes them when `strokeWidth` is above 0. */
export function drawDisplayShapes(
  canvas: SkCanvas,
  shapes: readonly Shape[],
  strokeWidth: number = 0,
): void {
  drawShapes(canvas, shapes, {
    fill: OUTLINE_COLOR,
    strokeWidth: strokeWidth + OUTLINE_STROKE_WIDTH,
  });
  drawShapes(canvas, shapes, {fill: DISPLAY_COLOR, strokeWidth});
}

/** Returns hours, minutes, seconds and frames within the first hour, as in 00:12:47:09. */
export function createTimeCode(getRandom: GetRandom): string {
  return [1, 60, 60, 24]
    .map(limit => String(Math.floor(getRandom(0, limit))).padStart(2, '0'))
    .join(':');
}
