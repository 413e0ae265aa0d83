import {focusManager, onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import type {Unsubscribe} from '../../../src/services/system';
import {resumeUnfinishedPurchases} from '../../../src/workflows/purchases/purchaseSync';
import {restorePurchasesWithToast} from '../../../src/workflows/purchases/restorePurchases';
import {startBackgroundSync} from '../../../src/workflows/startBackgroundSync';
import {
  type AccountContext,
  createAnonymousContext,
  fetchBalance,
} from '../../support/accountContext';
import {BUYER_ID} from '../../support/FakeAccountApi';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests} from '../../support/faults';
import {PURCHASE_ROUTE} from '../../support/routes';
import {getToastTitle} from '../../support/testContext';

let context: AccountContext;

beforeEach(async () => {
  context = await createAnonymousContext();
});

describe('restorePurchasesWithToast', () => {
  it('reports the total of the unfinished purchases', async () => {
    await context.services.billing.buy('credits_20', BUYER_ID);
    await context.services.billing.buy('credits_150', BUYER_ID);

    await restorePurchasesWithToast(context);

    expect(getToastTitle(context)).toBe('170 credits added');
  });

  it('credits a valid receipt that follows a rejected one', async () => {
    const {billing, server} = context.services;
    await billing.buy('credits_20', BUYER_ID);
    await billing.buy('credits_150', BUYER_ID);
    const creditPurchase = server.setRoute(PURCHASE_ROUTE, () => {
      server.setRoute(PURCHASE_ROUTE, creditPurchase);
      return createErrorResponse(400, 'invalid_receipt');
    });

    await restorePurchasesWithToast(context);

    expect(server.balance).toBe(150);
  });

  it('reports a purchase that it could not post', async () => {
    await context.services.billing.buy('credits_20', BUYER_ID);
    dropRequests(context.services.server, PURCHASE_ROUTE);

    await restorePurchasesWithToast(context);

    expect(getToastTitle(context)).toBe('Paid, but not added yet');
  });

  it('reports a pending purchase', async () => {
    context.services.billing.outcome = 'pending';
    await context.services.billing.buy('credits_20', BUYER_ID);

    await restorePurchasesWithToast(context);

    expect(getToastTitle(context)).toBe('Waiting for approval');
  });

  it('reports credits that went to another owner', async () => {
    await context.services.billing.buy('credits_20', BUYER_ID);
    context.services.server.setRoute(PURCHASE_ROUTE, () => ({balance: 0, isForOtherOwner: true}));

    await restorePurchasesWithToast(context);

    expect(getToastTitle(context)).toBe('20 credits went to their buyer');
  });

  it('refreshes the balance when nothing is unfinished', async () => {
    await fetchBalance(context);
    context.services.server.balance = 7;

    await restorePurchasesWithToast(context);

    expect(await fetchBalance(context)).toBe(7);
  });

  it('rejects when offline', async () => {
    onlineManager.setOnline(false);

    await expect(restorePurchasesWithToast(context)).rejects.toMatchObject({code: 'offline'});
  });
});

describe('resumeUnfinishedPurchases', () => {
  it('sends no request when nothing is unfinished', async () => {
    await resumeUnfinishedPurchases(context);

    expect(context.services.server.requestLog).toEqual([]);
  });

  it('posts a receipt once when two triggers coincide', async () => {
    await context.services.billing.buy('credits_20', BUYER_ID);

    await Promise.all([resumeUnfinishedPurchases(context), resumeUnfinishedPurchases(context)]);

    expect(context.services.server.requestLog).toEqual([PURCHASE_ROUTE]);
  });

  it('shows no message when the store is unavailable', async () => {
    context.services.billing.outcome = 'unavailable';

    await resumeUnfinishedPurchases(context);

    expect(getToastTitle(context)).toBeUndefined();
  });
});

describe('the background sync', () => {
  let stopSync: Unsubscribe;
  afterEach(() => stopSync());

  it.each([
    ['reconnection', (isOnline: boolean) => onlineManager.setOnline(isOnline)],
    ['return to the foreground', (isFocused: boolean) => focusManager.setFocused(isFocused)],
  ])('redeems an unfinished purchase on %s', async (_trigger, setCondition) => {
    setCondition(false);
    stopSync = startBackgroundSync(context);
    await context.services.billing.buy('credits_20', BUYER_ID);

    setCondition(true);

    await waitFor(() => expect(getToastTitle(context)).toBe('20 credits added'));
  });
});
