import {onlineManager} from '@tanstack/react-query';
import {endInvalidSession} from '../../../src/workflows/account/endInvalidSession';
import {signOut} from '../../../src/workflows/account/signOut';
import {cancelBatch, retryPaidItems, runBatch} from '../../../src/workflows/batch/runBatch';
import {withdrawAiConsent} from '../../../src/workflows/consent';
import {dropRequests, installFakeClock, setStorageFull} from '../../support/faults';
import {createSourcePhoto, createSourcePhotos} from '../../support/photoFiles';
import {BLUE, decodeBitmap, getQuadrantColors, GREEN, RED, WHITE} from '../../support/pixels';
import {DOWNLOAD_ROUTE} from '../../support/routes';
import {BatchFixture, FREE_PRESET} from './BatchFixture';

const JOB_TIMEOUT_MS = 90_000;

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

it('fails an item on a full device, and completes it once there is space', async () => {
  await fixture.createBatch(1, FREE_PRESET);
  setStorageFull(fixture.context.services, true);
  await fixture.runItems();
  expect(fixture.listStatuses()).toEqual(['failed']);

  setStorageFull(fixture.context.services, false);
  await fixture.runItems('failed');

  expect(fixture.listStatuses()).toEqual(['succeeded']);
});

describe('retry', () => {
  function retryFailedItems(): Promise<string[]> {
    return retryPaidItems(fixture.context, fixture.listItemIds('failed'), 'movie-still');
  }

  beforeEach(() => fixture.createBatch(1));

  it('needs a new job after a refunded failure', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runItems();

    await runBatch(fixture.context, await retryFailedItems());

    expect(fixture.jobApi.uploads).toHaveLength(2);
    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('downloads a paid result instead of paying again', async () => {
    const restoreRoute = dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();
    restoreRoute();

    expect(await retryFailedItems()).toEqual([]);
    expect(fixture.getTotals()).toEqual({balance: 18, savedCount: 1, draftCount: 0});
  });

  it('offers no new job while the paid result cannot be downloaded', async () => {
    dropRequests(fixture.server, DOWNLOAD_ROUTE);
    await fixture.runItems();

    await expect(retryFailedItems()).rejects.toMatchObject({code: 'download_failed'});
  });
});

describe('cancellation', () => {
  it.each([
    ['cancelBatch', cancelBatch],
    ['withdrawAiConsent', withdrawAiConsent],
    ['signOut', signOut],
  ])('%s refunds the running jobs and starts no waiting item', async (_name, cancel) => {
    const {completion} = await fixture.startHangingBatch();

    await Promise.all([cancel(fixture.context), completion]);

    expect(fixture.listStatuses()).toEqual(['cancelled', 'cancelled', 'cancelled', 'cancelled']);
    expect(fixture.jobApi.uploads).toHaveLength(3);
    expect(fixture.server.balance).toBe(20);
  });

  it('keeps the results of jobs that had already succeeded', async () => {
    const {completion} = await fixture.startHangingBatch();
    fixture.finishRunningJobs();

    await Promise.all([cancelBatch(fixture.context), completion]);

    expect(fixture.listStatuses()).toEqual(['succeeded', 'succeeded', 'succeeded', 'cancelled']);
  });

  it("does not spend the device's credits after the session has ended", async () => {
    const {completion} = await fixture.startHangingBatch();

    await endInvalidSession(fixture.context);
    await Promise.all([jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS), completion]);

    expect(fixture.jobApi.uploads).toHaveLength(3);
  });

  it('deletes the prepared uploads', async () => {
    const {completion} = await fixture.startHangingBatch();

    await Promise.all([cancelBatch(fixture.context), completion]);

    expect(fixture.context.services.fileStorage.temporaryFileByUri.size).toBe(0);
  });

  it('continues a free batch when consent is withdrawn', async () => {
    await fixture.createBatch(4, FREE_PRESET);

    await Promise.all([fixture.runItems(), withdrawAiConsent(fixture.context)]);

    expect(fixture.listItemIds('succeeded')).toHaveLength(4);
  });
});
