import {v7 as createUuid} from 'uuid';
import {applyEditPreset, type EditPreset} from '../../project/editPreset';
import type {SourcePhoto} from '../../services/imaging';
import type {Batch, BatchItem} from '../../store/batchStore';
import {getErrorMessage} from '../../text/errorMessages';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {deleteProject} from '../projects/deleteProject';
import {importPhoto} from '../projects/importPhoto';
import {findItem, updateItems} from './batchState';

async function importItem(
  context: AppContext,
  projectId: string,
  photo: SourcePhoto,
  preset: EditPreset,
): Promise<void> {
  if (!findItem(context, projectId)) {
    await context.services.fileStorage.deleteTemporaryFile(photo.uri);
    return;
  }
  try {
    await importPhoto(context, photo, 'library', projectId);
    await context.stores.projects.updateProject(projectId, project =>
      applyEditPreset(project, preset),
    );
    await updateItems(context, [projectId], {status: 'imported'});
  } catch (error) {
    const errorMessage = getErrorMessage(error);
    await updateItems(context, [projectId], {status: 'rejected', errorMessage});
  }
  // The batch may have been closed during the import.
  if (!findItem(context, projectId)) {
    await deleteProject(context, projectId);
  }
}

/**
 * Puts the batch in the store at once, and resolves when each photo is imported with the preset's
 * on-device edits. Nothing is sent or spent. Call `closeBatch` for the previous batch first.
 */
export async function createBatch(
  context: AppContext,
  source: Omit<Batch, 'items'>,
  photos: SourcePhoto[],
): Promise<void> {
  const imports = photos.map(photo => ({projectId: createUuid(), photo}));
  const items = imports.map(({projectId}): BatchItem => ({
    projectId,
    status: 'importing',
    errorMessage: null,
    isInGallery: false,
  }));
  // If this write fails, the first import's write includes it or reports the cause.
  await context.stores.batches
    .saveState({batch: {...source, items}})
    .catch(error => logError(context, error));
  for (const {projectId, photo} of imports) {
    await importItem(context, projectId, photo, source.preset);
  }
}
