import {BALANCE_QUERY} from '../credits/repository.js';
import type {Queryable} from '../db/pool.js';
import type {Settings} from '../dependencies.js';
import {CLAIMABLE_JOB_CONDITION} from './repository.js';

/** Counts the jobs before their deadline, over all processes. */
export interface QueueState {
  queuedCount: number;
  runningCount: number;
  /** The age of the oldest job that a worker may still claim, or 0. */
  queueWaitSeconds: number;
}

export interface AdmissionState extends QueueState {
  balance: number;
  /** The owner of the job that already has the requested id. */
  jobOwnerId: string | null;
  isBlocked: boolean;
  isPaused: boolean;
  /** The time until the owner is below the daily limit again. Null when it is below it. */
  ownerLimitWaitSeconds: number | null;
  /** The same for the whole service. */
  serviceLimitWaitSeconds: number | null;
}

const QUEUE_STATE_QUERY = `
  SELECT count(*) FILTER (WHERE status = 'queued')::int AS "queuedCount",
         count(*) FILTER (WHERE status = 'running')::int AS "runningCount",
         COALESCE(
           extract(epoch FROM now() - min(created_at) FILTER (WHERE ${CLAIMABLE_JOB_CONDITION})), 0
         )::float AS "queueWaitSeconds"
  FROM ai_jobs WHERE status IN ('queued', 'running') AND deadline_at > now()`;

export async function getQueueState(db: Queryable): Promise<QueueState> {
  const {rows} = await db.query<QueueState>(QUEUE_STATE_QUERY);
  return rows[0] as QueueState;
}

/**
 * One snapshot, so a balance that includes a concurrent charge for `jobId` comes with that job.
 * A limit of n jobs a day holds until the nth newest job is 24 hours old.
 */
export async function getAdmissionState(
  db: Queryable,
  jobId: string,
  ownerId: string,
  {refundedJobsPerOwnerPerDay, jobsPerDay}: Settings,
): Promise<AdmissionState> {
  const {rows} = await db.query<AdmissionState>({
    name: 'get_admission_state',
    text: `WITH recent_jobs AS NOT MATERIALIZED (
             SELECT *, ceil(extract(epoch FROM created_at + interval '24 hours' - now()))::int AS wait
             FROM ai_jobs WHERE edit_id IS NOT NULL AND created_at > now() - interval '24 hours'
           )
           SELECT queue.*,
             (${BALANCE_QUERY}) AS balance,
             (SELECT owner_id FROM ai_jobs WHERE id = $2) AS "jobOwnerId",
             EXISTS (SELECT FROM owners WHERE id = $1 AND blocked_at IS NOT NULL) AS "isBlocked",
             EXISTS (SELECT FROM ai_pause) AS "isPaused",
             (SELECT wait FROM recent_jobs
              WHERE owner_id = $1 AND (status = 'cancelled' OR error = 'refused')
              ORDER BY created_at DESC OFFSET $3::int - 1 LIMIT 1) AS "ownerLimitWaitSeconds",
             (SELECT wait FROM recent_jobs WHERE $4::int IS NOT NULL
              ORDER BY created_at DESC OFFSET $4::int - 1 LIMIT 1) AS "serviceLimitWaitSeconds"
           FROM (${QUEUE_STATE_QUERY}) AS queue`,
    values: [ownerId, jobId, refundedJobsPerOwnerPerDay, jobsPerDay],
  });
  return rows[0] as AdmissionState;
}
