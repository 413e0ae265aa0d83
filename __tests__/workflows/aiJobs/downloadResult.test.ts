import {resumePendingJobs} from '../../../src/workflows/aiJobs/resumeAiJobs';
import {commitCrop, LEFT_HALF} from '../../support/edits';
import {blockResponses, installFakeClock} from '../../support/faults';
import {CONFIRM_ROUTE, DOWNLOAD_ROUTE, POLL_ROUTE} from '../../support/routes';
import {CHARGED_RESULT, CHARGED_SOURCE, JobFixture} from './JobFixture';

type StorageName = 'fileStorage' | 'keyValueStorage';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

/** Runs a job during which the storage becomes full, and returns the status of its outcome. */
async function fillStorageDuringJob(storageName: StorageName): Promise<string> {
  const poll = blockResponses(fixture.server, POLL_ROUTE);
  const outcome = fixture.runJob();
  await poll.requestHandled;
  fixture.context.services[storageName].isFull = true;
  poll.releaseResponses();
  return (await outcome).status;
}

it.each([
  ['a gateway error', () => new Response('Bad gateway', {status: 502})],
  ['a body that is not an image', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['a dropped connection', () => Promise.reject(new Error('connection reset'))],
])('leaves the result on the server when the download ends in %s', async (_fault, handler) => {
  fixture.server.setRoute(DOWNLOAD_ROUTE, handler);

  await fixture.runJob();

  expect(fixture.getFailureMessage()?.title).toBe("Your result is ready, but didn't download");
  expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_SOURCE);
  expect(fixture.countRequests(CONFIRM_ROUTE)).toBe(0);
});

describe('on storage_full', () => {
  describe.each<StorageName>(['fileStorage', 'keyValueStorage'])(
    'of %s before the upload',
    storageName => {
      beforeEach(async () => {
        fixture.context.services[storageName].isFull = true;

        await fixture.runJob();
      });

      it('reports the cause', () => {
        expect(fixture.getFailureMessage()?.title).toBe('Your storage is full');
      });

      it('sends no request', () => {
        expect(fixture.server.requestLog).toEqual([]);
      });

      it('leaves no job data', async () => {
        expect((await fixture.getProject()).pendingJobs).toEqual([]);
        expect(fixture.listFileNames()).toEqual(['source.jpg']);
        expect(fixture.context.services.fileStorage.temporaryFileByUri.size).toBe(0);
      });
    },
  );

  it('deletes the full-size crop when the resizer fails', async () => {
    await commitCrop(fixture.context, fixture.projectId, {rect: LEFT_HALF});
    jest
      .spyOn(fixture.context.services.imageResizer, 'resizeImage')
      .mockRejectedValue(new Error('ENOSPC'));

    await fixture.runJob();

    expect(fixture.listFileNames()).toEqual(['source.jpg']);
  });

  it('downloads the result once there is space for its file', async () => {
    await fillStorageDuringJob('fileStorage');
    expect(fixture.getFailureMessage()?.title).toBe('Your storage is full');

    fixture.context.services.fileStorage.isFull = false;
    await resumePendingJobs(fixture.context);

    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('does not confirm a result whose record is not written', async () => {
    const status = await fillStorageDuringJob('keyValueStorage');

    expect(status).toBe('succeeded');
    expect(fixture.countRequests(CONFIRM_ROUTE)).toBe(0);
    expect(await fixture.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('downloads a result that was not recorded again after a relaunch', async () => {
    await fillStorageDuringJob('keyValueStorage');
    const relaunched = await fixture.relaunchApp();

    await resumePendingJobs(relaunched.context);

    expect(await relaunched.getBalanceAndBase()).toEqual(CHARGED_RESULT);
  });

  it('still reports a refusal', async () => {
    fixture.jobApi.queueOutcomes('refused');

    await fillStorageDuringJob('keyValueStorage');

    expect(fixture.getFailureMessage()?.title).toBe("This edit couldn't be made for this photo");
  });
});
