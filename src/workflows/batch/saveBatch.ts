import {isOutputInGallery, listOutputIds} from '../../project/batch';
import {hasUnsavedChanges, markInGallery} from '../../project/project';
import type {AppContext} from '../AppContext';
import {markProjectSaved} from '../projects/saveProject';
import {exportToGallery} from '../projects/writeToGallery';
import {getBatch} from './batchState';

/**
 * Writes the source and each succeeded item to the gallery, unless that version is already there.
 * It saves an item's unsaved changes, but not the source's. After a rejection, a new call does the
 * rest.
 */
export async function saveBatchToGallery(context: AppContext): Promise<void> {
  const batch = getBatch(context);
  if (!batch) {
    return;
  }
  for (const projectId of listOutputIds(batch)) {
    const project = await context.stores.projects.getProject(projectId);
    const isEditedItem = projectId !== batch.sourceProjectId && hasUnsavedChanges(project);
    if (project.savedAt === null || isEditedItem) {
      await markProjectSaved(context, projectId);
    } else if (isOutputInGallery(batch, project)) {
      continue;
    }
    await exportToGallery(context, projectId);
  }
}

/** Moves version 1's gallery flags from the batch to the project records. */
export async function migrateGalleryFlags({
  stores: {batches, projects},
}: AppContext): Promise<void> {
  const {galleryProjectIds} = batches.getState();
  if (galleryProjectIds.length > 0) {
    await projects.loadProjects(galleryProjectIds);
    const readableIds = galleryProjectIds.filter(id => projects.findLoadedProject(id));
    await Promise.all(readableIds.map(id => projects.updateProject(id, markInGallery)));
    await batches.saveState({galleryProjectIds: []});
  }
}
