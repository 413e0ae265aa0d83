import {purchasePack} from '../../../src/workflows/purchases/purchasePack';
import {createAnonymousContext} from '../../support/accountContext';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests} from '../../support/faults';
import {PURCHASE_ROUTE} from '../../support/routes';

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
  [400, 'invalid_receipt', 'uncredited'],
  [409, 'purchase_pending', 'pending'],
  [503, 'store_unavailable', 'uncredited'],
] as const)('keeps the transaction after %d %s, as %s', async (httpStatus, code, status) => {
  const context = await createAnonymousContext();
  context.services.server.setRoute(PURCHASE_ROUTE, () => createErrorResponse(httpStatus, code));

  const result = await purchasePack(context, 'credits_60');

  expect(result).toMatchObject({creditCount: 0, outstandingPurchase: {status}});
  expect(await context.services.billing.restore()).toHaveLength(1);
});

it('reports the credits when only finishing the transaction fails', async () => {
  const context = await createAnonymousContext();
  jest
    .spyOn(context.services.billing, 'finishPurchase')
    .mockRejectedValue(new Error('disconnected'));

  expect(await purchasePack(context, 'credits_20')).toEqual({
    creditCount: 20,
    outstandingPurchase: null,
  });
});

it.each(['cancelled', 'pending'] as const)('sends no request for a %s purchase', async outcome => {
  const context = await createAnonymousContext();
  context.services.billing.outcome = outcome;

  await purchasePack(context, 'credits_60');

  expect(context.services.server.requestLog).toEqual([]);
});
