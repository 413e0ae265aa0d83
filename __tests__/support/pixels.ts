import {AlphaType, ColorType, type SkCanvas, Skia, type SkImage} from '@shopify/react-native-skia';
import sharp, {type Sharp} from 'sharp';
import type {Size} from '../../src/project/geometry';

/** Rows of 8-bit RGBA pixels. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export type Pixel = [red: number, green: number, blue: number];

export const RED: Pixel = [255, 0, 0];
export const GREEN: Pixel = [0, 255, 0];
export const BLUE: Pixel = [0, 0, 255];
export const WHITE: Pixel = [255, 255, 255];

const RGBA_FORMAT = {colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul};

export function createBitmap(size: Size, getColor: (x: number, y: number) => Pixel): Bitmap {
  const pixels = new Uint8Array(size.width * size.height * 4).fill(255);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      pixels.set(getColor(x, y), (y * size.width + x) * 4);
    }
  }
  return {...size, pixels};
}

/** Red at the top left, green at the top right, blue at the bottom left, white at the bottom right. */
export function createQuadrantBitmap(size: Size): Bitmap {
  return createBitmap(size, (x, y) => {
    const [left, right] = y < size.height / 2 ? [RED, GREEN] : [BLUE, WHITE];
    return x < size.width / 2 ? left : right;
  });
}

export function convertToImage({width, height, pixels}: Bitmap): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  return Skia.Image.MakeImage({width, height, ...RGBA_FORMAT}, data, width * 4)!;
}

export function convertToSharp({width, height, pixels}: Bitmap): Sharp {
  return sharp(Buffer.from(pixels), {raw: {width, height, channels: 4}});
}

export async function decodeBitmap(file: Uint8Array): Promise<Bitmap> {
  const {data, info} = await sharp(Buffer.from(file))
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, pixels: data};
}

export function renderBitmap({width, height}: Size, draw: (canvas: SkCanvas) => void): Bitmap {
  const surface = Skia.Surface.Make(width, height)!;
  draw(surface.getCanvas());
  const snapshot = surface.makeImageSnapshot();
  const pixels = new Uint8Array(snapshot.readPixels(0, 0, {width, height, ...RGBA_FORMAT})!);
  snapshot.dispose();
  surface.dispose();
  return {width, height, pixels};
}

export function getPixel(bitmap: Bitmap, x: number, y: number): Pixel {
  const offset = (Math.floor(y) * bitmap.width + Math.floor(x)) * 4;
  return [bitmap.pixels[offset]!, bitmap.pixels[offset + 1]!, bitmap.pixels[offset + 2]!];
}

/**
 * Returns the colours at the centres of the top left, top right, bottom left and bottom right
 * quadrants. Each channel is rounded to 0 or 255, which removes JPEG error.
 */
export function getQuadrantColors(bitmap: Bitmap): number[][] {
  return [0.25, 0.75].flatMap(y =>
    [0.25, 0.75].map(x =>
      getPixel(bitmap, x * bitmap.width, y * bitmap.height).map(value => (value < 128 ? 0 : 255)),
    ),
  );
}

/** Returns the mean absolute difference of the colour channels, from 0 to 255. */
export function computeMeanDifference(first: Bitmap, second: Bitmap): number {
  expect([first.width, first.height]).toEqual([second.width, second.height]);
  let total = 0;
  for (let index = 0; index < first.pixels.length; index++) {
    const difference = first.pixels[index]! - second.pixels[index]!;
    total += difference < 0 ? -difference : difference;
  }
  return total / (first.width * first.height * 3);
}

export function countGreenPixels({pixels}: Bitmap): number {
  return pixels.filter(
    (red, index) =>
      index % 4 === 0 && red < 60 && pixels[index + 1]! > 180 && pixels[index + 2]! < 60,
  ).length;
}
