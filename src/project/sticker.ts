import {v7 as createUuid} from 'uuid';
import type {StickerId} from '../catalog/stickers';
import {clamp, type Point, type Rect, rotatePoint, type Size} from './geometry';
import type {StickerParams} from './stickerParams';

export const MAX_STICKER_COUNT = 50;

const MIN_SCALE = 0.2;
const MAX_SCALE = 5;
/** A sticker's edge at scale 1, as a fraction of the output's short edge. */
const EDGE_FRACTION = 0.3;
const CENTER_SNAP_DISTANCE = 0.018;
const ANGLE_SNAP_DISTANCE_RADIANS = 0.07;
const RIGHT_ANGLE_RADIANS = Math.PI / 2;
/** Successive stickers start at these offsets from the centre, so that none hides the last. */
const START_OFFSETS = [0, 0.08, -0.08, 0.16, -0.16];

export function createSticker(stickerId: StickerId, existingCount: number): StickerParams {
  const position = 0.5 + (START_OFFSETS[existingCount % START_OFFSETS.length] ?? 0);
  return {
    instanceId: createUuid(),
    stickerId,
    anchor: 'output',
    x: position,
    y: position,
    scale: 1,
    rotation: 0,
  };
}

/** Returns the edge of the sticker's square, in the units of `outputSize`. */
export function computeStickerEdge(sticker: StickerParams, outputSize: Size): number {
  'worklet';
  return sticker.scale * EDGE_FRACTION * Math.min(outputSize.width, outputSize.height);
}

function snapValue(value: number, target: number, maxDistance: number): number {
  'worklet';
  return Math.abs(value - target) <= maxDistance ? target : value;
}

/** Limits the position and the scale, and snaps to the centre lines and to right angles. */
export function constrainSticker(sticker: StickerParams): StickerParams {
  'worklet';
  const rightAngle = Math.round(sticker.rotation / RIGHT_ANGLE_RADIANS) * RIGHT_ANGLE_RADIANS;
  return {
    ...sticker,
    x: snapValue(clamp(sticker.x, 0, 1), 0.5, CENTER_SNAP_DISTANCE),
    y: snapValue(clamp(sticker.y, 0, 1), 0.5, CENTER_SNAP_DISTANCE),
    scale: clamp(sticker.scale, MIN_SCALE, MAX_SCALE),
    rotation: snapValue(sticker.rotation, rightAngle, ANGLE_SNAP_DISTANCE_RADIANS),
  };
}

/** True when `next` is snapped to a centre line or a right angle and `previous` was not. */
export function hasEnteredSnap(previous: StickerParams, next: StickerParams): boolean {
  'worklet';
  const isRightAngle = Math.abs(Math.sin(2 * next.rotation)) < 1e-9;
  return (
    (next.x === 0.5 && previous.x !== 0.5) ||
    (next.y === 0.5 && previous.y !== 0.5) ||
    (isRightAngle && previous.rotation !== next.rotation)
  );
}

/** Returns the sticker's square before its rotation, for an output shown at `outputRect`. */
export function computeStickerRect(sticker: StickerParams, outputRect: Rect): Rect {
  'worklet';
  const edge = computeStickerEdge(sticker, outputRect);
  return {
    x: outputRect.x + sticker.x * outputRect.width - edge / 2,
    y: outputRect.y + sticker.y * outputRect.height - edge / 2,
    width: edge,
    height: edge,
  };
}

/** Returns the vector from the sticker's centre to its own bottom right corner. */
export function computeCornerOffset(sticker: StickerParams, outputSize: Size): Point {
  'worklet';
  const halfEdge = computeStickerEdge(sticker, outputSize) / 2;
  return rotatePoint({x: halfEdge, y: halfEdge}, sticker.rotation);
}

/** Scales and rotates the sticker about its centre, so that its corner moves by `delta`. */
export function dragStickerCorner(
  sticker: StickerParams,
  delta: Point,
  outputSize: Size,
): StickerParams {
  'worklet';
  const start = computeCornerOffset(sticker, outputSize);
  const end = {x: start.x + delta.x, y: start.y + delta.y};
  return {
    ...sticker,
    scale: (sticker.scale * Math.hypot(end.x, end.y)) / Math.hypot(start.x, start.y),
    rotation: sticker.rotation + (Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x)),
  };
}

/** Returns the topmost sticker at `point`. A sticker counts as at least `minEdge` wide. */
export function findStickerAt(
  stickers: readonly StickerParams[],
  point: Point,
  outputSize: Size,
  minEdge: number,
): StickerParams | undefined {
  'worklet';
  return [...stickers].reverse().find(sticker => {
    const offset = {
      x: point.x - sticker.x * outputSize.width,
      y: point.y - sticker.y * outputSize.height,
    };
    const localPoint = rotatePoint(offset, -sticker.rotation);
    const halfEdge = Math.max(computeStickerEdge(sticker, outputSize), minEdge) / 2;
    return Math.abs(localPoint.x) <= halfEdge && Math.abs(localPoint.y) <= halfEdge;
  });
}
