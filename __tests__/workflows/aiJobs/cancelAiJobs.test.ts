import {onlineManager} from '@tanstack/react-query';
import {undoLastOp} from '../../../src/project/history';
import {applyUnappliedOp} from '../../../src/project/pendingJobs';
import {cancelProjectJobs} from '../../../src/workflows/aiJobs/cancelAiJobs';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {changeHistory, commitEdit} from '../../../src/workflows/projects/editProject';
import {startBackgroundSync} from '../../../src/workflows/startBackgroundSync';
import {SEPIA_EDIT} from '../../support/edits';
import {blockResponses, dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {CANCEL_ROUTE, CREATE_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, CHARGED_SOURCE, JobFixture, UNCHARGED_SOURCE} from './JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

function cancelJobs(): Promise<void> {
  return cancelProjectJobs(fixture.context, fixture.projectId);
}

async function cancelJobsOffline(): Promise<void> {
  onlineManager.setOnline(false);
  await cancelJobs();
  onlineManager.setOnline(true);
}

describe('a cancellation', () => {
  it('hides the progress before the server answers', async () => {
    await fixture.startHangingJob();

    const cancellation = cancelJobs();

    expect(fixture.isProgressVisible()).toBe(false);
    await cancellation;
  });

  it('refunds a running job and shows no failure', async () => {
    const {outcome} = await fixture.startHangingJob();

    await cancelJobs();

    expect(await outcome).toEqual({status: 'cancelled'});
    expect(fixture.getFailureMessage()).toBeUndefined();
    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('clears the poll timer', async () => {
    await fixture.startHangingJob();

    await cancelJobs();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('sends no image when it precedes the upload', async () => {
    fixture.runJob();

    await cancelJobs();

    expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
    expect(fixture.listFileNames()).toEqual(['source.jpg']);
  });

  it.each([
    ['an upload that the server has received', CREATE_ROUTE],
    ['a poll', POLL_ROUTE],
  ])('refunds without waiting for the response to %s', async (_request, route) => {
    fixture.jobApi.queueOutcomes('hang');
    const {requestHandled} = blockResponses(fixture.server, route);
    fixture.runJob();
    await requestHandled;

    await cancelJobs();

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('reaches the server when the device is full', async () => {
    await fixture.startHangingJob();
    setStorageFull(fixture.context.services, true);

    await cancelJobs();

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('is retried after 20 s when it could not be sent', async () => {
    const stopSync = startBackgroundSync(fixture.context);
    await fixture.startHangingJob();
    const restoreRoute = dropRequests(fixture.server, CANCEL_ROUTE);
    await cancelJobs();
    restoreRoute();

    await jest.advanceTimersByTimeAsync(20_000);
    stopSync();

    expect(await fixture.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('is retried without a message after a relaunch', async () => {
    await fixture.startHangingJob();
    await cancelJobsOffline();
    const relaunched = await fixture.relaunchApp();

    await resumePendingJobs(relaunched.context);

    expect(relaunched.getFailureMessage()).toBeUndefined();
    expect(await relaunched.getBalanceAndBase()).toEqual(UNCHARGED_SOURCE);
  });

  it('keeps the result of a download in progress', async () => {
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    fixture.runJob();
    await download.requestHandled;

    const cancellation = cancelJobs();
    const resumption = resumePendingJobs(fixture.context);
    await jest.advanceTimersByTimeAsync(0);
    expect(fixture.isProgressVisible()).toBe(false);
    download.releaseResponses();
    await Promise.all([cancellation, resumption]);

    expect(fixture.countRequests(DOWNLOAD_ROUTE)).toBe(1);
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });
});

describe('a success that precedes its cancellation', () => {
  beforeEach(async () => {
    const {jobId} = await fixture.startHangingJob();
    await cancelJobsOffline();
    fixture.jobApi.finishJob(jobId, 'success');
  });

  it('is applied when the history is unchanged', async () => {
    await resumePendingJobs(fixture.context);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('is offered at no cost when the history has changed', async () => {
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);
    await resumePendingJobs(fixture.context);
    const relaunched = await fixture.relaunchApp();
    expect(await relaunched.getBalanceAndBase()).toEqual(CHARGED_SOURCE);

    await relaunched.context.stores.projects.updateProject(fixture.projectId, project =>
      applyUnappliedOp(project, project.unappliedOps[0]!),
    );

    expect(await relaunched.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('does not clear a later result from the redo stack', async () => {
    await fixture.runJob('hair');
    await changeHistory(fixture.context, fixture.projectId, undoLastOp);

    await resumePendingJobs(fixture.context);

    expect(await fixture.getProject()).toMatchObject({
      redo: [{params: {editId: 'hair'}}],
      unappliedOps: [{params: {editId: 'movie-still'}}],
    });
  });

  it('does not clear the failure of a later job', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runJob('hair');

    await resumePendingJobs(fixture.context);

    expect(fixture.getFailureMessage()?.title).toBe("That edit didn't work");
  });
});
