import sharp from 'sharp';
import {type Crop, NO_CROP} from '../../../src/project/cropParams';
import {createFrame} from '../../../src/project/frameParams';
import {undoLastOp} from '../../../src/project/history';
import {getWorkingEdits} from '../../../src/project/project';
import {changeHistory, commitEdit} from '../../../src/workflows/projects/editProject';
import {
  commitCrop,
  createStickerEdit,
  createWarmthEdit,
  LEFT_HALF,
  SEPIA_EDIT,
  TOP_HALF,
} from '../../support/edits';
import {
  createGeotaggedJpeg,
  createOrientedJpeg,
  createQuadrantJpeg,
} from '../../support/photoFiles';
import {
  type Bitmap,
  BLUE,
  convertToSharp,
  createBitmap,
  decodeBitmap,
  getQuadrantColors,
  GREEN,
  RED,
  WHITE,
} from '../../support/pixels';
import {JobFixture} from './JobFixture';

const CYAN = [0, 255, 255];

let fixture: JobFixture;

beforeEach(async () => {
  fixture = await JobFixture.create();
});

function cropBase(crop: Partial<Crop>): Promise<void> {
  return commitCrop(fixture.context, fixture.projectId, crop);
}

function decodeLastUpload(): Promise<Bitmap> {
  return decodeBitmap(fixture.jobApi.uploads.at(-1)!.image);
}

describe('an upload', () => {
  it('holds only the edit, its variant, its cost and the image', async () => {
    await fixture.runJob('hair');

    expect(fixture.jobApi.uploads).toMatchObject([
      {
        editId: 'hair',
        variantId: 'polish',
        expectedCost: 1,
        fieldNames: ['editId', 'variantId', 'expectedCost', 'image'],
      },
    ]);
  });

  it('is a JPEG of quality 85 with a long edge of 2048 px', async () => {
    fixture = await JobFixture.create(await createQuadrantJpeg({width: 2560, height: 160}));
    const resizeImage = jest.spyOn(fixture.context.services.imageResizer, 'resizeImage');

    await fixture.runJob();

    const metadata = await sharp(fixture.jobApi.uploads[0]!.image).metadata();
    expect(metadata).toMatchObject({format: 'jpeg', width: 2048, height: 128});
    expect(resizeImage.mock.lastCall?.[2]).toBe(85);
  });

  it('is never upscaled', async () => {
    await fixture.runJob();

    expect(await decodeLastUpload()).toMatchObject({width: 120, height: 80});
  });

  it('has no location or other EXIF data', async () => {
    fixture = await JobFixture.create(await createGeotaggedJpeg());

    await fixture.runJob();

    expect((await sharp(fixture.jobApi.uploads[0]!.image).metadata()).exif).toBeUndefined();
  });

  it('is upright when the pixels of the photo were stored rotated', async () => {
    fixture = await JobFixture.create(await createOrientedJpeg(6));

    await fixture.runJob();

    expect(getQuadrantColors(await decodeLastUpload())).toEqual([RED, GREEN, BLUE, WHITE]);
  });

  it('has the flip and the rotation of the crop', async () => {
    await cropBase({isFlipped: true, quarterTurnCount: 1});

    await fixture.runJob();

    expect(getQuadrantColors(await decodeLastUpload())).toEqual([WHITE, GREEN, BLUE, RED]);
  });

  it('is the same with a filter, sliders, a frame and a sticker', async () => {
    const {context, projectId, jobApi} = fixture;
    jobApi.queueOutcomes('error');
    await fixture.runJob();
    await commitEdit(context, projectId, SEPIA_EDIT);
    await commitEdit(context, projectId, createWarmthEdit(40));
    await commitEdit(context, projectId, {kind: 'frame', params: createFrame('instant-film')});
    await commitEdit(context, projectId, createStickerEdit('add'));

    await fixture.runJob();

    expect(jobApi.uploads[1]!.image.equals(jobApi.uploads[0]!.image)).toBe(true);
  });
});

describe('an edit after an AI edit', () => {
  it.each([
    ['aesthetic', 'aesthetic', 'input', 'movie-still', 'quiet-luxury', RED],
    ['aesthetic', 'retouch', 'result', 'movie-still', 'hair', CYAN],
    ['retouch', 'its new take', 'input', 'hair', 'hair', RED],
    ['retouch', 'aesthetic', 'result', 'hair', 'movie-still', CYAN],
  ] as const)(
    '%s then %s: starts from the %s of the first',
    async (_firstKind, _secondKind, _image, firstEditId, secondEditId, expectedColor) => {
      await fixture.runJob(firstEditId);

      await fixture.runJob(secondEditId);

      expect(getQuadrantColors(await decodeLastUpload())[0]).toEqual(expectedColor);
    },
  );
});

describe('cropped-out content', () => {
  // Grey quadrants that meet on JPEG block boundaries are encoded without any mixing.
  beforeEach(async () => {
    const photo = createBitmap({width: 128, height: 96}, (x, y) => {
      const level = (x < 64 ? 40 : 100) + (y < 48 ? 0 : 120);
      return [level, level, level];
    });
    fixture = await JobFixture.create(await convertToSharp(photo).jpeg().toBuffer());
  });

  /** Returns the grey levels of all pixels, rounded to a multiple of 10. */
  async function listUploadLevels(): Promise<number[]> {
    const levels = await sharp(fixture.jobApi.uploads.at(-1)!.image).raw().toBuffer();
    return [...new Set(levels.map(level => Math.round(level / 10) * 10))];
  }

  it('is in no pixel of the upload', async () => {
    await cropBase({rect: LEFT_HALF});

    await fixture.runJob();

    expect(await listUploadLevels()).toEqual([40, 160]);
  });

  it('is in no pixel of a straightened upload', async () => {
    // The corners of this crop are about 4 px from the other quadrants.
    await cropBase({rect: {x: 0.05, y: 0.135, w: 0.4, h: 0.23}, straightenDegrees: 20});

    await fixture.runJob();

    expect(await decodeLastUpload()).toMatchObject({width: 51, height: 22});
    expect(await listUploadLevels()).toEqual([40]);
  });

  it('stays out when the crop precedes the aesthetic that is replaced', async () => {
    await cropBase({rect: LEFT_HALF});
    await fixture.runJob('movie-still');

    await fixture.runJob('quiet-luxury');

    expect(await listUploadLevels()).toEqual([40, 160]);
  });

  it('stays out when the crop follows the aesthetic that is replaced', async () => {
    await fixture.runJob('movie-still');
    await cropBase({rect: TOP_HALF});

    await fixture.runJob('quiet-luxury');

    expect(await listUploadLevels()).toEqual([40, 100]);
  });

  it('stays out through two crops, a rotation and three aesthetics', async () => {
    await cropBase({rect: TOP_HALF, quarterTurnCount: 3});
    await fixture.runJob('movie-still');
    await cropBase({rect: TOP_HALF});
    await fixture.runJob('quiet-luxury');

    await fixture.runJob('indie-sleaze');

    expect(await listUploadLevels()).toEqual([100]);
    const sourceCrop = getWorkingEdits(await fixture.getProject()).base.sourceRegion;
    expect(sourceCrop.rect).toEqual({x: 0.5, y: 0, w: 0.5, h: 0.5});
  });
});

describe('the result of a cropped upload', () => {
  beforeEach(async () => {
    await commitEdit(fixture.context, fixture.projectId, SEPIA_EDIT);
    await cropBase({rect: LEFT_HALF});
    await fixture.runJob();
  });

  it('becomes an uncropped base under the same filter', async () => {
    const edits = getWorkingEdits(await fixture.getProject());

    expect(edits).toMatchObject({
      base: {size: {width: 60, height: 80}},
      filter: {filterId: 'sepia'},
    });
    expect(edits.crop).toEqual(NO_CROP);
  });

  it('is undone to the earlier base with its crop', async () => {
    await changeHistory(fixture.context, fixture.projectId, undoLastOp);

    const edits = getWorkingEdits(await fixture.getProject());
    expect(edits.base.size).toEqual({width: 120, height: 80});
    expect(edits.crop.rect).toEqual(LEFT_HALF);
  });
});
