import sharp from 'sharp';
import {MODEL_INPUT_JPEG_OPTIONS} from './imageModel.js';

// Size limits of the protocol. Uploads are at most 2048 px, which is below its upper limits.
const EDGE_MULTIPLE_PX = 16;
const MAX_ASPECT_RATIO = 3;
const MIN_PIXEL_COUNT = 655_360;

const CANDIDATE_SIZE_COUNT = 7;

interface Size {
  width: number;
  height: number;
}

/** The image to send, and the size to request. */
interface ModelInput extends Size {
  jpeg: Buffer;
}

function roundUpEdge(edgePx: number): number {
  return Math.ceil(edgePx / EDGE_MULTIPLE_PX) * EDGE_MULTIPLE_PX;
}

/** Lengthens the edges just enough to meet the edge multiple and the aspect ratio limit. */
function roundUpToAllowedSize(size: Size): Size {
  const width = roundUpEdge(size.width);
  const height = roundUpEdge(size.height);
  return {
    width: Math.max(width, roundUpEdge(height / MAX_ASPECT_RATIO)),
    height: Math.max(height, roundUpEdge(width / MAX_ASPECT_RATIO)),
  };
}

function scaleToFit(image: Size, canvas: Size): Size {
  const scale = Math.min(canvas.width / image.width, canvas.height / image.height);
  return {width: Math.round(image.width * scale), height: Math.round(image.height * scale)};
}

/** Compares the aspect ratios to within one pixel. */
export function hasSameAspectRatio(image: Size, canvas: Size): boolean {
  const {width, height} = scaleToFit(image, canvas);
  return canvas.width - width <= 1 && canvas.height - height <= 1;
}

/**
 * Returns an allowed size that holds the image without downscaling. A size slightly above the
 * smallest one is preferred when it has the image's aspect ratio, because it needs no padding.
 */
export function getModelSize(image: Size): Size {
  const {width, height} = image;
  const longEdge = Math.max(width, height);
  const paddedPixelCount = Math.max(width * height, longEdge ** 2 / MAX_ASPECT_RATIO);
  const minScale = Math.max(1, Math.sqrt(MIN_PIXEL_COUNT / paddedPixelCount));
  const smallestSize = roundUpToAllowedSize({width: width * minScale, height: height * minScale});
  const candidateSizes = Array.from({length: CANDIDATE_SIZE_COUNT}, (_, index) => {
    const scale = minScale + ((index + 1) * EDGE_MULTIPLE_PX) / longEdge;
    return roundUpToAllowedSize({
      width: Math.floor(width * scale),
      height: Math.floor(height * scale),
    });
  });
  return (
    [smallestSize, ...candidateSizes].find(size => hasSameAspectRatio(image, size)) ?? smallestSize
  );
}

/**
 * Centres `jpeg` on a canvas of an allowed size and repeats its edge pixels over the margins.
 * The model therefore has no reason to stretch it, and a centre crop of the output removes them.
 */
export async function createModelInput(jpeg: Buffer): Promise<ModelInput> {
  const image = await sharp(jpeg).metadata();
  const canvas = getModelSize(image);
  if (hasSameAspectRatio(image, canvas)) {
    return {...canvas, jpeg};
  }
  const {width, height} = scaleToFit(image, canvas);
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
    .jpeg(MODEL_INPUT_JPEG_OPTIONS)
    .toBuffer();
  return {...canvas, jpeg: paddedJpeg};
}
