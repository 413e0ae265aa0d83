import type {ShareOptions} from '../../../src/project/shareFormat';
import {commitEdit} from '../../../src/workflows/projects/editProject';
import {markProjectSaved} from '../../../src/workflows/projects/saveProject';
import {shareProjects} from '../../../src/workflows/projects/shareProjects';
import {saveProjectsToGallery} from '../../../src/workflows/projects/writeToGallery';
import {commitCrop, LEFT_HALF, SEPIA_EDIT} from '../../support/edits';
import {type Bitmap, BLUE, getPixel, GREEN, RED, WHITE} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await importTestPhoto(context);
});

async function shareAndDecode(options: Partial<ShareOptions>): Promise<Bitmap> {
  await context.stores.shareOptions.saveState(options);
  await shareProjects(context, [projectId]);
  return readBitmap(context, context.services.shareSheet.shareImages.mock.lastCall![0][0]!);
}

/** Rounds each channel to 0 or 255, which removes the JPEG's error. */
function getPrimaryColor(bitmap: Bitmap, x: number, y: number): number[] {
  return getPixel(bitmap, x, y).map(channel => (channel < 128 ? 0 : 255));
}

async function deleteSourceFile(id: string): Promise<void> {
  const {sourceUri} = await context.stores.projects.getProject(id);
  await context.services.fileStorage.deletePath(sourceUri);
}

it('centres the whole 120 × 80 image on a 4:5 canvas', async () => {
  const post = await shareAndDecode({format: 'post', background: 'black'});

  expect(post).toMatchObject({width: 140, height: 175});
  expect([
    getPrimaryColor(post, 13, 51),
    getPrimaryColor(post, 126, 51),
    getPrimaryColor(post, 13, 124),
    getPrimaryColor(post, 126, 124),
  ]).toEqual([RED, GREEN, BLUE, WHITE]);
});

it.each([
  ['paper', [236, 228, 214]],
  ['black', [0, 0, 0]],
] as const)('fills a story with %s', async (background, expectedColor) => {
  const pixel = getPixel(await shareAndDecode({format: 'story', background}), 4, 4);

  // The tolerance covers the JPEG's conversion to YCbCr.
  expect(pixel).toEqual(expectedColor.map(channel => expect.closeTo(channel, -0.5)));
});

it('blurs the rendered image, so that no cropped part shows', async () => {
  await commitCrop(context, projectId, {rect: LEFT_HALF});

  const story = await shareAndDecode({format: 'story', background: 'blur'});

  expect(getPrimaryColor(story, story.width - 2, 2)).toEqual(RED);
});

it('shares the saved version of a project that was edited again', async () => {
  await markProjectSaved(context, projectId);
  await commitEdit(context, projectId, SEPIA_EDIT);

  expect(getPrimaryColor(await shareAndDecode({format: 'post'}), 30, 110)).toEqual(BLUE);
});

it('remembers the format after a relaunch', async () => {
  await context.stores.shareOptions.saveState({format: 'story'});
  context = await relaunchApp(context);

  expect(await shareAndDecode({})).toMatchObject({width: 144, height: 256});
});

it('reads no image while another is being encoded', async () => {
  const {fileStorage, pictureEncoder} = context.services;
  const projectIds = [projectId, await importTestPhoto(context)];
  const readFile = jest.spyOn(fileStorage, 'readFile');
  const readCounts: number[] = [];
  const {encodePicture} = pictureEncoder;
  jest.spyOn(pictureEncoder, 'encodePicture').mockImplementation(async request => {
    const base64 = await encodePicture(request);
    readCounts.push(readFile.mock.calls.length);
    return base64;
  });

  await shareProjects(context, projectIds);

  expect(readCounts).toEqual([1, 2]);
});

it('shares the other projects when one fails, and names the failure', async () => {
  const projectIds = [projectId, await importTestPhoto(context), await importTestPhoto(context)];
  await deleteSourceFile(projectId);

  const failures = await shareProjects(context, projectIds);

  expect(failures).toMatchObject([{projectId, error: {code: 'file_missing'}}]);
  expect(context.services.shareSheet.shareImages.mock.lastCall?.[0]).toHaveLength(2);
});

it('opens no share sheet when every project fails', async () => {
  await deleteSourceFile(projectId);

  await shareProjects(context, [projectId]);

  expect(context.services.shareSheet.shareImages).not.toHaveBeenCalled();
});

it('saves to the gallery at full size whatever the share format', async () => {
  await context.stores.shareOptions.saveState({format: 'story'});

  await saveProjectsToGallery(context, [projectId]);

  const [uri] = context.services.gallery.saveImage.mock.lastCall!;
  expect(await readBitmap(context, uri)).toMatchObject({width: 120, height: 80});
});
