import {markInGallery} from '../../project/project';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';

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
