import {
  type Batch,
  type BatchItem,
  type BatchItemStatus,
  listItemIds,
  STARTED_STATUSES,
} from '../../project/batch';
import type {AppContext} from '../AppContext';
import {showErrorToast} from '../toasts';

export function getBatch({stores}: AppContext): Batch | null {
  return stores.batches.getState().batch;
}

/** Returns undefined for a project that is not in the batch. */
export function getBatchItemStatus(
  context: AppContext,
  projectId: string,
): BatchItemStatus | undefined {
  return getBatch(context)?.items.find(item => item.projectId === projectId)?.status;
}

/** The change takes effect at once. A failed write shows a toast. Never rejects. */
export async function updateBatch(context: AppContext, changes: Partial<Batch>): Promise<void> {
  const batch = getBatch(context);
  if (batch) {
    await context.stores.batches
      .saveState({batch: {...batch, ...changes}})
      .catch(error => showErrorToast(context, error));
  }
}

export async function setBatchItemStatus(
  context: AppContext,
  projectIds: string[],
  status: BatchItemStatus,
  failure: BatchItem['failure'] = null,
): Promise<void> {
  const batch = getBatch(context);
  if (batch && projectIds.length > 0) {
    const items = batch.items.map(item =>
      projectIds.includes(item.projectId) ? {...item, status, failure} : item,
    );
    await updateBatch(context, {items});
  }
}

/** From this call on, no item starts a job. The caller cancels the jobs that have started. */
export async function stopBatch(context: AppContext): Promise<void> {
  const batch = getBatch(context);
  await Promise.all([
    setBatchItemStatus(context, listItemIds(batch, ['queued']), 'cancelled'),
    setBatchItemStatus(context, listItemIds(batch, STARTED_STATUSES), 'cancelling'),
  ]);
}

/** Like `stopBatch`, but a batch with only on-device edits continues. */
export async function stopAiBatch(context: AppContext): Promise<void> {
  if (getBatch(context)?.preset.aestheticId) {
    await stopBatch(context);
  }
}
