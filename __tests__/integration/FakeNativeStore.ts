import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import type {Spec, StoreTransaction} from '../../src/native/specs/NativeBilling';

interface Order {
  productId: string;
  buyerId: string;
}

/**
 * Stands in for the Swift or Kotlin module, by `Platform.OS`. Its receipts are signed by the App
 * Store mock or known to the Play mock, and carry the buyer id in the field that the store uses.
 */
export class FakeNativeStore implements Omit<
  Spec,
  'getProducts' | 'observeTransactions' | 'onTransactionUpdate'
> {
  requiresApproval = false;
  private readonly pendingOrders: Order[] = [];
  private transactions: StoreTransaction[] = [];
  private readonly mockControlUrl: string;

  constructor(mockControlUrl: string) {
    this.mockControlUrl = mockControlUrl;
  }

  purchaseProduct: Spec['purchaseProduct'] = async (productId, buyerId) => {
    if (this.requiresApproval) {
      this.pendingOrders.push({productId, buyerId});
      return {status: 'pending'};
    }
    return {status: 'purchased', transaction: await this.createTransaction({productId, buyerId})};
  };

  getUnfinishedTransactions = async (): Promise<StoreTransaction[]> => this.transactions;

  getPendingProductIds = async (): Promise<string[]> =>
    Platform.OS === 'ios' ? [] : this.pendingOrders.map(order => order.productId);

  finishTransaction = async (transactionId: string): Promise<void> => {
    this.transactions = this.transactions.filter(other => other.transactionId !== transactionId);
  };

  async approvePendingOrders(): Promise<void> {
    await Promise.all(this.pendingOrders.splice(0).map(order => this.createTransaction(order)));
  }

  private async createTransaction({productId, buyerId}: Order): Promise<StoreTransaction> {
    const transactionId = randomUUID();
    const receipt = await (Platform.OS === 'ios'
      ? this.createReceipt('/app-store/transactions', {
          transactionId,
          productId,
          appAccountToken: buyerId.toUpperCase(),
        })
      : this.createReceipt(`/play/purchases/${transactionId}`, {
          productLineItem: [{productId}],
          obfuscatedExternalAccountId: buyerId,
        }));
    const transaction = {productId, transactionId, receipt};
    this.transactions.push(transaction);
    return transaction;
  }

  private async createReceipt(path: string, fields: object): Promise<string> {
    const response = await fetch(this.mockControlUrl + path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(fields),
    });
    return response.text();
  }
}
