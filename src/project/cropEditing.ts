import {ASPECT_RATIOS, type CropRatio} from '../catalog/cropRatios';
import {computeMaxBoxScale, convertToBox, convertToCrop, type CropBox, fitBox} from './cropBox';
import type {Crop} from './cropParams';
import {rotateSize, type Size} from './geometry';

/** A crop that can grow by less than this factor counts as the largest of its shape. */
const LARGEST_CROP_TOLERANCE = 1.001;

/**
 * Applies `changes` and keeps the framing: the centre and the size stay as far as the image allows,
 * and the largest crop of its shape stays the largest.
 */
function changeBox(box: CropBox, changes: Partial<CropBox>, imageSize: Size): Crop {
  'worklet';
  const isLargest = computeMaxBoxScale(box, imageSize) < LARGEST_CROP_TOLERANCE;
  const fitted = fitBox({...box, ...changes}, imageSize, isLargest ? Infinity : 1);
  return convertToCrop(fitted, imageSize);
}

/** Gives the crop the shape of `ratio`, with the same centre and area. */
export function applyCropRatio(crop: Crop, ratio: CropRatio, imageSize: Size): Crop {
  const aspectRatio = ASPECT_RATIOS[ratio];
  if (aspectRatio === null || ratio === crop.ratio) {
    return {...crop, ratio};
  }
  const box = convertToBox(crop, imageSize);
  const height = Math.sqrt((box.size.width * box.size.height) / aspectRatio);
  return changeBox(box, {ratio, size: {width: height * aspectRatio, height}}, imageSize);
}

/** Turns the photo 90° clockwise. A manual crop turns with it, and a fixed ratio keeps its shape. */
export function rotateCrop(crop: Crop, imageSize: Size): Crop {
  const box = convertToBox(crop, imageSize);
  const size = crop.ratio === 'free' ? rotateSize(box.size, 1) : box.size;
  return changeBox(box, {quarterTurnCount: (crop.quarterTurnCount + 1) % 4, size}, imageSize);
}

/** Mirrors the result horizontally, which reverses the direction of its rotation. */
export function flipCrop(crop: Crop): Crop {
  return {
    ...crop,
    quarterTurnCount: (4 - crop.quarterTurnCount) % 4,
    straightenDegrees: 0 - crop.straightenDegrees,
    isFlipped: !crop.isFlipped,
  };
}

export function straightenCrop(crop: Crop, straightenDegrees: number, imageSize: Size): Crop {
  'worklet';
  return straightenDegrees === crop.straightenDegrees
    ? crop
    : changeBox(convertToBox(crop, imageSize), {straightenDegrees}, imageSize);
}
