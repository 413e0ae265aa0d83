import {onlineManager} from '@tanstack/react-query';
import type {AestheticId} from '../../catalog/aiEditIds';
import type {AiJobOutcome} from '../../store/aiJobStore';
import {type BatchItem, listItemIds} from '../../store/batchStore';
import {cancelProjectJobs} from '../aiJobs/cancelAiJobs';
import {recoverFailedJob} from '../aiJobs/resumeAiJobs';
import {runAiJob} from '../aiJobs/runAiJob';
import type {AppContext} from '../AppContext';
import {getErrorMessage} from '../errorMessages';
import {markProjectSaved} from '../saveProject';
import {findItem, getBatch, stopBatch, updateItems} from './batchState';

/** Resolves with the outcome of a job that is already paid, or with null when there is none. */
async function recoverPaidJob(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId,
): Promise<AiJobOutcome | null> {
  const outcome = await recoverFailedJob(context, projectId, aestheticId);
  // The background sync may have stored the result before this call.
  const project = await context.stores.projects.getProject(projectId);
  return project.aestheticId ? {status: 'succeeded'} : outcome;
}

async function applyAesthetic(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId,
): Promise<AiJobOutcome> {
  const paidOutcome = await recoverPaidJob(context, projectId, aestheticId);
  if (paidOutcome) {
    return paidOutcome;
  }
  return findItem(context, projectId)?.status === 'running'
    ? runAiJob(context, projectId, aestheticId)
    : {status: 'cancelled'};
}

async function completeProject(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId | null,
): Promise<Partial<BatchItem>> {
  try {
    const outcome = aestheticId && (await applyAesthetic(context, projectId, aestheticId));
    if (outcome?.status === 'cancelled') {
      return {status: 'cancelled'};
    }
    if (outcome?.status === 'failed') {
      throw outcome.error;
    }
    await markProjectSaved(context, projectId);
    return {status: 'succeeded'};
  } catch (error) {
    return {status: 'failed', errorMessage: getErrorMessage(error)};
  }
}

/** Does nothing unless the item is queued. One that needs the server stays queued while offline. */
async function runItem(context: AppContext, projectId: string): Promise<void> {
  const aestheticId = getBatch(context)?.preset.aestheticId ?? null;
  const canStart = aestheticId === null || onlineManager.isOnline();
  if (canStart && findItem(context, projectId)?.status === 'queued') {
    await updateItems(context, [projectId], {status: 'running'});
    await updateItems(context, [projectId], await completeProject(context, projectId, aestheticId));
  }
}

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
 * each need a new job. Rejects when the state of an earlier job cannot be learned.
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
  const failure = outcomes.find(outcome => outcome?.status === 'failed');
  if (failure) {
    throw failure.error;
  }
  return projectIds.filter((_id, index) => outcomes[index] === null);
}

/** Cancels the unfinished items. A job that has already succeeded still completes its item. */
export async function cancelBatch(context: AppContext): Promise<void> {
  const projectIds = listItemIds(getBatch(context), ['queued', 'running']);
  await Promise.all([
    stopBatch(context),
    ...projectIds.map(projectId => cancelProjectJobs(context, projectId)),
  ]);
}
