import {clamp, type Point, type Rect} from './geometry';

const MAX_SCALE = 6;

/** `x` and `y` are the offset of the picture's centre from where it rests, in points. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** `restRect` is the picture's rect with no zoom. */
export function computeZoomedRect(restRect: Rect, zoom: Zoom): Rect {
  'worklet';
  const width = restRect.width * zoom.scale;
  const height = restRect.height * zoom.scale;
  return {
    x: restRect.x + (restRect.width - width) / 2 + zoom.x,
    y: restRect.y + (restRect.height - height) / 2 + zoom.y,
    width,
    height,
  };
}

/** Moves the picture by `delta`, as far as it still covers `restRect`. */
export function panZoom(zoom: Zoom, delta: Point, restRect: Rect): Zoom {
  'worklet';
  const maxX = (restRect.width * (zoom.scale - 1)) / 2;
  const maxY = (restRect.height * (zoom.scale - 1)) / 2;
  return {
    ...zoom,
    x: clamp(zoom.x + delta.x, -maxX, maxX),
    y: clamp(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content at `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, restRect: Rect): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (restRect.x + restRect.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (restRect.y + restRect.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({...zoom, scale}, delta, restRect);
}
