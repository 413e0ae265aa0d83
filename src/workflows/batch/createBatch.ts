import {v7 as createUuid} from 'uuid';
import {getFailureCause} from '../../api/getErrorCode';
import {applyEditPreset} from '../../project/applyEditPreset';
import {type Batch, type BatchSource, buildBatch} from '../../project/batch';
import type {SourcePhoto} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {deleteProject} from '../projects/deleteProject';
import {importPhoto} from '../projects/importPhoto';
import {getBatchItemStatus, setBatchItemStatus} from './batchState';

async function importItem(
  context: AppContext,
  projectId: string,
  photo: SourcePhoto,
  source: BatchSource,
): Promise<void> {
  if (!getBatchItemStatus(context, projectId)) {
    await context.services.fileStorage.deleteTemporaryFile(photo.uri);
    return;
  }
  try {
    await importPhoto(context, photo, 'library', projectId);
    await context.stores.projects.updateProject(projectId, project =>
      applyEditPreset(project, source),
    );
    await setBatchItemStatus(context, [projectId], 'imported');
  } catch (error) {
    logError(context, error);
    await setBatchItemStatus(context, [projectId], 'rejected', getFailureCause(error));
  }
  // The batch may have been closed during the import.
  if (!getBatchItemStatus(context, projectId)) {
    await deleteProject(context, projectId);
  }
}

/** If this write fails, the batch's next write includes it or reports the cause. */
function storeBatch(context: AppContext, batch: Batch): Promise<void> {
  return context.stores.batches.saveState({batch}).catch(error => logError(context, error));
}

/**
 * Puts the batch in the store at once, and resolves when each photo is imported with the preset's
 * on-device edits. Nothing is sent or spent. Call `closeBatch` for the previous batch first.
 */
export async function createBatch(
  context: AppContext,
  source: BatchSource,
  photos: SourcePhoto[],
): Promise<void> {
  const imports = photos.map(photo => ({projectId: createUuid(), photo}));
  const projectIds = imports.map(({projectId}) => projectId);
  await storeBatch(context, buildBatch(source, projectIds, 'importing'));
  for (const {projectId, photo} of imports) {
    await importItem(context, projectId, photo, source);
  }
}

/** Like `createBatch`, for drafts that already have their on-device edits. */
export function createBatchFromDrafts(
  context: AppContext,
  source: BatchSource,
  draftIds: string[],
): Promise<void> {
  return storeBatch(context, buildBatch(source, draftIds, 'imported'));
}
