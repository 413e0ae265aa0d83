import type {Pack} from '../../catalog/packs';
import type {AppContext} from '../AppContext';
import {redeemPurchases} from './redeemPurchases';

/** After `outstanding`, the purchase store says what the purchase is waiting for. */
export type PurchaseStatus = 'credited' | 'outstanding' | 'cancelled';

/** Opens the payment sheet and redeems the purchase. Rejects only as `Billing.buy` does. */
export async function purchasePack(
  context: AppContext,
  packId: Pack['id'],
): Promise<PurchaseStatus> {
  const result = await context.services.billing.buy(packId);
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  if (result.status === 'pending') {
    context.stores.purchases.setState({outstandingPurchase: {status: 'pending'}});
    return 'outstanding';
  }
  const {creditCount} = await context.enqueuePurchaseTask(() =>
    redeemPurchases(context, [result.purchase]),
  );
  return creditCount > 0 ? 'credited' : 'outstanding';
}
