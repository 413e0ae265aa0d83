import sharp, {type Sharp} from 'sharp';

export function createImage(width: number, height: number, background = '#8a6f5c'): Sharp {
  return sharp({create: {width, height, channels: 3, background}});
}

export function createJpeg(width: number, height: number): Promise<Buffer> {
  return createImage(width, height).jpeg().toBuffer();
}

export async function getImageSize(image: Buffer | undefined): Promise<string> {
  const {width, height} = await sharp(image).metadata();
  return `${width}x${height}`;
}

export const SMALL_JPEG = await createJpeg(64, 48);
