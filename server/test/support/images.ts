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

/** A white image with a black 40 px square at (`left`, `top`). */
export function drawMarker(
  width: number,
  height: number,
  left: number,
  top: number,
): Promise<Buffer> {
  return createImage(40, 40, 'black')
    .extend({left, top, right: width - left - 40, bottom: height - top - 40, background: 'white'})
    .jpeg()
    .toBuffer();
}

export async function findMarker(image: Buffer): Promise<object> {
  const {info} = await sharp(image).trim({threshold: 128}).toBuffer({resolveWithObject: true});
  const {trimOffsetLeft = 0, trimOffsetTop = 0, width, height} = info;
  return {left: -trimOffsetLeft, top: -trimOffsetTop, width, height};
}

export const SMALL_JPEG = await createJpeg(64, 48);
