import type {AppContext} from '../AppContext';
import {exportProject} from '../images/renderProject';
import {renderShareImage} from '../images/renderShareImage';
import {processProjects, type ProgressListener, type ProjectFailure} from './processProjects';
import {writeToGallery} from './writeToGallery';

/**
 * Opens the system's share sheet with each project in the remembered format. Resolves with the
 * projects that are left out because they could not be rendered.
 */
export async function shareProjects(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  const options = context.stores.shareOptions.getState();
  const {results: uris, failures} = await processProjects(
    context,
    projectIds,
    projectId => renderShareImage(context, projectId, options),
    onProgress,
  );
  if (uris.length > 0) {
    await context.services.shareSheet.shareImages(uris);
  }
  return failures;
}

/** Writes each project to the gallery at full size. Resolves with those that were not written. */
export async function saveProjectsToGallery(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  async function saveToGallery(projectId: string): Promise<void> {
    const {uri} = await exportProject(context, projectId);
    await writeToGallery(context, projectId, uri);
  }
  const {failures} = await processProjects(context, projectIds, saveToGallery, onProgress);
  return failures;
}
