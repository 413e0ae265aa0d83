export interface VerifiedPurchase {
  /** Unique within the store: StoreKit's transaction id or Play's purchase token. */
  transactionId: string;
  /** The id that the store shows to the operator. Play omits it for some unpaid purchases. */
  orderId: string | undefined;
  /** The UUID that the app passed to the store. Absent for a purchase of the first release. */
  buyerId: string | undefined;
  productId: string;
  quantity: number;
  state: 'purchased' | 'pending' | 'revoked';
  /** True for an unpaid purchase: sandbox, TestFlight or licence tester. */
  isSandbox: boolean;
  /** The refund that a signed receipt states. A later notification can have changed it. */
  refund?: RefundEvent;
}

export interface RefundEvent {
  transactionId: string;
  /** From 0 to 1. It is 0 when the store reversed an earlier refund. */
  refundedShare: number;
  occurredAt: Date;
}

/** Methods reject with an HttpError whose code is `invalid_receipt` or `store_unavailable`. */
interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

export interface AppStoreVerifier extends ReceiptVerifier {
  /** Returns undefined for an authentic notification that is not about a refund. */
  verifyNotification(signedPayload: string): Promise<RefundEvent | undefined>;
}

export interface PlayStoreVerifier extends ReceiptVerifier {
  /** Idempotent. Play refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Returns the refunds of the last 30 days. */
  listRefunds(): Promise<RefundEvent[]>;
}

export interface ReceiptVerifiers {
  app_store: AppStoreVerifier;
  play_store: PlayStoreVerifier;
}
