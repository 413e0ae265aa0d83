import {undoLastOp} from '../../../src/project/history';
import {dismissJobFailure} from '../../../src/workflows/aiJobs/jobRecords';
import {closeProject} from '../../../src/workflows/projects/closeProject';
import {changeHistory, commitEdit} from '../../../src/workflows/projects/editProject';
import {importPhoto} from '../../../src/workflows/projects/importPhoto';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {SEPIA_EDIT} from '../../support/edits';
import {createDeferred, installFakeClock} from '../../support/faults';
import {createQuadrantJpeg, createSourcePhoto} from '../../support/photoFiles';
import {CHARGED_RESULT, JobFixture} from '../aiJobs/JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

function getStatus(projectId = fixture.projectId): string {
  return fixture.context.stores.projects.getEntry(projectId).getState().status;
}

function applySepia(): Promise<void> {
  return commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);
}

async function applyAndUndoSepia(): Promise<void> {
  await applySepia();
  await changeHistory(fixture.context, fixture.projectId, undoLastOp);
}

async function leavePendingJob(): Promise<void> {
  await fixture.runJobWithFailedDownload();
  await dismissJobFailure(fixture.context, fixture.projectId);
}

it('discards an unedited library import', async () => {
  await closeProject(fixture.context, fixture.projectId);

  expect(getStatus()).toBe('deleted');
  expect(fixture.listFileNames()).toEqual([]);
});

it.each([
  ['an op', applySepia],
  ['only an undone op', applyAndUndoSepia],
  ['only a pending job', leavePendingJob],
  ['been saved', () => saveProject(fixture.context, fixture.projectId)],
])('keeps a project that has %s', async (_content, changeProject) => {
  await changeProject();

  await closeProject(fixture.context, fixture.projectId);

  expect(getStatus()).toBe('ready');
});

it('keeps an unedited camera capture', async () => {
  const photo = await createSourcePhoto(fixture.context.services, await createQuadrantJpeg());
  const {id} = await importPhoto(fixture.context, photo, 'camera');

  await closeProject(fixture.context, id);

  expect(getStatus(id)).toBe('ready');
});

it('keeps a project whose job is still preparing its image', async () => {
  await Promise.all([fixture.runJob(), closeProject(fixture.context, fixture.projectId)]);

  expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
});

it('keeps an edit that is made while it waits for a render', async () => {
  const render = createDeferred();
  fixture.context.enqueueImageTask(() => render.promise);
  const completion = closeProject(fixture.context, fixture.projectId);

  await applySepia();
  render.resolve();
  await completion;

  expect(getStatus()).toBe('ready');
});
