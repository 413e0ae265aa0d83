import {v4 as createRandomUuid} from 'uuid';
import type {Billing, PackOffer, Purchase, PurchaseResult} from '../src/services/Billing';
import {DeviceError} from '../src/services/DeviceError';
import type {KeyValueStorage} from '../src/services/KeyValueStorage';
import type {Unsubscribe} from '../src/services/system';

/**
 * `hang` leaves the payment sheet open, and `loading` never returns the prices. `unavailable` fails
 * every call until it is changed.
 */
export const PURCHASE_OUTCOMES = [
  'success',
  'pending',
  'cancelled',
  'failed',
  'hang',
  'loading',
  'unavailable',
] as const;
type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const UNFINISHED_KEY = 'dev:unfinishedPurchases';
const PENDING_KEY = 'dev:pendingPurchases';

interface Order {
  packId: string;
  buyerId: string;
}

const OFFERS: PackOffer[] = [
  {packId: 'credits_20', displayPrice: '$2.99'},
  {packId: 'credits_60', displayPrice: '$6.99'},
  {packId: 'credits_150', displayPrice: '$14.99'},
];

/** A store that charges nothing. Like a real one, it keeps unfinished purchases across launches. */
export class FakeBilling implements Billing {
  outcome: PurchaseOutcome = 'success';
  private readonly storage: KeyValueStorage;
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async listPacks(): Promise<PackOffer[]> {
    this.assertAvailable();
    return this.outcome === 'loading' ? new Promise(() => {}) : OFFERS;
  }

  async buy(packId: string, buyerId: string): Promise<PurchaseResult> {
    this.assertAvailable();
    switch (this.outcome) {
      case 'pending':
        await this.writePendingOrders([...(await this.readPendingOrders()), {packId, buyerId}]);
        return {status: 'pending'};
      case 'cancelled':
        return {status: 'cancelled'};
      case 'failed':
        throw new DeviceError('purchase_failed', `outcome is failed for packId ${packId}`);
      case 'hang':
        return new Promise(() => {});
      default:
        return {status: 'purchased', purchase: await this.createPurchase({packId, buyerId})};
    }
  }

  async restore(): Promise<Purchase[]> {
    this.assertAvailable();
    return JSON.parse((await this.storage.getItem(UNFINISHED_KEY)) ?? '[]');
  }

  async listPendingPackIds(): Promise<string[]> {
    this.assertAvailable();
    return (await this.readPendingOrders()).map(({packId}) => packId);
  }

  async finishPurchase({transactionId}: Purchase): Promise<void> {
    const remaining = (await this.restore()).filter(other => other.transactionId !== transactionId);
    await this.storage.setItem(UNFINISHED_KEY, JSON.stringify(remaining));
  }

  addPurchaseListener(listener: (purchase: Purchase) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async approvePendingPurchases(): Promise<void> {
    const orders = await this.readPendingOrders();
    await this.writePendingOrders([]);
    for (const order of orders) {
      const purchase = await this.createPurchase(order);
      this.listeners.forEach(listener => listener(purchase));
    }
  }

  private assertAvailable(): void {
    if (this.outcome === 'unavailable') {
      throw new DeviceError('billing_unavailable', 'outcome is unavailable');
    }
  }

  private async readPendingOrders(): Promise<Order[]> {
    return JSON.parse((await this.storage.getItem(PENDING_KEY)) ?? '[]');
  }

  private writePendingOrders(orders: Order[]): Promise<void> {
    return this.storage.setItem(PENDING_KEY, JSON.stringify(orders));
  }

  private async createPurchase({packId, buyerId}: Order): Promise<Purchase> {
    const transactionId = createRandomUuid();
    const receipt = `test:${packId}:${transactionId}:${buyerId}`;
    const purchase: Purchase = {store: 'app_store', packId, transactionId, receipt};
    await this.storage.setItem(
      UNFINISHED_KEY,
      JSON.stringify([...(await this.restore()), purchase]),
    );
    return purchase;
  }
}
