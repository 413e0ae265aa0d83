import {ASPECT_RATIOS, type CropRatio} from '../catalog/cropRatios';
import {composeCrops, convertToOrientedRect, convertToUprightRect, rotateSize} from './crop';
import {type Crop, NO_CROP, type NormalizedRect} from './cropParams';
import {clamp, fitRect, type Point, type Rect, type Size} from './geometry';

/** On one axis: -1 is the start edge, 1 is the end edge, and 0 is neither. */
type Edge = -1 | 0 | 1;

/** The edges that a drag moves. With neither edge on both axes, it moves the whole rect. */
export interface CropHandle {
  x: Edge;
  y: Edge;
}

/** Returns the largest crop of `ratio` that is as near as possible to the centre of `crop`. */
export function applyCropRatio(crop: Crop, ratio: CropRatio, imageSize: Size): Crop {
  const aspectRatio = ASPECT_RATIOS[ratio];
  if (aspectRatio === null) {
    return {...crop, ratio};
  }
  const uprightShape = rotateSize({width: aspectRatio, height: 1}, crop.quarterTurnCount);
  const {width, height} = fitRect(uprightShape, imageSize);
  const w = Math.min(width / imageSize.width, 1);
  const h = Math.min(height / imageSize.height, 1);
  const x = clamp(crop.rect.x + (crop.rect.w - w) / 2, 0, 1 - w);
  const y = clamp(crop.rect.y + (crop.rect.h - h) / 2, 0, 1 - h);
  return {...crop, ratio, rect: {x, y, w, h}};
}

/** Turns the result 90° clockwise. A fixed ratio stays the result's ratio. */
export function rotateCrop(crop: Crop, imageSize: Size): Crop {
  const rotated = {...crop, quarterTurnCount: (crop.quarterTurnCount + 1) % 4};
  return crop.ratio === '1:1' ? rotated : applyCropRatio(rotated, crop.ratio, imageSize);
}

/** Mirrors the result horizontally. */
export function flipCrop(crop: Crop): Crop {
  return composeCrops(crop, {...NO_CROP, ratio: crop.ratio, isFlipped: true});
}

function findEdge(position: number, start: number, length: number, hitSlop: number): Edge {
  'worklet';
  // The middle third of a small rect always moves it.
  const innerHitSlop = Math.min(hitSlop, length / 3);
  if (position < start + innerHitSlop) {
    return -1;
  }
  return position > start + length - innerHitSlop ? 1 : 0;
}

/** Returns the handle at `point`, or null when `point` is more than `hitSlop` outside `rect`. */
export function findCropHandle(point: Point, rect: Rect, hitSlop: number): CropHandle | null {
  'worklet';
  const distanceX = Math.abs(point.x - rect.x - rect.width / 2) - rect.width / 2;
  const distanceY = Math.abs(point.y - rect.y - rect.height / 2) - rect.height / 2;
  if (distanceX > hitSlop || distanceY > hitSlop) {
    return null;
  }
  return {
    x: findEdge(point.x, rect.x, rect.width, hitSlop),
    y: findEdge(point.y, rect.y, rect.height, hitSlop),
  };
}

/** One axis of a rect, and how it is dragged. All values are normalized. */
interface AxisDrag {
  start: number;
  length: number;
  minLength: number;
  edge: Edge;
  delta: number;
}

/** Returns the factor that the drag requests for the length, and the range that is possible. */
function computeResizeFactors(axis: AxisDrag): {requested: number; min: number; max: number} {
  'worklet';
  const {start, length, minLength, edge, delta} = axis;
  const minStart = edge === 1 ? start : 0;
  const maxEnd = edge === -1 ? start + length : 1;
  return {
    requested: (length + edge * delta) / length,
    min: Math.min(minLength / length, 1),
    max: (maxEnd - minStart) / length,
  };
}

/** Scales the axis about the opposite edge, or about its centre when neither edge is dragged. */
function resizeAxis(
  {start, length, edge}: AxisDrag,
  factor: number,
): [start: number, length: number] {
  'worklet';
  const newLength = Math.min(length * factor, 1);
  return [clamp(start - ((newLength - length) * (1 - edge)) / 2, 0, 1 - newLength), newLength];
}

function resizeRect(horizontal: AxisDrag, vertical: AxisDrag, keepsRatio: boolean): NormalizedRect {
  'worklet';
  const factorsX = computeResizeFactors(horizontal);
  const factorsY = computeResizeFactors(vertical);
  const draggedAxisCount = Math.abs(horizontal.edge) + Math.abs(vertical.edge);
  const sharedFactor = clamp(
    1 + (factorsX.requested - 1 + (factorsY.requested - 1)) / draggedAxisCount,
    Math.max(factorsX.min, factorsY.min),
    Math.min(factorsX.max, factorsY.max),
  );
  const factorX = keepsRatio ? sharedFactor : clamp(factorsX.requested, factorsX.min, factorsX.max);
  const factorY = keepsRatio ? sharedFactor : clamp(factorsY.requested, factorsY.min, factorsY.max);
  const [x, w] = resizeAxis(horizontal, factorX);
  const [y, h] = resizeAxis(vertical, factorY);
  return {x, y, w, h};
}

/** `handle`, `delta` and `minSize` refer to the image as shown, and are normalized to it. */
export function dragCrop(crop: Crop, handle: CropHandle, delta: Point, minSize: Size): Crop {
  'worklet';
  const {x, y, w, h} = convertToOrientedRect(crop.rect, crop);
  const dragged =
    handle.x === 0 && handle.y === 0
      ? {x: clamp(x + delta.x, 0, 1 - w), y: clamp(y + delta.y, 0, 1 - h), w, h}
      : resizeRect(
          {start: x, length: w, minLength: minSize.width, edge: handle.x, delta: delta.x},
          {start: y, length: h, minLength: minSize.height, edge: handle.y, delta: delta.y},
          crop.ratio !== 'free',
        );
  return {...crop, rect: convertToUprightRect(dragged, crop)};
}
