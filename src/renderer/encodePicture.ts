import {
  ImageFormat,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {ImageEncoding} from '../services/imaging';

/** Disposes `image`. Returns the file as base64. */
export function encodeImage(image: SkImage, encoding: ImageEncoding): string {
  'worklet';
  const description = `a ${image.width()} × ${image.height()} image as ${encoding.format}`;
  const base64 =
    encoding.format === 'jpeg'
      ? image.encodeToBase64(ImageFormat.JPEG, encoding.quality)
      : image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  if (!base64) {
    throw new Error(`cannot encode ${description}`);
  }
  return base64;
}

/** Disposes `surface` and `picture`. Returns the file as base64. */
export function encodePicture(
  surface: SkSurface,
  picture: SkPicture,
  encoding: ImageEncoding,
): string {
  'worklet';
  surface.getCanvas().drawPicture(picture);
  // This releases the decoded photo before the snapshot and the encoded file are allocated.
  picture.dispose();
  const snapshot = surface.makeImageSnapshot();
  surface.dispose();
  return encodeImage(snapshot, encoding);
}
