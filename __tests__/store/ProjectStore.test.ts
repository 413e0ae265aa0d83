import {focusManager} from '@tanstack/react-query';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {undoLastOp} from '../../src/project/history';
import type {Project} from '../../src/project/project';
import {applyJobEvent, createPendingJob} from '../../src/project/projectJobs';
import {changeHistory, commitEdit} from '../../src/workflows/projects/editProject';
import {startBackgroundSync} from '../../src/workflows/startBackgroundSync';
import {createStickerEdit, createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {installFakeClock} from '../support/faults';
import {
  createTestContext,
  getToastTitle,
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../support/testContext';

const SAVED_AT = '2027-01-09T12:00:00.000Z';

let context: TestContext;
let projectId: string;

installFakeClock();
beforeEach(async () => {
  context = await createTestContext();
  projectId = await importTestPhoto(context);
});

async function readStoredProject(id = projectId): Promise<Project> {
  return (await relaunchApp(context)).stores.projects.getProject(id);
}

function updateProject(update: (project: Project) => Project): Promise<void> {
  return context.stores.projects.updateProject(projectId, update);
}

describe('an op', () => {
  it('is in memory before its write ends', () => {
    commitEdit(context, projectId, SEPIA_EDIT);

    expect(context.stores.projects.findLoadedProject(projectId)?.ops).toHaveLength(1);
  });

  it('is stored with the redo stack when writes overlap', async () => {
    await Promise.all([
      commitEdit(context, projectId, SEPIA_EDIT),
      commitEdit(context, projectId, createWarmthEdit(40)),
      changeHistory(context, projectId, undoLastOp),
    ]);

    expect(await readStoredProject()).toMatchObject({
      ops: [{kind: 'filter'}],
      redo: [{kind: 'adjust'}],
    });
  });

  it.each([createWarmthEdit(0.5), createStickerEdit('add', {rotation: NaN})])(
    'of kind $kind with an invalid value does not make the record unreadable',
    async invalidEdit => {
      await commitEdit(context, projectId, SEPIA_EDIT);

      await commitEdit(context, projectId, invalidEdit);

      expect((await readStoredProject()).ops).toMatchObject([{kind: 'filter'}]);
    },
  );
});

describe('the index', () => {
  it('moves a draft to the saved projects on its first save', async () => {
    await updateProject(project => ({...project, savedAt: SAVED_AT}));

    expect(context.stores.projects.index.getState()).toMatchObject({
      savedIds: [projectId],
      draftIds: [],
    });
    expect(await context.services.keyValueStorage.getItem(`draft:${projectId}`)).toBeNull();
  });

  it('lists a project once, as saved, after a kill during its first save', async () => {
    jest
      .spyOn(context.services.keyValueStorage, 'removeItem')
      .mockReturnValue(new Promise(() => {}));

    updateProject(project => ({...project, savedAt: SAVED_AT}));
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredIndex(context)).toMatchObject({savedIds: [projectId], draftIds: []});
    expect((await readStoredProject()).savedAt).toBe(SAVED_AT);
  });

  it('lists a project as pending only while it has a pending job', async () => {
    const identity = {jobId: 'job', edit: createDefaultChoice('hair'), startedAt: SAVED_AT};

    await updateProject(project => ({
      ...project,
      pendingJobs: [createPendingJob(project, identity)],
    }));
    expect((await readStoredIndex(context)).idsWithPendingJobs).toEqual([projectId]);
    await updateProject(project => applyJobEvent(project, 'job', {type: 'ended'}));
    expect((await readStoredIndex(context)).idsWithPendingJobs).toEqual([]);
  });
});

describe.each<[string, (project: Project) => string]>([
  ['truncated', project => JSON.stringify(project).slice(0, 40)],
  ['of a later schema', project => JSON.stringify({...project, schemaVersion: 3})],
])('a record that is %s', (_defect, serializeProject) => {
  let json: string;

  beforeEach(async () => {
    json = serializeProject(await readStoredProject());
    await context.services.keyValueStorage.setItem('project:unreadable', json);
    context = await relaunchApp(context);
    await context.stores.projects.loadProjects(['unreadable', projectId]);
  });

  it('does not affect the other records of its page', () => {
    expect(context.stores.projects.getEntry(projectId).getState().status).toBe('ready');
  });

  it('passes its parse error to the logger', () => {
    expect(context.services.logger.logError).toHaveBeenCalledTimes(1);
  });

  it('is reported and never overwritten', async () => {
    const update = context.stores.projects.updateProject('unreadable', project => project);

    await expect(update).rejects.toMatchObject({code: 'project_unreadable'});
    expect(await context.services.keyValueStorage.getItem('project:unreadable')).toBe(json);
  });
});

describe('an op whose write fails with storage_full', () => {
  beforeEach(async () => {
    context.services.keyValueStorage.isFull = true;
    await commitEdit(context, projectId, SEPIA_EDIT);
    context.services.keyValueStorage.isFull = false;
  });

  it('names the cause', () => {
    expect(getToastTitle(context)).toBe('Your storage is full');
  });

  it('leaves the stored record unchanged', async () => {
    expect((await readStoredProject()).ops).toEqual([]);
  });

  it('is stored with the next op', async () => {
    await commitEdit(context, projectId, createWarmthEdit(40));

    expect((await readStoredProject()).ops).toMatchObject([{kind: 'filter'}, {kind: 'adjust'}]);
  });

  it('is stored when the app regains focus', async () => {
    const stopSync = startBackgroundSync(context);

    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);
    stopSync();

    expect((await readStoredProject()).ops).toMatchObject([{kind: 'filter'}]);
  });
});
