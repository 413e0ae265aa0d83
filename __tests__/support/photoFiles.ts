import sharp, {type Sharp} from 'sharp';
import type {Size} from '../../src/project/geometry';
import type {SourcePhoto} from '../../src/services/imaging';
import {convertToSharp, createQuadrantBitmap} from './pixels';
import type {TestServices} from './testServices';

/** The mirror, and then the clockwise rotation, that each EXIF orientation reverses. */
const STORED_TRANSFORMS = {
  1: {isMirrored: false, degrees: 0},
  2: {isMirrored: true, degrees: 0},
  3: {isMirrored: false, degrees: 180},
  4: {isMirrored: true, degrees: 180},
  5: {isMirrored: true, degrees: 270},
  6: {isMirrored: false, degrees: 270},
  7: {isMirrored: true, degrees: 90},
  8: {isMirrored: false, degrees: 90},
};

/** Returns a JPEG that shows the quadrant image once its orientation tag is applied. */
export async function createOrientedJpeg(
  orientation: keyof typeof STORED_TRANSFORMS,
): Promise<Buffer> {
  const {isMirrored, degrees} = STORED_TRANSFORMS[orientation];
  return sharp(await createQuadrantJpeg())
    .flop(isMirrored)
    .rotate(degrees)
    .withMetadata({orientation})
    .toBuffer();
}

/** Builds the image inside sharp, which keeps a photo of many megapixels cheap. */
export function createSolidImage(size: Size, background = 'grey'): Sharp {
  return sharp({create: {...size, channels: 4, background}});
}

export async function createGeotaggedJpeg(): Promise<Buffer> {
  const gpsTags = {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'};
  const file = await sharp(await createQuadrantJpeg())
    .withExif({IFD3: gpsTags})
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  return file;
}

export function createQuadrantJpeg(size: Size = {width: 120, height: 80}): Promise<Buffer> {
  return convertToSharp(createQuadrantBitmap(size)).jpeg().toBuffer();
}

/** Returns `file` as the photo picker would. */
export async function createSourcePhoto(
  services: TestServices,
  file: Buffer,
): Promise<SourcePhoto> {
  const photo = {uri: services.fileStorage.createTemporaryFile(file), byteCount: file.length};
  try {
    const {width, height} = await sharp(file).metadata();
    return {...photo, width, height};
  } catch {
    return {...photo, width: 0, height: 0};
  }
}

/** Returns 120 × 80 quadrant images as the photo picker would. */
export async function createSourcePhotos(
  services: TestServices,
  photoCount: number,
): Promise<SourcePhoto[]> {
  const file = await createQuadrantJpeg();
  return Promise.all(Array.from({length: photoCount}, () => createSourcePhoto(services, file)));
}
