import type {Crop} from '../../src/project/cropParams';
import {type Point, rotatePoint, rotateSize, type Size} from '../../src/project/geometry';

export const CORNERS: Point[] = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: 1, y: 1},
];

/** Returns the size, not rounded, of the result of `crop`. */
export function computeExactSize({rect, quarterTurnCount}: Crop, {width, height}: Size): Size {
  return rotateSize({width: rect.w * width, height: rect.h * height}, quarterTurnCount);
}

/**
 * Returns the point of the image that `crop` shows at `outputPoint`. Both are normalized. It
 * follows the definition of a crop and shares no code with the transform under test.
 */
export function computeInputPoint(crop: Crop, imageSize: Size, outputPoint: Point): Point {
  const {rect, quarterTurnCount, straightenDegrees, isFlipped} = crop;
  const {width, height} = computeExactSize(crop, imageSize);
  const offset = rotatePoint(
    {x: (outputPoint.x - 0.5) * width, y: (outputPoint.y - 0.5) * height},
    (-(90 * quarterTurnCount + straightenDegrees) * Math.PI) / 180,
  );
  return {
    x: rect.x + rect.w / 2 + (isFlipped ? -offset.x : offset.x) / imageSize.width,
    y: rect.y + rect.h / 2 + offset.y / imageSize.height,
  };
}
