import type {Queryable} from '../db/pool.js';
import type {Settings} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {getAdmissionState, type AdmissionState, type QueueState} from './admissionRepository.js';

/** A job that has waited this share of the deadline shows that no worker is free. */
const SATURATED_WAIT_SHARE = 1 / 30;
/** A queue of this length clears in about a quarter of the model's latency. */
const MAX_QUEUED_JOBS_PER_RUNNING_JOB = 1 / 4;

interface JobRequest {
  jobId: string;
  ownerId: string;
  cost: number;
}

/** While no worker is free, `runningCount` is their total capacity, so it needs no setting. */
function isQueueFull(queue: QueueState, {jobDeadlineSeconds}: Settings): boolean {
  return (
    queue.queueWaitSeconds > jobDeadlineSeconds * SATURATED_WAIT_SHARE &&
    queue.queuedCount >= queue.runningCount * MAX_QUEUED_JOBS_PER_RUNNING_JOB
  );
}

function checkRestrictions(state: AdmissionState): void {
  if (state.isBlocked) {
    throw new HttpError(403, 'owner_blocked', 'the operator has blocked this owner');
  }
  if (state.isPaused) {
    throw new HttpError(503, 'ai_paused', 'the operator has paused AI edits');
  }
  if (state.serviceLimitWaitSeconds !== null) {
    const message = 'the service has reached its daily job limit';
    throw new HttpError(503, 'ai_paused', message, state.serviceLimitWaitSeconds);
  }
  if (state.ownerLimitWaitSeconds !== null) {
    const message = 'the owner has reached the daily limit of cancelled and refused jobs';
    throw new HttpError(429, 'job_limit_reached', message, state.ownerLimitWaitSeconds);
  }
}

export function createKeyConflictError(jobId: string): HttpError {
  return new HttpError(409, 'idempotency_key_conflict', `job ${jobId} has another owner`);
}

/** Returns `replay` when the owner already has the job. Throws when a new job is refused. */
export async function checkAdmission(
  db: Queryable,
  settings: Settings,
  {jobId, ownerId, cost}: JobRequest,
): Promise<'new' | 'replay'> {
  const state = await getAdmissionState(db, jobId, ownerId, settings);
  if (state.jobOwnerId === ownerId) {
    return 'replay';
  }
  if (state.jobOwnerId) {
    throw createKeyConflictError(jobId);
  }
  // Before the balance check, because the app answers a 402 by opening the credit store.
  checkRestrictions(state);
  if (state.balance < cost) {
    const message = `balance ${state.balance} is less than cost ${cost}`;
    throw new HttpError(402, 'insufficient_credits', message);
  }
  if (isQueueFull(state, settings)) {
    const message = `${state.queuedCount} jobs are queued behind ${state.runningCount} running`;
    throw new HttpError(503, 'server_busy', message, Math.ceil(state.queueWaitSeconds));
  }
  return 'new';
}
