import {getSavedEdits} from '../../project/project';
import {DeviceError} from '../../services/DeviceError';
import type {AppContext} from '../AppContext';
import {hasCurrentThumbnail, refreshThumbnail} from './renderProject';

/**
 * Renders a thumbnail that is stale or whose file is gone, and otherwise decodes nothing. Rejects
 * with the DeviceError `file_missing` when the project's base image is gone.
 */
export async function prepareThumbnail(context: AppContext, projectId: string): Promise<void> {
  const {fileStorage} = context.services;
  const {projects} = context.stores;
  const project = await projects.getProject(projectId);
  const {base} = getSavedEdits(project);
  if (!(await fileStorage.hasFile(base.path))) {
    throw new DeviceError('file_missing', `base.path ${base.path} names no file`);
  }
  if (hasCurrentThumbnail(project)) {
    if (await fileStorage.hasFile(project.thumbnailUri)) {
      return;
    }
    await projects.updateProject(projectId, latest => ({
      ...latest,
      thumbnailUri: latest.previewUri,
    }));
  }
  await refreshThumbnail(context, projectId);
}
