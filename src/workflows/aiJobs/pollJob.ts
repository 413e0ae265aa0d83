import {AiJobError} from '../../api/AiJobError';
import type {AiJob} from '../../api/apiClient';
import {hasApiErrorCode} from '../../api/errors';
import type {JobEvent} from '../../project/pendingJob';
import {findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {endMissingJob, getMissingJobEvent} from './endMissingJob';
import {dispatchJobEvent, type JobTask} from './jobRecords';

const POLL_INTERVAL_MS = 2_000;
/** Applies until the server has reported the job's own deadline. */
const DEFAULT_TIME_LEFT_MS = 90_000;
/** The server fails a job shortly after its deadline. */
const DEADLINE_GRACE_MS = 10_000;

/** Polls are due at whole intervals after `startMs`, so a slow response delays no later poll. */
function waitForNextPoll(startMs: number, signal: AbortSignal): Promise<void> {
  const delayMs = POLL_INTERVAL_MS - ((Date.now() - startMs) % POLL_INTERVAL_MS);
  return new Promise(resolve => {
    const endWait = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    };
    signal.addEventListener('abort', endWait);
    const timer = setTimeout(endWait, delayMs);
  });
}

/** Returns the event of a job that has a final status on the server. */
export function getFinalEvent(context: AppContext, task: JobTask, job: AiJob): JobEvent {
  const {editId, status, error, resultUrl} = job;
  if (resultUrl) {
    return {type: 'succeeded', resultUrl};
  }
  if (status === 'cancelled') {
    // The cancellation of an unknown id has no `editId`.
    return editId ? {type: 'ended'} : getMissingJobEvent(context, task);
  }
  const failureCode = error === 'timeout' ? 'job_timeout' : (error ?? 'unknown_job');
  const errorCode = status === 'succeeded' ? 'sent_result_expired' : failureCode;
  return {type: 'ended', cause: {errorCode}};
}

/**
 * Polls until the job ends or its deadline passes. A background run stops at its first failed poll,
 * and a foreground run at a repeated failure past the deadline.
 */
export async function pollJob(context: AppContext, task: JobTask): Promise<JobEvent> {
  const {jobId, signal} = task;
  const {aiJobs} = context.stores;
  const startMs = Date.now();
  const defaultDeadlineMs = startMs + DEFAULT_TIME_LEFT_MS;
  let serverDeadlineMs: number | undefined;

  while (!signal.aborted) {
    // The app can be suspended for minutes before it reads the response.
    const requestedAtMs = Date.now();
    try {
      const job = await context.api.getJob(jobId, signal);
      if (job.timeLeftMs === null) {
        // Cancel disappears before the download's status is written.
        aiJobs.getState().updateRun(jobId, {phase: job.resultUrl ? 'downloading' : 'processing'});
        return getFinalEvent(context, task, job);
      }
      dispatchJobEvent(context, task, {type: 'accepted'});
      serverDeadlineMs ??= Date.now() + job.timeLeftMs + DEADLINE_GRACE_MS;
      if (requestedAtMs >= serverDeadlineMs) {
        return {type: 'cancelRequested', cause: {errorCode: 'job_timeout'}};
      }
      aiJobs.getState().updateRun(jobId, {phase: 'processing', isWaitingForConnection: false});
    } catch (error) {
      if (hasApiErrorCode(error, 'not_found')) {
        return endMissingJob(context, task);
      }
      if (signal.aborted) {
        break;
      }
      logError(context, error);
      const run = findRun(aiJobs.getState(), jobId);
      const isOverdue = Date.now() >= (serverDeadlineMs ?? defaultDeadlineMs);
      if (!run?.isForeground || (isOverdue && run.isWaitingForConnection)) {
        throw new AiJobError('connection_lost', jobId);
      }
      aiJobs.getState().updateRun(jobId, {isWaitingForConnection: true});
    }
    await waitForNextPoll(startMs, signal);
  }
  return {type: 'cancelRequested'};
}
