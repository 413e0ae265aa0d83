import {deletePurchaseRefundEntry, getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeHash} from '../hashing.js';
import {lockOwnerRow} from '../owners/repository.js';
import type {RefundEvent} from '../receiptVerifiers/receiptVerifier.js';
import {findPurchase, lockPurchaseKey, setRefundState, type PurchaseKey} from './repository.js';
import type {Store} from './schemas.js';

/** Removes the purchase's credits from its current owner, down to a balance of 0. */
async function removeCredits(transaction: Transaction, key: PurchaseKey): Promise<void> {
  const ownerId = (await findPurchase(transaction, key))?.ownerId;
  if (!ownerId) {
    return;
  }
  await lockOwnerRow(transaction, ownerId);
  const purchase = await findPurchase(transaction, key);
  if (purchase?.ownerId !== ownerId) {
    // A merge or an account deletion committed while this transaction waited for the lock.
    return removeCredits(transaction, key);
  }
  const delta = -Math.min(purchase.creditCount, await getBalance(transaction, ownerId));
  if (delta < 0) {
    await insertEntry(transaction, {ownerId, delta, reason: 'refund', purchaseId: purchase.id});
  }
}

/** Idempotent, because stores repeat events and can deliver them out of order. */
function applyRefundEvent(pool: Pool, store: Store, event: RefundEvent): Promise<void> {
  const key = {store, transactionHash: computeHash(event.transactionId)};
  return withTransaction(pool, async transaction => {
    await lockPurchaseKey(transaction, key);
    const purchase = await findPurchase(transaction, key);
    if (purchase?.refundChangedAt && purchase.refundChangedAt >= event.occurredAt) {
      return;
    }
    if (event.isRefunded && !purchase?.isRefunded) {
      await removeCredits(transaction, key);
    }
    await setRefundState(transaction, key, event.isRefunded, event.occurredAt);
    if (!event.isRefunded && purchase) {
      await deletePurchaseRefundEntry(transaction, purchase.id);
    }
  });
}

export async function handleAppStoreNotification(
  {pool, receiptVerifiers}: Dependencies,
  signedPayload: string,
): Promise<void> {
  const event = await receiptVerifiers.app_store.verifyNotification(signedPayload);
  if (event) {
    await applyRefundEvent(pool, 'app_store', event);
  }
}

export async function syncPlayRefunds({pool, receiptVerifiers}: Dependencies): Promise<void> {
  for (const event of await receiptVerifiers.play_store.listRefunds()) {
    await applyRefundEvent(pool, 'play_store', event);
  }
}
