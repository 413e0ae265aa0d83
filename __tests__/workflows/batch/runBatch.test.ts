import {onlineManager} from '@tanstack/react-query';
import {NO_CROP} from '../../../src/project/cropParams';
import {getBatch} from '../../../src/workflows/batch/batchState';
import {reframeItem} from '../../../src/workflows/batch/matchExposure';
import {cancelBatch, runBatch} from '../../../src/workflows/batch/runBatch';
import {recoverItem} from '../../../src/workflows/batch/runItem';
import {LEFT_HALF} from '../../support/edits';
import {createErrorResponse} from '../../support/FakeServer';
import {dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {createSourcePhoto, createSourcePhotos} from '../../support/photoFiles';
import {BLUE, decodeBitmap, getQuadrantColors, GREEN, RED, WHITE} from '../../support/pixels';
import {CREATE_ROUTE, DOWNLOAD_ROUTE} from '../../support/routes';
import {BatchFixture, FREE_PRESET, JOB_TIMEOUT_MS, waitUntil} from './BatchFixture';

let fixture: BatchFixture;

installFakeClock();

beforeEach(async () => {
  fixture = await BatchFixture.create();
});

it('makes no request before the batch is started', async () => {
  await fixture.createBatch(2);

  expect(fixture.server.requestLog).toEqual([]);
});

it('rejects an unreadable file and imports the others', async () => {
  const {services} = fixture.context;
  const unreadablePhoto = await createSourcePhoto(services, Buffer.from('not an image'));

  await fixture.importPhotos([unreadablePhoto, ...(await createSourcePhotos(services, 1))]);

  expect(fixture.listStatuses()).toEqual(['rejected', 'imported']);
});

it('runs a preset without an aesthetic offline, with no request', async () => {
  onlineManager.setOnline(false);
  await fixture.createBatch(4, FREE_PRESET);

  await fixture.runItems();

  expect(fixture.getTotals()).toEqual({balance: 20, savedCount: 4, draftCount: 0});
  expect(fixture.server.requestLog).toEqual([]);
});

it('saves a project whose edits can each be undone', async () => {
  await fixture.createBatch(1);

  await fixture.runItems();

  const [projectId] = fixture.listItemIds('succeeded');
  const {ops} = await fixture.context.stores.projects.getProject(projectId!);
  expect(ops.map(op => op.kind)).toEqual(['crop', 'filter', 'ai_aesthetic']);
});

it('uploads the centred crop without the filter', async () => {
  await fixture.createBatch(1);

  await fixture.runItems();

  const upload = await decodeBitmap(fixture.jobApi.uploads[0]!.image);
  expect([upload.width, upload.height]).toEqual([80, 80]);
  expect(getQuadrantColors(upload)).toEqual([RED, GREEN, BLUE, WHITE]);
});

it('uploads the crop of a reframed item', async () => {
  await fixture.createBatch(1);
  await reframeItem(fixture.context, fixture.listItemIds('imported')[0]!, {
    ...NO_CROP,
    rect: LEFT_HALF,
  });

  await fixture.runItems();

  const upload = await decodeBitmap(fixture.jobApi.uploads[0]!.image);
  expect(getQuadrantColors(upload)).toEqual([RED, RED, BLUE, BLUE]);
});

it('runs three jobs at a time', async () => {
  await fixture.startHangingBatch();

  expect(fixture.listStatuses()).toEqual(['running', 'running', 'running', 'preparing']);
});

it('prepares three further uploads while the jobs run', async () => {
  await fixture.startHangingBatch(7);

  expect(fixture.context.services.fileStorage.temporaryFileByUri.size).toBe(3);
});

it('returns a prepared item to the queue when the device has gone offline', async () => {
  const {completion} = await fixture.startHangingBatch();
  onlineManager.setOnline(false);

  await Promise.all([jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS), completion]);

  expect(fixture.listStatuses()).toEqual(['failed', 'failed', 'failed', 'queued']);
});

it('charges once when the same items are started twice', async () => {
  await fixture.createBatch(2);
  const projectIds = fixture.listItemIds('imported');

  await Promise.all([runBatch(fixture.context, projectIds), runBatch(fixture.context, projectIds)]);

  expect(fixture.server.balance).toBe(16);
});

it('completes the other items when one job fails', async () => {
  await fixture.createBatch(4);
  fixture.jobApi.queueOutcomes('error');

  await fixture.runItems();

  expect(fixture.getTotals()).toEqual({balance: 14, savedCount: 3, draftCount: 1});
});

it('completes an item that failed with storage_full once there is space', async () => {
  await fixture.createBatch(1, FREE_PRESET);
  setStorageFull(fixture.context.services, true);
  await fixture.runItems();
  expect(fixture.listStatuses()).toEqual(['failed']);

  setStorageFull(fixture.context.services, false);
  await fixture.runItems('failed');

  expect(fixture.listStatuses()).toEqual(['succeeded']);
});

describe('retry', () => {
  function recoverFailedItem(): Promise<void> {
    return recoverItem(fixture.context, fixture.listItemIds('failed')[0]!);
  }

  beforeEach(() => fixture.createBatch(1));

  it('stores the code of a failure', async () => {
    fixture.jobApi.queueOutcomes('refused');

    await fixture.runItems();

    expect(getBatch(fixture.context)?.items[0]?.failure).toEqual({errorCode: 'refused'});
  });

  it('creates a new job after a refunded failure', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runItems();

    await fixture.runItems('failed');

    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('downloads a charged result without a second charge', async () => {
    const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();
    restoreRoute();

    await recoverFailedItem();

    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('creates no job when the job to recover has been refunded', async () => {
    const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();
    restoreRoute();
    fixture.jobApi.expireResult(fixture.jobApi.uploads[0]!.jobId);

    await recoverFailedItem();

    expect(fixture.getTotals()).toEqual({balance: 20, savedCount: 0, draftCount: 1});
  });
});

describe('with a busy server', () => {
  /** Resolves while the only item waits. The server accepts its next request. */
  async function startDelayedBatch(): Promise<{completion: Promise<void>}> {
    const createJob = fixture.server.setRoute(CREATE_ROUTE, () =>
      createErrorResponse(503, 'server_busy', 30),
    );
    await fixture.createBatch(1);
    const completion = fixture.runItems();
    await waitUntil(() => fixture.listItemIds('delayed').length === 1);
    fixture.server.setRoute(CREATE_ROUTE, createJob);
    return {completion};
  }

  it('sends nothing before retryAfterSeconds has elapsed', async () => {
    await startDelayedBatch();

    await jest.advanceTimersByTimeAsync(29_000);

    expect(fixture.listStatuses()).toEqual(['delayed']);
  });

  it('continues after retryAfterSeconds and charges once', async () => {
    const {completion} = await startDelayedBatch();

    await Promise.all([jest.advanceTimersByTimeAsync(30_000), completion]);

    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('cancels a delayed item without waiting', async () => {
    const {completion} = await startDelayedBatch();

    await Promise.all([cancelBatch(fixture.context), completion]);

    expect(fixture.listStatuses()).toEqual(['cancelled']);
  });
});
