import {v7 as createUuid} from 'uuid';
import {computeDownscaleFactor, scaleSize, type Size} from '../../project/geometry';
import {createProject, type Project} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {INPUT_LIMIT, SOURCE_SIZE_LIMIT} from '../../project/sizeLimits';
import {formatWallClockTime} from '../../project/wallClockTime';
import {DeviceError} from '../../services/DeviceError';
import type {SourcePhoto} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {readCaptureDate} from '../images/captureDate';
import {storeTemporaryImage} from '../images/imageFiles';

const SOURCE_QUALITY = 97;
const PREVIEW_MAX_EDGE_PX = 2048;
const PREVIEW_QUALITY = 88;

function assertWithinInputLimits({width, height, byteCount}: SourcePhoto): void {
  if (width * height > INPUT_LIMIT.maxPixelCount || byteCount > INPUT_LIMIT.maxByteCount) {
    throw new DeviceError(
      'photo_too_large',
      `size ${width} × ${height} or byteCount ${byteCount} exceeds the import limit`,
    );
  }
}

function exceedsSourceLimit(photo: SourcePhoto): boolean {
  return computeDownscaleFactor(photo, SOURCE_SIZE_LIMIT) < 1;
}

function computeSourceMaxEdge(photo: SourcePhoto): number {
  const {width, height} = scaleSize(photo, computeDownscaleFactor(photo, SOURCE_SIZE_LIMIT));
  return exceedsSourceLimit(photo) ? Math.max(width, height) : SOURCE_SIZE_LIMIT.maxEdgePx;
}

async function writeSource(context: AppContext, photo: SourcePhoto, path: string): Promise<Size> {
  const {imageResizer} = context.services;
  const upright = await imageResizer.resizeImage(
    photo,
    computeSourceMaxEdge(photo),
    SOURCE_QUALITY,
  );
  await storeTemporaryImage(context, upright, path);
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
  const preview = await imageResizer.resizeImage(source, PREVIEW_MAX_EDGE_PX, PREVIEW_QUALITY);
  const previewPath = getProjectFilePath(projectId, 'preview');
  await storeTemporaryImage(context, preview, previewPath);
  return previewPath;
}

/** Creates a draft from an upright sRGB copy of `photo` without metadata. */
export async function createDraft(
  context: AppContext,
  photo: SourcePhoto,
  sourceType: Project['sourceType'],
  id: string,
): Promise<Project> {
  assertWithinInputLimits(photo);
  const importedAt = formatWallClockTime(new Date());
  const writeFiles = async (): Promise<Project> => {
    const sourcePath = getProjectFilePath(id, 'source');
    const sourceSize = await writeSource(context, photo, sourcePath);
    const previewPath = await writePreview(context, id, sourcePath, sourceSize);
    const takenAt = sourceType === 'library' ? await readCaptureDate(context, photo) : null;
    const source = {
      id,
      sourceType,
      capturedAt: takenAt ?? importedAt,
      sourceUri: sourcePath,
      previewUri: previewPath,
    };
    return {...createProject(source, sourceSize), isSourceDownscaled: exceedsSourceLimit(photo)};
  };
  return context.stores.projects.addProject(id, () => context.enqueueImageTask(writeFiles));
}

/** Like `createDraft`, and then deletes the photo's temporary file, also on failure. */
export async function importPhoto(
  context: AppContext,
  photo: SourcePhoto,
  sourceType: Project['sourceType'],
  id: string = createUuid(),
): Promise<Project> {
  try {
    return await createDraft(context, photo, sourceType, id);
  } finally {
    await context.services.fileStorage.deleteTemporaryFile(photo.uri);
  }
}
