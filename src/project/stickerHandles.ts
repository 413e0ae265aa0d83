import {clamp, type Point, type Rect, rotatePoint, type Size} from './geometry';
import {computeStickerEdge, computeStickerRect} from './sticker';
import type {StickerParams} from './stickerParams';

/** Both are offsets from the sticker's centre. */
export interface HandleOffsets {
  remove: Point;
  resize: Point;
}

const TOP_LEFT = {x: -1, y: -1};
const TOP_RIGHT = {x: 1, y: -1};
const BOTTOM_LEFT = {x: -1, y: 1};
const BOTTOM_RIGHT = {x: 1, y: 1};
const REMOVE_CORNERS = [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT];
const RESIZE_CORNERS = [BOTTOM_RIGHT, BOTTOM_LEFT, TOP_RIGHT, TOP_LEFT];

function computeMaxCoordinate({x, y}: Point): number {
  'worklet';
  return Math.max(Math.abs(x), Math.abs(y));
}

/** Returns how deep a square of `handleEdge` at `offset` reaches into a rotated square of `edge`. */
function computeOverlap(offset: Point, handleEdge: number, edge: number, rotation: number): number {
  'worklet';
  const spread = Math.abs(Math.cos(rotation)) + Math.abs(Math.sin(rotation));
  const viewOverlap = (handleEdge + edge * spread) / 2 - computeMaxCoordinate(offset);
  const stickerOverlap =
    (handleEdge * spread + edge) / 2 - computeMaxCoordinate(rotatePoint(offset, -rotation));
  return Math.max(Math.round(Math.min(viewOverlap, stickerOverlap)), 0);
}

/**
 * Puts each handle outside a corner of the sticker, which counts as at least `handleEdge` wide. A
 * handle stays in the view, and takes another corner where that would push it onto the sticker.
 */
export function computeHandleOffsets(
  sticker: StickerParams,
  outputRect: Rect,
  viewSize: Size,
  handleEdge: number,
): HandleOffsets {
  'worklet';
  const {x, y, width} = computeStickerRect(sticker, outputRect);
  const center = {x: x + width / 2, y: y + width / 2};
  const edge = Math.max(width, handleEdge);
  const distance = (edge + handleEdge) / 2;
  const margin = handleEdge / 2;

  const computeOffset = (corner: Point): Point => {
    const offset = rotatePoint({x: corner.x * distance, y: corner.y * distance}, sticker.rotation);
    return {
      x: clamp(center.x + offset.x, margin, viewSize.width - margin) - center.x,
      y: clamp(center.y + offset.y, margin, viewSize.height - margin) - center.y,
    };
  };
  const computeCornerOverlap = (corner: Point): number =>
    computeOverlap(computeOffset(corner), handleEdge, edge, sticker.rotation);
  const selectCorner = (corners: Point[]): Point =>
    corners.reduce((best, corner) =>
      computeCornerOverlap(corner) < computeCornerOverlap(best) ? corner : best,
    );

  const resizeCorner = selectCorner(RESIZE_CORNERS);
  const removeCorner = selectCorner(
    REMOVE_CORNERS.filter(corner => corner.x !== resizeCorner.x || corner.y !== resizeCorner.y),
  );
  return {remove: computeOffset(removeCorner), resize: computeOffset(resizeCorner)};
}

/** Scales and rotates the sticker about its centre, so that the handle at `offset` moves by `delta`. */
export function dragResizeHandle(
  sticker: StickerParams,
  offset: Point,
  delta: Point,
  outputSize: Size,
): StickerParams {
  'worklet';
  const end = {x: offset.x + delta.x, y: offset.y + delta.y};
  const growth = Math.hypot(end.x, end.y) - Math.hypot(offset.x, offset.y);
  const halfDiagonal = computeStickerEdge(sticker, outputSize) * Math.SQRT1_2;
  return {
    ...sticker,
    scale: sticker.scale * (1 + growth / halfDiagonal),
    rotation: sticker.rotation + (Math.atan2(end.y, end.x) - Math.atan2(offset.y, offset.x)),
  };
}
