import {hasApiErrorCode} from '../../api/errors';
import {PACKS} from '../../catalog/packs';
import type {Purchase} from '../../services/Billing';
import type {OutstandingPurchase} from '../../store/purchaseStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {logError} from '../logError';

export interface RedemptionResult {
  /** The credits of the purchases that the server accepted. */
  creditCount: number;
  outstandingPurchase: OutstandingPurchase | null;
}

/** Returns the pack's credits. A product that is not in `PACKS` stays unfinished and returns 0. */
async function redeemPurchase(context: AppContext, purchase: Purchase): Promise<number> {
  const {api, services} = context;
  const pack = PACKS.find(({id}) => id === purchase.packId);
  if (!pack) {
    return 0;
  }
  await api.submitPurchase({...purchase, packId: pack.id});
  // If this fails, the store delivers the purchase again, and the server credits it only once.
  await services.billing.finishPurchase(purchase).catch(error => logError(context, error));
  return pack.credits;
}

/**
 * Posts each receipt and then finishes its transaction. A purchase that fails stays unfinished
 * and does not stop the others. Call it inside `enqueuePurchaseTask`. Never rejects.
 */
export async function redeemPurchases(
  context: AppContext,
  purchases: Purchase[],
): Promise<RedemptionResult> {
  let creditCount = 0;
  let outstandingPurchase: OutstandingPurchase | null = null;
  for (const purchase of purchases) {
    try {
      creditCount += await redeemPurchase(context, purchase);
    } catch (error) {
      outstandingPurchase = hasApiErrorCode(error, 'purchase_pending')
        ? {status: 'pending'}
        : {status: 'uncredited', error};
    }
  }
  // The store does not list a pending purchase, so an empty list says nothing about one.
  const isPending = context.stores.purchases.getState().outstandingPurchase?.status === 'pending';
  if (purchases.length > 0 || !isPending) {
    context.stores.purchases.setState({outstandingPurchase});
  }
  if (creditCount > 0) {
    await refreshCredits(context);
  }
  return {creditCount, outstandingPurchase};
}

/** Sends no request when nothing is unfinished. Rejects only when the store is unavailable. */
export function redeemUnfinishedPurchases(context: AppContext): Promise<RedemptionResult> {
  return context.enqueuePurchaseTask(async () =>
    redeemPurchases(context, await context.services.billing.restore()),
  );
}
