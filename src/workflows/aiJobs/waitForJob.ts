import type {AiJob} from '../../api/apiClient';
import {hasApiErrorCode} from '../../api/errors';
import type {AppContext} from '../AppContext';

const POLL_INTERVAL_MS = 2_000;
const POLL_TIMEOUT_MS = 90_000;

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve(null)));
}

async function waitForNextPoll(abort: Promise<null>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interval = new Promise<void>(resolve => {
    timer = setTimeout(resolve, POLL_INTERVAL_MS);
  });
  await Promise.race([interval, abort]);
  clearTimeout(timer);
}

/** Resolves with the job once it has ended, or with null on abort, timeout or an unknown `jobId`. */
export async function waitForJob(
  {api}: AppContext,
  jobId: string,
  signal: AbortSignal,
): Promise<AiJob | null> {
  const abort = waitForAbort(signal);
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!signal.aborted && Date.now() < deadlineMs) {
    try {
      const job = await Promise.race([api.getJob(jobId), abort]);
      if (!job || (job.status !== 'queued' && job.status !== 'running')) {
        return job;
      }
    } catch (error) {
      // Only `not_found` is conclusive. After any other error the job may still be running.
      if (hasApiErrorCode(error, 'not_found')) {
        return null;
      }
    }
    await waitForNextPoll(abort);
  }
  return null;
}
