import {onlineManager} from '@tanstack/react-query';
import type {AestheticId} from '../../catalog/aiEditIds';
import {createDefaultChoice} from '../../catalog/aiEdits';
import type {TemporaryImage} from '../../services/imaging';
import type {AiJobOutcome} from '../../store/aiJobStore';
import type {BatchItem} from '../../store/batchStore';
import {describeJobFailure} from '../../text/aiJobText';
import {getErrorMessage} from '../../text/errorMessages';
import {createJobInput} from '../aiJobs/createJobInput';
import {recoverJob} from '../aiJobs/resumeAiJobs';
import {runAiJob} from '../aiJobs/runAiJob';
import type {AppContext} from '../AppContext';
import {markProjectSaved} from '../projects/saveProject';
import {findItem, getBatch, updateItems} from './batchState';

/** Resolves with the outcome of a job that is already paid, or with null when there is none. */
export async function recoverPaidJob(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId,
): Promise<AiJobOutcome | null> {
  // The background sync may have stored the result before this call.
  const project = await context.stores.projects.getProject(projectId);
  return project.aestheticId
    ? {status: 'succeeded'}
    : recoverJob(context, project, createDefaultChoice(aestheticId));
}

/** Resolves with null when the device is offline, which returns the item to the queue. */
async function runItemJob(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId,
  input: TemporaryImage,
): Promise<AiJobOutcome | null> {
  if (findItem(context, projectId)?.status === 'preparing') {
    if (!onlineManager.isOnline()) {
      await updateItems(context, [projectId], {status: 'queued'});
      return null;
    }
    await updateItems(context, [projectId], {status: 'running'});
  }
  const paidOutcome = await recoverPaidJob(context, projectId, aestheticId);
  if (paidOutcome) {
    return paidOutcome;
  }
  return findItem(context, projectId)?.status === 'running'
    ? runAiJob(context, projectId, createDefaultChoice(aestheticId), input)
    : {status: 'cancelled'};
}

/** Only the job holds one of the job slots. The on-device work before and after it does not. */
async function applyAesthetic(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId,
): Promise<AiJobOutcome | null> {
  const {batches, projects} = context.stores;
  const input = await createJobInput(
    context,
    await projects.getProject(projectId),
    createDefaultChoice(aestheticId),
  );
  try {
    return await batches.enqueueJobTask(() => runItemJob(context, projectId, aestheticId, input));
  } finally {
    await context.services.fileStorage.deleteTemporaryFile(input.uri);
  }
}

/** Returns the changes to the item, which are empty when it has returned to the queue. */
async function completeProject(
  context: AppContext,
  projectId: string,
  aestheticId: AestheticId | null,
): Promise<Partial<BatchItem>> {
  try {
    if (aestheticId) {
      const outcome = await applyAesthetic(context, projectId, aestheticId);
      if (outcome?.status === 'failed') {
        return {status: 'failed', errorMessage: describeJobFailure(outcome)};
      }
      if (outcome?.status !== 'succeeded') {
        return outcome ?? {};
      }
    }
    await markProjectSaved(context, projectId);
    return {status: 'succeeded'};
  } catch (error) {
    return {status: 'failed', errorMessage: getErrorMessage(error)};
  }
}

/** Does nothing unless the item is queued. One that needs the server stays queued while offline. */
export async function runItem(context: AppContext, projectId: string): Promise<void> {
  const aestheticId = getBatch(context)?.preset.aestheticId ?? null;
  const canStart = aestheticId === null || onlineManager.isOnline();
  if (canStart && findItem(context, projectId)?.status === 'queued') {
    await updateItems(context, [projectId], {status: aestheticId ? 'preparing' : 'running'});
    await updateItems(context, [projectId], await completeProject(context, projectId, aestheticId));
  }
}
