import type {Pool} from '../../src/db/pool.js';

export async function countRows(pool: Pool, tableName: string): Promise<number | null> {
  return (await pool.query(`SELECT FROM ${tableName}`)).rowCount;
}

export async function deleteAllRows(pool: Pool): Promise<void> {
  await pool.query(`
    DELETE FROM ai_jobs; DELETE FROM owners; DELETE FROM purchases;
    DELETE FROM sign_in_codes; DELETE FROM rate_limits; DELETE FROM ai_pause;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
  `);
}

/** Counts the statements in this database that wait for another transaction's lock. */
export async function countLockWaits(pool: Pool): Promise<number> {
  const {rows} = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Every row of every application table, as text. */
export async function dumpRows(pool: Pool): Promise<string | undefined> {
  const {rows} = await pool.query<{dump: string}>(
    `SELECT schema_to_xml('public', false, false, '') AS dump`,
  );
  return rows[0]?.dump;
}

/** Has the effect of `interval` passing, by moving the stored expiry timestamps back. */
export async function advanceTime(pool: Pool, interval: string): Promise<void> {
  for (const statement of [
    'UPDATE ai_jobs SET deadline_at = deadline_at - $1::interval',
    'UPDATE ai_jobs SET created_at = created_at - $1::interval',
    'UPDATE credit_ledger SET created_at = created_at - $1::interval',
    'UPDATE ai_job_images SET created_at = created_at - $1::interval',
    'UPDATE sign_in_codes SET expires_at = expires_at - $1::interval',
    'UPDATE owners SET used_at = used_at - $1::interval',
    'UPDATE buyers SET used_at = used_at - $1::interval',
    'UPDATE purchases SET credited_at = credited_at - $1::interval',
    'UPDATE rate_limits SET expire = expire - 1000 * extract(epoch FROM $1::interval)',
  ]) {
    await pool.query(statement, [interval]);
  }
}

/** Returns the owners whose balance is not their purchases minus their jobs still charged. */
export async function listUnbalancedOwnerIds(pool: Pool): Promise<string[]> {
  const {rows} = await pool.query<{id: string}>(
    `SELECT owner_id AS id FROM (
       SELECT owner_id, delta AS amount FROM credit_ledger
       UNION ALL SELECT owner_id, -credit_count FROM purchases
       UNION ALL SELECT owner_id, cost FROM ai_jobs WHERE status NOT IN ('failed', 'cancelled')
     ) AS amounts
     GROUP BY owner_id HAVING SUM(amount) <> 0`,
  );
  return rows.map(row => row.id);
}

/** Returns the entries after which an owner's balance was negative. */
export async function listOverdraftEntryIds(pool: Pool): Promise<string[]> {
  const {rows} = await pool.query<{id: string}>(
    `SELECT id FROM (
       SELECT id, SUM(delta) OVER (PARTITION BY owner_id ORDER BY id) AS balance FROM credit_ledger
     ) AS balances
     WHERE balance < 0`,
  );
  return rows.map(row => row.id);
}
