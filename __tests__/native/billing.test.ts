import {setImmediate as flushPromises} from 'node:timers/promises';
import {AppState} from 'react-native';
import {createBilling} from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';
import type {Billing} from '../../src/services/Billing';
import {BUYER_ID} from '../support/FakeAccountApi';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';
import {createNativeError, simulateAndroid} from './support';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const billingModule = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getUnfinishedTransactions: jest.fn(),
    getPendingProductIds: jest.fn(),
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
const logError = jest.fn();
const TRANSACTION = {productId: 'credits_60', transactionId: '2000000123', receipt: 'signed'};
const PURCHASE = {
  store: 'app_store',
  packId: 'credits_60',
  transactionId: '2000000123',
  receipt: 'signed',
} as const;

let keyValueStorage: MemoryKeyValueStorage;

function createTestBilling(): Billing {
  return createBilling({keyValueStorage, logger: {logError}});
}

beforeEach(() => {
  keyValueStorage = new MemoryKeyValueStorage();
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({remove: removeSubscription});
  store.onTransactionUpdate.mockImplementation(
    jest.fn().mockReturnValue({remove: removeSubscription}),
  );
  store.getUnfinishedTransactions.mockResolvedValue([]);
  store.getPendingProductIds.mockResolvedValue([]);
});

describe('listPacks', () => {
  it("returns the store's prices in catalogue order", async () => {
    store.getProducts.mockResolvedValue([
      {productId: 'credits_150', displayPrice: '14,99 €'},
      {productId: 'credits_20', displayPrice: '2,99 €'},
    ]);

    expect(await createTestBilling().listPacks()).toEqual([
      {packId: 'credits_20', displayPrice: '2,99 €'},
      {packId: 'credits_150', displayPrice: '14,99 €'},
    ]);
  });

  it('rejects with billing_unavailable when the store returns no product', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(createTestBilling().listPacks()).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.getProducts.mockRejectedValue(createNativeError('store_error'));

    await expect(createTestBilling().listPacks()).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
  });
});

describe('buy', () => {
  it('returns the paid purchase', async () => {
    store.purchaseProduct.mockResolvedValue({status: 'purchased', transaction: TRANSACTION});

    expect(await createTestBilling().buy('credits_60', BUYER_ID)).toEqual({
      status: 'purchased',
      purchase: PURCHASE,
    });
  });

  it('passes the buyer id to the store', async () => {
    store.purchaseProduct.mockResolvedValue({status: 'cancelled'});

    await createTestBilling().buy('credits_60', BUYER_ID);

    expect(store.purchaseProduct).toHaveBeenCalledWith('credits_60', BUYER_ID);
  });

  it.each(['pending', 'cancelled'] as const)('returns the status %s', async status => {
    store.purchaseProduct.mockResolvedValue({status});

    expect(await createTestBilling().buy('credits_60', BUYER_ID)).toEqual({status});
  });

  it.each([
    ['store_error', 'purchase_failed'],
    ['billing_unavailable', 'billing_unavailable'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    store.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(createTestBilling().buy('credits_60', BUYER_ID)).rejects.toMatchObject({
      name: 'DeviceError',
      code: expectedCode,
    });
  });

  it("returns the pack's unfinished purchase when the store refuses a second one", async () => {
    store.purchaseProduct.mockRejectedValue(createNativeError('store_error'));
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    expect(await createTestBilling().buy('credits_60', BUYER_ID)).toEqual({
      status: 'purchased',
      purchase: PURCHASE,
    });
  });

  it('logs a failed query of the unfinished purchases', async () => {
    const queryError = createNativeError('store_error');
    store.purchaseProduct.mockRejectedValue(new Error('item already owned'));
    store.getUnfinishedTransactions.mockRejectedValue(queryError);

    await expect(createTestBilling().buy('credits_60', BUYER_ID)).rejects.toThrow('already owned');

    expect(logError.mock.calls).toEqual([[queryError]]);
  });

  it("does not return another pack's unfinished purchase", async () => {
    store.purchaseProduct.mockRejectedValue(createNativeError('store_error'));
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await expect(createTestBilling().buy('credits_20', BUYER_ID)).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

describe('restore', () => {
  it('names the Play Store on Android', async () => {
    simulateAndroid();
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    expect(await createTestBilling().restore()).toEqual([{...PURCHASE, store: 'play_store'}]);
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.getUnfinishedTransactions.mockRejectedValue(createNativeError('store_error'));

    await expect(createTestBilling().restore()).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
  });
});

describe('listPendingPackIds', () => {
  async function requestApproval(): Promise<void> {
    store.purchaseProduct.mockResolvedValue({status: 'pending'});
    await createTestBilling().buy('credits_60', BUYER_ID);
  }

  it('lists an App Store approval request after a relaunch', async () => {
    await requestApproval();

    expect(await createTestBilling().listPendingPackIds()).toEqual(['credits_60']);
  });

  it('replaces an unreadable list of approval requests', async () => {
    await keyValueStorage.setItem('approvalRequests', '[{"packId');

    await requestApproval();

    expect(await createTestBilling().listPendingPackIds()).toEqual(['credits_60']);
  });

  it('omits an approval request after 24 hours', async () => {
    await requestApproval();

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 3_600_000);

    expect(await createTestBilling().listPendingPackIds()).toEqual([]);
  });

  it('omits an approval request once its transaction is listed', async () => {
    await requestApproval();
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);
    const billing = createTestBilling();

    await billing.restore();

    expect(await billing.listPendingPackIds()).toEqual([]);
  });

  it("lists only Play's pending purchases on Android", async () => {
    simulateAndroid();
    await requestApproval();
    store.getPendingProductIds.mockResolvedValue(['credits_20']);

    expect(await createTestBilling().listPendingPackIds()).toEqual(['credits_20']);
  });
});

describe('finishPurchase', () => {
  it('finishes the transaction by its id', async () => {
    store.finishTransaction.mockResolvedValue();

    await createTestBilling().finishPurchase(PURCHASE);

    expect(store.finishTransaction).toHaveBeenCalledWith('2000000123');
  });

  it('rejects with billing_unavailable when the store fails', async () => {
    store.finishTransaction.mockRejectedValue(createNativeError('store_error'));

    await expect(createTestBilling().finishPurchase(PURCHASE)).rejects.toMatchObject({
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

    createTestBilling().addPurchaseListener(listener);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  it('reports a Play purchase that completed in the background', async () => {
    simulateAndroid();
    createTestBilling().addPurchaseListener(listener);
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await enterForeground();

    expect(listener.mock.calls).toEqual([[{...PURCHASE, store: 'play_store'}]]);
  });

  it('does not report the Play purchase that buy returned', async () => {
    simulateAndroid();
    const billing = createTestBilling();
    billing.addPurchaseListener(listener);
    store.purchaseProduct.mockResolvedValue({status: 'purchased', transaction: TRANSACTION});
    store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await billing.buy('credits_60', BUYER_ID);
    await enterForeground();

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'store_error'],
    [0, 'billing_unavailable'],
  ])('logs %i errors when the foreground query fails with %s', async (expectedCount, code) => {
    simulateAndroid();
    createTestBilling().addPurchaseListener(listener);
    store.getUnfinishedTransactions.mockRejectedValue(createNativeError(code));

    await enterForeground();

    expect(logError).toHaveBeenCalledTimes(expectedCount);
  });

  it('removes both subscriptions on unsubscribe', () => {
    const unsubscribe = createTestBilling().addPurchaseListener(listener);

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
