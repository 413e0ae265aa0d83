import {onlineManager} from '@tanstack/react-query';
import type {Unsubscribe} from '../../../src/services/system';
import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {resumeBatch, startBatchSync} from '../../../src/workflows/batch/resumeBatch';
import {cancelBatch} from '../../../src/workflows/batch/runBatch';
import {recoverItem} from '../../../src/workflows/batch/runItem';
import {deleteProject} from '../../../src/workflows/projects/deleteProject';
import {blockResponses, dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {createSourcePhotos} from '../../support/photoFiles';
import {CANCEL_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {BatchFixture, waitUntil} from './BatchFixture';

let fixture: BatchFixture;

installFakeClock();

beforeEach(async () => {
  fixture = await BatchFixture.create();
});

describe('after a restart', () => {
  async function relaunchAndResume(): Promise<void> {
    fixture = await fixture.relaunchApp();
    await resumeBatch(fixture.context);
  }

  it('finishes the interrupted jobs and the waiting item, and charges each once', async () => {
    await fixture.startHangingBatch();
    fixture.finishRunningJobs();

    await relaunchAndResume();

    expect(fixture.getTotals()).toEqual({balance: 12, savedCount: 4, draftCount: 0});
  });

  it('does not repeat a job whose result the background sync has already stored', async () => {
    await fixture.startHangingBatch();
    fixture = await fixture.relaunchApp();
    fixture.finishRunningJobs();
    await resumePendingJobs(fixture.context);

    await resumeBatch(fixture.context);

    expect(fixture.getTotals()).toEqual({balance: 12, savedCount: 4, draftCount: 0});
  });

  it('does not start a batch that was still in review', async () => {
    await fixture.createBatch(2);

    await relaunchAndResume();

    expect(fixture.listStatuses()).toEqual(['imported', 'imported']);
  });

  it('does not restart items whose cancellation was in transit', async () => {
    await fixture.startHangingBatch();
    const cancellation = blockResponses(fixture.server, CANCEL_ROUTE);
    cancelBatch(fixture.context);
    await cancellation.requestHandled;

    await relaunchAndResume();

    expect(fixture.listItemIds('cancelled')).toHaveLength(4);
  });

  it('does not restart items whose cancellation failed to be written', async () => {
    const {completion} = await fixture.startHangingBatch();
    setStorageFull(fixture.context.services, true);
    await Promise.all([cancelBatch(fixture.context), completion]);

    await relaunchAndResume();

    expect(fixture.server.balance).toBe(20);
    expect(fixture.listItemIds('cancelled')).toHaveLength(4);
  });

  it('continues a batch that was written again after storage_full', async () => {
    await fixture.createBatch(1);
    setStorageFull(fixture.context.services, true);
    await fixture.runItems();
    setStorageFull(fixture.context.services, false);
    onlineManager.setOnline(false);
    await fixture.runItems('failed');
    onlineManager.setOnline(true);

    await relaunchAndResume();

    expect(fixture.listStatuses()).toEqual(['succeeded']);
  });

  it('starts no job for an interrupted free retry whose result has expired', async () => {
    await fixture.createBatch(1);
    const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();
    restoreRoute();
    const download = blockResponses(fixture.server, DOWNLOAD_ROUTE);
    recoverItem(fixture.context, fixture.listItemIds('failed')[0]!);
    await download.requestHandled;
    restoreRoute();
    fixture.jobApi.expireResult(fixture.jobApi.uploads[0]!.jobId);
    fixture = await fixture.relaunchApp();

    await Promise.all([resumeBatch(fixture.context), resumePendingJobs(fixture.context)]);

    expect(fixture.server.balance).toBe(20);
    expect(fixture.listStatuses()).toEqual(['failed']);
  });

  it('continues a batch of schemaVersion 2, which has no marker', async () => {
    await fixture.startHangingBatch();
    const {valueByKey} = fixture.context.services.keyValueStorage;
    const storedState = JSON.parse(valueByKey.get('batch')!);
    valueByKey.set('batch', JSON.stringify({...storedState, schemaVersion: 2}));
    valueByKey.delete('batchIsCurrent');
    fixture.finishRunningJobs();

    await relaunchAndResume();

    expect(fixture.listItemIds('succeeded')).toHaveLength(4);
  });

  it('removes an item whose project was deleted while the batch could not be written', async () => {
    await fixture.createBatch(2);
    await fixture.runItems();
    setStorageFull(fixture.context.services, true);
    await deleteProject(fixture.context, fixture.listItemIds('succeeded')[0]!);
    await resumeBatch(fixture.context);

    await relaunchAndResume();

    expect(fixture.listStatuses()).toEqual(['succeeded']);
  });

  it('rejects the photos whose import was interrupted', async () => {
    const creation = fixture.importPhotos(await createSourcePhotos(fixture.context.services, 2));

    await Promise.all([relaunchAndResume(), creation]);

    expect(fixture.listStatuses()).toEqual(['rejected', 'rejected']);
  });

  it('launches without a batch whose record is unreadable', async () => {
    await fixture.context.services.keyValueStorage.setItem('batch', '{"batch":7}');

    await relaunchAndResume();

    expect(fixture.listStatuses()).toBeUndefined();
  });
});

describe('startBatchSync', () => {
  let stopSync: Unsubscribe;

  function waitForSuccess(): Promise<void> {
    return waitUntil(() => fixture.listItemIds('succeeded').length === 1);
  }

  beforeEach(async () => {
    stopSync = startBatchSync(fixture.context);
    await fixture.createBatch(1);
  });

  afterEach(() => stopSync());

  it('keeps an item waiting while offline, and runs it on reconnection', async () => {
    onlineManager.setOnline(false);
    await fixture.runItems();
    expect(fixture.listStatuses()).toEqual(['queued']);

    onlineManager.setOnline(true);

    await waitForSuccess();
    expect(fixture.server.balance).toBe(18);
  });

  it('completes a failed item when its result arrives later', async () => {
    const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();
    restoreRoute();

    await resumePendingJobs(fixture.context);

    await waitForSuccess();
    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('removes the batch when its last project is deleted', async () => {
    await fixture.runItems();

    await deleteProject(fixture.context, fixture.listItemIds('succeeded')[0]!);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.listStatuses()).toBeUndefined();
  });
});
