import {listItemIds} from '../../project/batch';
import type {AppContext} from '../AppContext';
import {logError, settleTasks} from '../logError';
import {deleteProject} from '../projects/deleteProject';
import {getBatch} from './batchState';
import {saveItemProject} from './runItem';

/**
 * A camera capture and a saved project stay. A library import is deleted unless it has a paid
 * result, so one with a pending job stays discarded until that job has ended.
 */
async function cleanUpProject(context: AppContext, projectId: string): Promise<void> {
  const {batches, projects} = context.stores;
  await projects.loadProjects([projectId]);
  const project = projects.findLoadedProject(projectId);
  if (project?.sourceType !== 'camera' && !project?.savedAt) {
    if (project?.pendingJobs.length) {
      return;
    }
    await (project?.aiResults.length
      ? saveItemProject(context, projectId)
      : deleteProject(context, projectId));
  }
  const discardedProjectIds = batches.getState().discardedProjectIds.filter(id => id !== projectId);
  await batches.saveState({discardedProjectIds});
}

/** Never rejects: a project whose cleanup fails stays discarded until the next call. */
export async function cleanUpDiscardedProjects(context: AppContext): Promise<void> {
  const {batches} = context.stores;
  await batches.enqueueCleanup(() =>
    settleTasks(
      context,
      batches.getState().discardedProjectIds.map(projectId => cleanUpProject(context, projectId)),
    ),
  );
}

/**
 * Removes items that are not queued or running, and discards the projects of those that have not
 * succeeded. The batch is removed with its last item.
 */
export async function removeBatchItems(context: AppContext, projectIds: string[]): Promise<void> {
  const {batch, discardedProjectIds} = context.stores.batches.getState();
  if (!batch || projectIds.length === 0) {
    return;
  }
  const items = batch.items.filter(item => !projectIds.includes(item.projectId));
  const succeededIds = listItemIds(batch, ['succeeded']);
  const unfinishedIds = projectIds.filter(projectId => !succeededIds.includes(projectId));
  // `storage_full` must not block the cleanup, which frees space and then writes the state again.
  await context.stores.batches
    .saveState({
      batch: items.length > 0 ? {...batch, items} : null,
      discardedProjectIds: [...discardedProjectIds, ...unfinishedIds],
    })
    .catch(error => logError(context, error));
  await cleanUpDiscardedProjects(context);
}

/** Closes a batch that is not running. Its saved projects remain. */
export function closeBatch(context: AppContext): Promise<void> {
  return removeBatchItems(context, getBatch(context)?.items.map(item => item.projectId) ?? []);
}
