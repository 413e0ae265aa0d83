import {onlineManager} from '@tanstack/react-query';
import {screen, waitFor} from '@testing-library/react-native';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {DeviceError} from '../../src/services/DeviceError';
import {runAiJob} from '../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../src/workflows/consent';
import {deleteProject} from '../../src/workflows/projects/deleteProject';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {createStickerEdit, createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {FakeJobApi} from '../support/FakeJobApi';
import {dropRequests} from '../support/faults';
import {createSourcePhotos} from '../support/photoFiles';
import {type Bitmap, computeMeanDifference, decodeBitmap} from '../support/pixels';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import {pressButton, selectTab} from '../support/renderApp';
import {DOWNLOAD_ROUTE} from '../support/routes';
import {createTestContext, readStoredIndex, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';
import {createTestServices} from '../support/testServices';

const DUPLICATE_BUTTONS = [/^Actions for /, 'Duplicate look to other photos'];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Creates a batch from the only saved project, and waits for the review. */
async function openReview(photoCount: number): Promise<void> {
  const {services} = context;
  services.photoPicker.pickPhotos.mockResolvedValue(await createSourcePhotos(services, photoCount));
  await renderPrintsTab(services);
  await pressAndWaitForText(DUPLICATE_BUTTONS, /ready for this look$/);
  await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(photoCount + 1));
}

it('does not open the picker for a project with nothing to copy', async () => {
  await createSavedProject(context);
  await renderPrintsTab(context.services);

  await pressAndWaitForText(DUPLICATE_BUTTONS, 'No look to duplicate yet');

  expect(context.services.photoPicker.pickPhotos).not.toHaveBeenCalled();
});

describe("the preset's card", () => {
  let sourceId: string;

  function readCardBitmap(): Promise<Bitmap> {
    const {uri} = screen.getAllByTestId('thumbnail')[0]!.props.source;
    return decodeBitmap(Buffer.from(uri.split(',')[1], 'base64'));
  }

  beforeEach(async () => {
    sourceId = await createSavedProject(context, SEPIA_EDIT, createStickerEdit('add'));
    await openReview(1);
  });

  it("shows the same picture, with no sticker, after the source's deletion and a restart", async () => {
    const initialBitmap = await readCardBitmap();
    await screen.unmountAsync();
    await deleteProject(context, sourceId);
    await renderPrintsTab(createTestServices(context.services));

    await pressAndWaitForText([/^Match your set/], 'Even out light');
    await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(2));

    // The source and the item are the same photo, and only the source has the sticker.
    expect(computeMeanDifference(await readCardBitmap(), initialBitmap)).toBe(0);
  });
});

describe('without an aesthetic', () => {
  beforeEach(() => createSavedProject(context, SEPIA_EDIT, createWarmthEdit(40)));

  it('limits the picker to 30 photos', async () => {
    await openReview(1);

    expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledWith(30);
  });

  it('names the edits that it copies', async () => {
    await openReview(1);

    expect(screen.getByText('Sepia')).toBeOnTheScreen();
    expect(screen.getByText('Warmth +40')).toBeOnTheScreen();
  });

  it('deletes the imported photos when the review is closed', async () => {
    await openReview(2);

    await pressAndWaitForText(['Close'], '1 print');

    // The source project's photo and thumbnail remain.
    await waitFor(() => expect(context.services.fileStorage.fileByPath.size).toBe(2));
  });

  it('shares the source and all photos in one share sheet', async () => {
    const {shareImages} = context.services.shareSheet;
    await openReview(2);

    await pressAndWaitForText(
      ['Apply to 2 photos · Free', 'Share all', 'Share 3 photos'],
      '2 of 2 done',
    );

    await waitFor(() => expect(shareImages.mock.calls.map(([uris]) => uris.length)).toEqual([3]));
  });

  it('offers Save all again after a saved photo is edited', async () => {
    await openReview(1);
    await pressAndWaitForText(
      ['Apply to 1 photo · Free', 'Save all'],
      '2 photos saved to your gallery',
    );

    await pressButton('Photo 1: Done');
    await selectTab('Finish');
    await pressAndWaitForText(['Vintage', 'Back'], 'Unsaved');

    expect(screen.getByRole('button', {name: 'Save all'})).toBeOnTheScreen();
  });

  it('writes only the remaining photos when Save all is repeated after a failure', async () => {
    const {saveImage} = context.services.gallery;
    saveImage
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new DeviceError('storage_full', 'full'));
    await openReview(2);
    await pressAndWaitForText(['Apply to 2 photos · Free', 'Save all'], 'Your storage is full');
    saveImage.mockClear();

    await pressAndWaitForText(['Save all'], '3 photos saved to your gallery');

    expect(saveImage).toHaveBeenCalledTimes(2);
  });
});

describe('with an aesthetic and 4 credits', () => {
  let jobApi: FakeJobApi;

  beforeEach(async () => {
    jobApi = new FakeJobApi(context.services.server);
    context.services.server.balance = 6;
    await grantAiConsent(context);
    const projectId = await createSavedProject(context);
    await runAiJob(context, projectId, createDefaultChoice('movie-still'));
    await markProjectSaved(context, projectId);
  });

  it('lowers the total cost when a photo is removed', async () => {
    await openReview(3);

    await pressAndWaitForText(['Remove photo 2'], '2 photos ready for this look');

    expect(screen.getByText('Apply to 2 photos · 4 credits')).toBeOnTheScreen();
  });

  it('opens the credit store and spends nothing when the total exceeds the balance', async () => {
    await openReview(3);

    await pressAndWaitForText(['Apply to 3 photos · 6 credits'], /^Buy \d+ credits/);

    expect(context.services.server.balance).toBe(4);
  });

  it('does not start while offline', async () => {
    onlineManager.setOnline(false);
    await openReview(1);

    await pressAndWaitForText(['Apply to 1 photo · 2 credits'], "You're offline");

    expect(screen.getByText('1 photo ready for this look')).toBeOnTheScreen();
  });

  it('retries a failed photo for the price on its button', async () => {
    jobApi.queueOutcomes('error');
    await openReview(1);
    await pressAndWaitForText(['Apply to 1 photo · 2 credits'], "Photo 1: That edit didn't work");

    await pressAndWaitForText(['Retry 1 photo · 2 credits'], '1 of 1 done');

    expect(context.services.server.balance).toBe(2);
  });

  it("spends nothing on a tap on a failed photo's tile", async () => {
    jobApi.queueOutcomes('error');
    await openReview(1);

    await pressAndWaitForText(
      ['Apply to 1 photo · 2 credits', 'Photo 1: Failed'],
      "That edit didn't work",
    );

    expect(context.services.server.balance).toBe(4);
  });

  it('labels a refused photo and a failed one differently', async () => {
    jobApi.queueOutcomes('refused', 'error');
    await openReview(2);

    await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'No prints were made');

    expect(screen.getByRole('button', {name: /^Photo \d: Refused$/})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Photo \d: Failed$/})).toBeOnTheScreen();
  });

  it('prices a retry as free when only the downloads failed', async () => {
    dropRequests(context.services.server, DOWNLOAD_ROUTE);
    await openReview(2);

    await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'No prints were made');

    expect(screen.getByRole('button', {name: 'Retry 2 photos · Free'})).toBeOnTheScreen();
  });

  describe('and a failed photo', () => {
    beforeEach(async () => {
      jobApi.queueOutcomes('error');
      await openReview(1);
      await pressAndWaitForText(['Apply to 1 photo · 2 credits'], 'No prints were made');
    });

    it('keeps the photo when the user declines to close the batch', async () => {
      await pressAndWaitForText(['Close', 'Keep this set'], 'No prints were made');

      expect((await readStoredIndex(context)).draftIds).toHaveLength(1);
    });

    it('deletes the photo when the user confirms', async () => {
      await pressAndWaitForText(['Close', 'Close set'], '1 print');

      await waitFor(async () => expect((await readStoredIndex(context)).draftIds).toEqual([]));
    });

    it('asks before another batch replaces it', async () => {
      await screen.unmountAsync();
      await renderPrintsTab(context.services);

      await pressAndWaitForText(DUPLICATE_BUTTONS, 'Close this set and start another?');

      expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
    });
  });

  it('counts the prints of a partly successful batch', async () => {
    jobApi.queueOutcomes('error');
    await openReview(2);

    await pressAndWaitForText(['Apply to 2 photos · 4 credits'], '1 print is ready');

    expect(screen.getByText("1 of 2 photos wasn't edited")).toBeOnTheScreen();
  });

  it('opens the running batch instead of starting another', async () => {
    jobApi.queueOutcomes('hang');
    await openReview(1);
    await pressAndWaitForText(['Apply to 1 photo · 2 credits'], 'Developing');

    await pressAndWaitForText(['Close', ...DUPLICATE_BUTTONS, 'Cancel the rest'], 'Cancelled');

    expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
  });

  it('shows a running batch in Prints as one row and no drafts', async () => {
    jobApi.queueOutcomes('hang', 'hang');
    await openReview(2);
    await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'Developing');

    await pressAndWaitForText(['Close'], '1 print');

    expect(screen.queryByText('Unsaved edit')).toBeNull();
    await pressAndWaitForText(
      ['Matching your set. 0 of 2 done', 'Cancel the rest'],
      'No prints were made',
    );
  });
});
