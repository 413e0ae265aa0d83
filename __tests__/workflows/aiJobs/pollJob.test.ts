import {onlineManager} from '@tanstack/react-query';
import {describeRunPhase} from '../../../src/text/aiJobText';
import {blockResponses, dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {POLL_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

describe('polling', () => {
  it('runs every 2 s', async () => {
    await fixture.startHangingJob();

    await jest.advanceTimersByTimeAsync(5_999);
    expect(fixture.countRequests(POLL_ROUTE)).toBe(3);
    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.countRequests(POLL_ROUTE)).toBe(4);
  });

  it('keeps its schedule after a slow response', async () => {
    await fixture.startHangingJob();
    const {releaseResponses} = blockResponses(fixture.server, POLL_ROUTE);
    await jest.advanceTimersByTimeAsync(3_500);

    releaseResponses();
    await jest.advanceTimersByTimeAsync(500);

    expect(fixture.countRequests(POLL_ROUTE)).toBe(3);
  });

  it('continues after failed polls', async () => {
    const {jobId, outcome} = await fixture.startHangingJob();
    const restoreRoute = dropRequests(fixture.server, POLL_ROUTE);
    await jest.advanceTimersByTimeAsync(10_000);

    restoreRoute();
    fixture.jobApi.finishJob(jobId, 'success');
    await jest.advanceTimersByTimeAsync(2_000);
    await outcome;

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it("cancels a job that still runs 10 s after the server's deadline", async () => {
    fixture.server.setRoute(POLL_ROUTE, (_request, jobId) => ({
      ...fixture.jobApi.jobById.get(jobId),
      timeLeftMs: 20_000,
    }));
    const {outcome} = await fixture.startHangingJob();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toMatchObject({status: 'failed', errorCode: 'job_timeout'});
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('waits for a connection while the device is offline', async () => {
    await fixture.startHangingJob();

    onlineManager.setOnline(false);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(describeRunPhase(fixture.context.stores.aiJobs.getState().runs[0]!)).toBe(
      'Waiting for a connection',
    );
  });

  it('claims no refund when the deadline passes offline', async () => {
    const {outcome} = await fixture.startHangingJob();

    onlineManager.setOnline(false);
    await jest.advanceTimersByTimeAsync(100_000);
    await outcome;

    expect(fixture.getFailureMessage()?.detail).toBe(
      'Once it is back, you get either the result or your credits.',
    );
  });
});

describe('an app that was suspended past the deadline of a job that succeeded', () => {
  const SUSPENSION_MS = 300_000;

  it('stores the result when its first poll fails', async () => {
    const {jobId, outcome} = await fixture.startHangingJob();
    fixture.jobApi.finishJob(jobId, 'success');
    dropResponses(fixture.server, POLL_ROUTE, 1);

    jest.setSystemTime(Date.now() + SUSPENSION_MS);
    await jest.advanceTimersByTimeAsync(4_000);

    expect(await outcome).toEqual({status: 'succeeded'});
  });

  it('stores the result when it reads a response from before the suspension', async () => {
    const {jobId, outcome} = await fixture.startHangingJob();
    const poll = blockResponses(fixture.server, POLL_ROUTE);
    await jest.advanceTimersByTimeAsync(2_000);
    await poll.requestHandled;
    fixture.jobApi.finishJob(jobId, 'success');

    jest.setSystemTime(Date.now() + SUSPENSION_MS);
    poll.releaseResponses();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await outcome).toEqual({status: 'succeeded'});
  });
});
