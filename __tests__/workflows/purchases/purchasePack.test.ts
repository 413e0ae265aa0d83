import {signOut} from '../../../src/workflows/account/signOut';
import {purchasePack} from '../../../src/workflows/purchases/purchasePack';
import {
  createAnonymousContext,
  createSignedInContext,
  signInTestUser,
} from '../../support/accountContext';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests, dropResponses} from '../../support/faults';
import {PURCHASE_ROUTE} from '../../support/routes';
import {relaunchApp, type TestContext} from '../../support/testContext';

it('finishes the transaction of a credited receipt', async () => {
  const context = await createAnonymousContext();

  await purchasePack(context, 'credits_60');

  expect(context.services.server.balance).toBe(60);
  expect(await context.services.billing.restore()).toEqual([]);
});

it('leaves the transaction unfinished when the receipt does not arrive', async () => {
  const context = await createAnonymousContext();
  dropRequests(context.services.server, PURCHASE_ROUTE);

  await purchasePack(context, 'credits_60');

  expect(await context.services.billing.restore()).toMatchObject([{packId: 'credits_60'}]);
});

it.each([
  [400, 'invalid_receipt'],
  [409, 'purchase_pending'],
  [503, 'store_unavailable'],
] as const)('tracks the purchase as uncredited after %d %s', async (status, code) => {
  const context = await createAnonymousContext();
  context.services.server.setRoute(PURCHASE_ROUTE, () => createErrorResponse(status, code));

  await purchasePack(context, 'credits_60');

  expect(context.stores.purchases.getState().uncreditedPurchases).toMatchObject([
    {purchase: {packId: 'credits_60'}, error: {code}},
  ]);
});

it('credits an earlier uncredited purchase with the next one', async () => {
  const context = await createAnonymousContext();
  const restoreRoute = dropRequests(context.services.server, PURCHASE_ROUTE);
  await purchasePack(context, 'credits_60');
  restoreRoute();

  await purchasePack(context, 'credits_20');

  expect(context.services.server.balance).toBe(80);
});

it('keeps a pending purchase listed when another purchase is credited', async () => {
  const context = await createAnonymousContext();
  context.services.billing.outcome = 'pending';
  await purchasePack(context, 'credits_60');
  context.services.billing.outcome = 'success';

  await purchasePack(context, 'credits_20');

  expect(context.stores.purchases.getState().pendingPackIds).toEqual(['credits_60']);
});

it('reports the credits when only finishing the transaction fails', async () => {
  const context = await createAnonymousContext();
  jest
    .spyOn(context.services.billing, 'finishPurchase')
    .mockRejectedValue(new Error('disconnected'));

  expect(await purchasePack(context, 'credits_20')).toEqual({
    creditCount: 20,
    otherOwnerCreditCount: 0,
  });
});

it.each(['cancelled', 'pending'] as const)('posts no receipt for a %s purchase', async outcome => {
  const context = await createAnonymousContext();
  context.services.billing.outcome = outcome;

  await purchasePack(context, 'credits_60');

  expect(context.services.server.requestLog).not.toContain(PURCHASE_ROUTE);
});

describe('the buyer id', () => {
  async function buyAndGetBuyerId(context: TestContext): Promise<string | undefined> {
    const buySpy = jest.spyOn(context.services.billing, 'buy');
    await purchasePack(context, 'credits_20');
    return buySpy.mock.lastCall?.[1];
  }

  it('is the user id of an account', async () => {
    expect(await buyAndGetBuyerId(await createSignedInContext())).toBe('user-1');
  });

  it('is not the device id, which is a credential', async () => {
    const context = await createAnonymousContext();

    expect(await buyAndGetBuyerId(context)).not.toBe(context.stores.session.getState().deviceId);
  });

  it('of a device is the same after a relaunch', async () => {
    const context = await createAnonymousContext();
    const buyerId = await buyAndGetBuyerId(context);

    expect(await buyAndGetBuyerId(await relaunchApp(context))).toBe(buyerId);
  });

  it('of a device changes after a merge whose response was lost', async () => {
    const context = await createAnonymousContext();
    const buyerId = await buyAndGetBuyerId(context);
    dropResponses(context.services.server, 'POST /auth/merge', 1);
    await signInTestUser(context);

    await signOut(context);

    expect(await buyAndGetBuyerId(context)).not.toBe(buyerId);
  });
});
