import {onlineManager} from '@tanstack/react-query';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {deleteProject, deleteProjects} from '../../../src/workflows/projects/deleteProject';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {blockResponses, createDeferred, installFakeClock} from '../../support/faults';
import {DOWNLOAD_ROUTE} from '../../support/routes';
import {importTestPhoto} from '../../support/testContext';
import {JobFixture} from '../aiJobs/JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

/** Returns the stored keys and the file paths that name the project. */
function listProjectData(projectId = fixture.projectId): string[] {
  const {fileStorage, keyValueStorage} = fixture.context.services;
  const names = [...keyValueStorage.valueByKey.keys(), ...fileStorage.fileByPath.keys()];
  return names.filter(name => name.includes(projectId));
}

it('removes the record and the directory of that project only', async () => {
  const otherId = await importTestPhoto(fixture.context);
  await saveProject(fixture.context, fixture.projectId);

  await deleteProject(fixture.context, fixture.projectId);

  expect(listProjectData()).toEqual([]);
  expect(listProjectData(otherId)).toEqual([`draft:${otherId}`, `projects/${otherId}/source.jpg`]);
});

it('removes a project whose record is unreadable', async () => {
  await fixture.context.services.keyValueStorage.setItem(`draft:${fixture.projectId}`, '{');
  fixture = await fixture.relaunchApp();

  await deleteProject(fixture.context, fixture.projectId);

  expect(listProjectData()).toEqual([]);
});

it('leaves no file of an export in progress', async () => {
  const {context, projectId} = fixture;

  await Promise.all([exportProject(context, projectId), deleteProject(context, projectId)]);

  expect(listProjectData()).toEqual([]);
});

it('cancels and refunds a running job', async () => {
  const {outcome} = await fixture.startHangingJob();

  await deleteProject(fixture.context, fixture.projectId);

  expect(fixture.server.balance).toBe(20);
  expect(await outcome).toEqual({status: 'cancelled'});
});

it('cancels and refunds a stored job that was not resumed', async () => {
  await fixture.startHangingJob();
  fixture = await fixture.relaunchApp();

  await deleteProject(fixture.context, fixture.projectId);

  expect(fixture.server.balance).toBe(20);
});

it('works offline with a pending job', async () => {
  await fixture.startHangingJob();
  onlineManager.setOnline(false);

  await deleteProject(fixture.context, fixture.projectId);

  expect(listProjectData()).toEqual([]);
});

it('leaves an undelivered result to be refunded at its expiry', async () => {
  await fixture.runJobWithFailedDownload();

  await deleteProject(fixture.context, fixture.projectId);
  fixture.jobApi.expireResult(fixture.getLastJobId());

  expect(fixture.server.balance).toBe(20);
});

describe('during a download', () => {
  beforeEach(async () => {
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    const outcome = fixture.runJob();
    await download.requestHandled;

    const deletion = deleteProject(fixture.context, fixture.projectId);
    await jest.advanceTimersByTimeAsync(0);
    download.releaseResponses();
    await Promise.all([deletion, outcome]);
  });

  it('leaves no file', () => {
    expect(listProjectData()).toEqual([]);
  });

  it('does not confirm the result, so its expiry refunds it', () => {
    fixture.jobApi.expireResult(fixture.getLastJobId());

    expect(fixture.server.balance).toBe(20);
  });
});

it('leaves no file of a background retry that starts while it waits for a render', async () => {
  const {context, projectId, server} = fixture;
  await fixture.runJobWithFailedDownload();
  const render = createDeferred();
  context.enqueueImageTask(() => render.promise);
  const deletion = deleteProject(context, projectId);
  await jest.advanceTimersByTimeAsync(0);

  const download = blockResponses(server, DOWNLOAD_ROUTE);
  const retry = resumePendingJobs(context);
  await jest.advanceTimersByTimeAsync(0);
  render.resolve();
  await deletion;
  download.releaseResponses();
  await retry;

  expect(listProjectData()).toEqual([]);
});

describe('a deletion that waits for a render', () => {
  let endRender: () => void;

  function startRender(): void {
    const render = createDeferred();
    fixture.context.enqueueImageTask(() => render.promise);
    endRender = render.resolve;
  }

  it('does not confirm a result whose download ends meanwhile', async () => {
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    const outcome = fixture.runJob();
    await download.requestHandled;
    startRender();

    const deletion = deleteProject(fixture.context, fixture.projectId);
    download.releaseResponses();
    await outcome;
    endRender();
    await deletion;
    fixture.jobApi.expireResult(fixture.getLastJobId());

    expect(fixture.server.balance).toBe(20);
  });

  it('refunds the job of a later project in the selection', async () => {
    const otherId = await importTestPhoto(fixture.context);
    const {jobId, outcome} = await fixture.startHangingJob();
    startRender();

    const deletion = deleteProjects(fixture.context, [otherId, fixture.projectId]);
    fixture.jobApi.finishJob(jobId, 'success');
    await Promise.all([outcome, jest.advanceTimersByTimeAsync(2_000)]);
    endRender();
    await deletion;

    expect(fixture.server.balance).toBe(20);
  });
});
