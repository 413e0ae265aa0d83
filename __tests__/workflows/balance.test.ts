import {onlineManager, QueryObserver} from '@tanstack/react-query';
import {getOwnerId} from '../../src/store/sessionStore';
import {cancelProjectJobs} from '../../src/workflows/aiJobs/cancelAiJobs';
import {createBalanceQuery, hasEnoughCredits} from '../../src/workflows/balance';
import {dropRequests, installFakeClock} from '../support/faults';
import {BALANCE_ROUTE} from '../support/routes';
import {JobFixture} from './aiJobs/JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

/** Follows the balance as a mounted screen does, and waits for the first response. */
async function observeBalance(): Promise<QueryObserver<number>> {
  const {context} = fixture;
  const query = createBalanceQuery(context, getOwnerId(context.stores.session.getState()));
  const observer = new QueryObserver(context.queryClient, query);
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return observer;
}

describe('the shown balance', () => {
  it('is the cached value, unconfirmed, after an offline relaunch', async () => {
    await observeBalance();
    fixture = await fixture.relaunchApp();
    onlineManager.setOnline(false);

    expect((await observeBalance()).getCurrentResult()).toMatchObject({data: 20, isError: true});
  });

  it("is never another owner's cached value", async () => {
    await fixture.context.stores.balanceCache.saveState({balanceByOwnerId: {other: 150}});
    onlineManager.setOnline(false);

    expect((await observeBalance()).getCurrentResult().data).toBeUndefined();
  });

  it('is the value that the first release cached', async () => {
    const {deviceId} = fixture.context.stores.session.getState();
    await fixture.context.services.keyValueStorage.setItem(
      'balance',
      `{"ownerId":"${deviceId}","balance":7}`,
    );
    fixture = await fixture.relaunchApp();
    onlineManager.setOnline(false);

    expect((await observeBalance()).getCurrentResult().data).toBe(7);
  });

  it('is refetched 15 s after a failed request', async () => {
    const restoreRoute = dropRequests(fixture.server, BALANCE_ROUTE);
    const observer = await observeBalance();
    restoreRoute();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(observer.getCurrentResult()).toMatchObject({data: 20, isError: false});
  });

  it("is the server's value when the cache write fails with storage_full", async () => {
    fixture.context.services.keyValueStorage.isFull = true;

    expect((await observeBalance()).getCurrentResult()).toMatchObject({data: 20, isError: false});
  });

  it("follows a job's reservation and refund", async () => {
    const observer = await observeBalance();

    await fixture.startHangingJob();
    expect(observer.getCurrentResult().data).toBe(18);
    await cancelProjectJobs(fixture.context, fixture.projectId);
    await jest.advanceTimersByTimeAsync(0);
    expect(observer.getCurrentResult().data).toBe(20);
  });
});

describe('hasEnoughCredits', () => {
  it.each([
    [true, 20],
    [false, 21],
  ])('is %s for cost %i and balance 20', async (expected, cost) => {
    expect(await hasEnoughCredits(fixture.context, cost)).toBe(expected);
  });

  it('sends no request when the cached balance covers the cost', async () => {
    await observeBalance();

    await hasEnoughCredits(fixture.context, 20);

    expect(fixture.countRequests(BALANCE_ROUTE)).toBe(1);
  });

  it('finds credits that were bought on another device', async () => {
    await observeBalance();
    fixture.server.balance = 80;

    expect(await hasEnoughCredits(fixture.context, 60)).toBe(true);
  });
});
