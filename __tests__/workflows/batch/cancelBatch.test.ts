import {onlineManager} from '@tanstack/react-query';
import {endInvalidSession} from '../../../src/workflows/account/endInvalidSession';
import {signOut} from '../../../src/workflows/account/signOut';
import {resumeBatch} from '../../../src/workflows/batch/resumeBatch';
import {cancelBatch} from '../../../src/workflows/batch/runBatch';
import {withdrawAiConsent} from '../../../src/workflows/consent';
import {createDeferred, dropRequests, installFakeClock} from '../../support/faults';
import {POLL_ROUTE} from '../../support/routes';
import {BatchFixture, FREE_PRESET, JOB_TIMEOUT_MS} from './BatchFixture';

let fixture: BatchFixture;

installFakeClock();

beforeEach(async () => {
  fixture = await BatchFixture.create();
});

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

it('refunds jobs whose result the model had made but the app had not requested', async () => {
  const {completion} = await fixture.startHangingBatch();
  fixture.finishRunningJobs();

  await Promise.all([cancelBatch(fixture.context), completion]);

  expect(fixture.getTotals()).toEqual({balance: 20, savedCount: 0, draftCount: 4});
});

it("does not spend the device's credits after the session has ended", async () => {
  const {completion} = await fixture.startHangingBatch();

  await endInvalidSession(fixture.context);
  await Promise.all([jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS), completion]);

  expect(fixture.jobApi.uploads).toHaveLength(3);
});

it('marks an item that failed with connection_lost as cancelled once its job is', async () => {
  const {completion} = await fixture.startHangingBatch(3);
  dropRequests(fixture.server, POLL_ROUTE);
  await Promise.all([jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS), completion]);
  await withdrawAiConsent(fixture.context);

  await resumeBatch(fixture.context);

  expect(fixture.listStatuses()).toEqual(['cancelled', 'cancelled', 'cancelled']);
});

it('cancels an item that is returning to the queue because the device is offline', async () => {
  const {completion} = await fixture.startHangingBatch();
  const uploadDeletion = createDeferred();
  jest
    .spyOn(fixture.context.services.fileStorage, 'deleteTemporaryFile')
    .mockReturnValue(uploadDeletion.promise);
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS);

  await cancelBatch(fixture.context);
  uploadDeletion.resolve();
  await completion;

  expect(fixture.listStatuses()).toEqual(['failed', 'failed', 'failed', 'cancelled']);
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
