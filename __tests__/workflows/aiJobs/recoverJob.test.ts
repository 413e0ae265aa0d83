import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import type {AiJobOutcome} from '../../../src/store/aiJobStore';
import {recoverJob, resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {createErrorResponse} from '../../support/FakeServer';
import {blockResponses, dropRequests, installFakeClock} from '../../support/faults';
import {CREATE_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, CHARGED_SOURCE, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

async function recoverEdit(): Promise<AiJobOutcome | null> {
  return recoverJob(
    fixture.context,
    await fixture.getProject(),
    createDefaultChoice('movie-still'),
  );
}

it('returns null after a refund', async () => {
  fixture.jobApi.queueOutcomes('error');
  await fixture.runJob();

  expect(await recoverEdit()).toBeNull();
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

  expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
});

describe('after a failed download', () => {
  beforeEach(() => fixture.runJobWithFailedDownload());

  it('downloads the result without a second charge', async () => {
    await recoverEdit();

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('is called by a new run of the edit, which charges nothing more', async () => {
    await fixture.runJob();

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('charges nothing while the download keeps failing', async () => {
    dropRequests(fixture.server, DOWNLOAD_ROUTE);

    expect(await fixture.runJob()).toMatchObject({errorCode: 'download_failed'});
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  });

  it('starts no new job when the result has expired', async () => {
    fixture.jobApi.expireResult(fixture.getLastJobId());

    expect(await fixture.runJob()).toMatchObject({errorCode: 'result_expired'});
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('shows the progress of a background retry that it joins', async () => {
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    resumePendingJobs(fixture.context);
    await download.requestHandled;

    recoverEdit();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.isProgressVisible()).toBe(true);
  });
});
