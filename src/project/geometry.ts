export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Multiplies both edges by `scale` and rounds them to whole pixels, at least 1. */
export function scaleSize(size: Size, scale: number): Size {
  'worklet';
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns the largest rect with the aspect ratio of `content` that is centred in `bounds`. */
export function fitRect(content: Size, bounds: Size): Rect {
  'worklet';
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height};
}

export interface SizeLimit {
  maxEdgePx?: number;
  maxPixelCount?: number;
}

/** Returns the factor, at most 1, at which `scaleSize` brings `size` within `limit`. */
export function computeDownscaleFactor(size: Size, limit: SizeLimit): number {
  const {maxEdgePx = Infinity, maxPixelCount = Infinity} = limit;
  const pixelCount = size.width * size.height;
  // Rounding can add half a pixel to each edge.
  const roundingPixelCount = (size.width + size.height) / 2;
  const areaFactor =
    pixelCount > maxPixelCount ? Math.sqrt((maxPixelCount - roundingPixelCount) / pixelCount) : 1;
  return Math.min(areaFactor, maxEdgePx / Math.max(size.width, size.height));
}

export function rotatePoint(point: Point, radians: number): Point {
  'worklet';
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine};
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
  'worklet';
  const {width, height} = size;
  return quarterTurnCount % 2 === 0 ? {width, height} : {width: height, height: width};
}

/** Returns 0 for a point inside `rect`. */
export function computeDistanceToRect(point: Point, {x, y, width, height}: Rect): number {
  'worklet';
  return Math.hypot(
    point.x - clamp(point.x, x, x + width),
    point.y - clamp(point.y, y, y + height),
  );
}
