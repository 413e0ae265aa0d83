import {createStore, type StoreApi} from 'zustand';

/** `pending` awaits approval or payment. `uncredited` is paid, but posting it failed with `error`. */
export type OutstandingPurchase = {status: 'pending'} | {status: 'uncredited'; error: unknown};

interface PurchaseState {
  outstandingPurchase: OutstandingPurchase | null;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(): PurchaseStore {
  return createStore<PurchaseState>(() => ({outstandingPurchase: null}));
}
