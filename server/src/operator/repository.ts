import type {Queryable} from '../db/pool.js';

const MAX_ROW_COUNT = 30;

interface OwnerStatus {
  email: string | null;
  isBlocked: boolean;
  /** The credits of results that were sent, never confirmed, and beyond the refund limit. */
  unrefundedCreditCount: number;
}

interface HistoryRow {
  createdAt: Date;
  delta: number;
  reason: string;
  /** The edit, the pack or the operator's note. */
  subject: string;
  jobOutcome: string | null;
}

interface ReportRow {
  createdAt: Date;
  reason: string;
  editId: string | null;
  variantId: string | null;
  jobId: string;
  ownerId: string;
}

export async function getOwnerStatus(db: Queryable, ownerId: string): Promise<OwnerStatus> {
  const {rows} = await db.query<OwnerStatus>(
    `SELECT (SELECT email FROM accounts WHERE id = $1),
            EXISTS (SELECT FROM owners WHERE id = $1 AND blocked_at IS NOT NULL) AS "isBlocked",
            COALESCE(SUM(cost), 0)::int AS "unrefundedCreditCount"
     FROM ai_jobs WHERE owner_id = $1 AND refund_denied_at IS NOT NULL AND confirmed_at IS NULL`,
    [ownerId],
  );
  return rows[0] as OwnerStatus;
}

/** Returns the latest ledger entries, newest first. */
export async function listHistory(db: Queryable, ownerId: string): Promise<HistoryRow[]> {
  const {rows} = await db.query<HistoryRow>(
    `SELECT entry.created_at AS "createdAt", delta, reason,
            COALESCE(edit_id, pack_id, note) AS subject,
            CASE WHEN confirmed_at IS NOT NULL THEN 'confirmed'
                 WHEN refund_denied_at IS NOT NULL THEN 'refund_denied'
                 ELSE COALESCE(error, status) END AS "jobOutcome"
     FROM credit_ledger AS entry
     LEFT JOIN ai_jobs ON ai_jobs.id = entry.job_id
     LEFT JOIN purchases ON purchases.id = entry.purchase_id
     WHERE entry.owner_id = $1 ORDER BY entry.id DESC LIMIT $2`,
    [ownerId, MAX_ROW_COUNT],
  );
  return rows;
}

export async function listReports(db: Queryable, ageDays: number): Promise<ReportRow[]> {
  const {rows} = await db.query<ReportRow>(
    `SELECT report.created_at AS "createdAt", reason, edit_id AS "editId",
            variant_id AS "variantId", job_id AS "jobId", owner_id AS "ownerId"
     FROM ai_job_reports AS report JOIN ai_jobs ON ai_jobs.id = report.job_id
     WHERE report.created_at > now() - make_interval(days => $1)
     ORDER BY report.created_at DESC`,
    [ageDays],
  );
  return rows;
}

export async function setPaused(db: Queryable, isPaused: boolean): Promise<void> {
  await db.query(
    isPaused
      ? 'INSERT INTO ai_pause DEFAULT VALUES ON CONFLICT DO NOTHING'
      : 'DELETE FROM ai_pause',
  );
}
