import {v4 as createUuid} from 'uuid';
import type {StickerId} from '../catalog/stickers';
import type {Point, Rect} from './geometry';
import {computeStickerCenter, computeStickerEdge} from './sticker';
import {anchorSticker, listStickerCopies, type StickerLayout} from './stickerLayout';
import type {StickerParams} from './stickerParams';

/** With more positions than `MAX_STICKER_COUNT`, each new sticker has a distinct position. */
const GRID_LINE_COUNT = 8;
/** The least distance from a new sticker's centre to the photo's edge, in sticker edges. */
const MARGIN_FACTOR = 0.75;

interface Circle extends Point {
  radius: number;
}

/** Lists the points of a grid over `rect`, from its top right corner. */
function listGridPoints({x, y, width, height}: Rect, margin: number): Point[] {
  const fractions = Array.from(
    {length: GRID_LINE_COUNT},
    (_value, index) => index / (GRID_LINE_COUNT - 1),
  );
  return fractions.flatMap(row =>
    fractions.map(column => ({
      x: x + margin + (1 - column) * (width - 2 * margin),
      y: y + margin + row * (height - 2 * margin),
    })),
  );
}

/** Returns the first of the points that are farthest from the nearest obstacle. */
function findFarthestPoint(points: Point[], obstacles: Circle[]): Point {
  const computeClearance = (point: Point): number => {
    const distances = obstacles.map(
      ({x, y, radius}) => Math.hypot(point.x - x, point.y - y) - radius,
    );
    return Math.round(Math.min(...distances));
  };
  return points.reduce((best, point) =>
    computeClearance(point) > computeClearance(best) ? point : best,
  );
}

/** Returns an upright sticker on the photo, away from its centre and from `otherStickers`. */
export function createSticker(
  stickerId: StickerId,
  otherStickers: StickerParams[],
  layout: StickerLayout,
): StickerParams {
  const {outputSize, photoCopies} = layout;
  const photoRect = photoCopies[0]?.visibleRect ?? {x: 0, y: 0, ...outputSize};
  const edge = computeStickerEdge({scale: 1}, photoRect);
  const photoCenter = {x: photoRect.x + photoRect.width / 2, y: photoRect.y + photoRect.height / 2};
  const obstacles = otherStickers
    .flatMap(sticker => listStickerCopies(sticker, layout))
    .map(({sticker}) => ({
      ...computeStickerCenter(sticker, outputSize),
      radius: computeStickerEdge(sticker, outputSize) / 2,
    }));
  const {x, y} = findFarthestPoint(listGridPoints(photoRect, MARGIN_FACTOR * edge), [
    {...photoCenter, radius: edge / 2},
    ...obstacles,
  ]);
  const shown: StickerParams = {
    instanceId: createUuid(),
    stickerId,
    anchor: 'output',
    x: x / outputSize.width,
    y: y / outputSize.height,
    scale: edge / computeStickerEdge({scale: 1}, outputSize),
    rotation: 0,
  };
  return anchorSticker(shown, layout);
}
