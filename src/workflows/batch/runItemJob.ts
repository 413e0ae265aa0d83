import {onlineManager} from '@tanstack/react-query';
import type {AiEditChoice} from '../../catalog/aiEdits';
import {findRecoverableJob} from '../../project/projectJobs';
import {findMatchingResult} from '../../project/projectResults';
import type {TemporaryImage} from '../../services/imaging';
import type {AiJobOutcome} from '../../store/aiJobStore';
import {dismissJobFailure} from '../aiJobs/jobRecords';
import {runAiJob} from '../aiJobs/runAiJob';
import type {AppContext} from '../AppContext';
import {getBatchItemStatus, setBatchItemStatus} from './batchState';

const DEFAULT_RETRY_AFTER_SECONDS = 10;

/** `queued` returns the item to the queue, because the device is offline. */
export type ItemOutcome = AiJobOutcome | {status: 'queued'};

/** Resolves after `delayMs`, or as soon as the item is cancelled. */
async function delayItem(context: AppContext, projectId: string, delayMs: number): Promise<void> {
  const delay = new Promise<void>(resolve => {
    const endDelay = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(endDelay, delayMs);
    const unsubscribe = context.stores.batches.subscribe(() => {
      if (getBatchItemStatus(context, projectId) !== 'delayed') {
        endDelay();
      }
    });
  });
  await Promise.all([setBatchItemStatus(context, [projectId], 'delayed'), delay]);
}

/** Repeats a job that the server refuses as busy. The job slot is held meanwhile, so others wait too. */
export async function runItemJob(
  context: AppContext,
  projectId: string,
  edit: AiEditChoice,
  preparedInput?: TemporaryImage,
): Promise<ItemOutcome> {
  const isCancelling = (): boolean => getBatchItemStatus(context, projectId) === 'cancelling';
  if (isCancelling()) {
    return {status: 'cancelled'};
  }
  if (!onlineManager.isOnline()) {
    return {status: 'queued'};
  }
  await setBatchItemStatus(context, [projectId], 'running');
  // After a restart, the background sync may have settled the interrupted job.
  const project = await context.stores.projects.getProject(projectId);
  if (findMatchingResult(project, edit)) {
    return {status: 'succeeded'};
  }
  if (project.jobFailure && !findRecoverableJob(project, edit)) {
    return {status: 'failed', ...project.jobFailure};
  }
  if (isCancelling()) {
    return {status: 'cancelled'};
  }
  const outcome = await runAiJob(context, projectId, edit, preparedInput);
  if (outcome.status !== 'failed' || outcome.errorCode !== 'server_busy') {
    return outcome;
  }
  await dismissJobFailure(context, projectId);
  if (!isCancelling()) {
    const delaySeconds = outcome.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
    await delayItem(context, projectId, delaySeconds * 1000);
  }
  return runItemJob(context, projectId, edit);
}
