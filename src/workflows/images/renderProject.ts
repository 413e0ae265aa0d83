import type {SkImage} from '@shopify/react-native-skia';
import {computeDownscaleFactor, scaleSize, type Size, type SizeLimit} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import {
  getExportDirectory,
  getExportPath,
  getPreviewPath,
  getThumbnailPath,
} from '../../project/projectFiles';
import {FULL_SIZE_OPTIONS, type ShareOptions} from '../../project/shareFormat';
import {EXPORT_SIZE_LIMIT} from '../../project/sizeLimits';
import type {VisibleEdits} from '../../project/visibleEdits';
import {getImageSize} from '../../renderer/drawPhoto';
import {drawScene} from '../../renderer/drawScene';
import {computeExportSize} from '../../renderer/exportSize';
import {disposeFrame} from '../../renderer/frames/recordFrame';
import {recordPicture} from '../../renderer/recordPicture';
import {createScene} from '../../renderer/scene';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {insertCaptureDate} from './captureDate';
import {runWithImage} from './imageFiles';

interface OutputFormat {
  sizeLimit: SizeLimit;
  encoding: ImageEncoding;
}

export const EXPORT_ENCODING: ImageEncoding = {format: 'jpeg', quality: 95};

const THUMBNAIL_FORMAT: OutputFormat = {
  sizeLimit: {maxEdgePx: 640},
  encoding: {format: 'jpeg', quality: 88},
};

/** Records `edits` over `image`, the base at any resolution, for `PictureEncoder`. */
export function recordEdits(
  context: AppContext,
  project: Pick<Project, 'capturedAt' | 'randomSeed'>,
  edits: VisibleEdits,
  image: SkImage,
  {sizeLimit, encoding}: OutputFormat,
): EncodeRequest {
  const scene = createScene(edits, image, project, context.renderResources);
  const scale = computeDownscaleFactor(scene.size, sizeLimit);
  const size = scaleSize(scene.size, scale);
  const picture = recordPicture(size, canvas => drawScene(canvas, scene, scale));
  disposeFrame(scene.frame);
  return {picture, ...size, sourceSize: getImageSize(image), encoding};
}

/**
 * Records the saved edits over the file at `inputPath`. The picture then holds the only reference
 * to that image, so the encoder can free it early.
 */
export function recordSavedEdits(
  context: AppContext,
  project: Project,
  inputPath: string,
  format: OutputFormat,
): Promise<EncodeRequest> {
  return runWithImage(context, context.services.fileStorage.getUri(inputPath), image =>
    recordEdits(context, project, getSavedEdits(project), image, format),
  );
}

export function hasCurrentThumbnail(project: Project): boolean {
  return project.thumbnailUri === getThumbnailPath(project);
}

/** Renders the thumbnail of `project` and returns its path. Call it inside an image task. */
export async function writeThumbnail(context: AppContext, project: Project): Promise<string> {
  const {fileStorage, pictureEncoder} = context.services;
  const inputPath = getPreviewPath(project, getSavedEdits(project).base.path);
  const request = await recordSavedEdits(context, project, inputPath, THUMBNAIL_FORMAT);
  const path = getThumbnailPath(project);
  await fileStorage.writeFile(path, await pictureEncoder.encodePicture(request));
  return path;
}

/** Clears an outdated `savedUri`, such as that of version 1. The store then deletes its file. */
function dropOutdatedExport(project: Project): Project {
  const isCurrent = project.savedUri === getExportPath(project, FULL_SIZE_OPTIONS);
  return isCurrent ? project : {...project, savedUri: null};
}

/** Renders the thumbnail unless it already shows `getSavedEdits(project)`. */
export function refreshThumbnail(context: AppContext, projectId: string): Promise<void> {
  const {projects} = context.stores;
  return context.enqueueImageTask(async () => {
    const project = await projects.getProject(projectId);
    if (!hasCurrentThumbnail(project)) {
      const thumbnailPath = await writeThumbnail(context, project);
      await projects.updateProject(projectId, latest =>
        dropOutdatedExport({...latest, thumbnailUri: thumbnailPath}),
      );
    }
  });
}

/**
 * Returns the path of an export in the cache. A missing one is rendered from `recordExport`, and
 * replaces the project's earlier export in that format. Call it inside an image task.
 */
export async function cacheExport(
  context: AppContext,
  project: Project,
  options: ShareOptions,
  recordExport: () => Promise<EncodeRequest>,
): Promise<string> {
  const {fileStorage, pictureEncoder} = context.services;
  const path = getExportPath(project, options);
  if (!(await fileStorage.hasFile(path))) {
    const base64 = await pictureEncoder.encodePicture(await recordExport());
    await fileStorage.deletePath(getExportDirectory(project.id, options.format));
    await fileStorage.writeFile(path, insertCaptureDate(base64, project.capturedAt));
  }
  return path;
}

export interface ExportedImage extends Size {
  uri: string;
}

/** Returns `getSavedEdits(project)` at full size, and renders it only when needed. */
export function exportProject(context: AppContext, projectId: string): Promise<ExportedImage> {
  const {projects} = context.stores;
  return context.enqueueImageTask(async () => {
    const project = await projects.getProject(projectId);
    const edits = getSavedEdits(project);
    const format = {sizeLimit: EXPORT_SIZE_LIMIT, encoding: EXPORT_ENCODING};
    const exportPath = await cacheExport(context, project, FULL_SIZE_OPTIONS, () =>
      recordSavedEdits(context, project, edits.base.path, format),
    );
    if (exportPath !== project.savedUri) {
      await projects.updateProject(projectId, latest => ({...latest, savedUri: exportPath}));
    }
    return {...computeExportSize(edits), uri: context.services.fileStorage.getUri(exportPath)};
  });
}
