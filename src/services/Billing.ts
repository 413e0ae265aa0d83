import type {Unsubscribe} from './system';

/** A pack as the store sells it. The store's product id is the `packId`. */
export interface PackOffer {
  packId: string;
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

/** A paid transaction. The store delivers it again until it is finished. */
export interface Purchase {
  store: 'app_store' | 'play_store';
  packId: string;
  /** StoreKit's transaction id, or Play's purchase token. */
  transactionId: string;
  /** StoreKit's signed transaction, or Play's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  {status: 'purchased'; purchase: Purchase} | {status: 'pending'} | {status: 'cancelled'};

/** Every call rejects with the DeviceError `billing_unavailable` when the store is unavailable. */
export interface Billing {
  listPacks(): Promise<PackOffer[]>;
  /**
   * The store writes `buyerId`, a UUID, into the receipt. Rejects with the DeviceError
   * `purchase_failed`.
   */
  buy(packId: string, buyerId: string): Promise<PurchaseResult>;
  /** Returns the purchases that are paid and not finished. */
  restore(): Promise<Purchase[]>;
  /** Returns the pack of each purchase that awaits approval or payment, also after a relaunch. */
  listPendingPackIds(): Promise<string[]>;
  /** Resolves when the purchase is already finished. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports purchases that complete outside `buy`, such as an approved Ask to Buy request. */
  addPurchaseListener(listener: (purchase: Purchase) => void): Unsubscribe;
}
