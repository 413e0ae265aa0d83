import {getBalance, insertEntry} from '../credits/repository.js';
import type {Balance} from '../credits/schemas.js';
import {withTransaction, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {enqueueTask} from '../queue/repository.js';
import {
  findPurchase,
  getSandboxTotal,
  lockPurchaseKey,
  lockSandboxTotal,
  markPurchaseCredited,
} from './repository.js';
import {packIdSchema, type PackId, type PurchaseRequest} from './schemas.js';

const PACK_CREDIT_COUNTS: Record<PackId, number> = {
  credits_20: 20,
  credits_60: 60,
  credits_150: 150,
};

function parseProductId(productId: string): PackId {
  const packId = packIdSchema.safeParse(productId).data;
  if (!packId) {
    throw new HttpError(400, 'invalid_receipt', `product id ${productId} is not a pack`);
  }
  return packId;
}

async function checkSandboxLimit(
  transaction: Transaction,
  creditCount: number,
  dailyLimit: number,
): Promise<void> {
  await lockSandboxTotal(transaction);
  if ((await getSandboxTotal(transaction)) + creditCount > dailyLimit) {
    const message = `sandbox purchase of ${creditCount} credits exceeds daily limit ${dailyLimit}`;
    throw new HttpError(400, 'invalid_receipt', message);
  }
}

/** Credits the product that the store verified, whichever `packId` the request names. */
export async function creditPurchase(
  {pool, receiptVerifiers, settings}: Dependencies,
  owner: Owner,
  {store, receipt}: PurchaseRequest,
): Promise<Balance> {
  const {transactionId, productId, quantity, state, isSandbox} =
    await receiptVerifiers[store].verifyReceipt(receipt);
  if (state === 'pending') {
    throw new HttpError(409, 'purchase_pending', 'the store has not received the payment yet');
  }
  const packId = parseProductId(productId);
  const creditCount = PACK_CREDIT_COUNTS[packId] * quantity;
  const key = {store, transactionHash: computeHash(transactionId)};
  const ownerId = owner.id;

  await withTransaction(pool, async transaction => {
    await lockPurchaseKey(transaction, key);
    const knownPurchase = await findPurchase(transaction, key);
    if (knownPurchase?.isCredited) {
      return;
    }
    if (state === 'revoked' || knownPurchase?.isRefunded) {
      throw new HttpError(400, 'invalid_receipt', 'the store refunded or cancelled the purchase');
    }
    if (isSandbox) {
      await checkSandboxLimit(transaction, creditCount, settings.sandboxDailyCreditLimit);
    }
    await lockOwner(transaction, owner);
    const purchase = {...key, ownerId, packId, creditCount, isSandbox};
    const purchaseId = await markPurchaseCredited(transaction, purchase);
    await insertEntry(transaction, {ownerId, delta: creditCount, reason: 'purchase', purchaseId});
    if (store === 'play_store') {
      await enqueueTask(transaction, 'acknowledge_play_purchase', {purchaseToken: receipt});
    }
  });
  return {balance: await getBalance(pool, ownerId)};
}

/**
 * Rejects only when the queue should retry. The queue deletes a task that resolves, but would keep
 * one whose last attempt rejects, and `purchaseToken` with it.
 */
export async function acknowledgePlayPurchase(
  {receiptVerifiers, logger}: Dependencies,
  purchaseToken: string,
  isLastAttempt: boolean,
): Promise<void> {
  try {
    await receiptVerifiers.play_store.acknowledgePurchase(purchaseToken);
  } catch (error) {
    const isTokenRejected = error instanceof HttpError && error.code === 'invalid_receipt';
    if (!isTokenRejected && !isLastAttempt) {
      throw error;
    }
    logger.warn({err: error}, 'Play purchase was not acknowledged');
  }
}
