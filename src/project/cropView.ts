import {computeOrientationMatrix, convertToBox} from './cropBox';
import type {Crop} from './cropParams';
import type {Point, Rect, Size} from './geometry';
import {transformPoint} from './matrix';

/** Where the Crop screen shows the image and the crop, in points. */
export interface CropView {
  pointsPerPixel: number;
  imageCenter: Point;
  cropRect: Rect;
}

/** Holds the view still while a handle is dragged. */
interface ViewLock {
  /** The crop to which the view was fitted when the drag began. */
  crop: Crop;
  /** Falls from 1 to 0 after the drag, while the view zooms to the new crop. */
  strength: number;
}

/** Returns the crop in the pixels of the flipped and rotated image, where it is an upright rect. */
function computeOrientedRect(crop: Crop, imageSize: Size): Rect {
  'worklet';
  const box = convertToBox(crop, imageSize);
  const {x, y} = transformPoint(computeOrientationMatrix(box), box.center);
  return {x: x - box.size.width / 2, y: y - box.size.height / 2, ...box.size};
}

/** Returns the smallest rect of the shape of `bounds` that has `rect` at its centre. */
function expandRect(rect: Rect, bounds: Size): Rect {
  'worklet';
  const scale = Math.max(rect.width / bounds.width, rect.height / bounds.height);
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  return {
    x: rect.x + (rect.width - width) / 2,
    y: rect.y + (rect.height - height) / 2,
    width,
    height,
  };
}

function uniteRects(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

function interpolateRect(start: Rect, end: Rect, fraction: number): Rect {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    width: start.width + (end.width - start.width) * fraction,
    height: start.height + (end.height - start.height) * fraction,
  };
}

/** Fits `crop` in `bounds`. Under `lock`, the view zooms out only when the crop exceeds it. */
export function computeCropView(
  crop: Crop,
  lock: ViewLock,
  imageSize: Size,
  bounds: Rect,
): CropView {
  'worklet';
  const rect = computeOrientedRect(crop, imageSize);
  const lockedRect = uniteRects(
    expandRect(computeOrientedRect(lock.crop, imageSize), bounds),
    rect,
  );
  const visibleRect = expandRect(interpolateRect(rect, lockedRect, lock.strength), bounds);
  const pointsPerPixel = bounds.width / visibleRect.width;
  const convertToPoints = ({x, y}: Point): Point => ({
    x: bounds.x + (x - visibleRect.x) * pointsPerPixel,
    y: bounds.y + (y - visibleRect.y) * pointsPerPixel,
  });
  const orientation = computeOrientationMatrix(convertToBox(crop, imageSize));
  return {
    pointsPerPixel,
    imageCenter: convertToPoints(
      transformPoint(orientation, {x: imageSize.width / 2, y: imageSize.height / 2}),
    ),
    cropRect: {
      ...convertToPoints(rect),
      width: rect.width * pointsPerPixel,
      height: rect.height * pointsPerPixel,
    },
  };
}
