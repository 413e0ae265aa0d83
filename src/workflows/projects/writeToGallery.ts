import {markInGallery} from '../../project/project';
import type {AppContext} from '../AppContext';
import {exportProject} from '../images/renderProject';
import {logError} from '../logError';
import {processProjects, type ProgressListener, type ProjectFailure} from './processProjects';

/** Writes `uri`, the export of the project's saved version, and records that the gallery has it. */
export async function writeToGallery(
  context: AppContext,
  projectId: string,
  uri: string,
): Promise<void> {
  await context.services.gallery.saveImage(uri);
  await context.stores.projects
    .updateProject(projectId, markInGallery)
    .catch(error => logError(context, error));
}

/** Writes the project's saved version at full size. */
export async function exportToGallery(context: AppContext, projectId: string): Promise<void> {
  const {uri} = await exportProject(context, projectId);
  await writeToGallery(context, projectId, uri);
}

/** Resolves with the projects that were not written. */
export async function saveProjectsToGallery(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  const {failures} = await processProjects(
    context,
    projectIds,
    projectId => exportToGallery(context, projectId),
    onProgress,
  );
  return failures;
}
