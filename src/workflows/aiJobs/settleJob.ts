import {AiJobError} from '../../api/AiJobError';
import {hasApiErrorCode} from '../../api/errors';
import {getErrorCode} from '../../api/getErrorCode';
import type {JobEvent, PendingJob} from '../../project/pendingJob';
import {getProjectDirectory, getResultPath} from '../../project/projectFiles';
import {findPendingJob} from '../../project/projectJobs';
import {getImageSize} from '../../renderer/drawPhoto';
import type {AppContext} from '../AppContext';
import {runWithImage} from '../images/imageFiles';
import {logError} from '../logError';
import {dispatchJobEvent, getLoadedProject, type JobReference} from './jobRecords';
import {getFinalEvent, pollJob} from './pollJob';

async function downloadResult(
  context: AppContext,
  {projectId, jobId}: JobReference,
  resultUrl: string,
): Promise<JobEvent> {
  const path = getResultPath(projectId, jobId);
  try {
    const statusCode = await context.api.downloadJobResult(resultUrl, path);
    if (!getLoadedProject(context, projectId)) {
      // The project was deleted meanwhile. The server refunds the unconfirmed result.
      await context.services.fileStorage.deletePath(getProjectDirectory(projectId));
      return {type: 'ended'};
    }
    if (statusCode === 200) {
      const size = await runWithImage(
        context,
        context.services.fileStorage.getUri(path),
        getImageSize,
      );
      return {type: 'resultStored', path, size};
    }
    const job = await context.api.getJob(jobId);
    if (!job.resultUrl) {
      return getFinalEvent(job);
    }
  } catch (error) {
    logError(context, error);
    if (hasApiErrorCode(error, 'not_found')) {
      return {type: 'ended', cause: {errorCode: 'owner_changed'}};
    }
    if (getErrorCode(error) === 'storage_full') {
      throw new AiJobError('result_storage_full', jobId);
    }
  }
  throw new AiJobError('download_failed', jobId);
}

/** The server refuses only when the result was requested before. */
async function sendCancellation({api}: AppContext, jobId: string): Promise<JobEvent> {
  const {resultUrl} = await api.cancelJob(jobId);
  return resultUrl ? {type: 'cancelRefused', resultUrl} : {type: 'ended'};
}

/** The confirmation makes the charge final, so the record with the result is written first. */
async function sendConfirmation(
  {api, stores}: AppContext,
  {projectId, jobId}: JobReference,
): Promise<JobEvent> {
  await stores.projects.writeChanges(projectId);
  await api.confirmJobResult(jobId);
  return {type: 'ended'};
}

/** The job of an earlier owner needs no further request: the server refunds it when it expires. */
function endForeignJob(error: unknown): JobEvent {
  if (hasApiErrorCode(error, 'not_found')) {
    return {type: 'ended'};
  }
  throw error;
}

function runStep(
  context: AppContext,
  reference: JobReference,
  job: PendingJob,
  signal: AbortSignal,
): Promise<JobEvent> {
  const {updateRun} = context.stores.aiJobs.getState();
  switch (job.status) {
    case 'running':
      return pollJob(context, job.jobId, signal);
    case 'downloading':
      updateRun(job.jobId, {phase: 'downloading', isWaitingForConnection: false});
      return downloadResult(context, reference, job.resultUrl);
    case 'cancelling':
      updateRun(job.jobId, {isForeground: false});
      return sendCancellation(context, job.jobId).catch(endForeignJob);
    case 'confirming':
      updateRun(job.jobId, {isForeground: false});
      return sendConfirmation(context, reference).catch(endForeignJob);
  }
}

/** Runs the step of each status until the job has ended. After a rejection the job stays pending. */
export async function settleJob(
  context: AppContext,
  reference: JobReference,
  signal: AbortSignal,
): Promise<void> {
  const job = findPendingJob(getLoadedProject(context, reference.projectId), reference.jobId);
  if (job) {
    await dispatchJobEvent(context, reference, await runStep(context, reference, job, signal));
    await settleJob(context, reference, signal);
  }
}
