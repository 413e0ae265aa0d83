import sharp from 'sharp';
import {createFrame} from '../../../src/project/frameParams';
import {
  exportProject,
  hasCurrentThumbnail,
  refreshThumbnail,
} from '../../../src/workflows/images/renderProject';
import {commitEdit} from '../../../src/workflows/projects/editProject';
import {saveProject} from '../../../src/workflows/projects/saveProject';
import {commitCrop, createStickerEdit, LEFT_HALF, SEPIA_EDIT} from '../../support/edits';
import {createOrientedJpeg, createQuadrantJpeg, createSolidImage} from '../../support/photoFiles';
import {
  type Bitmap,
  BLUE,
  convertToSharp,
  createBitmap,
  decodeBitmap,
  getPixel,
  getQuadrantColors,
  RED,
} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importBlackPhoto(width: number, height: number): Promise<string> {
  return importTestPhoto(
    context,
    await createSolidImage({width, height}, 'black').jpeg().toBuffer(),
  );
}

async function exportFile(projectId: string): Promise<Buffer> {
  const {uri} = await exportProject(context, projectId);
  return Buffer.from(context.services.fileStorage.getBytes(uri));
}

async function renderThumbnail(projectId: string): Promise<Bitmap> {
  await refreshThumbnail(context, projectId);
  return readBitmap(context, (await context.stores.projects.getProject(projectId)).thumbnailUri);
}

describe('an export', () => {
  it("is a JPEG of quality 95 at the source's size", async () => {
    const projectId = await importBlackPhoto(3264, 64);
    await commitEdit(context, projectId, SEPIA_EDIT);
    const encodePicture = jest.spyOn(context.services.pictureEncoder, 'encodePicture');

    const metadata = await sharp(await exportFile(projectId)).metadata();

    expect(metadata).toMatchObject({format: 'jpeg', width: 3264, height: 64});
    expect(encodePicture.mock.lastCall?.[0].encoding).toEqual({format: 'jpeg', quality: 95});
  });

  it('keeps 1 px lines that the preview cannot hold', async () => {
    const lines = createBitmap({width: 4096, height: 16}, x =>
      x % 2 ? [255, 255, 255] : [0, 0, 0],
    );
    const projectId = await importTestPhoto(context, await convertToSharp(lines).jpeg().toBuffer());

    const exported = await decodeBitmap(await exportFile(projectId));

    expect(getPixel(exported, 101, 8)[0] - getPixel(exported, 100, 8)[0]).toBeGreaterThan(230);
  });

  it('has at most 40 MP with its frame', async () => {
    const projectId = await importBlackPhoto(5000, 5000);
    await commitEdit(context, projectId, {kind: 'frame', params: createFrame('booth-strip')});
    const encodePicture = jest
      .spyOn(context.services.pictureEncoder, 'encodePicture')
      .mockResolvedValue((await createQuadrantJpeg()).toString('base64'));

    const {width, height} = await exportProject(context, projectId);

    expect(encodePicture.mock.lastCall?.[0]).toMatchObject({width, height});
    expect(width * height).toBeGreaterThan(39_900_000);
    expect(width * height).toBeLessThanOrEqual(40_000_000);
  });

  it('shows the left half of the upright photo when its pixels were stored rotated', async () => {
    const projectId = await importTestPhoto(context, await createOrientedJpeg(6));
    await commitCrop(context, projectId, {rect: LEFT_HALF});

    const exported = await decodeBitmap(await exportFile(projectId));

    expect(exported).toMatchObject({width: 60, height: 80});
    expect(getQuadrantColors(exported)).toEqual([RED, RED, BLUE, BLUE]);
  });

  it('is rendered once for one edit state, also across a relaunch', async () => {
    const projectId = await importTestPhoto(context);
    await commitCrop(context, projectId, {rect: LEFT_HALF});
    await exportProject(context, projectId);
    context = await relaunchApp(context);
    const encodePicture = jest.spyOn(context.services.pictureEncoder, 'encodePicture');

    await exportProject(context, projectId);

    expect(encodePicture).not.toHaveBeenCalled();
  });

  it('renders to identical bytes after each of three reopenings', async () => {
    const projectId = await importTestPhoto(context);
    await commitEdit(context, projectId, createStickerEdit('add', {x: 0.37, rotation: 0.4}));
    await commitEdit(context, projectId, {kind: 'frame', params: createFrame('film-strip')});
    await commitCrop(context, projectId, {rect: {x: 0.13, y: 0.07, w: 0.71, h: 0.83}});
    const firstFile = await exportFile(projectId);

    for (let launchIndex = 0; launchIndex < 3; launchIndex++) {
      await saveProject(context, projectId);
      context = await relaunchApp(context);
      const {savedUri} = await context.stores.projects.getProject(projectId);
      await context.services.fileStorage.deletePath(savedUri!);

      expect((await exportFile(projectId)).equals(firstFile)).toBe(true);
    }
  });

  it('shows stickers that were added before and after a reopening', async () => {
    const projectId = await importBlackPhoto(200, 100);
    for (const x of [0.25, 0.75]) {
      await context.stores.projects.loadProjects([projectId]);
      await commitEdit(context, projectId, createStickerEdit('add', {instanceId: `at-${x}`, x}));
      await saveProject(context, projectId);
      context = await relaunchApp(context);
    }

    const exported = await decodeBitmap(await exportFile(projectId));

    expect([50, 100, 150].map(x => getPixel(exported, x, 50)[0] > 128)).toEqual([
      true,
      false,
      true,
    ]);
  });
});

describe('a thumbnail', () => {
  it("follows a draft's working version", async () => {
    const projectId = await importTestPhoto(context);
    await refreshThumbnail(context, projectId);

    await commitCrop(context, projectId, {rect: LEFT_HALF});

    expect(hasCurrentThumbnail(await context.stores.projects.getProject(projectId))).toBe(false);
    expect(getQuadrantColors(await renderThumbnail(projectId))).toEqual([RED, RED, BLUE, BLUE]);
  });

  it('shows a 1 px checkerboard as uniform grey', async () => {
    const checkerboard = createBitmap({width: 2048, height: 64}, (x, y) =>
      (x + y) % 2 ? [255, 255, 255] : [0, 0, 0],
    );
    const projectId = await importTestPhoto(
      context,
      await convertToSharp(checkerboard).png().toBuffer(),
    );

    const thumbnail = await renderThumbnail(projectId);

    // The tolerance covers two JPEG encodings.
    const {min, max} = (await convertToSharp(thumbnail).stats()).channels[0]!;
    expect(thumbnail.width).toBe(640);
    expect(min).toBeGreaterThanOrEqual(124);
    expect(max).toBeLessThanOrEqual(131);
  });
});
