import {type SkCanvas, type SkData, Skia, type SkImage} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {recordPicture} from '../../renderer/recordPicture';
import {DeviceError} from '../../services/DeviceError';
import type {ImageEncoding, TemporaryImage} from '../../services/imaging';
import type {AppContext} from '../AppContext';

/** Disposes `data`. Skia decodes the pixels on the thread that first draws the image. */
function decodeImage(data: SkData, description: string): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new DeviceError('unsupported_image', `${description} is not a decodable image`);
  }
  return image;
}

/** The caller disposes the image. `description` names it in an error. */
export function decodeBase64Image(base64: string, description: string): SkImage {
  return decodeImage(Skia.Data.fromBase64(base64), description);
}

/** The caller disposes the image. */
export async function loadImage({services}: AppContext, uri: string): Promise<SkImage> {
  return decodeImage(await services.fileStorage.readFile(uri), `uri ${uri}`);
}

/** Passes the image at `uri` to `task`, and disposes it when the task ends. */
export async function runWithImage<Result>(
  context: AppContext,
  uri: string,
  task: (image: SkImage) => Result | Promise<Result>,
): Promise<Result> {
  const image = await loadImage(context, uri);
  try {
    return await task(image);
  } finally {
    image.dispose();
  }
}

/** Returns the file as base64. Dispose the images that `draw` uses only after that. */
export function encodeDrawing(
  {services}: AppContext,
  size: Size,
  encoding: ImageEncoding,
  draw: (canvas: SkCanvas) => void,
): Promise<string> {
  return services.pictureEncoder.encodePicture({
    ...size,
    encoding,
    createPicture: async () => recordPicture(size, draw),
  });
}

/** Moves `image` to `outputPath`, and deletes its temporary file if that fails. */
export async function storeTemporaryImage(
  {services: {fileStorage}}: AppContext,
  image: TemporaryImage,
  outputPath: string,
): Promise<void> {
  try {
    await fileStorage.moveFile(image.uri, outputPath);
  } finally {
    await fileStorage.deleteTemporaryFile(image.uri);
  }
}

export function createDataUri(encoding: Pick<ImageEncoding, 'format'>, base64: string): string {
  return `data:image/${encoding.format};base64,${base64}`;
}
