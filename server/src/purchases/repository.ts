import type {Queryable, Transaction} from '../db/pool.js';
import type {PackId, Store} from './schemas.js';

export interface PurchaseKey {
  store: Store;
  transactionHash: string;
}

interface NewPurchase extends PurchaseKey {
  ownerId: string;
  packId: PackId;
  creditCount: number;
  isSandbox: boolean;
}

interface PurchaseRow {
  id: string;
  ownerId: string | null;
  creditCount: number;
  isCredited: boolean;
  isRefunded: boolean;
  refundChangedAt: Date | null;
}

/** Serializes the credit and the refunds of one store transaction. Take it before owner locks. */
export async function lockPurchaseKey(transaction: Transaction, key: PurchaseKey): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    key.store,
    key.transactionHash,
  ]);
}

export async function findPurchase(
  db: Queryable,
  key: PurchaseKey,
): Promise<PurchaseRow | undefined> {
  const {rows} = await db.query<PurchaseRow>(
    `SELECT id, owner_id AS "ownerId", credit_count AS "creditCount",
            credited_at IS NOT NULL AS "isCredited", is_refunded AS "isRefunded",
            refund_changed_at AS "refundChangedAt"
     FROM purchases WHERE store = $1 AND transaction_hash = $2`,
    [key.store, key.transactionHash],
  );
  return rows[0];
}

/** Returns the purchase id. */
export async function markPurchaseCredited(
  db: Queryable,
  purchase: NewPurchase,
): Promise<string | undefined> {
  const {store, transactionHash, ownerId, packId, creditCount, isSandbox} = purchase;
  const {rows} = await db.query<{id: string}>(
    `INSERT INTO purchases
       (store, transaction_hash, owner_id, pack_id, credit_count, is_sandbox, credited_at)
     VALUES ($1, $2, $3, $4, $5, $6, now())
     ON CONFLICT (store, transaction_hash) DO UPDATE
     SET owner_id = $3, pack_id = $4, credit_count = $5, is_sandbox = $6, credited_at = now()
     RETURNING id`,
    [store, transactionHash, ownerId, packId, creditCount, isSandbox],
  );
  return rows[0]?.id;
}

export async function setRefundState(
  db: Queryable,
  key: PurchaseKey,
  isRefunded: boolean,
  changedAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO purchases (store, transaction_hash, is_refunded, refund_changed_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (store, transaction_hash) DO UPDATE SET is_refunded = $3, refund_changed_at = $4`,
    [key.store, key.transactionHash, isRefunded, changedAt],
  );
}

/** Serializes all sandbox purchases, which share one daily total. */
export async function lockSandboxTotal(transaction: Transaction): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('sandbox_total'))`);
}

/** Sums the sandbox credits of the last 24 hours over all owners. */
export async function getSandboxTotal(db: Queryable): Promise<number> {
  const {rows} = await db.query<{total: number | null}>(
    `SELECT SUM(credit_count)::int AS total FROM purchases
     WHERE is_sandbox AND credited_at > now() - interval '24 hours'`,
  );
  return rows[0]?.total ?? 0;
}

export async function movePurchases(
  db: Queryable,
  fromOwnerId: string,
  toOwnerId: string,
): Promise<void> {
  await db.query('UPDATE purchases SET owner_id = $2 WHERE owner_id = $1', [
    fromOwnerId,
    toOwnerId,
  ]);
}
