import {AiJobError, type AiJobErrorCode} from '../../api/AiJobError';
import type {AiJob} from '../../api/apiClient';
import {hasApiErrorCode} from '../../api/errors';
import type {PendingJob} from '../../project/project';
import type {AppContext} from '../AppContext';
import {discardPendingJob, isJobPending, recordCancelRequest} from './pendingJobRecords';
import {storeJobResult} from './storeJobResult';
import {waitForJob} from './waitForJob';

/** Returns the job with its final status, or null when it belongs to another owner. */
async function requestCancellation(
  context: AppContext,
  projectId: string,
  jobId: string,
): Promise<AiJob | null> {
  await recordCancelRequest(context, projectId, jobId);
  try {
    return await context.api.cancelJob(jobId);
  } catch (error) {
    if (hasApiErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

function getFailureCode(job: AiJob | null): AiJobErrorCode {
  if (!job) {
    return 'owner_changed';
  }
  if (!job.editId) {
    return 'unknown_job';
  }
  return job.status === 'succeeded' ? 'sent_result_expired' : (job.error ?? 'timeout');
}

/**
 * Waits for the job to end, and cancels it on abort or timeout. The server's final status decides:
 * this resolves when it has stored a result, and otherwise rejects.
 */
export async function settleJob(
  context: AppContext,
  projectId: string,
  pendingJob: PendingJob,
  signal: AbortSignal,
): Promise<void> {
  const {updateRun} = context.stores.aiJobs.getState();
  const {jobId, isCancelRequested} = pendingJob;
  updateRun(jobId, {phase: 'processing'});
  const endedJob = isCancelRequested ? null : await waitForJob(context, jobId, signal);
  const job = endedJob ?? (await requestCancellation(context, projectId, jobId));
  if (!job?.resultUrl) {
    await discardPendingJob(context, projectId, pendingJob);
    throw new AiJobError(getFailureCode(job), jobId);
  }
  if (!isJobPending(context, projectId, jobId)) {
    // The server refunds an expired result only if it was never downloaded.
    throw new Error(`job ${jobId} was discarded with project ${projectId}`);
  }
  updateRun(jobId, {phase: 'downloading'});
  await storeJobResult(context, projectId, pendingJob, job.resultUrl);
}
