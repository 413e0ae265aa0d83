import type {Queryable} from '../db/pool.js';

export interface HashedCode {
  emailHash: string;
  codeHash: string;
}

/** Replaces the address's earlier code and resets its attempt count. */
export async function upsertCode(
  db: Queryable,
  {emailHash, codeHash}: HashedCode,
  lifetimeMinutes: number,
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, lifetimeMinutes],
  );
}

/** Returns the new attempt count, or undefined when the address has no unexpired code. */
export async function incrementAttemptCount(
  db: Queryable,
  emailHash: string,
): Promise<number | undefined> {
  const {rows} = await db.query<{attemptCount: number}>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > now()
     RETURNING attempt_count AS "attemptCount"`,
    [emailHash],
  );
  return rows[0]?.attemptCount;
}

/** Returns whether the code matched. */
export async function deleteMatchingCode(
  db: Queryable,
  {emailHash, codeHash}: HashedCode,
): Promise<boolean> {
  const {rowCount} = await db.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredCodes(db: Queryable): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
