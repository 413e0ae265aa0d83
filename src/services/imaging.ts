import type {SkPicture} from '@shopify/react-native-skia';
import type {RefObject} from 'react';
import type {View} from 'react-native';

export type ImageEncoding = {format: 'jpeg'; quality: number} | {format: 'png'};

/** An image in a temporary file, which the receiver moves or deletes. */
export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
}

/**
 * A photo from the library or the camera, in any format. `width` and `height` may be swapped by
 * its orientation tag, and are 0 when the file's header is unreadable.
 */
export interface SourcePhoto extends TemporaryImage {
  byteCount: number;
}

export interface PhotoPicker {
  /** Resolves with no photos on cancel. Rejects with `library_permission_denied`. */
  pickPhotos(maxCount: number): Promise<SourcePhoto[]>;
}

export interface ImageResizer {
  /**
   * Decodes any format that the platform knows, and writes an upright sRGB JPEG with no metadata,
   * white in place of transparency, and a long edge of at most `maxEdgePx`. Never upscales.
   * Rejects with the DeviceError `unsupported_image` or `storage_full`.
   */
  resizeImage(source: TemporaryImage, maxEdgePx: number, quality: number): Promise<TemporaryImage>;
}

export interface EncodeOutput {
  width: number;
  height: number;
  encoding: ImageEncoding;
}

export interface EncodeRequest extends EncodeOutput {
  createPicture(): Promise<SkPicture>;
  /** The photo in the picture, where it can exceed the texture limit of a GPU surface. */
  sourceSize?: {width: number; height: number};
}

export interface PictureEncoder {
  /** Creates the picture, rasterizes it and disposes it. Returns the file as base64. */
  encodePicture(request: EncodeRequest): Promise<string>;
}

export interface ViewCapture {
  /** Returns the URI of a temporary JPEG at the view's pixel size, whatever scales its parent. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
