import {focusManager, onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import type {Unsubscribe} from '../../../src/services/system';
import {
  restorePurchases,
  resumeUnfinishedPurchases,
} from '../../../src/workflows/purchases/restorePurchases';
import {startBackgroundSync} from '../../../src/workflows/startBackgroundSync';
import {
  type AccountContext,
  createAnonymousContext,
  fetchBalance,
} from '../../support/accountContext';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests} from '../../support/faults';
import {PURCHASE_ROUTE} from '../../support/routes';
import {getToastTitle} from '../../support/testContext';

let context: AccountContext;

beforeEach(async () => {
  context = await createAnonymousContext();
});

describe('restorePurchases', () => {
  it('reports the total of the unfinished purchases', async () => {
    await context.services.billing.buy('credits_20');
    await context.services.billing.buy('credits_150');

    await restorePurchases(context);

    expect(getToastTitle(context)).toBe('170 credits added');
  });

  it('credits a valid receipt that follows a rejected one', async () => {
    const {billing, server} = context.services;
    await billing.buy('credits_20');
    await billing.buy('credits_150');
    const creditPurchase = server.setRoute(PURCHASE_ROUTE, () => {
      server.setRoute(PURCHASE_ROUTE, creditPurchase);
      return createErrorResponse(400, 'invalid_receipt');
    });

    await restorePurchases(context);

    expect(server.balance).toBe(150);
  });

  it('reports a purchase that it could not post', async () => {
    await context.services.billing.buy('credits_20');
    dropRequests(context.services.server, PURCHASE_ROUTE);

    await restorePurchases(context);

    expect(getToastTitle(context)).toBe('Paid, but not added yet');
  });

  it('refreshes the balance when nothing is unfinished', async () => {
    await fetchBalance(context);
    context.services.server.balance = 7;

    await restorePurchases(context);

    expect(await fetchBalance(context)).toBe(7);
  });

  it('rejects when offline', async () => {
    onlineManager.setOnline(false);

    await expect(restorePurchases(context)).rejects.toMatchObject({code: 'offline'});
  });
});

describe('resumeUnfinishedPurchases', () => {
  it('sends no request when nothing is unfinished', async () => {
    await resumeUnfinishedPurchases(context);

    expect(context.services.server.requestLog).toEqual([]);
  });

  it('posts a receipt once when two triggers coincide', async () => {
    await context.services.billing.buy('credits_20');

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
    await context.services.billing.buy('credits_20');

    setCondition(true);

    await waitFor(() => expect(getToastTitle(context)).toBe('20 credits added'));
  });
});
