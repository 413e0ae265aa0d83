import {type ProjectIndex, readProjectIndex} from '../../src/store/projectIndex';
import {commitEdit, queueAiEdit} from '../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {SEPIA_EDIT} from '../support/edits';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';
import {
  createTestContext,
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';
import recordVersion1 from './projectRecordVersion1.json';

const KEYS = ['project:1', 'draft:2', 'project:4', 'draft:3', 'project:5', 'pendingJobs:2'];

function readIndex(savedOrder?: string): Promise<ProjectIndex> {
  const keyValueStorage = new MemoryKeyValueStorage(savedOrder ? [['savedOrder', savedOrder]] : []);
  return readProjectIndex({keyValueStorage, logger: {logError: jest.fn()}}, KEYS);
}

describe('at launch', () => {
  it('lists the keys of release 1.0.0 newest first', async () => {
    expect(await readIndex()).toEqual({
      savedIds: ['5', '4', '1'],
      draftIds: ['3', '2'],
      idsWithPendingJobs: ['2'],
    });
  });

  it('lists the ids of the stored order before the others', async () => {
    expect((await readIndex('["1"]')).savedIds).toEqual(['1', '5', '4']);
  });

  it('omits an id of the stored order that has no record', async () => {
    expect((await readIndex('["9","4"]')).savedIds).toEqual(['4', '5', '1']);
  });

  it('lists every id when the stored order is truncated', async () => {
    expect((await readIndex('["1","')).savedIds).toEqual(['5', '4', '1']);
  });

  it('reads and writes no record of release 1.0.0', async () => {
    const context = await createTestContext();
    const {keyValueStorage} = context.services;
    await keyValueStorage.setItem(`project:${recordVersion1.id}`, JSON.stringify(recordVersion1));
    const spies = (['getItem', 'getMany', 'setItem'] as const).map(method =>
      jest.spyOn(MemoryKeyValueStorage.prototype, method),
    );

    await relaunchApp(context);

    expect(JSON.stringify(spies.map(spy => spy.mock.calls))).not.toContain(recordVersion1.id);
    spies.forEach(spy => spy.mockRestore());
  });
});

describe('the stored order', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext();
  });

  it('starts with the oldest of three drafts after its edit', async () => {
    const oldestId = await importTestPhoto(context);
    const middleId = await importTestPhoto(context);
    const newestId = await importTestPhoto(context);

    await commitEdit(context, oldestId, SEPIA_EDIT);

    expect((await readStoredIndex(context)).draftIds).toEqual([oldestId, newestId, middleId]);
  });

  it('is unchanged by a write that is not an edit', async () => {
    const olderId = await importTestPhoto(context);
    const newerId = await importTestPhoto(context);

    await queueAiEdit(context, olderId, null);

    expect((await readStoredIndex(context)).draftIds).toEqual([newerId, olderId]);
  });

  it('starts with the older project after its second save', async () => {
    const olderId = await createSavedProject(context);
    const newerId = await createSavedProject(context);

    await markProjectSaved(context, olderId);

    expect((await readStoredIndex(context)).savedIds).toEqual([olderId, newerId]);
  });

  it('is unchanged by an unsaved edit of a saved project', async () => {
    const olderId = await createSavedProject(context);
    const newerId = await createSavedProject(context);

    await commitEdit(context, olderId, SEPIA_EDIT);

    expect((await readStoredIndex(context)).savedIds).toEqual([newerId, olderId]);
  });
});
