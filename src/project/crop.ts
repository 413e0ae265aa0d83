import {ASPECT_RATIOS} from '../catalog/cropRatios';
import type {Crop, NormalizedRect} from './cropParams';
import {clamp, type Rect, type Size} from './geometry';

/** Far below one pixel of the largest photo, and far above floating-point error. */
const ROUNDING_TOLERANCE = 1e-6;

type Orientation = Pick<Crop, 'quarterTurnCount' | 'isFlipped'>;

function mirrorRect(rect: NormalizedRect): NormalizedRect {
  'worklet';
  return {...rect, x: 1 - rect.x - rect.w};
}

function rotateRect(rect: NormalizedRect, quarterTurnCount: number): NormalizedRect {
  'worklet';
  let rotated = rect;
  for (let turnIndex = 0; turnIndex < quarterTurnCount; turnIndex++) {
    rotated = {x: 1 - rotated.y - rotated.h, y: rotated.x, w: rotated.h, h: rotated.w};
  }
  return rotated;
}

/** Maps a rect of the upright image to the image after its flip and rotation. */
export function convertToOrientedRect(
  uprightRect: NormalizedRect,
  orientation: Orientation,
): NormalizedRect {
  'worklet';
  const mirrored = orientation.isFlipped ? mirrorRect(uprightRect) : uprightRect;
  return rotateRect(mirrored, orientation.quarterTurnCount);
}

/** The inverse of `convertToOrientedRect`. */
export function convertToUprightRect(
  orientedRect: NormalizedRect,
  orientation: Orientation,
): NormalizedRect {
  'worklet';
  const unrotated = rotateRect(orientedRect, (4 - orientation.quarterTurnCount) % 4);
  return orientation.isFlipped ? mirrorRect(unrotated) : unrotated;
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
  'worklet';
  const {width, height} = size;
  return quarterTurnCount % 2 === 0 ? {width, height} : {width: height, height: width};
}

/** Returns the single crop that equals `first` followed by `second`. */
export function composeCrops(first: Crop, second: Crop): Crop {
  const inner = convertToUprightRect(second.rect, first);
  // A mirror reverses the direction of the rotation before it.
  const firstTurnCount = second.isFlipped ? 4 - first.quarterTurnCount : first.quarterTurnCount;
  return {
    ratio: second.ratio,
    rect: {
      x: first.rect.x + inner.x * first.rect.w,
      y: first.rect.y + inner.y * first.rect.h,
      w: inner.w * first.rect.w,
      h: inner.h * first.rect.h,
    },
    quarterTurnCount: (firstTurnCount + second.quarterTurnCount) % 4,
    isFlipped: first.isFlipped !== second.isFlipped,
  };
}

/** The inverse of `composeCrops`: returns the crop that yields `crop` when it follows `region`. */
export function computeRelativeCrop(region: Crop, crop: Crop): Crop {
  const isFlipped = region.isFlipped !== crop.isFlipped;
  const regionTurnCount = isFlipped ? 4 - region.quarterTurnCount : region.quarterTurnCount;
  const inner = {
    x: (crop.rect.x - region.rect.x) / region.rect.w,
    y: (crop.rect.y - region.rect.y) / region.rect.h,
    w: crop.rect.w / region.rect.w,
    h: crop.rect.h / region.rect.h,
  };
  return {
    ratio: crop.ratio,
    rect: convertToOrientedRect(inner, region),
    quarterTurnCount: (crop.quarterTurnCount + 4 - regionTurnCount) % 4,
    isFlipped,
  };
}

/** True when `region` shows everything that `crop` shows. Both are crops of one image. */
export function containsCrop({rect: outer}: Crop, {rect: inner}: Crop): boolean {
  const overhang = Math.max(
    outer.x - inner.x,
    outer.y - inner.y,
    inner.x + inner.w - outer.x - outer.w,
    inner.y + inner.h - outer.y - outer.h,
  );
  return overhang < ROUNDING_TOLERANCE;
}

/** True when two crops of one image give the same picture. */
export function isSameRegion(first: Crop, second: Crop): boolean {
  return (
    first.quarterTurnCount === second.quarterTurnCount &&
    first.isFlipped === second.isFlipped &&
    containsCrop(first, second) &&
    containsCrop(second, first)
  );
}

/** Derives the short edge from the rounded long edge, which keeps the ratio within a pixel. */
function roundToRatio(size: Size, aspectRatio: number | null): Size {
  'worklet';
  const width = Math.round(size.width);
  const height = Math.round(size.height);
  if (aspectRatio === null) {
    return {width, height};
  }
  return aspectRatio >= 1
    ? {width, height: Math.round(width / aspectRatio)}
    : {width: Math.round(height * aspectRatio), height};
}

/** Returns the whole pixels that `crop` keeps of an upright image of `imageSize`. */
export function computePixelRect(crop: Crop, imageSize: Size): Rect {
  'worklet';
  const {rect, quarterTurnCount} = crop;
  const exactSize = {width: rect.w * imageSize.width, height: rect.h * imageSize.height};
  const outputSize = roundToRatio(
    rotateSize(exactSize, quarterTurnCount),
    ASPECT_RATIOS[crop.ratio],
  );
  const uprightSize = rotateSize(outputSize, quarterTurnCount);
  const width = clamp(uprightSize.width, 1, imageSize.width);
  const height = clamp(uprightSize.height, 1, imageSize.height);
  return {
    x: clamp(Math.round(rect.x * imageSize.width), 0, imageSize.width - width),
    y: clamp(Math.round(rect.y * imageSize.height), 0, imageSize.height - height),
    width,
    height,
  };
}

/** Returns the pixel size of the result of `crop`. */
export function computeCroppedSize(crop: Crop, imageSize: Size): Size {
  'worklet';
  return rotateSize(computePixelRect(crop, imageSize), crop.quarterTurnCount);
}
