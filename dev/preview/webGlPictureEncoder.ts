import {
  AlphaType,
  ClipOp,
  ColorType,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {Size} from '../../src/project/geometry';
import {encodeImage} from '../../src/renderer/encodePicture';
import type {EncodeRequest, PictureEncoder} from '../../src/services/imaging';
import {encodeOnWasmSurface} from '../encodeOnWasmSurface';

/** The texture limit of Chromium's software renderer. */
const MAX_TEXTURE_EDGE_PX = 8192;
const BAND_HEIGHT_PX = 512;
const BYTES_PER_PIXEL = 4;
const PIXEL_FORMAT = {colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul};

function exceedsTextureLimit({width, sourceSize}: EncodeRequest): boolean {
  return Math.max(width, sourceSize?.width ?? 0, sourceSize?.height ?? 0) > MAX_TEXTURE_EDGE_PX;
}

/** Draws the picture in horizontal bands, and disposes it. */
function rasterizePicture(surface: SkSurface, picture: SkPicture, {width, height}: Size): SkImage {
  const rowByteCount = width * BYTES_PER_PIXEL;
  const pixels = new Uint8Array(height * rowByteCount);
  const canvas = surface.getCanvas();
  for (let top = 0; top < height; top += BAND_HEIGHT_PX) {
    const band = {x: 0, y: 0, width, height: Math.min(BAND_HEIGHT_PX, height - top)};
    canvas.save();
    canvas.clipRect(band, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(0, -top);
    canvas.drawPicture(picture);
    canvas.restore();
    pixels.set(canvas.readPixels(0, 0, {...band, ...PIXEL_FORMAT})!, top * rowByteCount);
  }
  picture.dispose();
  const info = {width, height, ...PIXEL_FORMAT};
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), rowByteCount)!;
}

/**
 * Skia's WebAssembly build has no vector instructions, so its CPU surface runs shaders slowly. All
 * pictures share one WebGL surface, because the library never releases a surface's context.
 */
export function createWebGlPictureEncoder(): PictureEncoder {
  let surface: SkSurface | null = null;
  return {
    async encodePicture(request) {
      // Encoding blocks this thread, so the browser paints the progress first.
      await new Promise(resolve => setTimeout(resolve));
      surface ??= Skia.Surface.MakeOffscreen(MAX_TEXTURE_EDGE_PX, BAND_HEIGHT_PX);
      if (!surface || exceedsTextureLimit(request)) {
        return encodeOnWasmSurface(request);
      }
      const picture = await request.createPicture();
      return encodeImage(rasterizePicture(surface, picture, request), request.encoding);
    },
  };
}
