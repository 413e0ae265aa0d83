import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import {computePixelRect, rotateSize} from '../project/crop';
import type {Crop} from '../project/cropParams';
import type {Rect, Size} from '../project/geometry';

export interface CroppedImage {
  image: SkImage;
  crop: Crop;
}

export function getImageSize(image: SkImage): Size {
  'worklet';
  return {width: image.width(), height: image.height()};
}

/** Draws the cropped, flipped and rotated image so that it fills `target`, given in pixels. */
export function drawPhoto(
  canvas: SkCanvas,
  {image, crop}: CroppedImage,
  target: Rect,
  paint: SkPaint | null,
): void {
  'worklet';
  const source = computePixelRect(crop, getImageSize(image));
  const {width, height} = rotateSize(target, crop.quarterTurnCount);
  const isUnscaled = width === source.width && height === source.height;
  // Linear sampling skips pixels below half size. Mipmaps prevent that, at a cost in memory.
  const needsMipmaps = width < source.width / 2;

  // A clip selects the crop, because `drawImageRectOptions` ignores its mipmap mode.
  canvas.save();
  canvas.clipRect(target, ClipOp.Intersect, false);
  canvas.translate(target.x + target.width / 2, target.y + target.height / 2);
  canvas.rotate(crop.quarterTurnCount * 90, 0, 0);
  canvas.scale(((crop.isFlipped ? -1 : 1) * width) / source.width, height / source.height);
  canvas.drawImageOptions(
    image,
    -(source.x + source.width / 2),
    -(source.y + source.height / 2),
    isUnscaled ? FilterMode.Nearest : FilterMode.Linear,
    needsMipmaps ? MipmapMode.Linear : MipmapMode.None,
    paint,
  );
  canvas.restore();
}
