import type {Queryable} from '../db/pool.js';

/**
 * Returns false unless the job is `succeeded`. Waits for the job's row lock, so a cancel either
 * sees the request or has already changed the status.
 */
export async function setResultRequestedAt(db: Queryable, jobId: string): Promise<boolean> {
  const {rowCount} = await db.query(
    `UPDATE ai_jobs SET result_requested_at = COALESCE(result_requested_at, now())
     WHERE id = $1 AND status = 'succeeded'`,
    [jobId],
  );
  return rowCount === 1;
}

export async function setDownloadedAt(db: Queryable, jobId: string): Promise<void> {
  await db.query(
    'UPDATE ai_jobs SET downloaded_at = now() WHERE id = $1 AND downloaded_at IS NULL',
    [jobId],
  );
}

/** Returns false unless the job is `succeeded` and was not confirmed before. */
export async function setConfirmedAt(db: Queryable, jobId: string): Promise<boolean> {
  const {rowCount} = await db.query(
    `UPDATE ai_jobs SET confirmed_at = now()
     WHERE id = $1 AND status = 'succeeded' AND confirmed_at IS NULL`,
    [jobId],
  );
  return rowCount === 1;
}

export async function setRefundDeniedAt(db: Queryable, jobId: string): Promise<void> {
  await db.query('UPDATE ai_jobs SET refund_denied_at = now() WHERE id = $1', [jobId]);
}

/** Counts the owner's refunds, in the last `windowDays`, for results that the server had sent. */
export async function countSentResultRefunds(
  db: Queryable,
  ownerId: string,
  windowDays: number,
): Promise<number> {
  const {rows} = await db.query(
    `SELECT FROM ai_jobs
     JOIN credit_ledger AS entry ON entry.job_id = ai_jobs.id AND entry.reason = 'refund'
     WHERE ai_jobs.owner_id = $1 AND error = 'result_expired' AND downloaded_at IS NOT NULL
       AND entry.created_at > now() - make_interval(days => $2)`,
    [ownerId, windowDays],
  );
  return rows.length;
}
