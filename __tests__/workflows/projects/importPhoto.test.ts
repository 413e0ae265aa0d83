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
import {BLUE, getQuadrantColors, GREEN, RED, WHITE} from '../../support/pixels';
import {
  createTestContext,
  importTestPhoto,
  readBitmap,
  readStoredIndex,
  type TestContext,
} from '../../support/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function importFile(file: Buffer): Promise<Project> {
  return context.stores.projects.getProject(await importTestPhoto(context, file));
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

  it("takes the resizer's upright output as its source", async () => {
    const project = await importFile(await createOrientedJpeg(6));

    const source = await readBitmap(context, project.sourceUri);
    expect(project.sourceSize).toEqual({width: 120, height: 80});
    expect(getQuadrantColors(source)).toEqual([RED, GREEN, BLUE, WHITE]);
  });

  it('leaves no temporary file', async () => {
    await importTestPhoto(context);

    expect(context.services.fileStorage.temporaryFileByUri.size).toBe(0);
  });

  it("reaches the phone's decoder whatever its first bytes are", async () => {
    const decoded = await createSourcePhoto(context.services, await createQuadrantJpeg());
    jest.spyOn(context.services.imageResizer, 'resizeImage').mockResolvedValue(decoded);

    const project = await importFile(Buffer.from('BM'));

    expect(project.sourceSize).toEqual({width: 120, height: 80});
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
  it('stores nothing when the resizer rejects the file', async () => {
    await expect(importFile(Buffer.from('not an image'))).rejects.toMatchObject({
      code: 'unsupported_image',
    });

    expectNothingStored();
  });

  it.each(['fileStorage', 'keyValueStorage'] as const)(
    'stores nothing when %s rejects with storage_full',
    async storageName => {
      context.services[storageName].isFull = true;

      await expect(importTestPhoto(context)).rejects.toMatchObject({code: 'storage_full'});

      expectNothingStored();
    },
  );
});
