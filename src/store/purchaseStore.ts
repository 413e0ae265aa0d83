import {createStore, type StoreApi} from 'zustand';
import type {Purchase} from '../services/Billing';

/** A paid purchase whose receipt was last posted with the result `error`. */
export interface UncreditedPurchase {
  purchase: Purchase;
  error: unknown;
}

/** Not persisted: `Billing` lists both kinds again at launch. */
export interface UnfinishedPurchases {
  /** One entry for each purchase that awaits approval or payment. */
  pendingPackIds: string[];
  uncreditedPurchases: UncreditedPurchase[];
}

export type PurchaseStore = StoreApi<UnfinishedPurchases>;

export function createPurchaseStore(): PurchaseStore {
  return createStore<UnfinishedPurchases>(() => ({pendingPackIds: [], uncreditedPurchases: []}));
}

export function countUnfinishedPurchases(purchases: UnfinishedPurchases): number {
  return purchases.pendingPackIds.length + purchases.uncreditedPurchases.length;
}
