import {deletePurchaseRefundEntry, getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeHash} from '../hashing.js';
import {lockCurrentOwner} from '../owners/service.js';
import type {RefundEvent} from '../receiptVerifiers/receiptVerifier.js';
import {findPurchase, lockPurchaseKey, setRefundedShare, type PurchaseKey} from './repository.js';
import type {Store} from './schemas.js';

/**
 * Replaces the purchase's refund entry with one for its refunded share, down to a balance of 0.
 * Returns the credits that the entry removes. Lock the purchase's key and its owner first.
 */
export async function writeRefundEntry(
  transaction: Transaction,
  key: PurchaseKey,
): Promise<number> {
  const purchase = await findPurchase(transaction, key);
  if (!purchase?.ownerId) {
    return 0;
  }
  const {id: purchaseId, ownerId, creditCount, refundedShare} = purchase;
  await deletePurchaseRefundEntry(transaction, purchaseId);
  const balance = await getBalance(transaction, ownerId);
  const removedCount = Math.min(Math.round(creditCount * refundedShare), balance);
  if (removedCount > 0) {
    await insertEntry(transaction, {ownerId, delta: -removedCount, reason: 'refund', purchaseId});
  }
  return removedCount;
}

/** Idempotent, because stores repeat events and can deliver them out of order. */
export async function applyRefundEvent(
  {pool, logger, metrics}: Dependencies,
  store: Store,
  {transactionId, refundedShare, occurredAt}: RefundEvent,
): Promise<void> {
  const key = {store, transactionHash: computeHash(transactionId)};
  const change = await withTransaction(pool, async transaction => {
    await lockPurchaseKey(transaction, key);
    const purchase = await findPurchase(transaction, key);
    if (purchase?.refundChangedAt && purchase.refundChangedAt >= occurredAt) {
      return undefined;
    }
    await lockCurrentOwner(
      transaction,
      async () => (await findPurchase(transaction, key))?.ownerId ?? undefined,
    );
    await setRefundedShare(transaction, key, refundedShare, occurredAt);
    if (purchase?.refundedShare === refundedShare) {
      return undefined;
    }
    return {purchaseId: purchase?.id, removedCreditCount: await writeRefundEntry(transaction, key)};
  });
  if (change) {
    const message = refundedShare > 0 ? 'store refund applied' : 'store refund reversed';
    logger.info({store, refundedShare, ...change}, message);
    metrics.storeRefunds.inc({store, event: refundedShare > 0 ? 'refund' : 'reversal'});
  }
}

export async function handleAppStoreNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const event = await dependencies.receiptVerifiers.app_store.verifyNotification(signedPayload);
  if (event) {
    await applyRefundEvent(dependencies, 'app_store', event);
  }
}

export async function syncPlayRefunds(dependencies: Dependencies): Promise<void> {
  for (const event of await dependencies.receiptVerifiers.play_store.listRefunds()) {
    await applyRefundEvent(dependencies, 'play_store', event);
  }
}
