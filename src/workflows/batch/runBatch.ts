import {listItemIds, RETRYABLE_STATUSES, STARTED_STATUSES} from '../../project/batch';
import {cancelProjectJobs} from '../aiJobs/cancelAiJobs';
import {dismissJobFailure} from '../aiJobs/jobRecords';
import type {AppContext} from '../AppContext';
import {getBatch, setBatchItemStatus, stopBatch} from './batchState';
import {runItem} from './runItem';

/** Queues those of the items that can start, and attempts every queued item. Never rejects. */
export async function runBatch(context: AppContext, projectIds: string[]): Promise<void> {
  const {enqueueItemTask} = context.stores.batches;
  const startableIds = listItemIds(getBatch(context), ['imported', ...RETRYABLE_STATUSES]);
  const startedIds = projectIds.filter(projectId => startableIds.includes(projectId));
  await Promise.all([
    setBatchItemStatus(context, startedIds, 'queued'),
    ...startedIds.map(projectId => dismissJobFailure(context, projectId)),
  ]);
  const queuedIds = listItemIds(getBatch(context), ['queued']);
  await Promise.all(queuedIds.map(projectId => enqueueItemTask(() => runItem(context, projectId))));
}

/** Cancels the unfinished items. A job whose download has begun still completes its item. */
export async function cancelBatch(context: AppContext): Promise<void> {
  const projectIds = listItemIds(getBatch(context), ['queued', ...STARTED_STATUSES]);
  await Promise.all([
    stopBatch(context),
    ...projectIds.map(projectId => cancelProjectJobs(context, projectId)),
  ]);
}
