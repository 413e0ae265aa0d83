import {screen, waitFor} from '@testing-library/react-native';
import {getWorkingEdits} from '../../src/project/project';
import {DeviceError} from '../../src/services/DeviceError';
import {deleteProject} from '../../src/workflows/projects/deleteProject';
import {commitEdit} from '../../src/workflows/projects/editProject';
import {createStickerEdit, createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {type Bitmap, computeMeanDifference, decodeBitmap} from '../support/pixels';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import {pressButton, selectTab} from '../support/renderApp';
import {listStoredProjects} from '../support/renderEditor';
import {createTestContext, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';
import {createTestServices} from '../support/testServices';
import {DUPLICATE_BUTTONS, openReview} from './batchSupport';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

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
    await openReview(context, 1);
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
    await openReview(context, 1);

    expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledWith(30);
  });

  it('names the edits that it copies', async () => {
    await openReview(context, 1);

    expect(screen.getByText('Sepia')).toBeOnTheScreen();
    expect(screen.getByText('Warmth +40')).toBeOnTheScreen();
  });

  it.each([
    ['Done', '1:1'],
    ['Cancel', 'free'],
  ])(
    'after Reframe to 1:1 and %s, the ratio of a photo is %s',
    async (buttonName, expectedRatio) => {
      await openReview(context, 1);

      await pressAndWaitForText(
        ['Photo 1: Reframe', '1:1', buttonName],
        'Tap a photo to reframe it.',
      );

      const draft = listStoredProjects(context.services).find(({savedAt}) => savedAt === null)!;
      expect(getWorkingEdits(draft).crop.ratio).toBe(expectedRatio);
    },
  );

  it('deletes the imported photos when the review is closed', async () => {
    await openReview(context, 2);

    await pressAndWaitForText(['Close'], '1 print');

    // The source project's photo and thumbnail remain.
    await waitFor(() => expect(context.services.fileStorage.fileByPath.size).toBe(2));
  });

  it('shares the source and all photos in one share sheet', async () => {
    const {shareImages} = context.services.shareSheet;
    await openReview(context, 2);

    await pressAndWaitForText(
      ['Apply to 2 photos · Free', 'Share all', 'Share 3 photos'],
      '2 of 2 done',
    );

    await waitFor(() => expect(shareImages.mock.calls.map(([uris]) => uris.length)).toEqual([3]));
  });

  it('offers Save all again after a saved photo is edited', async () => {
    await openReview(context, 1);
    await pressAndWaitForText(
      ['Apply to 1 photo · Free', 'Save all'],
      '2 photos saved to your gallery',
    );

    await pressButton('Photo 1: Done');
    await selectTab('Finish');
    await pressAndWaitForText(['Vintage', 'Back'], 'Unsaved');

    expect(screen.getByRole('button', {name: 'Save all'})).toBeOnTheScreen();
  });

  it('counts a source with unsaved changes as saved after Save all', async () => {
    const [sourceId] = context.stores.projects.index.getState().savedIds;
    await commitEdit(context, sourceId!, createWarmthEdit(-60));
    await openReview(context, 1);

    await pressAndWaitForText(
      ['Apply to 1 photo · Free', 'Save all'],
      '2 photos saved to your gallery',
    );

    expect(screen.queryByRole('button', {name: 'Save all'})).toBeNull();
  });

  it('writes only the remaining photos when Save all is repeated after a failure', async () => {
    const {saveImage} = context.services.gallery;
    saveImage
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new DeviceError('storage_full', 'full'));
    await openReview(context, 2);
    await pressAndWaitForText(['Apply to 2 photos · Free', 'Save all'], 'Your storage is full');
    saveImage.mockClear();

    await pressAndWaitForText(['Save all'], '3 photos saved to your gallery');

    expect(saveImage).toHaveBeenCalledTimes(2);
  });
});
