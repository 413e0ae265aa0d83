import {isBatchProject} from '../../../src/store/batchStore';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {setBatchItemStatus} from '../../../src/workflows/batch/batchState';
import {closeBatch, removeBatchItems} from '../../../src/workflows/batch/closeBatch';
import {createBatchFromDrafts} from '../../../src/workflows/batch/createBatch';
import {resumeBatch} from '../../../src/workflows/batch/resumeBatch';
import {cancelBatch} from '../../../src/workflows/batch/runBatch';
import {importPhoto} from '../../../src/workflows/projects/importPhoto';
import {markProjectSaved} from '../../../src/workflows/projects/saveProject';
import {dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {createSourcePhotos} from '../../support/photoFiles';
import {CANCEL_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {BatchFixture, FREE_PRESET, waitUntil} from './BatchFixture';

let fixture: BatchFixture;

installFakeClock();

beforeEach(async () => {
  fixture = await BatchFixture.create();
});

async function relaunchAndSettleJobs(): Promise<void> {
  fixture = await fixture.relaunchApp();
  await resumePendingJobs(fixture.context);
  await resumeBatch(fixture.context);
}

it('keeps the succeeded projects and deletes the failed one', async () => {
  await fixture.createBatch(3);
  fixture.jobApi.queueOutcomes('refused');
  await fixture.runItems();

  await closeBatch(fixture.context);

  expect(fixture.getTotals()).toEqual({balance: 16, savedCount: 2, draftCount: 0});
});

it('keeps a project that was saved while its item was cancelling, after a kill', async () => {
  await fixture.createBatch(1, FREE_PRESET);
  const projectIds = fixture.listItemIds('imported');
  await setBatchItemStatus(fixture.context, projectIds, 'cancelling');
  await markProjectSaved(fixture.context, projectIds[0]!);
  await relaunchAndSettleJobs();

  await closeBatch(fixture.context);

  expect(fixture.getTotals().savedCount).toBe(1);
});

it('leaves no file or project when it is closed during the import', async () => {
  const {fileStorage} = fixture.context.services;
  const creation = fixture.importPhotos(await createSourcePhotos(fixture.context.services, 4));
  await waitUntil(() => fixture.listItemIds('imported').length > 0);

  await Promise.all([closeBatch(fixture.context), creation]);

  expect([...fileStorage.fileByPath.keys(), ...fileStorage.temporaryFileByUri.keys()]).toEqual([]);
  expect(fixture.getTotals().draftCount).toBe(0);
});

it('frees the space of its photos when every write fails with storage_full', async () => {
  await fixture.createBatch(2);
  setStorageFull(fixture.context.services, true);

  await closeBatch(fixture.context);

  expect(fixture.context.services.fileStorage.fileByPath.size).toBe(0);
});

it('saves a paid result that arrives after the batch is closed', async () => {
  await fixture.createBatch(1);
  const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
  await fixture.runItems();
  await closeBatch(fixture.context);
  restoreRoute();

  await relaunchAndSettleJobs();

  expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
});

it('deletes a cancelled project once its cancellation has reached the server', async () => {
  const {completion} = await fixture.startHangingBatch();
  const restoreRoute = dropRequests(fixture.server, CANCEL_ROUTE);
  await Promise.all([cancelBatch(fixture.context), completion]);
  await closeBatch(fixture.context);
  restoreRoute();

  await relaunchAndSettleJobs();

  expect(fixture.getTotals()).toEqual({balance: 20, savedCount: 0, draftCount: 0});
});

describe('with camera captures', () => {
  let draftIds: string[];

  beforeEach(async () => {
    const {context} = fixture;
    const photos = await createSourcePhotos(context.services, 2);
    const drafts = await Promise.all(photos.map(photo => importPhoto(context, photo, 'camera')));
    draftIds = drafts.map(draft => draft.id);
    await createBatchFromDrafts(
      context,
      {preset: FREE_PRESET, name: null, sourceProjectId: null},
      draftIds,
    );
  });

  function listVisibleDraftIds(): string[] {
    const {batches, projects} = fixture.context.stores;
    return projects.index.getState().draftIds.filter(id => !isBatchProject(batches.getState(), id));
  }

  it('keeps each as a draft when the batch is closed', async () => {
    await closeBatch(fixture.context);

    expect(listVisibleDraftIds()).toHaveLength(2);
  });

  it('keeps a removed one as a draft', async () => {
    await removeBatchItems(fixture.context, [draftIds[0]!]);

    expect(listVisibleDraftIds()).toEqual([draftIds[0]]);
  });
});
