import {getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {computeHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {lockCurrentOwner, lockOwner, type Owner} from '../owners/service.js';
import {formatSupportId} from '../owners/supportId.js';
import {enqueueTask} from '../queue/repository.js';
import {findOwnerIdByBuyerId, upsertBuyer} from './buyerRepository.js';
import {applyRefundEvent, writeRefundEntry} from './refundService.js';
import {
  findPurchase,
  getSandboxTotal,
  lockPurchaseKey,
  lockSandboxTotal,
  markPurchaseCredited,
} from './repository.js';
import {packIdSchema, type PackId, type PurchaseRequest, type PurchaseResponse} from './schemas.js';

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

export function registerBuyer(pool: Pool, device: Owner, buyerId: string): Promise<void> {
  return withTransaction(pool, async transaction => {
    await lockOwner(transaction, device);
    await upsertBuyer(transaction, buyerId, device.id);
  });
}

/** Credits the product and the buyer that the store verified, whatever the request names. */
export async function creditPurchase(
  dependencies: Dependencies,
  caller: Owner,
  {store, receipt}: PurchaseRequest,
): Promise<PurchaseResponse> {
  const {pool, logger, metrics, receiptVerifiers, settings} = dependencies;
  const {transactionId, orderId, buyerId, productId, quantity, state, isSandbox, refund} =
    await receiptVerifiers[store].verifyReceipt(receipt);
  if (state === 'pending') {
    throw new HttpError(409, 'purchase_pending', 'the store has not received the payment yet');
  }
  const packId = parseProductId(productId);
  if (refund) {
    await applyRefundEvent(dependencies, store, refund);
  }
  const creditCount = PACK_CREDIT_COUNTS[packId] * quantity;
  const key = {store, transactionHash: computeHash(transactionId)};
  const details = {packId, creditCount, isSandbox};

  const credit = await withTransaction(pool, async transaction => {
    await lockPurchaseKey(transaction, key);
    const knownPurchase = await findPurchase(transaction, key);
    if (knownPurchase?.isCredited) {
      return undefined;
    }
    if (state === 'revoked' || knownPurchase?.refundedShare === 1) {
      throw new HttpError(400, 'invalid_receipt', 'the store refunded or cancelled the purchase');
    }
    if (isSandbox) {
      await checkSandboxLimit(transaction, creditCount, settings.sandboxDailyCreditLimit);
    }
    const findOwnerId = (): Promise<string | undefined> =>
      findOwnerIdByBuyerId(transaction, buyerId);
    const ownerId = (await lockCurrentOwner(transaction, findOwnerId, caller)) ?? caller.id;
    const purchaseId = await markPurchaseCredited(transaction, {
      ...key,
      ...details,
      ownerId,
      orderId,
    });
    await insertEntry(transaction, {ownerId, delta: creditCount, reason: 'purchase', purchaseId});
    if (knownPurchase?.refundedShare) {
      await writeRefundEntry(transaction, key);
    }
    if (store === 'play_store') {
      await enqueueTask(transaction, 'acknowledge_play_purchase', {purchaseToken: receipt});
    }
    return {purchaseId, supportId: formatSupportId(ownerId)};
  });
  if (credit) {
    logger.info({store, ...details, ...credit}, 'purchase credited');
    metrics.purchases.inc({store, pack: packId, sandbox: `${isSandbox}`});
  }
  const balance = await getBalance(pool, caller.id);
  const isOwnPurchase = (await findPurchase(pool, key))?.ownerId === caller.id;
  return isOwnPurchase ? {balance} : {balance, isForOtherOwner: true};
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
