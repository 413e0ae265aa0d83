import type {Pack} from '../../catalog/packs';
import type {AppContext} from '../AppContext';
import {redeemPurchases, type RedemptionResult} from './redeemPurchases';

/** Opens the payment sheet and redeems the purchase. Rejects only as `Billing.buy` does. */
export async function purchasePack(
  context: AppContext,
  packId: Pack['id'],
): Promise<RedemptionResult | 'cancelled'> {
  const result = await context.services.billing.buy(packId);
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  if (result.status === 'pending') {
    context.stores.purchases.setState({outstandingPurchase: result});
    return {creditCount: 0, outstandingPurchase: result};
  }
  return context.enqueuePurchaseTask(() => redeemPurchases(context, [result.purchase]));
}
