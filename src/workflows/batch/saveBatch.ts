import type {AppContext} from '../AppContext';
import {saveProject} from '../projects/saveProject';
import {getBatch, updateItems} from './batchState';

/** Writes each succeeded item to the gallery once. After a rejection, a new call does the rest. */
export async function saveBatchToGallery(context: AppContext): Promise<void> {
  for (const {projectId, status, isInGallery} of getBatch(context)?.items ?? []) {
    if (status === 'succeeded' && !isInGallery) {
      const {galleryError} = await saveProject(context, projectId);
      if (galleryError) {
        throw galleryError;
      }
      await updateItems(context, [projectId], {isInGallery: true});
    }
  }
}
