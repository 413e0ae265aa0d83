import sharp from 'sharp';
import type {PhotoFile} from './AppDriver';

export async function createPlainPhoto(
  width: number,
  height: number,
  background: string,
): Promise<PhotoFile> {
  const buffer = await sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();
  return {name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer};
}

export async function getPixelSize(image: Buffer): Promise<[width: number, height: number]> {
  const {width, height} = await sharp(image).metadata();
  return [width, height];
}
