import {type Rect, scaleSize} from '../../project/geometry';
import type {Scene} from '../scene';

/** Maps frame units to output pixels: multiplies by the scale, then adds the offset. */
export interface FrameTransform {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
}

/**
 * Puts the edges of the first slot on whole pixels. A full-size export then copies the photo
 * without resampling, and the border meets it with no seam at any scale.
 */
export function computeFrameTransform(scene: Scene, scale: number): FrameTransform {
  'worklet';
  const {rect} = scene.frame.layout.slots[0];
  const photoSize = scaleSize(scene.photoSize, scale);
  const scaleX = photoSize.width / rect.width;
  const scaleY = photoSize.height / rect.height;
  const x = rect.x * scaleX;
  const y = rect.y * scaleY;
  return {offsetX: Math.round(x) - x, offsetY: Math.round(y) - y, scaleX, scaleY};
}

export function convertToPixels(
  rect: Rect,
  {offsetX, offsetY, scaleX, scaleY}: FrameTransform,
): Rect {
  'worklet';
  return {
    x: Math.round(rect.x * scaleX + offsetX),
    y: Math.round(rect.y * scaleY + offsetY),
    width: Math.round(rect.width * scaleX),
    height: Math.round(rect.height * scaleY),
  };
}
