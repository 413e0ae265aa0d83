import type {Queryable, Transaction} from '../db/pool.js';

export interface HashedCode {
  emailHash: string;
  codeHash: string;
}

interface CodeAttempt extends HashedCode {
  /** Identifies the device or the web form that sent the code. */
  clientHash: string;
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
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0,
         client_hash = NULL, token_hash = NULL`,
    [emailHash, codeHash, lifetimeMinutes],
  );
}

/**
 * Returns the attempt count, or undefined when the address has no code that the client can use. A
 * repeat by the client that used the code is not counted.
 */
export async function incrementAttemptCount(
  db: Queryable,
  {emailHash, clientHash}: CodeAttempt,
): Promise<number | undefined> {
  const {rows} = await db.query<{attemptCount: number}>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + (client_hash IS NULL)::int
     WHERE email_hash = $1 AND expires_at > now() AND COALESCE(client_hash, $2) = $2
     RETURNING attempt_count AS "attemptCount"`,
    [emailHash, clientHash],
  );
  return rows[0]?.attemptCount;
}

/** Marks the code as used by the client. Returns false for a wrong code or another client's. */
export async function claimCode(
  transaction: Transaction,
  {emailHash, codeHash, clientHash}: CodeAttempt,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `UPDATE sign_in_codes SET client_hash = $3
     WHERE email_hash = $1 AND code_hash = $2 AND COALESCE(client_hash, $3) = $3`,
    [emailHash, codeHash, clientHash],
  );
  return rowCount === 1;
}

/** Links a claimed code to its session, and returns the token hash of its previous session. */
export async function replaceCodeSession(
  transaction: Transaction,
  emailHash: string,
  tokenHash: string,
): Promise<string | undefined> {
  const {rows} = await transaction.query<{tokenHash: string | null}>(
    `UPDATE sign_in_codes AS code SET token_hash = $2
     FROM sign_in_codes AS previous
     WHERE code.email_hash = $1 AND previous.email_hash = $1
     RETURNING previous.token_hash AS "tokenHash"`,
    [emailHash, tokenHash],
  );
  return rows[0]?.tokenHash ?? undefined;
}

export async function deleteExpiredCodes(db: Queryable): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
