import {ImageFormat, Skia, type SkImage} from '@shopify/react-native-skia';
import type {EncodeRequest, ImageEncoding} from '../services/imaging';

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

/** Rasterizes on a CPU surface, which has no texture size limit. Returns the file as base64. */
export function encodePicture({picture, width, height, encoding}: EncodeRequest): string {
  'worklet';
  const surface = Skia.Surface.Make(width, height);
  surface?.getCanvas().drawPicture(picture);
  // This frees the decoded photo before the snapshot and the encoded file are allocated.
  picture.dispose();
  if (!surface) {
    throw new Error(`cannot allocate a surface of width ${width} and height ${height}`);
  }
  const snapshot = surface.makeImageSnapshot();
  surface.dispose();
  return encodeImage(snapshot, encoding);
}
