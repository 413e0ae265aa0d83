import type {AiEdit, EditId} from '../aiEdits/catalog.js';
import type {VariantId} from '../aiEdits/variantPrompts.js';
import type {Queryable, Transaction} from '../db/pool.js';
import type {JobError, JobStatus, ReportReason} from './schemas.js';

export interface JobRow {
  jobId: string;
  ownerId: string;
  editId: EditId | null;
  status: JobStatus;
  cost: number;
  error: JobError | null;
  timeLeftMs: number;
  /** Null when no result is stored. */
  resultByteCount: number | null;
  isResultRequested: boolean;
  isDownloaded: boolean;
  /** Set when the job is still charged but can no longer deliver a result. */
  expiryError: JobError | null;
}

interface NewJob {
  jobId: string;
  ownerId: string;
  edit: AiEdit;
  deadlineSeconds: number;
  upload: Buffer;
}

export interface ClaimedJob {
  jobId: string;
  editId: EditId;
  variantId: VariantId | null;
  deadline: Date;
  queueWaitSeconds: number;
}

export async function findJob(db: Queryable, jobId: string): Promise<JobRow | undefined> {
  const {rows} = await db.query<JobRow>({
    name: 'find_job',
    text: `SELECT id AS "jobId", owner_id AS "ownerId", edit_id AS "editId", status, cost, error,
             GREATEST(0, 1000 * extract(epoch FROM deadline_at - now()))::int AS "timeLeftMs",
             result_requested_at IS NOT NULL AS "isResultRequested",
             downloaded_at IS NOT NULL AS "isDownloaded",
             (SELECT octet_length(jpeg) FROM ai_job_images
              WHERE job_id = $1 AND kind = 'result') AS "resultByteCount",
             (SELECT error FROM expired_ai_jobs WHERE id = $1) AS "expiryError"
           FROM ai_jobs WHERE id = $1`,
    values: [jobId],
  });
  return rows[0];
}

/** Reads in a second statement, whose snapshot includes the previous lock holder's images. */
export async function lockJob(
  transaction: Transaction,
  jobId: string,
): Promise<JobRow | undefined> {
  await transaction.query('SELECT FROM ai_jobs WHERE id = $1 FOR NO KEY UPDATE', [jobId]);
  return findJob(transaction, jobId);
}

/** Inserts the job with its spend entry and its upload. Returns false when `jobId` already exists. */
export async function insertQueuedJob(
  db: Queryable,
  {jobId, ownerId, edit, deadlineSeconds, upload}: NewJob,
): Promise<boolean> {
  const {rowCount} = await db.query({
    name: 'insert_queued_job',
    text: `WITH job AS (
             INSERT INTO ai_jobs (id, owner_id, edit_id, variant_id, cost, status, deadline_at)
             VALUES ($1, $2, $3, $4, $5, 'queued', now() + make_interval(secs => $6))
             ON CONFLICT DO NOTHING
             RETURNING id, owner_id, cost
           ), spend AS (
             INSERT INTO credit_ledger (owner_id, delta, reason, job_id)
             SELECT owner_id, -cost, 'spend', id FROM job
           )
           INSERT INTO ai_job_images (job_id, kind, jpeg) SELECT id, 'upload', $7 FROM job`,
    values: [jobId, ownerId, edit.id, edit.variantId, edit.cost, deadlineSeconds, upload],
  });
  return rowCount === 1;
}

/** Does nothing when `jobId` already exists. */
export async function insertCancelledJob(
  db: Queryable,
  jobId: string,
  ownerId: string,
): Promise<void> {
  await db.query(
    `INSERT INTO ai_jobs (id, owner_id, cost, status, deadline_at)
     VALUES ($1, $2, 0, 'cancelled', now())
     ON CONFLICT DO NOTHING`,
    [jobId, ownerId],
  );
}

export async function deleteOldCancelsWithoutUpload(
  db: Queryable,
  ageHours: number,
): Promise<void> {
  await db.query(
    `DELETE FROM ai_jobs WHERE id IN (
       SELECT id FROM ai_jobs
       WHERE edit_id IS NULL AND created_at <= now() - make_interval(hours => $1)
       FOR UPDATE SKIP LOCKED
     )`,
    [ageHours],
  );
}

/** With less of its deadline left, a job would probably pay for a model call that ends too late. */
export const CLAIMABLE_JOB_CONDITION = `
  status = 'queued' AND deadline_at - now() > (deadline_at - created_at) * 2 / 3`;

/** Moves a claimable job to `running`. Succeeds once per job. */
export async function claimJob(db: Queryable, jobId: string): Promise<ClaimedJob | undefined> {
  const {rows} = await db.query<ClaimedJob>({
    name: 'claim_job',
    text: `UPDATE ai_jobs SET status = 'running'
           WHERE id = $1 AND ${CLAIMABLE_JOB_CONDITION}
           RETURNING id AS "jobId", edit_id AS "editId", variant_id AS "variantId",
             deadline_at AS deadline,
             extract(epoch FROM now() - created_at)::float AS "queueWaitSeconds"`,
    values: [jobId],
  });
  return rows[0];
}

/** Replaces the upload of a running job with `result`. Does nothing to any other job. */
export async function markJobSucceeded(
  db: Queryable,
  jobId: string,
  result: Buffer,
): Promise<void> {
  await db.query({
    name: 'mark_job_succeeded',
    text: `WITH job AS (
             UPDATE ai_jobs SET status = 'succeeded' WHERE id = $1 AND status = 'running' RETURNING id
           ), upload AS (
             DELETE FROM ai_job_images USING job WHERE job_id = job.id AND kind = 'upload'
           )
           INSERT INTO ai_job_images (job_id, kind, jpeg) SELECT id, 'result', $2 FROM job`,
    values: [jobId, result],
  });
}

export async function setJobStatus(
  db: Queryable,
  jobId: string,
  status: JobStatus,
  error: JobError | null,
): Promise<void> {
  await db.query('UPDATE ai_jobs SET status = $2, error = $3 WHERE id = $1', [
    jobId,
    status,
    error,
  ]);
}

/** Omits a lost result until the job's deadline, because its confirmation may still arrive. */
export async function listExpiredJobs(db: Queryable): Promise<Pick<JobRow, 'jobId' | 'ownerId'>[]> {
  const {rows} = await db.query<Pick<JobRow, 'jobId' | 'ownerId'>>(
    `SELECT id AS "jobId", owner_id AS "ownerId" FROM expired_ai_jobs JOIN ai_jobs USING (id)
     WHERE deadline_at <= now()`,
  );
  return rows;
}

export async function upsertReport(
  db: Queryable,
  jobId: string,
  reason: ReportReason,
): Promise<void> {
  await db.query(
    `INSERT INTO ai_job_reports (job_id, reason) VALUES ($1, $2)
     ON CONFLICT (job_id) DO UPDATE SET reason = $2`,
    [jobId, reason],
  );
}

export async function moveJobs(
  db: Queryable,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await db.query('UPDATE ai_jobs SET owner_id = $2 WHERE owner_id = $1', [fromOwnerId, toOwnerId]);
}

/** Cascades to the jobs' images, reports and ledger entries. */
export async function deleteOwnerJobs(db: Queryable, ownerId: string): Promise<void> {
  await db.query('DELETE FROM ai_jobs WHERE owner_id = $1', [ownerId]);
}
