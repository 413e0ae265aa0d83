import {cancelProjectJobs} from '../../../src/workflows/aiJobs/cancelAiJobs';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {blockResponses, dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {CANCEL_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

function cancelJobs(): Promise<void> {
  return cancelProjectJobs(fixture.context, fixture.projectId);
}

it('hides the progress before the server answers', async () => {
  await fixture.startHangingJob();
  const cancellation = blockResponses(fixture.server, CANCEL_ROUTE);

  cancelJobs();
  await cancellation.requestHandled;

  expect(fixture.isProgressVisible()).toBe(false);
});

it('refunds a running job and records no failure', async () => {
  const {outcome} = await fixture.startHangingJob();

  await cancelJobs();

  expect(await outcome).toEqual({status: 'cancelled'});
  expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
});

it('sends no further poll', async () => {
  await fixture.startHangingJob();

  await cancelJobs();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fixture.countRequests(POLL_ROUTE)).toBe(1);
});

it('sends no image when it precedes the upload', async () => {
  const outcome = fixture.runJob();
  await jest.advanceTimersByTimeAsync(0);

  await cancelJobs();

  expect(await outcome).toEqual({status: 'cancelled'});
  expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
});

it.each([CREATE_ROUTE, POLL_ROUTE])(
  'refunds without waiting for the response to %s',
  async route => {
    const {requestHandled} = blockResponses(fixture.server, route);
    fixture.runJob();
    await requestHandled;

    await cancelJobs();

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  },
);

it('refunds a result that the model made before the next poll', async () => {
  const {jobId} = await fixture.startHangingJob();
  fixture.jobApi.finishJob(jobId, 'success');

  await cancelJobs();

  expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
});

it('reaches the server on storage_full', async () => {
  await fixture.startHangingJob();
  setStorageFull(fixture.context.services, true);

  await cancelJobs();

  expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
});

it('reports no failure after a relaunch when storage_full kept it from the record', async () => {
  await fixture.startHangingJob();
  setStorageFull(fixture.context.services, true);
  await cancelJobs();
  fixture = await fixture.relaunchApp();

  await resumePendingJobs(fixture.context);

  expect(await fixture.getProject()).toMatchObject({pendingJobs: [], jobFailure: null});
});

it('keeps the result of a download in progress', async () => {
  const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
  const outcome = fixture.runJob();
  await download.requestHandled;

  await cancelJobs();
  download.releaseResponses();
  await outcome;

  expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
});

describe('a cancellation that could not be sent before the model answered', () => {
  let restoreRoute: () => void;

  beforeEach(async () => {
    const {jobId} = await fixture.startHangingJob();
    restoreRoute = dropRequests(fixture.server, CANCEL_ROUTE);
    await cancelJobs();
    fixture.jobApi.finishJob(jobId, 'success');
  });

  it('refunds after a relaunch', async () => {
    restoreRoute();
    const relaunched = await fixture.relaunchApp();

    await resumePendingJobs(relaunched.context);

    expect(await relaunched.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('blocks a new job of the same edit', async () => {
    const outcome = await fixture.runJob();

    expect(outcome).toMatchObject({errorCode: 'cancellation_unsent'});
    expect(fixture.countRequests(CREATE_ROUTE)).toBe(1);
  });

  it('is sent before a new job of the same edit, which then charges once', async () => {
    restoreRoute();

    await fixture.runJob();

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });
});
