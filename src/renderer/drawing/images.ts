import {
  AlphaType,
  ColorType,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';
import {runInDisposalScope} from './disposalScope';

/** Each channel is from 0 to 255. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** The caller disposes the image. */
export function generateImage(
  {width, height}: Size,
  getColor: (x: number, y: number) => Rgba,
): SkImage {
  const pixels = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels.set(getColor(x, y), (y * width + x) * 4);
    }
  }
  const info = {width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul};
  const image = runInDisposalScope(track =>
    Skia.Image.MakeImage(info, track(Skia.Data.fromBytes(pixels)), width * 4),
  );
  if (!image) {
    throw new Error(`cannot allocate an image of width ${width} and height ${height}`);
  }
  return image;
}

/** Unlike a GPU surface, it has no texture size limit. The caller disposes it. */
export function createCpuSurface({width, height}: Size): SkSurface {
  'worklet';
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot allocate a surface of width ${width} and height ${height}`);
  }
  return surface;
}

/** Draws a square image on a CPU surface, so any thread can use it. The caller disposes it. */
export function rasterizeImage(edgePx: number, draw: (canvas: SkCanvas) => void): SkImage {
  return runInDisposalScope(track => {
    const surface = track(createCpuSurface({width: edgePx, height: edgePx}));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

/**
 * Linear and cubic sampling skip pixels below half size, which mipmaps prevent. Blending two levels
 * is sharper just below half size, but costs about four times as much on a CPU surface.
 */
export function selectMipmapMode(scale: number): MipmapMode {
  'worklet';
  if (scale >= 1 / 2) {
    return MipmapMode.None;
  }
  return scale > 1 / 3 ? MipmapMode.Linear : MipmapMode.Nearest;
}
