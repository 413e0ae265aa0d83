import {findPack} from '../../catalog/packs';
import type {Purchase} from '../../services/Billing';
import type {UncreditedPurchase} from '../../store/purchaseStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {logError, settleTasks} from '../logError';

/** The credits of the receipts that the server accepted. */
export interface RedemptionResult {
  creditCount: number;
  /** Credits that went to their buyer, who is not the current owner. */
  otherOwnerCreditCount: number;
}

/**
 * Posts each receipt and then finishes its transaction, and replaces the store's list of uncredited
 * purchases with those that failed. Call it inside `enqueuePurchaseTask`. Never rejects.
 */
export async function redeemPurchases(
  context: AppContext,
  purchases: Purchase[],
): Promise<RedemptionResult> {
  const {api, services, stores} = context;
  const result: RedemptionResult = {creditCount: 0, otherOwnerCreditCount: 0};
  const uncreditedPurchases: UncreditedPurchase[] = [];
  for (const purchase of purchases) {
    const pack = findPack(purchase.packId);
    if (!pack) {
      // The transaction stays unfinished for a release that sells this product.
      continue;
    }
    try {
      const {isForOtherOwner} = await api.submitPurchase({...purchase, packId: pack.id});
      result[isForOtherOwner ? 'otherOwnerCreditCount' : 'creditCount'] += pack.credits;
      // If this fails, the store delivers the purchase again, and the server credits it only once.
      await settleTasks(context, [services.billing.finishPurchase(purchase)]);
    } catch (error) {
      logError(context, error);
      uncreditedPurchases.push({purchase, error});
    }
  }
  stores.purchases.setState({uncreditedPurchases});
  if (result.creditCount > 0) {
    await refreshCredits(context);
  }
  return result;
}

/** Sends no request when nothing is unfinished. Rejects only when the store is unavailable. */
export function redeemUnfinishedPurchases(context: AppContext): Promise<RedemptionResult> {
  const {billing} = context.services;
  return context.enqueuePurchaseTask(async () => {
    const result = await redeemPurchases(context, await billing.restore());
    await refreshPendingPurchases(context);
    return result;
  });
}

/** Never rejects. */
export async function refreshPendingPurchases(context: AppContext): Promise<void> {
  try {
    const pendingPackIds = await context.services.billing.listPendingPackIds();
    context.stores.purchases.setState({pendingPackIds});
  } catch (error) {
    logError(context, error);
  }
}
