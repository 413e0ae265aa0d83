import {onlineManager} from '@tanstack/react-query';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {startBackgroundSync} from '../../../src/workflows/startBackgroundSync';
import {createErrorResponse} from '../../support/FakeServer';
import {blockResponses, createDeferred, dropRequests, installFakeClock} from '../../support/faults';
import {CANCEL_ROUTE, CONFIRM_ROUTE, CREATE_ROUTE, POLL_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

describe('resumePendingJobs', () => {
  it('stores a result that the server finished while the app was killed', async () => {
    const {jobId} = await fixture.startHangingJob();
    const relaunched = await fixture.relaunchApp();
    fixture.jobApi.finishJob(jobId, 'success');

    await resumePendingJobs(relaunched.context);

    expect(await relaunched.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('shows the progress of a job that is still running', async () => {
    await fixture.startHangingJob();
    const relaunched = await fixture.relaunchApp();

    resumePendingJobs(relaunched.context);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(relaunched.isProgressVisible()).toBe(true);
  });

  it('settles a job once when two calls overlap', async () => {
    await fixture.runJobWithFailedDownload();

    await Promise.all([resumePendingJobs(fixture.context), resumePendingJobs(fixture.context)]);

    expect(await fixture.getProject()).toMatchObject({
      ops: [{kind: 'ai_aesthetic'}],
      unappliedOps: [],
    });
  });

  it('shows a job whose upload a kill interrupted as failed', async () => {
    const upload = createDeferred();
    fixture.server.setRoute(CREATE_ROUTE, () => new Promise(upload.resolve));
    fixture.runJob();
    await upload.promise;
    const relaunched = await fixture.relaunchApp();

    await resumePendingJobs(relaunched.context);

    expect(relaunched.getFailureMessage()?.title).toBe("That edit didn't reach us");
    expect(await relaunched.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it("reports another owner's job as charged until its refund", async () => {
    await fixture.startHangingJob();
    const relaunched = await fixture.relaunchApp();
    fixture.server.setRoute(POLL_ROUTE, () => createErrorResponse(404, 'not_found'));
    fixture.server.setRoute(CANCEL_ROUTE, () => createErrorResponse(404, 'not_found'));

    await resumePendingJobs(relaunched.context);

    expect(relaunched.getFailureMessage()).toEqual({
      title: 'Your sign-in changed during that edit',
      detail: 'Your photo is unchanged. The credits come back in about a day.',
    });
  });

  it('withdraws the free retry of a result that now belongs to another owner', async () => {
    await fixture.runJobWithFailedDownload();
    fixture.server.setRoute(CANCEL_ROUTE, () => createErrorResponse(404, 'not_found'));

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()?.title).toBe('Your sign-in changed during that edit');
  });

  it('runs on reconnection', async () => {
    await fixture.runJobWithFailedDownload();
    onlineManager.setOnline(false);
    const confirmation = blockResponses(fixture.server, CONFIRM_ROUTE);
    const stopSync = startBackgroundSync(fixture.context);

    onlineManager.setOnline(true);
    await confirmation.requestHandled;
    stopSync();

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('clears the failure of a job that it completes', async () => {
    await fixture.runJobWithFailedDownload();

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toBeUndefined();
  });

  it('keeps the offer of a free retry while the server is unreachable', async () => {
    await fixture.runJobWithFailedDownload();
    dropRequests(fixture.server, CANCEL_ROUTE);

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()?.title).toBe("Your result is ready, but didn't download");
  });

  it('withdraws the offer of a free retry once the result has expired', async () => {
    await fixture.runJobWithFailedDownload();
    fixture.jobApi.expireResult(fixture.getLastJobId());

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()?.title).toBe('That result has expired');
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });
});
