import {v4 as createRandomUuid} from 'uuid';
import type {Pack} from '../../catalog/packs';
import type {Purchase} from '../../services/Billing';
import type {AppContext} from '../AppContext';
import {settleTasks} from '../logError';
import {redeemPurchases, type RedemptionResult, refreshPendingPurchases} from './redeemPurchases';

/** Does not wait for the server, so that a purchase during an outage also names its buyer. */
async function prepareBuyerId(context: AppContext): Promise<string> {
  const {account, deviceBuyerId = createRandomUuid()} = context.stores.session.getState();
  if (account) {
    return account.userId;
  }
  // Without the registration, the next merge assigns the id. Until then the poster is credited.
  settleTasks(context, [context.api.registerBuyer(deviceBuyerId)]);
  await settleTasks(context, [context.stores.session.saveState({deviceBuyerId})]);
  return deviceBuyerId;
}

/** Earlier uncredited purchases are included without asking the store, whose list can fail. */
function redeemWithUncredited(context: AppContext, purchase: Purchase): Promise<RedemptionResult> {
  const earlierPurchases = context.stores.purchases
    .getState()
    .uncreditedPurchases.map(uncredited => uncredited.purchase)
    .filter(({transactionId}) => transactionId !== purchase.transactionId);
  return redeemPurchases(context, [purchase, ...earlierPurchases]);
}

/** Opens the payment sheet and redeems the purchase. Rejects only as `Billing.buy` does. */
export async function purchasePack(
  context: AppContext,
  packId: Pack['id'],
): Promise<RedemptionResult | 'cancelled'> {
  const result = await context.services.billing.buy(packId, await prepareBuyerId(context));
  switch (result.status) {
    case 'cancelled':
      return 'cancelled';
    case 'pending':
      await refreshPendingPurchases(context);
      return {creditCount: 0, otherOwnerCreditCount: 0};
    case 'purchased':
      return context.enqueuePurchaseTask(() => redeemWithUncredited(context, result.purchase));
  }
}
