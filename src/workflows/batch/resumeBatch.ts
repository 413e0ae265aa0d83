import {onlineManager} from '@tanstack/react-query';
import {shallow} from 'zustand/shallow';
import {type BatchItem, listItemIds, RETRYABLE_STATUSES} from '../../project/batch';
import type {Unsubscribe} from '../../services/system';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {getBatch, setBatchItemStatus, updateBatch} from './batchState';
import {cleanUpDiscardedProjects, removeBatchItems} from './closeBatch';
import {runBatch} from './runBatch';
import {recoverItem} from './runItem';
import {migrateGalleryFlags} from './saveBatch';

function isProjectDeleted({stores}: AppContext, projectId: string): boolean {
  const {savedIds, draftIds} = stores.projects.index.getState();
  return !savedIds.includes(projectId) && !draftIds.includes(projectId);
}

async function removeMissingSource(context: AppContext): Promise<void> {
  const sourceProjectId = getBatch(context)?.sourceProjectId;
  if (sourceProjectId) {
    await context.stores.projects.loadProjects([sourceProjectId]);
    if (!context.stores.projects.findLoadedProject(sourceProjectId)) {
      await updateBatch(context, {sourceProjectId: null});
    }
  }
}

/** After its item has stopped, a job can end with a result, another failure or a cancellation. */
async function syncStoppedItem(
  context: AppContext,
  {projectId, status, failure}: BatchItem,
): Promise<void> {
  const project = context.stores.projects.findLoadedProject(projectId);
  const errorCode = project?.jobFailure?.errorCode;
  if (project?.aiResults.length) {
    await recoverItem(context, projectId);
  } else if (status === 'failed' && errorCode && errorCode !== failure?.errorCode) {
    await setBatchItemStatus(context, [projectId], 'failed', {errorCode});
  } else if (failure?.errorCode === 'connection_lost' && project?.pendingJobs.length === 0) {
    await setBatchItemStatus(context, [projectId], 'cancelled');
  }
}

/**
 * Runs the queued items, completes those whose result arrived after they had failed or been
 * cancelled, and removes the projects that the user has deleted.
 */
export async function resumeBatch(context: AppContext): Promise<void> {
  await context.stores.projects.loadProjects(listItemIds(getBatch(context), RETRYABLE_STATUSES));
  const items = getBatch(context)?.items ?? [];
  const stoppedItems = items.filter(item => RETRYABLE_STATUSES.includes(item.status));
  const idleIds = listItemIds(getBatch(context), ['imported', 'succeeded', ...RETRYABLE_STATUSES]);
  await Promise.all([
    removeBatchItems(
      context,
      idleIds.filter(id => isProjectDeleted(context, id)),
    ),
    removeMissingSource(context),
    migrateGalleryFlags(context),
    cleanUpDiscardedProjects(context),
    runBatch(context, []),
    ...stoppedItems.map(item => syncStoppedItem(context, item)),
  ]);
}

/** Resumes the batch now, on reconnection, and whenever a job ends or a project is deleted. */
export function startBatchSync(context: AppContext): Unsubscribe {
  // The next event repeats whatever this attempt could not do.
  const attemptResume = (): Promise<void> =>
    resumeBatch(context).catch(error => logError(context, error));
  const subscriptions = [
    onlineManager.subscribe(attemptResume),
    context.stores.projects.index.subscribe((index, previousIndex) => {
      if (!shallow(index, previousIndex)) {
        attemptResume();
      }
    }),
  ];
  attemptResume();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
