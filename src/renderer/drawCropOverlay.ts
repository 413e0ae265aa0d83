import {ClipOp, type SkCanvas, Skia, type SkPaint, StrokeCap} from '@shopify/react-native-skia';
import type {Rect} from '../project/geometry';
import {FIXED_COLORS} from '../theme/colors';

const HANDLE_LENGTH = 20;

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

/** Dims `imageRect` outside `cropRect`, and draws the thirds grid and the eight handles. */
export function drawCropOverlay(canvas: SkCanvas, imageRect: Rect, cropRect: Rect): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(FIXED_COLORS.scrim));
  canvas.save();
  canvas.clipRect(cropRect, ClipOp.Difference, true);
  canvas.drawRect(imageRect, paint);
  canvas.restore();

  paint.setStrokeWidth(1);
  paint.setColor(Skia.Color(FIXED_COLORS.overlayLine));
  drawLines(canvas, cropRect, [1 / 3, 2 / 3], paint, length => [0, length]);
  paint.setColor(Skia.Color(FIXED_COLORS.overlayText));
  drawLines(canvas, cropRect, [0, 1], paint, length => [0, length]);

  paint.setStrokeWidth(4);
  paint.setStrokeCap(StrokeCap.Round);
  for (const position of [0, 0.5, 1]) {
    drawLines(canvas, cropRect, [0, 1], paint, length => {
      const handleLength = Math.min(HANDLE_LENGTH, length / 5);
      const start = position * (length - handleLength);
      return [start, start + handleLength];
    });
  }
  paint.dispose();
}
