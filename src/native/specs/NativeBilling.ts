import {type CodegenTypes, type TurboModule, TurboModuleRegistry} from 'react-native';

type StoreProduct = {
  productId: string;
  displayPrice: string;
};

export type StoreTransaction = {
  productId: string;
  transactionId: string;
  receipt: string;
};

type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present only when `status` is `purchased`. */
  transaction?: StoreTransaction;
};

/** A method rejects with the code `billing_unavailable` or `store_error`. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not sell. The order is the store's. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** `buyerId` is a UUID: StoreKit's `appAccountToken`, or Play's `obfuscatedAccountId`. */
  purchaseProduct(productId: string, buyerId: string): Promise<StorePurchaseResult>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Always empty on iOS, because StoreKit does not list the purchases that await approval. */
  getPendingProductIds(): Promise<string[]>;
  /** Also resolves when the transaction is already finished. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts `onTransactionUpdate`. A repeated call has no effect. */
  observeTransactions(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<StoreTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
