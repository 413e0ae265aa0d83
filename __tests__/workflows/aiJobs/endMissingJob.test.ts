import {deleteAccount} from '../../../src/workflows/account/deleteAccount';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {signInTestUser} from '../../support/accountContext';
import {FakeAccountApi} from '../../support/FakeAccountApi';
import {createErrorResponse} from '../../support/FakeServer';
import {blockResponses, dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {CANCEL_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from '../../support/routes';
import {JobFixture} from './JobFixture';

const DELAYED_REFUND_MESSAGE = {
  title: 'Your sign-in changed during that edit',
  detail: 'Your photo is unchanged. The credits come back in about a day.',
};
const NO_REFUND_MESSAGE = {
  title: 'That edit was deleted with your account',
  detail: "Your photo is unchanged. The credits were deleted too, so they can't be returned.",
};

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
  const accountApi = new FakeAccountApi(fixture.server);
  await signInTestUser(fixture.context);
  // `FakeJobApi` spends from `server.balance` for every owner.
  fixture.server.balance = accountApi.accountBalance;
});

describe('a job of an account whose token has expired', () => {
  function expireToken(): void {
    for (const route of [POLL_ROUTE, CANCEL_ROUTE, DOWNLOAD_ROUTE]) {
      fixture.server.setRoute(route, ({headers}) =>
        headers.has('Authorization')
          ? createErrorResponse(401, 'invalid_token')
          : createErrorResponse(404, 'not_found'),
      );
    }
  }

  it('reports the delayed refund when no poll has succeeded', async () => {
    expireToken();
    const poll = blockResponses(fixture.server, POLL_ROUTE);
    const outcome = fixture.runJob();
    await poll.requestHandled;

    poll.releaseResponses();
    await jest.advanceTimersByTimeAsync(2_000);
    await outcome;

    expect(fixture.getFailureMessage()).toEqual(DELAYED_REFUND_MESSAGE);
  });

  it('reports the delayed refund after a relaunch', async () => {
    await fixture.startHangingJob();
    fixture = await fixture.relaunchApp();
    expireToken();

    await Promise.all([resumePendingJobs(fixture.context), jest.advanceTimersByTimeAsync(2_000)]);

    expect(fixture.getFailureMessage()).toEqual(DELAYED_REFUND_MESSAGE);
  });

  it('reports the delayed refund of a result that was not downloaded', async () => {
    await fixture.runJobWithFailedDownload();
    expireToken();

    // The first attempt ends the session, and the second is anonymous.
    await resumePendingJobs(fixture.context);
    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toEqual(DELAYED_REFUND_MESSAGE);
  });
});

describe('a job of a deleted account', () => {
  beforeEach(() => {
    fixture.server.setRoute('DELETE /account', () => fixture.jobApi.jobById.clear());
  });

  it('reports no refund of a result that was not downloaded', async () => {
    await fixture.runJobWithFailedDownload();

    await deleteAccount(fixture.context, {shouldDeleteProjects: false});

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('reports no refund when another device deleted the account during the job', async () => {
    const {outcome} = await fixture.startHangingJob();

    fixture.jobApi.jobById.clear();
    await Promise.all([outcome, jest.advanceTimersByTimeAsync(2_000)]);

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('reports no refund when the account was deleted between two launches', async () => {
    await fixture.startHangingJob();
    fixture = await fixture.relaunchApp();
    fixture.jobApi.jobById.clear();

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('reports no refund when the account was deleted before the first poll', async () => {
    const creation = blockResponses(fixture.server, CREATE_ROUTE);
    const outcome = fixture.runJob();
    await creation.requestHandled;

    fixture.jobApi.jobById.clear();
    creation.releaseResponses();
    await outcome;

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('reports no refund of a job that only a poll had found', async () => {
    dropResponses(fixture.server, CREATE_ROUTE, 1);
    await fixture.startHangingJob();
    fixture = await fixture.relaunchApp();
    fixture.jobApi.jobById.clear();

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('reports no refund after the response to its cancellation was lost', async () => {
    await fixture.runJobWithFailedDownload();
    fixture.jobApi.jobById.clear();
    dropResponses(fixture.server, CANCEL_ROUTE, 1);
    await resumePendingJobs(fixture.context);

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toEqual(NO_REFUND_MESSAGE);
  });

  it('clears the failure connection_lost, which offers a result or a refund', async () => {
    const {outcome} = await fixture.startHangingJob();
    dropRequests(fixture.server, POLL_ROUTE);
    await Promise.all([outcome, jest.advanceTimersByTimeAsync(100_000)]);

    await deleteAccount(fixture.context, {shouldDeleteProjects: false});

    expect(fixture.getFailureMessage()).toBeUndefined();
  });
});

it('keeps a job whose upload was lost pending until its cancellation is answered', async () => {
  dropRequests(fixture.server, CREATE_ROUTE);
  dropRequests(fixture.server, CANCEL_ROUTE);

  await fixture.runJob();

  expect(await fixture.getProject()).toMatchObject({
    pendingJobs: [{status: 'running'}],
    jobFailure: {errorCode: 'connection_lost'},
  });
});
