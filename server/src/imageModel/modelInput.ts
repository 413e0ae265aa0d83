import sharp from 'sharp';

// Size limits of the protocol. Uploads are at most 2048 px, which is below its upper limits.
const EDGE_MULTIPLE_PX = 16;
const MAX_ASPECT_RATIO = 3;
const MIN_PIXEL_COUNT = 655_360;

const JPEG_QUALITY = 95;

interface Size {
  width: number;
  height: number;
}

interface ModelInput extends Size {
  jpeg: Buffer;
}

function roundUpEdge(edgePx: number): number {
  return Math.ceil(edgePx / EDGE_MULTIPLE_PX) * EDGE_MULTIPLE_PX;
}

/** Lengthens the edges just enough to meet the edge multiple and the aspect ratio limit. */
function growToAllowedShape(size: Size): Size {
  const width = roundUpEdge(size.width);
  const height = roundUpEdge(size.height);
  return {
    width: Math.max(width, roundUpEdge(height / MAX_ASPECT_RATIO)),
    height: Math.max(height, roundUpEdge(width / MAX_ASPECT_RATIO)),
  };
}

/** Returns a size that the protocol allows and that holds the image without downscaling. */
export function getModelSize({width, height}: Size): Size {
  const paddedPixelCount = Math.max(
    width * height,
    Math.max(width, height) ** 2 / MAX_ASPECT_RATIO,
  );
  const scale = Math.max(1, Math.sqrt(MIN_PIXEL_COUNT / paddedPixelCount));
  return growToAllowedShape({width: width * scale, height: height * scale});
}

/**
 * Centres `jpeg` on a canvas of an allowed size and repeats its edge pixels over the margins.
 * The model therefore has no reason to stretch it, and a centre crop of the output removes them.
 */
export async function createModelInput(jpeg: Buffer): Promise<ModelInput> {
  const image = await sharp(jpeg).metadata();
  const canvas = getModelSize(image);
  if (canvas.width === image.width && canvas.height === image.height) {
    return {...canvas, jpeg};
  }
  const scale = Math.min(canvas.width / image.width, canvas.height / image.height);
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const left = Math.round((canvas.width - width) / 2);
  const top = Math.round((canvas.height - height) / 2);
  const paddedJpeg = await sharp(jpeg)
    .resize(width, height, {fit: 'fill'})
    .extend({
      left,
      top,
      right: canvas.width - width - left,
      bottom: canvas.height - height - top,
      extendWith: 'copy',
    })
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
  return {...canvas, jpeg: paddedJpeg};
}
