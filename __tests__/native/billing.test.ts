import {setImmediate as flushPromises} from 'node:timers/promises';
import {AppState} from 'react-native';
import {createBilling} from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';
import {createNativeError, simulateAndroid} from './support';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const billingModule = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getUnfinishedTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    observeTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'Billing' ? billingModule : registry.getEnforcing(name),
  };
});

const store = jest.mocked(NativeBilling);
const removeSubscription = jest.fn();
const TRANSACTION = {productId: 'credits_60', transactionId: '2000000123', receipt: 'signed'};
const PURCHASE = {
  store: 'app_store',
  packId: 'credits_60',
  transactionId: '2000000123',
  receipt: 'signed',
} as const;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({remove: removeSubscription});
  store.onTransactionUpdate.mockImplementation(
    jest.fn().mockReturnValue({remove: removeSubscription}),
  );
  store.getUnfinishedTransactions.mockResolvedValue([]);
});

describe('listPacks', () => {
  it("returns the store's prices in catalogue order", async () => {
    store.getProducts.mockResolvedValue([
      {productId: 'credits_150', displayPrice: '14,99 €'},
      {productId: 'credits_20', displayPrice: '2,99 €'},
    ]);

    expect(await createBilling().listPacks()).toEqual([
      {packId: 'credits_20', displayPrice: '2,99 €'},
      {packId: 'credits_150', displayPrice: '14,99 €'},
    ]);
  });

  it('rejects with billing_unavailable when the store sells no pack', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(createBilling().listPacks()).rejects.toMatchObject({code: 'billing_unavailable'});
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.getProducts.mockRejectedValue(createNativeError('store_error'));

    await expect(createBilling().listPacks()).rejects.toMatchObject({code: 'billing_unavailable'});
  });
});

describe('buy', () => {
  it('returns the paid purchase', async () => {
    store.purchaseProduct.mockResolvedValue({status: 'purchased', transaction: TRANSACTION});

    expect(await createBilling().buy('credits_60')).toEqual({
      status: 'purchased',
      purchase: PURCHASE,
    });
  });

  it.each(['pending', 'cancelled'] as const)('returns the status %s', async status => {
    store.purchaseProduct.mockResolvedValue({status});

    expect(await createBilling().buy('credits_60')).toEqual({status});
  });

  it.each([
    ['store_error', 'purchase_failed'],
    ['billing_unavailable', 'billing_unavailable'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    store.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(createBilling().buy('credits_60')).rejects.toMatchObject({
      name: 'DeviceError',
      code: expectedCode,
    });
  });

  it("returns the pack's unfinished purchase when the store refuses a second one", async () => {
    store.purchaseProduct.mockRejectedValue(createNativeError('store_error'));
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    expect(await createBilling().buy('credits_60')).toEqual({
      status: 'purchased',
      purchase: PURCHASE,
    });
  });

  it("does not return another pack's unfinished purchase", async () => {
    store.purchaseProduct.mockRejectedValue(createNativeError('store_error'));
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await expect(createBilling().buy('credits_20')).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

describe('restore', () => {
  it('names the Play Store on Android', async () => {
    simulateAndroid();
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    expect(await createBilling().restore()).toEqual([{...PURCHASE, store: 'play_store'}]);
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.getUnfinishedTransactions.mockRejectedValue(createNativeError('store_error'));

    await expect(createBilling().restore()).rejects.toMatchObject({code: 'billing_unavailable'});
  });
});

describe('finishPurchase', () => {
  it('finishes the transaction by its id', async () => {
    store.finishTransaction.mockResolvedValue();

    await createBilling().finishPurchase(PURCHASE);

    expect(store.finishTransaction).toHaveBeenCalledWith('2000000123');
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.finishTransaction.mockRejectedValue(createNativeError('store_error'));

    await expect(createBilling().finishPurchase(PURCHASE)).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
  });
});

describe('addPurchaseListener', () => {
  const listener = jest.fn();

  async function enterForeground(): Promise<void> {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await flushPromises();
  }

  it('reports a transaction that the store emits as soon as it is observed', () => {
    store.observeTransactions.mockImplementationOnce(() =>
      store.onTransactionUpdate.mock.lastCall?.[0](TRANSACTION),
    );

    createBilling().addPurchaseListener(listener);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  it('reports a Play purchase that completed in the background', async () => {
    simulateAndroid();
    createBilling().addPurchaseListener(listener);
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await enterForeground();

    expect(listener.mock.calls).toEqual([[{...PURCHASE, store: 'play_store'}]]);
  });

  it('does not report the Play purchase that buy returned', async () => {
    simulateAndroid();
    const billing = createBilling();
    billing.addPurchaseListener(listener);
    store.purchaseProduct.mockResolvedValue({status: 'purchased', transaction: TRANSACTION});
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await billing.buy('credits_60');
    await enterForeground();

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes both subscriptions on unsubscribe', () => {
    const unsubscribe = createBilling().addPurchaseListener(listener);

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
