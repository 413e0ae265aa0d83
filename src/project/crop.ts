import isEqual from 'fast-deep-equal';
import {ASPECT_RATIOS} from '../catalog/cropRatios';
import {
  computeBoxMatrix,
  convertToBox,
  convertToCrop,
  type CropBox,
  listEdgeDistances,
  roundOffError,
} from './cropBox';
import {type Crop, MAX_STRAIGHTEN_DEGREES, NO_CROP} from './cropParams';
import {clamp, fitRect, type Rect, rotateSize, scaleSize, type Size} from './geometry';
import {invertMatrix, transformPoint} from './matrix';

/** Far below one pixel of the largest photo, and far above floating-point error. */
const ROUNDING_TOLERANCE = 1e-6;

/** Adds `sign` times the rotation of `other`. An angle beyond the limit becomes a quarter turn. */
function addRotation(box: CropBox, other: CropBox, sign: number): CropBox {
  const degrees = roundOffError(box.straightenDegrees + sign * other.straightenDegrees);
  const carry = Math.abs(degrees) > MAX_STRAIGHTEN_DEGREES ? Math.sign(degrees) : 0;
  return {
    ...box,
    quarterTurnCount: (box.quarterTurnCount + sign * other.quarterTurnCount + carry + 4) % 4,
    straightenDegrees: roundOffError(degrees - 90 * carry),
  };
}

/** Returns the single crop of an image of `imageSize` that equals `first` followed by `second`. */
export function composeCrops(first: Crop, second: Crop, imageSize: Size): Crop {
  if (isEqual(first, NO_CROP)) {
    return second;
  }
  const outer = convertToBox(first, imageSize);
  const inner = convertToBox(second, outer.size);
  const composed = {
    // A mirror reverses the direction of the rotation before it.
    ...addRotation(inner, outer, inner.isFlipped ? -1 : 1),
    center: transformPoint(invertMatrix(computeBoxMatrix(outer)), inner.center),
    isFlipped: outer.isFlipped !== inner.isFlipped,
  };
  return convertToCrop(composed, imageSize);
}

function computeRelativeBox(outer: CropBox, inner: CropBox): CropBox {
  const isFlipped = outer.isFlipped !== inner.isFlipped;
  return {
    ...addRotation(inner, outer, isFlipped ? 1 : -1),
    center: transformPoint(computeBoxMatrix(outer), inner.center),
    isFlipped,
  };
}

/** The inverse of `composeCrops`: returns the crop that yields `crop` when it follows `region`. */
export function computeRelativeCrop(region: Crop, crop: Crop, imageSize: Size): Crop {
  if (isEqual(region, NO_CROP)) {
    return crop;
  }
  const outer = convertToBox(region, imageSize);
  return convertToCrop(computeRelativeBox(outer, convertToBox(crop, imageSize)), outer.size);
}

/** True when `region` shows everything that `crop` shows. Both are crops of one image. */
export function containsCrop(region: Crop, crop: Crop, imageSize: Size): boolean {
  const outer = convertToBox(region, imageSize);
  const inner = computeRelativeBox(outer, convertToBox(crop, imageSize));
  const tolerancePx = ROUNDING_TOLERANCE * Math.max(imageSize.width, imageSize.height);
  return listEdgeDistances(inner, outer.size).every(distance => distance > -tolerancePx);
}

/** True when two crops of one image keep the same rect, whatever their orientation. */
export function hasSameRect({rect: first}: Crop, {rect: second}: Crop, tolerance: number): boolean {
  return (['x', 'y', 'w', 'h'] as const).every(
    key => Math.abs(first[key] - second[key]) < tolerance,
  );
}

/** True when two crops of one image give the same picture. */
export function isSameRegion(first: Crop, second: Crop): boolean {
  return (
    first.quarterTurnCount === second.quarterTurnCount &&
    first.straightenDegrees === second.straightenDegrees &&
    first.isFlipped === second.isFlipped &&
    hasSameRect(first, second, ROUNDING_TOLERANCE)
  );
}

/** Returns the size, not rounded, of the image whose `region` has `regionSize`. */
export function computeUncroppedSize(region: Crop, regionSize: Size): Size {
  'worklet';
  const {width, height} = rotateSize(regionSize, region.quarterTurnCount);
  return {width: width / region.rect.w, height: height / region.rect.h};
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

/** Shortens the long edge when the short edge exceeds `maxSize`, as an AI result's rounding can cause. */
function limitSizeAtRatio(size: Size, maxSize: Size, aspectRatio: number | null): Size {
  'worklet';
  const fits = size.width <= maxSize.width && size.height <= maxSize.height;
  return fits || aspectRatio === null
    ? size
    : scaleSize(fitRect({width: aspectRatio, height: 1}, maxSize), 1);
}

/** Returns the whole pixels that `crop`, which is not straightened, keeps of an upright image. */
export function computePixelRect(crop: Crop, imageSize: Size): Rect {
  'worklet';
  const {rect, quarterTurnCount} = crop;
  const aspectRatio = ASPECT_RATIOS[crop.ratio];
  const outputSize = limitSizeAtRatio(
    roundToRatio(convertToBox(crop, imageSize).size, aspectRatio),
    rotateSize(imageSize, quarterTurnCount),
    aspectRatio,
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
  return crop.straightenDegrees === 0
    ? rotateSize(computePixelRect(crop, imageSize), crop.quarterTurnCount)
    : scaleSize(roundToRatio(convertToBox(crop, imageSize).size, ASPECT_RATIOS[crop.ratio]), 1);
}
