import {
  computeOrientationMatrix,
  convertToBox,
  convertToCrop,
  type CropBox,
  fitBox,
  listEdgeDistances,
} from './cropBox';
import type {Crop} from './cropParams';
import type {Point, Rect, Size} from './geometry';
import {invertMatrix, transformVector} from './matrix';

/** On one axis: -1 is the start edge, 1 is the end edge, and 0 is neither. */
type Edge = -1 | 0 | 1;

/** The edges that a drag moves. */
export interface CropHandle {
  x: Edge;
  y: Edge;
}

export interface CropLimits {
  imageSize: Size;
  /** A crop does not shrink below this length, in the image's pixels. */
  minEdge: number;
}

const EDGES: Edge[] = [0, -1, 1];
/** A box that touches an edge of the image may cross it by this floating-point error. */
const EDGE_TOLERANCE_PX = 1e-6;

function findEdge(position: number, start: number, length: number, hitSlop: number): Edge {
  'worklet';
  // The middle third of a small rect is never an edge.
  const innerHitSlop = Math.min(hitSlop, length / 3);
  if (position < start + innerHitSlop) {
    return -1;
  }
  return position > start + length - innerHitSlop ? 1 : 0;
}

/** Returns the handle at `point`, or null when `point` is not within `hitSlop` of an edge of `rect`. */
export function findCropHandle(point: Point, rect: Rect, hitSlop: number): CropHandle | null {
  'worklet';
  const distanceX = Math.abs(point.x - rect.x - rect.width / 2) - rect.width / 2;
  const distanceY = Math.abs(point.y - rect.y - rect.height / 2) - rect.height / 2;
  const x = findEdge(point.x, rect.x, rect.width, hitSlop);
  const y = findEdge(point.y, rect.y, rect.height, hitSlop);
  return distanceX > hitSlop || distanceY > hitSlop || (x === 0 && y === 0) ? null : {x, y};
}

/** `delta` is along the axes of the result. */
function translateBox(box: CropBox, delta: Point): CropBox {
  'worklet';
  const {x, y} = transformVector(invertMatrix(computeOrientationMatrix(box)), delta);
  return {...box, center: {x: box.center.x + x, y: box.center.y + y}};
}

/** Adds `growth` at the edges of `handle`, or on both sides of an axis that has no such edge. */
function growBox(box: CropBox, handle: CropHandle, growth: Point): CropBox {
  'worklet';
  return {
    ...translateBox(box, {x: (handle.x * growth.x) / 2, y: (handle.y * growth.y) / 2}),
    size: {width: box.size.width + growth.x, height: box.size.height + growth.y},
  };
}

/** Applies as much of `growth` as keeps the box in the image. Edge distances are linear in it. */
function growBoxInImage(box: CropBox, handle: CropHandle, growth: Point, imageSize: Size): CropBox {
  'worklet';
  const endDistances = listEdgeDistances(growBox(box, handle, growth), imageSize);
  const fractions = listEdgeDistances(box, imageSize).map((distance, index) => {
    const start = Math.max(distance, 0);
    const end = endDistances[index] ?? 0;
    return end < -EDGE_TOLERANCE_PX ? start / (start - end) : 1;
  });
  const fraction = Math.min(...fractions);
  return growBox(box, handle, {x: growth.x * fraction, y: growth.y * fraction});
}

function resizeFreely(box: CropBox, handle: CropHandle, delta: Point, limits: CropLimits): CropBox {
  'worklet';
  const {imageSize, minEdge} = limits;
  const x = Math.max(handle.x * delta.x, Math.min(minEdge - box.size.width, 0));
  const y = Math.max(handle.y * delta.y, Math.min(minEdge - box.size.height, 0));
  const resized = growBoxInImage(box, handle, {x, y}, imageSize);
  // A corner that reaches an edge of the image slides along it.
  const remainingX = box.size.width + x - resized.size.width;
  const remainingY = box.size.height + y - resized.size.height;
  const widened = growBoxInImage(resized, handle, {x: remainingX, y: 0}, imageSize);
  return growBoxInImage(widened, handle, {x: 0, y: remainingY}, imageSize);
}

function computeMinScale({size}: CropBox, minEdge: number): number {
  'worklet';
  return Math.min(minEdge / Math.min(size.width, size.height), 1);
}

function resizeAtRatio(
  box: CropBox,
  handle: CropHandle,
  delta: Point,
  limits: CropLimits,
): CropBox {
  'worklet';
  const {width, height} = box.size;
  const draggedAxisCount = Math.abs(handle.x) + Math.abs(handle.y);
  const relativeGrowth = Math.max(
    ((handle.x * delta.x) / width + (handle.y * delta.y) / height) / draggedAxisCount,
    computeMinScale(box, limits.minEdge) - 1,
  );
  const growth = {x: width * relativeGrowth, y: height * relativeGrowth};
  // The axis that is not dragged grows on both sides, or on the side where that allows more.
  return EDGES.map(edge =>
    growBoxInImage(box, {x: handle.x || edge, y: handle.y || edge}, growth, limits.imageSize),
  ).reduce((best, other) => (other.size.width > best.size.width ? other : best));
}

/** Moves the edges of `handle` by `delta`, in the image's pixels along the axes of the result. */
export function resizeCrop(crop: Crop, handle: CropHandle, delta: Point, limits: CropLimits): Crop {
  'worklet';
  const resizeBox = crop.ratio === 'free' ? resizeFreely : resizeAtRatio;
  const box = resizeBox(convertToBox(crop, limits.imageSize), handle, delta, limits);
  return convertToCrop(box, limits.imageSize);
}

/** Moves the crop by `delta`, in the image's pixels along the axes of the result. */
export function moveCrop(crop: Crop, delta: Point, imageSize: Size): Crop {
  'worklet';
  const box = translateBox(convertToBox(crop, imageSize), delta);
  return convertToCrop(fitBox(box, imageSize, 1), imageSize);
}

/** Scales the crop about its centre. */
export function scaleCrop(crop: Crop, scale: number, {imageSize, minEdge}: CropLimits): Crop {
  'worklet';
  const box = convertToBox(crop, imageSize);
  const fitted = fitBox(box, imageSize, Math.max(scale, computeMinScale(box, minEdge)));
  return convertToCrop(fitted, imageSize);
}
