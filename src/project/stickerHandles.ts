import {clamp, type Point, type Rect, rotatePoint, type Size} from './geometry';
import {computeStickerEdge, computeStickerRect} from './sticker';
import type {StickerParams} from './stickerParams';

/** Both are offsets from the sticker's centre. */
export interface HandleOffsets {
  remove: Point;
  resize: Point;
}

/** The resize handle prefers the first, bottom right. The remove handle tries their opposites. */
const CORNERS = [
  {x: 1, y: 1},
  {x: -1, y: 1},
  {x: 1, y: -1},
  {x: -1, y: -1},
];

function computeMaxCoordinate({x, y}: Point): number {
  'worklet';
  return Math.max(Math.abs(x), Math.abs(y));
}

/** Returns the width of the upright square around a square of `edge` at `rotation`. */
function computeBoundingEdge(edge: number, rotation: number): number {
  'worklet';
  return edge * (Math.abs(Math.cos(rotation)) + Math.abs(Math.sin(rotation)));
}

/** Returns how deep a square of `handleEdge` at `offset` reaches into a rotated square of `edge`. */
function computeOverlap(offset: Point, handleEdge: number, edge: number, rotation: number): number {
  'worklet';
  const viewOverlap =
    (handleEdge + computeBoundingEdge(edge, rotation)) / 2 - computeMaxCoordinate(offset);
  const stickerOverlap =
    (computeBoundingEdge(handleEdge, rotation) + edge) / 2 -
    computeMaxCoordinate(rotatePoint(offset, -rotation));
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
  const {rotation} = sticker;
  const {x, y, width} = computeStickerRect(sticker, outputRect);
  const center = {x: x + width / 2, y: y + width / 2};
  const edge = Math.max(width, handleEdge);
  const margin = handleEdge / 2;

  const listCornerOffsets = (distance: number, radians: number): Point[] =>
    CORNERS.map(corner => {
      const offset = rotatePoint({x: corner.x * distance, y: corner.y * distance}, radians);
      return {
        x: clamp(center.x + offset.x, margin, viewSize.width - margin) - center.x,
        y: clamp(center.y + offset.y, margin, viewSize.height - margin) - center.y,
      };
    });
  // In a corner of the view, only the corners of the sticker's upright bounds fit both handles.
  const listOffsets = (sign: number): Point[] => [
    ...listCornerOffsets(sign * (edge / 2 + margin), rotation),
    ...listCornerOffsets(sign * (computeBoundingEdge(edge, rotation) / 2 + handleEdge), 0),
  ];

  const removeOffsets = listOffsets(-1);
  const pairs = listOffsets(1).flatMap(resize => removeOffsets.map(remove => ({remove, resize})));
  const overlaps = pairs.map(
    ({remove, resize}) =>
      computeOverlap(remove, handleEdge, edge, rotation) +
      computeOverlap(resize, handleEdge, edge, rotation) +
      computeOverlap({x: remove.x - resize.x, y: remove.y - resize.y}, handleEdge, handleEdge, 0),
  );
  return pairs[overlaps.indexOf(Math.min(...overlaps))]!;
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
