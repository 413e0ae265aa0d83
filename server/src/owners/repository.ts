import type {Queryable, Transaction} from '../db/pool.js';

export async function insertOwner(db: Queryable, ownerId: string): Promise<void> {
  await db.query('INSERT INTO owners (id) VALUES ($1) ON CONFLICT DO NOTHING', [ownerId]);
}

/** One statement, so that `deleteUnusedOwners` cannot delete the row before it is locked. */
export async function upsertAndLockOwner(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.query(
    'INSERT INTO owners (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET used_at = now()',
    [ownerId],
  );
}

/**
 * Returns false when the owner does not exist. The update changes no key, so job refunds proceed.
 * It sets `used_at`, which `deleteUnusedOwners` reads again after it has waited for the lock.
 */
export async function lockOwnerRow(transaction: Transaction, ownerId: string): Promise<boolean> {
  const {rowCount} = await transaction.query('UPDATE owners SET used_at = now() WHERE id = $1', [
    ownerId,
  ]);
  return rowCount === 1;
}

/** `hexPrefix` has no dashes. The range condition uses the primary key index. */
export async function findOwnerIdByPrefix(
  db: Queryable,
  hexPrefix: string,
): Promise<string | undefined> {
  const {rows} = await db.query<{id: string}>('SELECT id FROM owners WHERE id BETWEEN $1 AND $2', [
    hexPrefix.padEnd(32, '0'),
    hexPrefix.padEnd(32, 'f'),
  ]);
  return rows[0]?.id;
}

export async function setOwnerBlocked(
  db: Queryable,
  ownerId: string,
  isBlocked: boolean,
): Promise<void> {
  await db.query('UPDATE owners SET blocked_at = CASE WHEN $2 THEN now() END WHERE id = $1', [
    ownerId,
    isBlocked,
  ]);
}

/** Without it, a blocked device could spend its credits through a new account. */
export async function copyOwnerBlock(
  db: Queryable,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await db.query(
    `UPDATE owners SET blocked_at = now()
     WHERE id = $2 AND EXISTS (SELECT FROM owners WHERE id = $1 AND blocked_at IS NOT NULL)`,
    [fromOwnerId, toOwnerId],
  );
}

/** Cascades to the account, its sessions and its ledger. Purchases remain, without an owner. */
export async function deleteOwner(db: Queryable, ownerId: string): Promise<void> {
  await db.query('DELETE FROM owners WHERE id = $1', [ownerId]);
}

/** Deletes the devices that no row references, as after a merge or a cancel of an unknown id. */
export async function deleteUnusedOwners(db: Queryable): Promise<void> {
  await db.query(
    `DELETE FROM owners
     WHERE used_at < now() - interval '1 day' AND blocked_at IS NULL
       AND NOT EXISTS (SELECT FROM accounts WHERE accounts.id = owners.id)
       AND NOT EXISTS (SELECT FROM credit_ledger WHERE owner_id = owners.id)
       AND NOT EXISTS (SELECT FROM ai_jobs WHERE owner_id = owners.id)
       AND NOT EXISTS (SELECT FROM buyers WHERE owner_id = owners.id)`,
  );
}
