import {createStore, type StoreApi} from 'zustand';

/** `pending` awaits approval or payment. `uncredited` is paid, and `error` kept it from the ledger. */
export type OutstandingPurchase = {status: 'pending'} | {status: 'uncredited'; error: unknown};

interface PurchaseState {
  outstandingPurchase: OutstandingPurchase | null;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(): PurchaseStore {
  return createStore<PurchaseState>(() => ({outstandingPurchase: null}));
}
