import sharp, {type Sharp} from 'sharp';
import type {Size} from '../../src/project/geometry';
import {createQuadrantJpeg} from './testContext';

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
