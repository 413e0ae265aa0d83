import type {Queryable, Transaction} from '../db/pool.js';
import {computeHash} from '../hashing.js';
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
  orderId: string | undefined;
}

interface PurchaseRow {
  id: string;
  ownerId: string | null;
  creditCount: number;
  isCredited: boolean;
  /** From 0 to 1. */
  refundedShare: number;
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
            credited_at IS NOT NULL AS "isCredited", refunded_share AS "refundedShare",
            refund_changed_at AS "refundChangedAt"
     FROM purchases WHERE store = $1 AND transaction_hash = $2`,
    [key.store, key.transactionHash],
  );
  return rows[0];
}

/** Ignores case and surrounding spaces, because the operator copies the id from an email. */
function hashOrderId(orderId: string): string {
  return computeHash(orderId.trim().toUpperCase());
}

/** `orderId` is Play's order id or Apple's transaction id. */
export async function findOwnerIdByOrderId(
  db: Queryable,
  orderId: string,
): Promise<string | undefined> {
  const {rows} = await db.query<{ownerId: string}>(
    `SELECT owner_id AS "ownerId" FROM purchases
     WHERE order_hash = $1 AND owner_id IS NOT NULL
     ORDER BY is_sandbox`,
    [hashOrderId(orderId)],
  );
  return rows[0]?.ownerId;
}

/** Returns the purchase id. */
export async function markPurchaseCredited(
  db: Queryable,
  purchase: NewPurchase,
): Promise<string | undefined> {
  const {store, transactionHash, ownerId, packId, creditCount, isSandbox, orderId} = purchase;
  const orderHash = orderId && hashOrderId(orderId);
  const {rows} = await db.query<{id: string}>(
    `INSERT INTO purchases
       (store, transaction_hash, owner_id, pack_id, credit_count, is_sandbox, order_hash, credited_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, now())
     ON CONFLICT (store, transaction_hash) DO UPDATE
     SET owner_id = $3, pack_id = $4, credit_count = $5, is_sandbox = $6, order_hash = $7,
         credited_at = now()
     RETURNING id`,
    [store, transactionHash, ownerId, packId, creditCount, isSandbox, orderHash],
  );
  return rows[0]?.id;
}

export async function setRefundedShare(
  db: Queryable,
  key: PurchaseKey,
  refundedShare: number,
  changedAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO purchases (store, transaction_hash, refunded_share, refund_changed_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (store, transaction_hash) DO UPDATE
     SET refunded_share = $3, refund_changed_at = $4`,
    [key.store, key.transactionHash, refundedShare, changedAt],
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
