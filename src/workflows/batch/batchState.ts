import {type Batch, type BatchItem, listItemIds, STARTED_STATUSES} from '../../store/batchStore';
import type {AppContext} from '../AppContext';
import {showErrorToast} from '../toasts';

export function getBatch({stores}: AppContext): Batch | null {
  return stores.batches.getState().batch;
}

export function findItem(context: AppContext, projectId: string): BatchItem | undefined {
  return getBatch(context)?.items.find(item => item.projectId === projectId);
}

/** The change takes effect at once. If it cannot be stored, the user is told. Never rejects. */
export async function updateItems(
  context: AppContext,
  projectIds: string[],
  changes: Partial<BatchItem>,
): Promise<void> {
  const batch = getBatch(context);
  if (!batch || projectIds.length === 0) {
    return;
  }
  const items = batch.items.map(item =>
    projectIds.includes(item.projectId) ? {...item, ...changes} : item,
  );
  await context.stores.batches
    .saveState({batch: {...batch, items}})
    .catch(error => showErrorToast(context, error));
}

/** From this call on, no item starts a job. The caller cancels the jobs that have started. */
export async function stopBatch(context: AppContext): Promise<void> {
  const batch = getBatch(context);
  await Promise.all([
    updateItems(context, listItemIds(batch, ['queued']), {status: 'cancelled'}),
    updateItems(context, listItemIds(batch, STARTED_STATUSES), {status: 'cancelling'}),
  ]);
}

/** Like `stopBatch`, but a batch with only on-device edits continues. */
export async function stopAiBatch(context: AppContext): Promise<void> {
  if (getBatch(context)?.preset.aestheticId) {
    await stopBatch(context);
  }
}
