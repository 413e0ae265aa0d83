import type {AiJob} from '../../api/apiClient';
import {hasApiErrorCode} from '../../api/errors';
import type {AppContext} from '../AppContext';

const POLL_INTERVAL_MS = 2_000;
const POLL_TIMEOUT_MS = 90_000;

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve(null)));
}

async function pollJob(
  {api}: AppContext,
  jobId: string,
  signal: AbortSignal,
): Promise<AiJob | null> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!signal.aborted && Date.now() < deadlineMs) {
    try {
      const job = await api.getJob(jobId);
      if (job.status !== 'queued' && job.status !== 'running') {
        return job;
      }
    } catch (error) {
      // Any other failed poll says nothing about the job.
      if (hasApiErrorCode(error, 'not_found')) {
        return null;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

/** Resolves with the job once it has ended, or with null on abort, timeout or an unknown `jobId`. */
export function waitForJob(
  context: AppContext,
  jobId: string,
  signal: AbortSignal,
): Promise<AiJob | null> {
  return Promise.race([pollJob(context, jobId, signal), waitForAbort(signal)]);
}
