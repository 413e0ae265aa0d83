import type {Toast} from '../../store/toastStore';
import {
  describeAddedCredits,
  describeEmptyRestore,
  describeOtherOwnerCredits,
  describeUnfinishedPurchases,
} from '../../text/purchaseText';
import type {AppContext} from '../AppContext';
import {refetchBalance} from '../balance';
import {showToast} from '../toasts';
import {redeemUnfinishedPurchases, type RedemptionResult} from './redeemPurchases';

/** Redeems the unfinished purchases, and refetches the balance when none is left uncredited. */
export async function restorePurchases(context: AppContext): Promise<RedemptionResult> {
  const result = await redeemUnfinishedPurchases(context);
  const {uncreditedPurchases} = context.stores.purchases.getState();
  if (result.creditCount === 0 && uncreditedPurchases.length === 0) {
    await refetchBalance(context);
  }
  return result;
}

/**
 * Returns the message for a purchase or a restore: the credits that it added, or else what is
 * unfinished.
 */
export function describeRedemption(
  {stores}: AppContext,
  {creditCount, otherOwnerCreditCount}: RedemptionResult,
  onSignIn?: () => void,
): Toast {
  const isSignedIn = stores.session.getState().account !== null;
  if (creditCount > 0) {
    return describeAddedCredits(creditCount, isSignedIn, onSignIn);
  }
  if (otherOwnerCreditCount > 0) {
    return describeOtherOwnerCredits(otherOwnerCreditCount);
  }
  return (
    describeUnfinishedPurchases(stores.purchases.getState())[0] ?? describeEmptyRestore(isSignedIn)
  );
}

export async function restorePurchasesWithToast(context: AppContext): Promise<void> {
  showToast(context, describeRedemption(context, await restorePurchases(context)));
}
