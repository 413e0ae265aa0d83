import type {AiJobOutcome} from '../../../src/store/aiJobStore';
import {cancelProjectJobs} from '../../../src/workflows/aiJobs/cancelAiJobs';
import {recoverFailedJob, resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {commitEdit} from '../../../src/workflows/projects/editProject';
import {SEPIA_EDIT} from '../../support/edits';
import {createErrorResponse} from '../../support/FakeServer';
import {blockResponses, dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {CANCEL_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, CHARGED_SOURCE, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

function recoverJob(): Promise<AiJobOutcome | null> {
  return recoverFailedJob(fixture.context, fixture.projectId, 'movie-still');
}

describe('recoverFailedJob', () => {
  it('downloads a paid result without a second charge', async () => {
    await fixture.runJobWithFailedDownload();

    expect(await recoverJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('finds the result of a job whose creation was never acknowledged', async () => {
    dropResponses(fixture.server, CREATE_ROUTE, 2);
    await fixture.runJob();

    expect(await recoverJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('finds the result when the repeat of an unacknowledged upload was rejected', async () => {
    const createJob = fixture.server.setRoute(CREATE_ROUTE, async (request, id): Promise<never> => {
      await createJob(request, id);
      fixture.server.setRoute(CREATE_ROUTE, () => createErrorResponse(429, 'rate_limited'));
      throw new Error('the response was dropped');
    });
    await fixture.runJob();

    expect(await recoverJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('finds the result when the server failed after it had created the job', async () => {
    const createJob = fixture.server.setRoute(
      CREATE_ROUTE,
      async (request, id): Promise<Response> => {
        await createJob(request, id);
        return createErrorResponse(500, 'internal_error');
      },
    );
    await fixture.runJob();

    expect(await recoverJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('asks for a new job after a refund', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runJob();

    expect(await recoverJob()).toBeNull();
  });

  it('refunds an unacknowledged job that is still running before it asks for a new one', async () => {
    fixture.jobApi.queueOutcomes('hang');
    dropResponses(fixture.server, CREATE_ROUTE, 2);
    await fixture.runJob();

    expect(await recoverJob()).toBeNull();
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('asks for no new job while the download keeps failing', async () => {
    dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runJob();

    expect(await recoverJob()).toMatchObject({status: 'failed', error: {code: 'download_failed'}});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  });

  it('claims no refund for an expired result beyond the refund limit', async () => {
    dropResponses(fixture.server, DOWNLOAD_ROUTE, 1);
    await fixture.runJob();
    fixture.jobApi.sentResultRefundLimit = 0;
    fixture.jobApi.expireResult(fixture.getLastJobId());

    expect(await recoverJob()).toMatchObject({status: 'failed'});
    expect(fixture.getFailureMessage()?.detail).toBe(
      'We keep a result for 24 hours. Running the edit again costs credits.',
    );
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  });

  it('shows the progress of a background retry that it joins', async () => {
    await fixture.runJobWithFailedDownload();
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    resumePendingJobs(fixture.context);
    await download.requestHandled;

    const outcome = recoverJob();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.isProgressVisible()).toBe(true);
    expect(fixture.getFailureMessage()).toBeUndefined();
    download.releaseResponses();
    expect(await outcome).toEqual({status: 'succeeded'});
  });

  it('recovers the failed job and not an earlier cancelled job of the same edit', async () => {
    await fixture.startHangingJob();
    const restoreRoute = dropRequests(fixture.server, CANCEL_ROUTE);
    await cancelProjectJobs(fixture.context, fixture.projectId);
    restoreRoute();
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);
    await fixture.runJobWithFailedDownload();

    expect(await recoverJob()).toEqual({status: 'succeeded'});
  });
});

describe('a second tap on an edit whose job is pending', () => {
  it('downloads the paid result without a second charge', async () => {
    await fixture.runJobWithFailedDownload();

    expect(await fixture.runJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('charges nothing while the download keeps failing', async () => {
    dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runJob();

    await fixture.runJob();

    expect(fixture.getFailureMessage()?.title).toBe("Your result is ready, but didn't download");
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  });

  it('starts a new job once a cancellation in progress has refunded the first', async () => {
    await fixture.startHangingJob();
    cancelProjectJobs(fixture.context, fixture.projectId);

    expect(await fixture.runJob()).toEqual({status: 'succeeded'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('starts a new job when the history has changed', async () => {
    await fixture.runJobWithFailedDownload();
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);

    await fixture.runJob();

    expect(fixture.countRequests(CREATE_ROUTE)).toBe(2);
  });
});
