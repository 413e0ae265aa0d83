import {Skia} from '@shopify/react-native-skia';
import {v7 as createUuid} from 'uuid';
import {computeDownscaleFactor, scaleSize, type Size} from '../../project/geometry';
import {createProject, type Project} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {formatWallClockTime} from '../../project/wallClockTime';
import {DeviceError} from '../../services/DeviceError';
import type {ImageEncoding, SourcePhoto, TemporaryImage} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {encodeDrawing, runWithImage, storeTemporaryImage} from '../images/imageFiles';

const MAX_INPUT_PIXEL_COUNT = 250_000_000;
const MAX_INPUT_BYTE_COUNT = 100_000_000;
const SOURCE_SIZE_LIMIT = {maxEdgePx: 8192, maxPixelCount: 25_000_000};
const SOURCE_ENCODING: ImageEncoding = {format: 'jpeg', quality: 97};
const PREVIEW_MAX_EDGE_PX = 2048;
const PREVIEW_ENCODING: ImageEncoding = {format: 'jpeg', quality: 92};

const SIGNATURE_BYTE_COUNT = 12;
/** JPEG and HEIC. */
const OPAQUE_FORMAT_SIGNATURE = /^(\xff\xd8\xff|.{4}ftyp)/s;
/** PNG, GIF and WebP. */
const ALPHA_FORMAT_SIGNATURE = /^(\x89PNG|GIF8|RIFF.{4}WEBP)/s;

function assertWithinInputLimits({width, height, byteCount}: SourcePhoto): void {
  if (width * height > MAX_INPUT_PIXEL_COUNT || byteCount > MAX_INPUT_BYTE_COUNT) {
    throw new DeviceError(
      'photo_too_large',
      `size ${width} × ${height} or byteCount ${byteCount} exceeds the import limit`,
    );
  }
}

/** Reads the format from the file's content. Rejects when the format is not supported. */
async function canHaveAlpha({services}: AppContext, uri: string): Promise<boolean> {
  const header = await services.fileStorage.readFileHeader(uri, SIGNATURE_BYTE_COUNT);
  const signature = String.fromCharCode(...header);
  const isAlphaFormat = ALPHA_FORMAT_SIGNATURE.test(signature);
  if (!isAlphaFormat && !OPAQUE_FORMAT_SIGNATURE.test(signature)) {
    throw new DeviceError('unsupported_image', `uri ${uri} has no known image signature`);
  }
  return isAlphaFormat;
}

function computeSourceMaxEdge(photo: SourcePhoto): number {
  const factor = computeDownscaleFactor(photo, SOURCE_SIZE_LIMIT);
  const {width, height} = scaleSize(photo, factor);
  return factor < 1 ? Math.max(width, height) : SOURCE_SIZE_LIMIT.maxEdgePx;
}

/** Android's resizer would make transparent pixels black in a JPEG. */
async function storeFlattenedImage(
  context: AppContext,
  png: TemporaryImage,
  outputPath: string,
): Promise<void> {
  const {fileStorage} = context.services;
  try {
    const base64 = await runWithImage(context, png.uri, image =>
      encodeDrawing(context, png, SOURCE_ENCODING, canvas => {
        canvas.drawColor(Skia.Color('white'));
        canvas.drawImage(image, 0, 0);
      }),
    );
    await fileStorage.writeFile(outputPath, base64);
  } finally {
    await fileStorage.deleteTemporaryFile(png.uri);
  }
}

async function writeSource(context: AppContext, photo: SourcePhoto, path: string): Promise<Size> {
  const {imageResizer} = context.services;
  const needsFlattening = await canHaveAlpha(context, photo.uri);
  const encoding: ImageEncoding = needsFlattening ? {format: 'png'} : SOURCE_ENCODING;
  const upright = await imageResizer.resizeImage(photo, computeSourceMaxEdge(photo), encoding);
  const storeImage = needsFlattening ? storeFlattenedImage : storeTemporaryImage;
  await storeImage(context, upright, path);
  return {width: upright.width, height: upright.height};
}

/** Returns the path of the preview, which is `sourcePath` for a source that needs none. */
async function writePreview(
  context: AppContext,
  projectId: string,
  sourcePath: string,
  sourceSize: Size,
): Promise<string> {
  if (Math.max(sourceSize.width, sourceSize.height) <= PREVIEW_MAX_EDGE_PX) {
    return sourcePath;
  }
  const {fileStorage, imageResizer} = context.services;
  const source = {...sourceSize, uri: fileStorage.getUri(sourcePath)};
  const preview = await imageResizer.resizeImage(source, PREVIEW_MAX_EDGE_PX, PREVIEW_ENCODING);
  const previewPath = getProjectFilePath(projectId, 'preview');
  await storeTemporaryImage(context, preview, previewPath);
  return previewPath;
}

/**
 * Creates a draft from an upright sRGB copy of `photo` without metadata. Deletes the photo's
 * temporary file, also on failure.
 */
export async function importPhoto(
  context: AppContext,
  photo: SourcePhoto,
  sourceType: Project['sourceType'],
  id: string = createUuid(),
): Promise<Project> {
  const {fileStorage} = context.services;
  try {
    assertWithinInputLimits(photo);
    const writeFiles = async (): Promise<Project> => {
      const sourceUri = getProjectFilePath(id, 'source');
      const sourceSize = await writeSource(context, photo, sourceUri);
      const previewUri = await writePreview(context, id, sourceUri, sourceSize);
      const capturedAt = formatWallClockTime(new Date());
      return createProject({id, sourceType, capturedAt, sourceUri, previewUri}, sourceSize);
    };
    return await context.stores.projects.addProject(id, () => context.enqueueImageTask(writeFiles));
  } finally {
    await fileStorage.deleteTemporaryFile(photo.uri);
  }
}
