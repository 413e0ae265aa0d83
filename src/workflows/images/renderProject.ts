import {type Size} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import {
  getExportDirectory,
  getExportPath,
  getPreviewPath,
  getThumbnailPath,
} from '../../project/projectFiles';
import {FULL_SIZE_OPTIONS, type ShareOptions} from '../../project/shareFormat';
import {EXPORT_SIZE_LIMIT} from '../../project/sizeLimits';
import {computeExportSize} from '../../renderer/exportSize';
import type {EncodeRequest, ImageEncoding} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {insertCaptureDate} from './captureDate';
import {createSavedEditsRequest, type OutputFormat} from './encodeEdits';

export const EXPORT_ENCODING: ImageEncoding = {format: 'jpeg', quality: 95};

const THUMBNAIL_FORMAT: OutputFormat = {
  sizeLimit: {maxEdgePx: 640},
  encoding: {format: 'jpeg', quality: 88},
};

export function hasCurrentThumbnail(project: Project): boolean {
  return project.thumbnailUri === getThumbnailPath(project);
}

/** Renders the thumbnail of `project` and returns its path. Call it inside an image task. */
export async function writeThumbnail(context: AppContext, project: Project): Promise<string> {
  const {fileStorage, pictureEncoder} = context.services;
  const inputPath = getPreviewPath(project, getSavedEdits(project).base.path);
  const request = createSavedEditsRequest(context, project, inputPath, THUMBNAIL_FORMAT);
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
 * Returns the path of an export in the cache. A missing one is rendered from `request`, and
 * replaces the project's earlier export in that format. Call it inside an image task.
 */
export async function cacheExport(
  context: AppContext,
  project: Project,
  options: ShareOptions,
  request: EncodeRequest,
): Promise<string> {
  const {fileStorage, pictureEncoder} = context.services;
  const path = getExportPath(project, options);
  if (!(await fileStorage.hasFile(path))) {
    const base64 = await pictureEncoder.encodePicture(request);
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
    const request = createSavedEditsRequest(context, project, edits.base.path, format);
    const exportPath = await cacheExport(context, project, FULL_SIZE_OPTIONS, request);
    if (exportPath !== project.savedUri) {
      await projects.updateProject(projectId, latest => ({...latest, savedUri: exportPath}));
    }
    return {...computeExportSize(edits), uri: context.services.fileStorage.getUri(exportPath)};
  });
}
