import sharp from 'sharp';
import type {Project} from '../../../src/project/project';
import {importPhoto} from '../../../src/workflows/projects/importPhoto';
import {
  createGeotaggedJpeg,
  createOrientedJpeg,
  createQuadrantJpeg,
  createSolidImage,
  createSourcePhoto,
} from '../../support/photoFiles';
import {
  type Bitmap,
  BLUE,
  getPixel,
  getQuadrantColors,
  GREEN,
  RED,
  WHITE,
} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  readStoredIndex,
  type TestContext,
} from '../../support/testContext';

const SMALL_SIZE = {width: 32, height: 32};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importFile(file: Buffer): Promise<Project> {
  return context.stores.projects.getProject(await importTestPhoto(context, file));
}

async function importAndDecode(file: Buffer): Promise<Bitmap> {
  return readBitmap(context, (await importFile(file)).sourceUri);
}

function expectNothingStored(): void {
  const {fileByPath, temporaryFileByUri} = context.services.fileStorage;
  expect([...fileByPath.keys(), ...temporaryFileByUri.keys()]).toEqual([]);
  expect(context.stores.projects.index.getState().draftIds).toEqual([]);
}

describe('an imported photo', () => {
  it('is stored as a draft', async () => {
    const projectId = await importTestPhoto(context);

    expect((await readStoredIndex(context)).draftIds).toEqual([projectId]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8] as const)(
    'is upright and unmirrored for orientation %i',
    async orientation => {
      const project = await importFile(await createOrientedJpeg(orientation));

      expect(project.sourceSize).toEqual({width: 120, height: 80});
      expect(getQuadrantColors(await readBitmap(context, project.sourceUri))).toEqual([
        RED,
        GREEN,
        BLUE,
        WHITE,
      ]);
    },
  );

  it.each(['jpeg', 'png', 'webp', 'gif', 'tiff'] as const)(
    'is recognised as %s by its content',
    async format => {
      const file = await sharp(await createQuadrantJpeg())
        .toFormat(format)
        .toBuffer();

      expect(getQuadrantColors(await importAndDecode(file))).toEqual([RED, GREEN, BLUE, WHITE]);
    },
  );

  it.each(['jpeg', 'png'] as const)('leaves no temporary file of a %s', async format => {
    await importFile(await createSolidImage(SMALL_SIZE).toFormat(format).toBuffer());

    expect(context.services.fileStorage.temporaryFileByUri.size).toBe(0);
  });

  it("reaches the phone's decoder whatever its first bytes are", async () => {
    const decoded = await createSourcePhoto(context.services, await createQuadrantJpeg());
    jest.spyOn(context.services.imageResizer, 'resizeImage').mockResolvedValue(decoded);

    const project = await importFile(Buffer.from('BM'));

    expect(project.sourceSize).toEqual({width: 120, height: 80});
  });

  it.each(['png', 'webp', 'gif'] as const)(
    'is white where the %s was transparent',
    async format => {
      const file = await createSolidImage(SMALL_SIZE, 'red')
        .extend({left: 32, background: 'transparent'})
        .toFormat(format)
        .toBuffer();

      expect(getQuadrantColors(await importAndDecode(file))).toEqual([WHITE, RED, WHITE, RED]);
    },
  );

  it('has its half-transparent pixels blended with white', async () => {
    const file = await createSolidImage(SMALL_SIZE, '#00000080').png().toBuffer();

    expect(getPixel(await importAndDecode(file), 16, 16)).toEqual([127, 127, 127]);
  });

  it('has no location or other EXIF data', async () => {
    const {sourceUri} = await importFile(await createGeotaggedJpeg());

    expect(
      (await sharp(context.services.fileStorage.getBytes(sourceUri)).metadata()).exif,
    ).toBeUndefined();
  });
});

describe('the size', () => {
  it.each([
    [6250, 4000, 6250, 4000],
    [16_384, 100, 16_384, 100],
    [20_000, 100, 16_384, 82],
    [6000, 4500, 5773, 4330],
  ])('%i × %i opens at %i × %i', async (width, height, expectedWidth, expectedHeight) => {
    const project = await importFile(await createSolidImage({width, height}).jpeg().toBuffer());

    expect(project.sourceSize).toEqual({width: expectedWidth, height: expectedHeight});
  });

  it.each([
    [16_384, false],
    [16_385, true],
  ])('of a photo %i px wide sets isSourceDownscaled to %s', async (width, expected) => {
    const project = await importFile(await createSolidImage({width, height: 8}).jpeg().toBuffer());

    expect(project.isSourceDownscaled).toBe(expected);
  });

  it('of the preview is at most 2048 px', async () => {
    const project = await importFile(
      await createSolidImage({width: 128, height: 4096}).jpeg().toBuffer(),
    );

    expect(await readBitmap(context, project.previewUri)).toMatchObject({width: 64, height: 2048});
  });

  it.each([{width: 25_000, height: 10_000}, {byteCount: 100_000_000}])(
    '%j is accepted',
    async fields => {
      const photo = await createSourcePhoto(context.services, await createQuadrantJpeg());

      await expect(importPhoto(context, {...photo, ...fields}, 'library')).resolves.toMatchObject({
        ops: [],
      });
    },
  );

  it.each([{width: 25_001, height: 10_000}, {byteCount: 100_000_001}])(
    '%j is refused before decoding',
    async fields => {
      const photo = await createSourcePhoto(context.services, await createQuadrantJpeg());
      const resizeImage = jest.spyOn(context.services.imageResizer, 'resizeImage');

      await expect(importPhoto(context, {...photo, ...fields}, 'library')).rejects.toMatchObject({
        code: 'photo_too_large',
      });

      expect(resizeImage).not.toHaveBeenCalled();
      expectNothingStored();
    },
  );
});

describe('a failed import', () => {
  it.each([
    ['a text file', 'Milk, eggs, film'],
    ['an empty file', ''],
    ['a JPEG signature without an image', '\xff\xd8\xff\xe0'],
    ['a PNG signature without an image', '\x89PNG\r\n\x1a\n'],
  ])('of %s reports an unsupported image and stores nothing', async (_file, content) => {
    await expect(importFile(Buffer.from(content, 'latin1'))).rejects.toMatchObject({
      code: 'unsupported_image',
    });

    expectNothingStored();
  });

  it.each(['fileStorage', 'keyValueStorage'] as const)(
    'reports a full %s and stores nothing',
    async storageName => {
      context.services[storageName].isFull = true;

      await expect(importTestPhoto(context)).rejects.toMatchObject({code: 'storage_full'});

      expectNothingStored();
    },
  );
});
