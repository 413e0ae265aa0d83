import {AppState, Platform} from 'react-native';
import {PACKS} from '../catalog/packs';
import type {Billing, PackOffer, Purchase, PurchaseResult} from '../services/Billing';
import {DeviceError} from '../services/DeviceError';
import type {Logger} from '../services/system';
import type {StateServices} from '../store/persistedStore';
import {addApprovalRequest, listApprovalRequests, removeApprovalRequests} from './approvalRequests';
import {getNativeErrorCode} from './getNativeErrorCode';
import NativeBilling, {type StoreTransaction} from './specs/NativeBilling';

function toPurchase({productId, transactionId, receipt}: StoreTransaction): Purchase {
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  return {store, packId: productId, transactionId, receipt};
}

function throwUnavailableError(cause: unknown): never {
  throw new DeviceError('billing_unavailable', `the store is unavailable: ${cause}`);
}

async function listPacks(): Promise<PackOffer[]> {
  const packIds = PACKS.map(pack => pack.id);
  const products = await NativeBilling.getProducts(packIds).catch(throwUnavailableError);
  if (products.length === 0) {
    throwUnavailableError(`getProducts returned no product for packIds ${packIds.join(', ')}`);
  }
  return packIds.flatMap(packId =>
    products
      .filter(({productId}) => productId === packId)
      .map(({displayPrice}) => ({packId, displayPrice})),
  );
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  return (await NativeBilling.getUnfinishedTransactions()).map(toPurchase);
}

/** Returns an empty list when the query fails. The store keeps each purchase for the next query. */
async function tryListUnfinishedPurchases(logger: Logger): Promise<Purchase[]> {
  try {
    return await listUnfinishedPurchases();
  } catch (error) {
    if (getNativeErrorCode(error) !== 'billing_unavailable') {
      logger.logError(error);
    }
    return [];
  }
}

async function purchasePack(
  packId: string,
  buyerId: string,
  logger: Logger,
): Promise<PurchaseResult> {
  try {
    const {status, transaction} = await NativeBilling.purchaseProduct(packId, buyerId);
    if (transaction) {
      return {status: 'purchased', purchase: toPurchase(transaction)};
    }
    return {status: status === 'pending' ? 'pending' : 'cancelled'};
  } catch (error) {
    if (getNativeErrorCode(error) === 'billing_unavailable') {
      throwUnavailableError(error);
    }
    // Play refuses a pack whose last purchase is unfinished, and can fail after it has charged.
    const unfinishedPurchases = await tryListUnfinishedPurchases(logger);
    const purchase = unfinishedPurchases.find(unfinished => unfinished.packId === packId);
    if (!purchase) {
      throw new DeviceError('purchase_failed', `cannot buy packId ${packId}: ${error}`);
    }
    return {status: 'purchased', purchase};
  }
}

export function createBilling(services: StateServices): Billing {
  const {logger} = services;
  const boughtTransactionIds = new Set<string>();
  const isOutsideBuy = ({transactionId}: Purchase): boolean =>
    !boughtTransactionIds.has(transactionId);

  return {
    listPacks,

    async buy(packId, buyerId) {
      const result = await purchasePack(packId, buyerId, logger);
      if (result.status === 'purchased') {
        boughtTransactionIds.add(result.purchase.transactionId);
      }
      if (result.status === 'pending' && Platform.OS === 'ios') {
        await addApprovalRequest(services, packId).catch(logger.logError);
      }
      return result;
    },

    async restore() {
      const purchases = await listUnfinishedPurchases().catch(throwUnavailableError);
      const approvedPackIds = purchases.filter(isOutsideBuy).map(({packId}) => packId);
      await removeApprovalRequests(services, approvedPackIds).catch(logger.logError);
      return purchases;
    },

    async listPendingPackIds() {
      const storePackIds = await NativeBilling.getPendingProductIds().catch(throwUnavailableError);
      const requests = await listApprovalRequests(services);
      return [...storePackIds, ...requests.map(({packId}) => packId)];
    },

    finishPurchase: ({transactionId}) =>
      NativeBilling.finishTransaction(transactionId).catch(throwUnavailableError),

    addPurchaseListener(listener) {
      const subscriptions = [
        NativeBilling.onTransactionUpdate(transaction => listener(toPurchase(transaction))),
        // Play may send no update for a pending purchase that completes in the background.
        AppState.addEventListener('change', async appState => {
          if (Platform.OS === 'android' && appState === 'active') {
            const purchases = await tryListUnfinishedPurchases(logger);
            purchases.filter(isOutsideBuy).forEach(purchase => listener(purchase));
          }
        }),
      ];
      NativeBilling.observeTransactions();
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
