import {roundOffError} from './cropBox';
import {
  clamp,
  computeDistanceToRect,
  type Point,
  type Rect,
  rotatePoint,
  type Size,
} from './geometry';
import {
  computeMeanScale,
  invertMatrix,
  type Matrix,
  transformPoint,
  transformVector,
} from './matrix';
import {computeScaledSourceSize, computeSourceMatrix} from './photoTransform';
import {computeStickerCenter, computeStickerEdge, isPointOnSticker} from './sticker';
import type {StickerParams} from './stickerParams';
import type {VisibleEdits} from './visibleEdits';

/** One copy of the photo in the output. */
interface PhotoCopy {
  visibleRect: Rect;
  /** Maps the source photo, at the layout's `sourceSize`, to the output. */
  matrix: Matrix;
}

/** Where the source photo lies in the framed output. The output can have any unit. */
export interface StickerLayout {
  outputSize: Size;
  sourceSize: Size;
  photoCopies: PhotoCopy[];
}

/** One appearance of a sticker. */
interface StickerCopy {
  /** Relative to the output. */
  sticker: StickerParams;
  /** The part of the output to which the sticker is clipped, if any. */
  clip: Rect | null;
}

/** The whole photo is drawn into the `rect` of each slot, and `clip` limits what shows. */
export function createStickerLayout(
  edits: Pick<VisibleEdits, 'base' | 'crop'>,
  {size, slots}: {size: Size; slots: readonly {rect: Rect; clip?: Rect}[]},
): StickerLayout {
  'worklet';
  return {
    outputSize: size,
    sourceSize: computeScaledSourceSize(edits),
    photoCopies: slots.map(({rect, clip}) => ({
      visibleRect: clip ?? rect,
      matrix: computeSourceMatrix(edits, rect),
    })),
  };
}

/** Maps the centre, the size and the upward direction. The artwork itself is never mirrored. */
function transformSticker(
  sticker: StickerParams,
  matrix: Matrix,
  fromSize: Size,
  toSize: Size,
): StickerParams {
  'worklet';
  const center = transformPoint(matrix, computeStickerCenter(sticker, fromSize));
  const edge = computeStickerEdge(sticker, fromSize) * computeMeanScale(matrix);
  const up = transformVector(matrix, rotatePoint({x: 0, y: -1}, sticker.rotation));
  return {
    ...sticker,
    x: roundOffError(center.x / toSize.width),
    y: roundOffError(center.y / toSize.height),
    scale: roundOffError(edge / computeStickerEdge({scale: 1}, toSize)),
    rotation: roundOffError(Math.atan2(up.x, -up.y)),
  };
}

/** Returns where `sticker` shows. A copy whose centre is cropped away is clipped to the photo. */
export function listStickerCopies(sticker: StickerParams, layout: StickerLayout): StickerCopy[] {
  'worklet';
  if (sticker.anchor === 'output') {
    return [{sticker, clip: null}];
  }
  const {sourceSize, outputSize, photoCopies} = layout;
  return photoCopies.flatMap(({visibleRect, matrix}): StickerCopy[] => {
    const shown = transformSticker(sticker, matrix, sourceSize, outputSize);
    const distance = computeDistanceToRect(computeStickerCenter(shown, outputSize), visibleRect);
    const isVisible = distance < computeStickerEdge(shown, outputSize) * Math.SQRT1_2;
    const clip = distance > 0 ? visibleRect : null;
    return isVisible ? [{sticker: {...shown, anchor: 'output'}, clip}] : [];
  });
}

/** Anchors `shown`, which is relative to the output, to the photo if its centre is on a copy of it. */
export function anchorSticker(shown: StickerParams, layout: StickerLayout): StickerParams {
  'worklet';
  const {sourceSize, outputSize, photoCopies} = layout;
  const center = computeStickerCenter(shown, outputSize);
  const copy = photoCopies.find(
    ({visibleRect}) => computeDistanceToRect(center, visibleRect) === 0,
  );
  if (!copy) {
    return shown;
  }
  const sticker = transformSticker(shown, invertMatrix(copy.matrix), outputSize, sourceSize);
  return {...sticker, anchor: 'photo', x: clamp(sticker.x, 0, 1), y: clamp(sticker.y, 0, 1)};
}

/** Returns the topmost copy at `point`. A sticker counts as at least `minEdge` wide. */
export function findStickerAt(
  stickers: readonly StickerParams[],
  layout: StickerLayout,
  point: Point,
  minEdge: number,
): StickerParams | undefined {
  'worklet';
  return stickers
    .flatMap(sticker => listStickerCopies(sticker, layout))
    .reverse()
    .find(
      ({sticker, clip}) =>
        isPointOnSticker(sticker, point, layout.outputSize, minEdge) &&
        (!clip || computeDistanceToRect(point, clip) === 0),
    )?.sticker;
}
