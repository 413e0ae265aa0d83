import {onlineManager} from '@tanstack/react-query';
import {getFailureCause} from '../../api/getErrorCode';
import {type AiEditChoice, createDefaultChoice} from '../../catalog/aiEdits';
import {listItemIds, RETRYABLE_STATUSES} from '../../project/batch';
import {findMatchingResult, selectResult} from '../../project/projectResults';
import {createJobInput} from '../aiJobs/createJobInput';
import {recoverJob} from '../aiJobs/resumeAiJobs';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {markProjectSaved} from '../projects/saveProject';
import {getBatch, getBatchItemStatus, setBatchItemStatus} from './batchState';
import {type ItemOutcome, runItemJob} from './runItemJob';

/** Only the job holds one of the job slots. The on-device work before and after it does not. */
async function runAesthetic(
  context: AppContext,
  projectId: string,
  edit: AiEditChoice,
): Promise<ItemOutcome> {
  const {batches, projects} = context.stores;
  const input = await createJobInput(context, await projects.getProject(projectId), edit);
  try {
    return await batches.enqueueJobTask(() => runItemJob(context, projectId, edit, input));
  } finally {
    await context.services.fileStorage.deleteTemporaryFile(input.uri);
  }
}

/** Continues the job that is already charged, and never starts another. */
async function recoverAesthetic(
  context: AppContext,
  projectId: string,
  edit: AiEditChoice,
): Promise<ItemOutcome> {
  const project = await context.stores.projects.getProject(projectId);
  if (findMatchingResult(project, edit)) {
    return {status: 'succeeded'};
  }
  return recoverJob(context, project, edit) ?? {status: 'cancelled'};
}

/** Saves the project with its AI result as the base, also when that result arrived late. */
export async function saveItemProject(context: AppContext, projectId: string): Promise<void> {
  await context.stores.projects.updateProject(projectId, project => {
    const result = project.aiResults.at(-1);
    return result ? selectResult(project, result) : project;
  });
  await markProjectSaved(context, projectId);
}

async function recordItemOutcome(
  context: AppContext,
  projectId: string,
  pendingOutcome: Promise<ItemOutcome>,
): Promise<void> {
  try {
    const outcome = await pendingOutcome;
    if (outcome.status === 'succeeded') {
      await saveItemProject(context, projectId);
    }
    const failure =
      outcome.status === 'failed'
        ? {errorCode: outcome.errorCode, retryAfterSeconds: outcome.retryAfterSeconds}
        : null;
    const isCancelling = getBatchItemStatus(context, projectId) === 'cancelling';
    const status = outcome.status === 'queued' && isCancelling ? 'cancelled' : outcome.status;
    await setBatchItemStatus(context, [projectId], status, failure);
  } catch (error) {
    logError(context, error);
    await setBatchItemStatus(context, [projectId], 'failed', getFailureCause(error));
  }
}

/** Does nothing unless the item is queued. One that needs the server stays queued while offline. */
export async function runItem(context: AppContext, projectId: string): Promise<void> {
  const aestheticId = getBatch(context)?.preset.aestheticId;
  if (getBatchItemStatus(context, projectId) !== 'queued') {
    return;
  }
  if (!aestheticId) {
    await setBatchItemStatus(context, [projectId], 'running');
    await recordItemOutcome(context, projectId, Promise.resolve({status: 'succeeded'}));
  } else if (onlineManager.isOnline()) {
    await setBatchItemStatus(context, [projectId], 'preparing');
    const outcome = runAesthetic(context, projectId, createDefaultChoice(aestheticId));
    await recordItemOutcome(context, projectId, outcome);
  }
}

/** Finishes a failed or cancelled item whose aesthetic is already charged. It spends nothing. */
export async function recoverItem(context: AppContext, projectId: string): Promise<void> {
  const batch = getBatch(context);
  const aestheticId = batch?.preset.aestheticId;
  if (aestheticId && listItemIds(batch, RETRYABLE_STATUSES).includes(projectId)) {
    await setBatchItemStatus(context, [projectId], 'running');
    const outcome = recoverAesthetic(context, projectId, createDefaultChoice(aestheticId));
    await recordItemOutcome(context, projectId, outcome);
  }
}
