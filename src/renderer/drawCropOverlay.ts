import {type SkCanvas, Skia, type SkPaint, StrokeCap} from '@shopify/react-native-skia';
import type {Rect} from '../project/geometry';
import {FIXED_COLORS} from '../theme/colors';

const HANDLE_LENGTH = 20;
const HANDLE_WIDTH = 3.5;
const THIRDS = [1 / 3, 2 / 3];
const NINTHS = [1, 2, 4, 5, 7, 8].map(index => index / 9);
const FINE_GRID_MAX_OPACITY = 0.75;
const GRID_STROKES = [
  {color: FIXED_COLORS.shadow, width: 1.5},
  {color: FIXED_COLORS.overlayLine, width: 0.75},
];

/** Draws the part of each horizontal and vertical line at `fractions` that `getSpan` selects. */
function drawLines(
  canvas: SkCanvas,
  {x, y, width, height}: Rect,
  fractions: number[],
  paint: SkPaint,
  getSpan: (length: number) => [start: number, end: number],
): void {
  'worklet';
  const [left, right] = getSpan(width);
  const [top, bottom] = getSpan(height);
  for (const fraction of fractions) {
    canvas.drawLine(x + left, y + fraction * height, x + right, y + fraction * height, paint);
    canvas.drawLine(x + fraction * width, y + top, x + fraction * width, y + bottom, paint);
  }
}

/** A dark line under each light one keeps the grid visible on a bright sky. */
function drawGrid(canvas: SkCanvas, rect: Rect, fractions: number[], opacity: number): void {
  'worklet';
  const paint = Skia.Paint();
  for (const {color, width} of GRID_STROKES) {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(paint.getAlphaf() * opacity);
    paint.setStrokeWidth(width);
    drawLines(canvas, rect, fractions, paint, length => [0, length]);
  }
  paint.dispose();
}

/** Draws the outline, the thirds, the fine grid at `fineGridOpacity` and the corner handles. */
export function drawCropOverlay(canvas: SkCanvas, cropRect: Rect, fineGridOpacity: number): void {
  'worklet';
  drawGrid(canvas, cropRect, THIRDS, 1);
  drawGrid(canvas, cropRect, NINTHS, FINE_GRID_MAX_OPACITY * fineGridOpacity);

  const paint = Skia.Paint();
  paint.setStrokeWidth(1);
  paint.setColor(Skia.Color(FIXED_COLORS.overlayText));
  drawLines(canvas, cropRect, [0, 1], paint, length => [0, length]);

  paint.setStrokeWidth(HANDLE_WIDTH);
  paint.setStrokeCap(StrokeCap.Square);
  for (const position of [0, 1]) {
    drawLines(canvas, cropRect, [0, 1], paint, length => {
      const handleLength = Math.min(HANDLE_LENGTH, length / 4);
      const start = position * (length - handleLength);
      return [start, start + handleLength];
    });
  }
  paint.dispose();
}
