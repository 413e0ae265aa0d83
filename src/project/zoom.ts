import {clamp, type Point, type Rect} from './geometry';

const MAX_SCALE = 6;

/** `x` and `y` are the offset of the picture's centre from its unzoomed position, in points. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

export function computeZoomedRect(unzoomedRect: Rect, zoom: Zoom): Rect {
  'worklet';
  const width = unzoomedRect.width * zoom.scale;
  const height = unzoomedRect.height * zoom.scale;
  return {
    x: unzoomedRect.x + (unzoomedRect.width - width) / 2 + zoom.x,
    y: unzoomedRect.y + (unzoomedRect.height - height) / 2 + zoom.y,
    width,
    height,
  };
}

/** Moves the picture by `delta`, as far as it still covers `unzoomedRect`. */
export function panZoom(zoom: Zoom, delta: Point, unzoomedRect: Rect): Zoom {
  'worklet';
  const maxX = (unzoomedRect.width * (zoom.scale - 1)) / 2;
  const maxY = (unzoomedRect.height * (zoom.scale - 1)) / 2;
  return {
    ...zoom,
    x: clamp(zoom.x + delta.x, -maxX, maxX),
    y: clamp(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content at `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, unzoomedRect: Rect): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (unzoomedRect.x + unzoomedRect.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (unzoomedRect.y + unzoomedRect.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({...zoom, scale}, delta, unzoomedRect);
}
