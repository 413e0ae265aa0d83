import type {AppContext} from '../AppContext';
import {refetchBalance} from '../balance';
import {showToast} from '../toasts';
import {
  getNothingToRestoreMessage,
  getOutstandingPurchaseMessage,
  showCreditedToast,
} from './purchaseMessages';
import {redeemUnfinishedPurchases, type RedemptionResult} from './redeemPurchases';

/** Redeems unfinished purchases. When there are none, refetches the balance and returns null. */
export async function redeemOrRefetchBalance(
  context: AppContext,
): Promise<RedemptionResult | null> {
  const result = await redeemUnfinishedPurchases(context);
  if (result.outstandingPurchase || result.creditCount > 0) {
    return result;
  }
  await refetchBalance(context);
  return null;
}

/** Redeems unfinished purchases at the user's request, and shows the result in a toast. */
export async function restorePurchases(context: AppContext): Promise<void> {
  const result = await redeemOrRefetchBalance(context);
  if (!result) {
    showToast(context, getNothingToRestoreMessage(context));
  } else if (result.outstandingPurchase) {
    showToast(context, getOutstandingPurchaseMessage(result.outstandingPurchase));
  } else {
    showCreditedToast(context, result.creditCount);
  }
}

/** Redeems unfinished purchases in the background, and reports only success. Never rejects. */
export async function resumeUnfinishedPurchases(context: AppContext): Promise<void> {
  const result = await redeemUnfinishedPurchases(context).catch(() => null);
  if (result?.creditCount) {
    showCreditedToast(context, result.creditCount);
  }
}
