import type {Unsubscribe} from '../../../src/services/system';
import {purchasePack} from '../../../src/workflows/purchases/purchasePack';
import {startPurchaseSync} from '../../../src/workflows/purchases/purchaseSync';
import {type AccountContext, createAnonymousContext} from '../../support/accountContext';
import {dropRequests, installFakeClock} from '../../support/faults';
import {PURCHASE_ROUTE} from '../../support/routes';
import {getToastTitle} from '../../support/testContext';

let context: AccountContext;
let stopSync: Unsubscribe;
let restoreRoute: () => void;

installFakeClock();

beforeEach(async () => {
  context = await createAnonymousContext();
  stopSync = startPurchaseSync(context);
  restoreRoute = dropRequests(context.services.server, PURCHASE_ROUTE);
  await purchasePack(context, 'credits_60');
});

afterEach(() => stopSync());

function countPostedReceipts(): number {
  return context.services.server.requestLog.filter(route => route === PURCHASE_ROUTE).length;
}

it('credits an uncredited purchase 5 s later, once the server is reachable', async () => {
  restoreRoute();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(getToastTitle(context)).toBe('60 credits added');
});

it('doubles the delay after each failed retry', async () => {
  await jest.advanceTimersByTimeAsync(5_000 + 10_000 + 20_000 + 39_000);

  expect(countPostedReceipts()).toBe(4);
});

it('retries again after the store was unavailable', async () => {
  restoreRoute();
  context.services.billing.outcome = 'unavailable';
  await jest.advanceTimersByTimeAsync(5_000);
  context.services.billing.outcome = 'success';

  await jest.advanceTimersByTimeAsync(10_000);

  expect(context.services.server.balance).toBe(60);
});
