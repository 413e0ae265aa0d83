import type {AppContext} from '../AppContext';
import {refetchBalance} from '../balance';
import {showToast} from '../toasts';
import {getOutstandingPurchaseMessage, showCreditedToast} from './purchaseMessages';
import {redeemUnfinishedPurchases} from './redeemPurchases';

/** Redeems unfinished purchases at the user's request, and says what it found. */
export async function restorePurchases(context: AppContext): Promise<void> {
  const {creditCount, outstandingPurchase} = await redeemUnfinishedPurchases(context);
  if (outstandingPurchase) {
    showToast(context, getOutstandingPurchaseMessage(outstandingPurchase));
    return;
  }
  if (creditCount > 0) {
    showCreditedToast(context, creditCount);
    return;
  }
  await refetchBalance(context);
  showToast(context, {
    tone: 'info',
    title: 'Nothing to restore',
    detail: context.stores.session.getState().account
      ? 'No paid purchase is waiting, and your balance is up to date.'
      : 'No paid purchase is waiting. If your credits are in an account, sign in to reach them.',
  });
}

/** Redeems unfinished purchases in the background, and reports only success. Never rejects. */
export async function resumeUnfinishedPurchases(context: AppContext): Promise<void> {
  const result = await redeemUnfinishedPurchases(context).catch(() => null);
  if (result?.creditCount) {
    showCreditedToast(context, result.creditCount);
  }
}
