import {clamp, type Point, type Rect, rotatePoint, type Size} from './geometry';
import type {StickerParams} from './stickerParams';

export const MAX_STICKER_COUNT = 50;

const MIN_SCALE = 0.2;
const MAX_SCALE = 5;
/** A sticker's edge at scale 1, as a fraction of the short edge of its anchor. */
const EDGE_FRACTION = 0.3;
const CENTER_SNAP_DISTANCE = 0.018;
const ANGLE_SNAP_DISTANCE_RADIANS = 0.07;
const RIGHT_ANGLE_RADIANS = Math.PI / 2;

/** Returns the edge of the sticker's square, in the units of `anchorSize`. */
export function computeStickerEdge(
  {scale}: Pick<StickerParams, 'scale'>,
  anchorSize: Size,
): number {
  'worklet';
  return scale * EDGE_FRACTION * Math.min(anchorSize.width, anchorSize.height);
}

/** Returns the sticker's centre, in the units of `anchorSize`. */
export function computeStickerCenter({x, y}: Point, anchorSize: Size): Point {
  'worklet';
  return {x: x * anchorSize.width, y: y * anchorSize.height};
}

function snapValue(value: number, target: number, maxDistance: number): number {
  'worklet';
  return Math.abs(value - target) <= maxDistance ? target : value;
}

/**
 * Limits the position and the scale, and snaps to the centre lines and to right angles. A crop can
 * take the scale past its limits, so `startScale`, the scale before the gesture, is always allowed.
 */
export function constrainSticker(sticker: StickerParams, startScale: number): StickerParams {
  'worklet';
  const rightAngle = Math.round(sticker.rotation / RIGHT_ANGLE_RADIANS) * RIGHT_ANGLE_RADIANS;
  return {
    ...sticker,
    x: snapValue(clamp(sticker.x, 0, 1), 0.5, CENTER_SNAP_DISTANCE),
    y: snapValue(clamp(sticker.y, 0, 1), 0.5, CENTER_SNAP_DISTANCE),
    scale: clamp(sticker.scale, Math.min(MIN_SCALE, startScale), Math.max(MAX_SCALE, startScale)),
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
    (isRightAngle && Math.abs(previous.rotation - next.rotation) > 1e-9)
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

/** True when `point` is on the sticker's square, which counts as at least `minEdge` wide. */
export function isPointOnSticker(
  sticker: StickerParams,
  point: Point,
  outputSize: Size,
  minEdge: number,
): boolean {
  'worklet';
  const center = computeStickerCenter(sticker, outputSize);
  const offset = rotatePoint({x: point.x - center.x, y: point.y - center.y}, -sticker.rotation);
  const halfEdge = Math.max(computeStickerEdge(sticker, outputSize), minEdge) / 2;
  return Math.abs(offset.x) <= halfEdge && Math.abs(offset.y) <= halfEdge;
}
