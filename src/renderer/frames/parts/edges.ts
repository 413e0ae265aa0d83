import type {SkCanvas} from '@shopify/react-native-skia';
import {type Point, type Rect, rotatePoint} from '../../../project/geometry';
import {createPolygonPath} from '../../drawing/paths';
import {drawOutsideRects, drawShape, type RoundedRect} from '../../drawing/shapes';
import {outsetRect} from './layouts';
import {drawOnEachSide, getSides, type SideColors} from './orientation';

/**
 * Returns an outline around `rect`. `createProfile` gives the points of one side, with x along the
 * side and y inward.
 */
export function createProfiledOutline(
  rect: Rect,
  createProfile: (sideLength: number) => Point[],
): string {
  const points = getSides(rect).flatMap(side =>
    createProfile(side.length).map(point => {
      const offset = rotatePoint(point, (side.rotationDegrees * Math.PI) / 180);
      return {x: side.x + offset.x, y: side.y + offset.y};
    }),
  );
  return createPolygonPath(points);
}

/** Covers the corners of the photo that lie outside the rounded `gate`. */
export function drawGateCorners(canvas: SkCanvas, gate: RoundedRect, color: string): void {
  drawOutsideRects(canvas, [gate], () => drawShape(canvas, outsetRect(gate, 4), {fill: color}));
}

/** Draws four mitred faces of `width` inside the edges of `rect`. */
export function drawBevel(canvas: SkCanvas, rect: Rect, width: number, colors: SideColors): void {
  drawOnEachSide(canvas, rect, ({name, length}) =>
    drawShape(canvas, `M0 0H${length}l${-width} ${width}H${width}Z`, {fill: colors[name]}),
  );
}
