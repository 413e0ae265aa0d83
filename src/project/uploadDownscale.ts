import {computeCroppedSize, isSameRegion} from './crop';
import {type Crop, NO_CROP} from './cropParams';
import type {Size} from './geometry';

export const UPLOAD_MAX_EDGE_PX = 2048;

/** In downscaled pixels: the radius of a Lanczos filter, plus the rounding of the crop. */
const EDGE_INSET_PX = 4;
/** Limits the inset to 0.4 % of the crop on each side. */
const MIN_SHORT_EDGE_PX = 1024;
/** Above this factor, the downscale costs more than it saves. */
const MAX_DOWNSCALE_FACTOR = 0.8;

interface UploadDownscale {
  /** The long edge of the whole photo after the downscale. */
  maxEdgePx: number;
  /** Excludes the edge pixels into which the downscale blends cropped-out ones. */
  crop: Crop;
}

function scaleCrop(crop: Crop, factor: number): Crop {
  const {x, y, w, h} = crop.rect;
  const insetFraction = (1 - factor) / 2;
  return {
    ...crop,
    rect: {x: x + w * insetFraction, y: y + h * insetFraction, w: w * factor, h: h * factor},
  };
}

/**
 * Plans a downscale of the whole photo after which `crop` has the upload's size, so that the photo
 * is never decoded or encoded at full resolution in Skia. Returns null where that does not help.
 */
export function planUploadDownscale(crop: Crop, photoSize: Size): UploadDownscale | null {
  const {width, height} = computeCroppedSize(crop, photoSize);
  const factor = UPLOAD_MAX_EDGE_PX / Math.max(width, height);
  const shortEdgePx = factor * Math.min(width, height);
  if (
    isSameRegion(crop, NO_CROP) ||
    factor > MAX_DOWNSCALE_FACTOR ||
    shortEdgePx < MIN_SHORT_EDGE_PX
  ) {
    return null;
  }
  const cropFactor = shortEdgePx / (shortEdgePx + 2 * EDGE_INSET_PX);
  return {
    maxEdgePx: Math.floor((Math.max(photoSize.width, photoSize.height) * factor) / cropFactor),
    crop: scaleCrop(crop, cropFactor),
  };
}
