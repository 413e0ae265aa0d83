import {ClipOp, type SkCanvas, Skia, type SkPath, type SkRRect} from '@shopify/react-native-skia';
import type {Point, Rect} from '../../project/geometry';
import {runInDisposalScope, type TrackObject} from './disposalScope';
import {createPaint, type DrawStyle} from './paint';

export interface RoundedRect extends Rect {
  radius?: number;
}

/** A rect, or SVG path data. */
export type Shape = RoundedRect | string;

export interface Transform extends Point {
  /** Clockwise, about (`x`, `y`). */
  rotationDegrees?: number;
}

export function parsePath(pathData: string, track: TrackObject): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) {
    throw new Error(`pathData "${pathData}" is not valid SVG path data`);
  }
  return track(path);
}

function convertToRRect({radius = 0, ...rect}: RoundedRect): SkRRect {
  return {rect, rx: radius, ry: radius};
}

export function drawShapes(canvas: SkCanvas, shapes: readonly Shape[], style: DrawStyle): void {
  runInDisposalScope(track => {
    const paint = createPaint(style, track);
    for (const shape of shapes) {
      if (typeof shape === 'string') {
        canvas.drawPath(parsePath(shape, track), paint);
      } else {
        canvas.drawRRect(convertToRRect(shape), paint);
      }
    }
  });
}

export function drawShape(canvas: SkCanvas, shape: Shape, style: DrawStyle): void {
  drawShapes(canvas, [shape], style);
}

/** Runs `draw` with its origin and rotation at `transform`. */
export function drawWithTransform(canvas: SkCanvas, transform: Transform, draw: () => void): void {
  canvas.save();
  canvas.translate(transform.x, transform.y);
  canvas.rotate(transform.rotationDegrees ?? 0, 0, 0);
  draw();
  canvas.restore();
}

/** Runs `draw` with `excludedRects` clipped out. */
export function drawOutsideRects(
  canvas: SkCanvas,
  excludedRects: readonly RoundedRect[],
  draw: () => void,
): void {
  canvas.save();
  for (const rect of excludedRects) {
    // A square clip is aliased like the photo's own clip, so both select the same pixels.
    canvas.clipRRect(convertToRRect(rect), ClipOp.Difference, Boolean(rect.radius));
  }
  draw();
  canvas.restore();
}
