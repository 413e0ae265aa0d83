import {HttpError} from '../src/http/httpError.js';
import type {ReceiptVerifiers, VerifiedPurchase} from '../src/receiptVerifiers/receiptVerifier.js';

const RECEIPT_PATTERN = /^test:([^:]+):(.+?)(?::([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

function rejectReceipt(message: string): Promise<never> {
  return Promise.reject(new HttpError(400, 'invalid_receipt', message));
}

function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
  const [, productId, transactionId, buyerId] = RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!productId || !transactionId) {
    return rejectReceipt('receipt does not match test:<packId>:<transactionId>');
  }
  return Promise.resolve({
    transactionId,
    orderId: transactionId,
    buyerId,
    productId,
    quantity: 1,
    state: 'purchased',
    isSandbox: false,
  });
}

/** Both stores accept `test:<packId>:<transactionId>`, with an optional `:<buyerId>`, and never refund. */
export function createFakeReceiptVerifiers(): ReceiptVerifiers {
  return {
    app_store: {
      verifyReceipt,
      verifyNotification: () => rejectReceipt('the fake App Store sends no notifications'),
    },
    play_store: {
      verifyReceipt,
      acknowledgePurchase: () => Promise.resolve(),
      listRefunds: () => Promise.resolve([]),
    },
  };
}
