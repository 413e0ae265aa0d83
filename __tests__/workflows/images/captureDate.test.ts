import {randomBytes} from 'node:crypto';
import {load as loadTags} from 'exifreader';
import sharp, {type Sharp} from 'sharp';
import {EMPTY_CHOICE} from '../../../src/project/cameraChoices';
import {insertCaptureDate, readCaptureDate} from '../../../src/workflows/images/captureDate';
import {exportProject} from '../../../src/workflows/images/renderProject';
import {storeCapture} from '../../../src/workflows/projects/storeCapture';
import {createSolidImage, createSourcePhoto} from '../../support/photoFiles';
import {createTestContext, importTestPhoto, type TestContext} from '../../support/testContext';

jest.mock('exifreader', () => {
  const library = jest.requireActual('exifreader');
  return {...library, load: jest.fn(library.load)};
});

const IMPORT_TIME = '2027-01-10T09:15:00';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers({now: new Date(IMPORT_TIME), doNotFake: ['nextTick', 'setImmediate']});
});

afterEach(() => jest.useRealTimers());

function createDatedImage(date = '2019:07:04 23:30:00'): Sharp {
  return createSolidImage({width: 32, height: 32}).withExif({
    IFD0: {Model: 'Phone 11'},
    IFD2: {DateTimeOriginal: date, OffsetTimeOriginal: '-07:00'},
    IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'},
  });
}

/** Noise does not compress, so the file has about 480 KB. */
function createNoiseImage(): Sharp {
  return sharp(randomBytes(400 * 400 * 3), {raw: {width: 400, height: 400, channels: 3}});
}

async function importCaptureDate(file: Buffer): Promise<string> {
  const projectId = await importTestPhoto(context, file);
  return (await context.stores.projects.getProject(projectId)).capturedAt;
}

describe('capturedAt', () => {
  // AVIF has the container of HEIC, which sharp cannot write.
  it.each(['jpeg', 'png', 'webp', 'avif'] as const)(
    'is the DateTimeOriginal of a %s file, which its offset does not shift',
    async format => {
      const file = await createDatedImage().toFormat(format).toBuffer();

      expect(await importCaptureDate(file)).toBe('2019-07-04T23:30:00');
    },
  );

  it('is read from a large file whose EXIF data follows its pixels', async () => {
    const file = await createNoiseImage()
      .withExif({IFD2: {DateTimeOriginal: '2019:07:04 23:30:00'}})
      .webp({lossless: true, effort: 0})
      .toBuffer();

    expect(await importCaptureDate(file)).toBe('2019-07-04T23:30:00');
  });

  it('costs one read of 256 KB for a large JPEG without a date', async () => {
    const file = await createNoiseImage().resize(800).jpeg({quality: 100}).toBuffer();
    const readFileHeader = jest.spyOn(context.services.fileStorage, 'readFileHeader');

    await importCaptureDate(file);

    expect(readFileHeader.mock.calls.map(([, byteCount]) => byteCount)).toEqual([262_144]);
  });

  it.each(['0000:00:00 00:00:00', '2019:02:30 10:00:00', '    :  :     :  :  '])(
    'is the import time for the date "%s"',
    async date => {
      expect(await importCaptureDate(await createDatedImage(date).jpeg().toBuffer())).toBe(
        IMPORT_TIME,
      );
    },
  );

  it('is the import time for a format without EXIF data', async () => {
    expect(await importCaptureDate(await createDatedImage().gif().toBuffer())).toBe(IMPORT_TIME);
  });

  it("is the shutter's time for a capture that waits in the queue", async () => {
    const photo = await createSourcePhoto(
      context.services,
      await createDatedImage().jpeg().toBuffer(),
    );

    const capture = storeCapture(context, photo, EMPTY_CHOICE);
    jest.setSystemTime(new Date('2027-01-10T09:16:00'));

    const project = await context.stores.projects.getProject(await capture);
    expect(project.capturedAt).toBe(IMPORT_TIME);
  });
});

describe('readCaptureDate', () => {
  it('logs nothing for a format that the parser does not support', async () => {
    await readCaptureDate(context, await createSourcePhoto(context.services, Buffer.from('BM')));

    expect(context.services.logger.logError).not.toHaveBeenCalled();
  });

  it('logs any other error of the parser', async () => {
    const photo = await createSourcePhoto(
      context.services,
      await createDatedImage().jpeg().toBuffer(),
    );
    const error = new RangeError('Offset is outside the bounds of the DataView');
    jest.mocked(loadTags).mockImplementationOnce(() => {
      throw error;
    });

    await readCaptureDate(context, photo);

    expect(context.services.logger.logError).toHaveBeenCalledWith(error);
  });
});

it('is the only EXIF value of an export', async () => {
  const projectId = await importTestPhoto(context, await createDatedImage().jpeg().toBuffer());

  const {uri} = await exportProject(context, projectId);

  const file = Buffer.from(context.services.fileStorage.getBytes(uri));
  expect(loadTags(file, {expanded: true}).exif).toEqual({
    'Exif IFD Pointer': expect.anything(),
    DateTimeOriginal: expect.objectContaining({description: '2019:07:04 23:30:00'}),
  });
});

it('is inserted without a change to the pixels', async () => {
  const file = await createNoiseImage().jpeg().toBuffer();

  const dated = Buffer.from(insertCaptureDate(file.toString('base64'), IMPORT_TIME), 'base64');

  expect((await sharp(dated).raw().toBuffer()).equals(await sharp(file).raw().toBuffer())).toBe(
    true,
  );
});
