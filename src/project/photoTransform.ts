import {computePixelRect, computeUncroppedSize} from './crop';
import {computeBoxMatrix, convertToBox, type CropBox, fitBox} from './cropBox';
import type {Crop} from './cropParams';
import {type Rect, rotateSize, type Size} from './geometry';
import {composeMatrices, createScaling, createTranslation, type Matrix} from './matrix';
import type {VisibleEdits} from './visibleEdits';

/** Returns the part of the image that is drawn: whole pixels, unless `crop` is straightened. */
function computeDrawnBox(crop: Crop, imageSize: Size): CropBox {
  'worklet';
  const box = convertToBox(crop, imageSize);
  if (crop.straightenDegrees !== 0) {
    // The rounded size of a preview or an AI result can leave a corner just outside the image.
    return fitBox(box, imageSize, 1);
  }
  const rect = computePixelRect(crop, imageSize);
  return {
    ...box,
    center: {x: rect.x + rect.width / 2, y: rect.y + rect.height / 2},
    size: rotateSize(rect, crop.quarterTurnCount),
  };
}

/** Maps the pixels of an image of `imageSize` to the output, so that `crop` fills `target`. */
export function computeCropMatrix(crop: Crop, imageSize: Size, target: Rect): Matrix {
  'worklet';
  const box = computeDrawnBox(crop, imageSize);
  return composeMatrices(
    computeBoxMatrix(box),
    createScaling(target.width / box.size.width, target.height / box.size.height),
    createTranslation(target.x, target.y),
  );
}

/** Returns the size of the source photo at the resolution of the base. */
export function computeScaledSourceSize({base}: Pick<VisibleEdits, 'base'>): Size {
  'worklet';
  return computeUncroppedSize(base.sourceRegion, base.size);
}

/** Maps the source photo, at `computeScaledSourceSize`, to the copy of the photo in `target`. */
export function computeSourceMatrix(
  edits: Pick<VisibleEdits, 'base' | 'crop'>,
  target: Rect,
): Matrix {
  'worklet';
  const {base, crop} = edits;
  return composeMatrices(
    computeBoxMatrix(convertToBox(base.sourceRegion, computeScaledSourceSize(edits))),
    computeCropMatrix(crop, base.size, target),
  );
}
