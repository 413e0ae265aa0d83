import type {AestheticId} from '../../catalog/aiEditIds';
import {listItemIds, STARTED_STATUSES} from '../../store/batchStore';
import {cancelProjectJobs} from '../aiJobs/cancelAiJobs';
import type {AppContext} from '../AppContext';
import {getBatch, stopBatch, updateItems} from './batchState';
import {recoverPaidJob, runItem} from './runItem';

/** Queues those of the items that can start, and attempts every queued item. Never rejects. */
export async function runBatch(context: AppContext, projectIds: string[]): Promise<void> {
  const {enqueueItemTask} = context.stores.batches;
  const startableIds = listItemIds(getBatch(context), ['imported', 'failed', 'cancelled']);
  const startedIds = projectIds.filter(projectId => startableIds.includes(projectId));
  await updateItems(context, startedIds, {status: 'queued', errorMessage: null});
  const queuedIds = listItemIds(getBatch(context), ['queued']);
  await Promise.all(queuedIds.map(projectId => enqueueItemTask(() => runItem(context, projectId))));
}

/**
 * Retries those of the items that cost nothing more, and returns the ids of the others, which
 * each need a new job.
 */
export async function retryPaidItems(
  context: AppContext,
  projectIds: string[],
  aestheticId: AestheticId,
): Promise<string[]> {
  const outcomes = await Promise.all(
    projectIds.map(projectId => recoverPaidJob(context, projectId, aestheticId)),
  );
  await runBatch(
    context,
    projectIds.filter((_id, index) => outcomes[index]?.status === 'succeeded'),
  );
  return projectIds.filter((_id, index) => outcomes[index] === null);
}

/** Cancels the unfinished items. A job that has already succeeded still completes its item. */
export async function cancelBatch(context: AppContext): Promise<void> {
  const projectIds = listItemIds(getBatch(context), ['queued', ...STARTED_STATUSES]);
  await Promise.all([
    stopBatch(context),
    ...projectIds.map(projectId => cancelProjectJobs(context, projectId)),
  ]);
}
