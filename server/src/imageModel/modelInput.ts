import sharp from 'sharp';
import {JPEG_OPTIONS} from './imageModel.js';

// Size limits of the protocol. Uploads are at most 2048 px, which is below its upper limits.
const EDGE_MULTIPLE_PX = 16;
const MAX_ASPECT_RATIO = 3;
const MIN_PIXEL_COUNT = 655_360;

const CANDIDATE_SIZE_COUNT = 8;

export interface Size {
  width: number;
  height: number;
}

/** The image to send, and the size to request. */
export interface ModelInput extends Size {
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

/** Lists allowed sizes from `startScale` on. The long edge changes by `stepPx` between them. */
function listCandidateSizes({width, height}: Size, startScale: number, stepPx: number): Size[] {
  return Array.from({length: CANDIDATE_SIZE_COUNT}, (_, index) => {
    const scale = startScale + (index * stepPx) / Math.max(width, height);
    // The first is not rounded down, which could take it below MIN_PIXEL_COUNT.
    const round = index === 0 ? Math.ceil : Math.floor;
    return roundUpToAllowedSize({width: round(width * scale), height: round(height * scale)});
  });
}

/**
 * Returns an allowed size of at most `maxPixelCount`, which holds the image without downscaling if
 * it can. A nearby size is preferred when it has the image's aspect ratio and so needs no padding.
 */
export function getModelSize(image: Size, maxPixelCount: number): Size {
  const {width, height} = image;
  const pixelCount = Math.max(width * height, Math.max(width, height) ** 2 / MAX_ASPECT_RATIO);
  const minScale = Math.max(1, Math.sqrt(MIN_PIXEL_COUNT / pixelCount));
  const maxScale = Math.sqrt(maxPixelCount / pixelCount);
  const isWithinLimit = (size: Size): boolean => size.width * size.height <= maxPixelCount;
  const fullSizes = listCandidateSizes(image, minScale, EDGE_MULTIPLE_PX).filter(isWithinLimit);
  const sizes =
    fullSizes.length > 0
      ? fullSizes
      : listCandidateSizes(image, maxScale, -EDGE_MULTIPLE_PX).filter(isWithinLimit);
  const size = sizes.find(candidate => hasSameAspectRatio(image, candidate)) ?? sizes[0];
  if (!size) {
    throw new Error(`no size for ${width}x${height} is within maxPixelCount ${maxPixelCount}`);
  }
  return size;
}

/**
 * Centres `jpeg` on a canvas of an allowed size and repeats its edge pixels over the margins.
 * The model therefore has no reason to stretch it, and a centre crop of the output removes them.
 */
export async function createModelInput(jpeg: Buffer, maxPixelCount: number): Promise<ModelInput> {
  const image = await sharp(jpeg).metadata();
  const canvas = getModelSize(image, maxPixelCount);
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
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  return {...canvas, jpeg: paddedJpeg};
}
