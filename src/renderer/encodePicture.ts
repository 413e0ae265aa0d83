import {ImageFormat, Skia} from '@shopify/react-native-skia';
import type {EncodeRequest} from '../services/imaging';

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
  const base64 =
    encoding.format === 'jpeg'
      ? snapshot.encodeToBase64(ImageFormat.JPEG, encoding.quality)
      : snapshot.encodeToBase64(ImageFormat.PNG);
  snapshot.dispose();
  if (!base64) {
    throw new Error(`cannot encode a ${width} × ${height} image as ${encoding.format}`);
  }
  return base64;
}
