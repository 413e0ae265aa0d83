import {HttpError} from '../src/http/httpError.js';
import type {ReceiptVerifiers, VerifiedPurchase} from '../src/receiptVerifiers/receiptVerifier.js';

function rejectReceipt(message: string): Promise<never> {
  return Promise.reject(new HttpError(400, 'invalid_receipt', message));
}

function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
  const [, productId, transactionId] = /^test:([^:]+):(.+)$/.exec(receipt) ?? [];
  if (!productId || !transactionId) {
    return rejectReceipt('receipt does not match test:<packId>:<transactionId>');
  }
  return Promise.resolve({
    transactionId,
    productId,
    quantity: 1,
    state: 'purchased',
    isSandbox: false,
  });
}

/** Both stores accept `test:<packId>:<transactionId>` and never refund. */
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
