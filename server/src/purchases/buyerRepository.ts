import type {Queryable} from '../db/pool.js';

/** A buyer id keeps its first owner. Only `moveBuyers` changes that. */
export async function upsertBuyer(db: Queryable, buyerId: string, ownerId: string): Promise<void> {
  await db.query(
    `INSERT INTO buyers (id, owner_id) VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET used_at = now()`,
    [buyerId, ownerId],
  );
}

/** An account's buyer id is its user id. Returns undefined for an unknown or a deleted buyer. */
export async function findOwnerIdByBuyerId(
  db: Queryable,
  buyerId: string | undefined,
): Promise<string | undefined> {
  const {rows} = await db.query<{ownerId: string | null}>(
    `SELECT COALESCE(
       (SELECT id FROM accounts WHERE id = $1),
       (SELECT owner_id FROM buyers WHERE id = $1)
     ) AS "ownerId"`,
    [buyerId],
  );
  return rows[0]?.ownerId ?? undefined;
}

export async function moveBuyers(
  db: Queryable,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await db.query('UPDATE buyers SET owner_id = $2 WHERE owner_id = $1', [fromOwnerId, toOwnerId]);
}

/** 90 days is far longer than either store keeps a purchase pending. */
export async function deleteExpiredBuyers(db: Queryable): Promise<void> {
  await db.query(`DELETE FROM buyers WHERE used_at < now() - interval '90 days'`);
}
