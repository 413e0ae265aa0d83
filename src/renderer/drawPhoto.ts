import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';
import type {Crop} from '../project/cropParams';
import type {Rect, Size} from '../project/geometry';
import {listMatrixValues, type Matrix} from '../project/matrix';
import {computeCropMatrix} from '../project/photoTransform';
import {selectMipmapMode} from './drawing/images';

export interface CroppedImage {
  image: SkImage;
  crop: Crop;
}

export function getImageSize(image: SkImage): Size {
  'worklet';
  return {width: image.width(), height: image.height()};
}

/** The Catmull-Rom filter, which keeps the detail that linear sampling blurs. */
const CUBIC_B = 0;
const CUBIC_C = 0.5;

type Sampling = {filterMode: FilterMode; mipmapMode: MipmapMode} | 'cubic';

function selectSampling(matrix: Matrix, crop: Crop): Sampling {
  'worklet';
  const {xAxis, yAxis} = matrix;
  const scale = Math.hypot(xAxis.x, xAxis.y);
  const mipmapMode = selectMipmapMode(scale);
  if (crop.straightenDegrees !== 0 && mipmapMode === MipmapMode.None) {
    return 'cubic';
  }
  const isUnscaled = scale === 1 && Math.hypot(yAxis.x, yAxis.y) === 1;
  return {filterMode: isUnscaled ? FilterMode.Nearest : FilterMode.Linear, mipmapMode};
}

/** Returns the photo as `drawPhoto` places it, in the canvas's coordinates. The caller disposes it. */
export function createPhotoShader({image, crop}: CroppedImage, target: Rect): SkShader {
  'worklet';
  const matrix = computeCropMatrix(crop, getImageSize(image), target);
  const sampling = selectSampling(matrix, crop);
  const localMatrix = Skia.Matrix(listMatrixValues(matrix));
  const {Clamp} = TileMode;
  return sampling === 'cubic'
    ? image.makeShaderCubic(Clamp, Clamp, CUBIC_B, CUBIC_C, localMatrix)
    : image.makeShaderOptions(Clamp, Clamp, sampling.filterMode, sampling.mipmapMode, localMatrix);
}

/** Draws the cropped, flipped and rotated image so that it fills `target`, given in pixels. */
export function drawPhoto(
  canvas: SkCanvas,
  {image, crop}: CroppedImage,
  target: Rect,
  paint: SkPaint | null,
): void {
  'worklet';
  const matrix = computeCropMatrix(crop, getImageSize(image), target);
  const sampling = selectSampling(matrix, crop);
  // A clip selects the crop, because `drawImageRectOptions` ignores its mipmap mode.
  canvas.save();
  canvas.clipRect(target, ClipOp.Intersect, false);
  canvas.concat(listMatrixValues(matrix));
  if (sampling === 'cubic') {
    canvas.drawImageCubic(image, 0, 0, CUBIC_B, CUBIC_C, paint);
  } else {
    canvas.drawImageOptions(image, 0, 0, sampling.filterMode, sampling.mipmapMode, paint);
  }
  canvas.restore();
}
