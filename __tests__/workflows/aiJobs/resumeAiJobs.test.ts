import {onlineManager} from '@tanstack/react-query';
import {dismissJobFailure} from '../../../src/workflows/aiJobs/jobRecords';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {closeProject} from '../../../src/workflows/projects/closeProject';
import {startBackgroundSync} from '../../../src/workflows/startBackgroundSync';
import {blockResponses, dropRequests, dropResponses, installFakeClock} from '../../support/faults';
import {CANCEL_ROUTE, CONFIRM_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

/** Returns the next launch after a kill during a job that has ended with `outcome` since. */
async function relaunchDuringJob(outcome?: 'success' | 'error'): Promise<JobFixture> {
  const {jobId} = await fixture.startHangingJob();
  const relaunched = await fixture.relaunchApp();
  if (outcome) {
    fixture.jobApi.finishJob(jobId, outcome);
  }
  return relaunched;
}

it('stores a result that the server finished while the app was killed', async () => {
  const relaunched = await relaunchDuringJob('success');

  await resumePendingJobs(relaunched.context);

  expect(await relaunched.getBalanceAndBase()).toEqual(CHARGED_RESULT);
});

it('shows the progress of a job that is still running', async () => {
  const relaunched = await relaunchDuringJob();

  resumePendingJobs(relaunched.context);
  await jest.advanceTimersByTimeAsync(0);

  expect(relaunched.isProgressVisible()).toBe(true);
});

it('settles a job once when two calls overlap', async () => {
  const {context} = await relaunchDuringJob('success');

  await Promise.all([resumePendingJobs(context), resumePendingJobs(context)]);

  expect(fixture.countRequests(DOWNLOAD_ROUTE)).toBe(1);
});

it('keeps a failure, and its draft, through a close and a relaunch', async () => {
  const relaunched = await relaunchDuringJob('error');
  await resumePendingJobs(relaunched.context);

  await closeProject(relaunched.context, relaunched.projectId);

  const project = await (await relaunched.relaunchApp()).getProject();
  expect(project.jobFailure?.errorCode).toBe('model_error');
});

it('repeats a confirmation after a relaunch', async () => {
  const restoreRoute = dropRequests(fixture.server, CONFIRM_ROUTE);
  await fixture.runJob();
  restoreRoute();

  await resumePendingJobs((await fixture.relaunchApp()).context);

  expect(fixture.jobApi.jobById.get(fixture.getLastJobId())?.resultUrl).toBeNull();
});

it('backs off to 8 downloads and no cancellation in an hour of failures', async () => {
  dropRequests(fixture.server, DOWNLOAD_ROUTE);
  await fixture.runJob();

  for (let elapsedMs = 0; elapsedMs < 3_600_000; elapsedMs += 5_000) {
    await jest.advanceTimersByTimeAsync(5_000);
    await resumePendingJobs(fixture.context, Date.now());
  }

  expect([DOWNLOAD_ROUTE, CANCEL_ROUTE].map(route => fixture.countRequests(route))).toEqual([8, 0]);
});

describe('after a failed download', () => {
  beforeEach(() => fixture.runJobWithFailedDownload());

  it('clears the failure once the result is stored', async () => {
    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toBeUndefined();
  });

  it('does not restore a dismissed failure', async () => {
    dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await dismissJobFailure(fixture.context, fixture.projectId);

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()).toBeUndefined();
  });

  it('runs on reconnection', async () => {
    onlineManager.setOnline(false);
    const stopSync = startBackgroundSync(fixture.context);
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);

    onlineManager.setOnline(true);

    await expect(download.requestHandled).resolves.toBeUndefined();
    stopSync();
  });
});

it('reports the refund of a result whose download was cut for 24 hours', async () => {
  dropResponses(fixture.server, DOWNLOAD_ROUTE, 1);
  await fixture.runJob();
  fixture.jobApi.expireResult(fixture.getLastJobId());

  await resumePendingJobs(fixture.context);

  expect(fixture.getFailureMessage()).toEqual({
    title: 'That result has expired',
    detail: 'Your photo is unchanged and your credits are back.',
  });
  expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
});
