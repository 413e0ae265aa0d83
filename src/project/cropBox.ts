import type {Crop} from './cropParams';
import {clamp, type Point, rotateSize, type Size} from './geometry';
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  type Matrix,
} from './matrix';

/** A crop in pixels, which unlike normalized coordinates can be rotated. */
export interface CropBox extends Omit<Crop, 'rect'> {
  /** In the upright image. */
  center: Point;
  /** Of the result, not rounded. */
  size: Size;
}

/** Removes floating-point error, so that equal crops compare equal. Never returns -0. */
export function roundOffError(value: number): number {
  'worklet';
  return Math.round(value * 1e12) / 1e12 + 0;
}

export function convertToBox({rect, ...fields}: Crop, {width, height}: Size): CropBox {
  'worklet';
  return {
    ...fields,
    center: {x: (rect.x + rect.w / 2) * width, y: (rect.y + rect.h / 2) * height},
    size: rotateSize({width: rect.w * width, height: rect.h * height}, fields.quarterTurnCount),
  };
}

export function convertToCrop({center, size, ...fields}: CropBox, imageSize: Size): Crop {
  'worklet';
  const {width, height} = rotateSize(size, fields.quarterTurnCount);
  return {
    ...fields,
    rect: {
      x: roundOffError((center.x - width / 2) / imageSize.width),
      y: roundOffError((center.y - height / 2) / imageSize.height),
      w: roundOffError(width / imageSize.width),
      h: roundOffError(height / imageSize.height),
    },
  };
}

/** Flips and rotates the image about its origin, so that the box is parallel to the axes. */
export function computeOrientationMatrix(box: CropBox): Matrix {
  'worklet';
  return composeMatrices(
    createScaling(box.isFlipped ? -1 : 1, 1),
    createRotation(90 * box.quarterTurnCount + box.straightenDegrees),
  );
}

/** Maps the image's pixels to those of the result, which starts at (0, 0). */
export function computeBoxMatrix(box: CropBox): Matrix {
  'worklet';
  return composeMatrices(
    createTranslation(-box.center.x, -box.center.y),
    computeOrientationMatrix(box),
    createTranslation(box.size.width / 2, box.size.height / 2),
  );
}

/** Returns the size of the smallest rect of the upright image that contains the box. */
function computeBoundingSize(box: CropBox): Size {
  'worklet';
  const {x: cosine, y: sine} = computeOrientationMatrix(box).xAxis;
  const {width, height} = box.size;
  return {
    width: width * Math.abs(cosine) + height * Math.abs(sine),
    height: width * Math.abs(sine) + height * Math.abs(cosine),
  };
}

/** Returns the distance from the box to each edge of the image, negative where it crosses one. */
export function listEdgeDistances(box: CropBox, imageSize: Size): number[] {
  'worklet';
  const {width, height} = computeBoundingSize(box);
  const {x, y} = box.center;
  return [
    x - width / 2,
    y - height / 2,
    imageSize.width - x - width / 2,
    imageSize.height - y - height / 2,
  ];
}

/** Returns the largest factor by which the box can be scaled and still fit in the image. */
export function computeMaxBoxScale(box: CropBox, imageSize: Size): number {
  'worklet';
  const {width, height} = computeBoundingSize(box);
  return Math.min(imageSize.width / width, imageSize.height / height);
}

/** Scales the box by `scale`, or by less if it would not fit, and moves it into the image. */
export function fitBox(box: CropBox, imageSize: Size, scale: number): CropBox {
  'worklet';
  const factor = Math.min(scale, computeMaxBoxScale(box, imageSize));
  const size = {width: box.size.width * factor, height: box.size.height * factor};
  const {width, height} = computeBoundingSize({...box, size});
  const center = {
    x: clamp(box.center.x, width / 2, imageSize.width - width / 2),
    y: clamp(box.center.y, height / 2, imageSize.height - height / 2),
  };
  return {...box, center, size};
}
