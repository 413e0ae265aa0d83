import {ClipOp, type SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {recordPicture} from '../../recordPicture';
import {getBottom, getRight} from './layouts';

function listMargins(bounds: Rect, inner: Rect): Rect[] {
  return [
    {...bounds, height: inner.y - bounds.y},
    {...bounds, y: getBottom(inner), height: getBottom(bounds) - getBottom(inner)},
    {...inner, x: bounds.x, width: inner.x - bounds.x},
    {...inner, x: getRight(inner), width: getRight(bounds) - getRight(inner)},
  ];
}

/**
 * Shows `draw` only between `bounds` and `inner`. Use it for stacked fills of the whole output: a
 * GPU skips the pixels outside these four clips, but shades those that `drawOutsideRects` excludes.
 */
export function drawInMargins(
  canvas: SkCanvas,
  bounds: Rect,
  inner: Rect,
  draw: (marginCanvas: SkCanvas) => void,
): void {
  const picture = recordPicture(bounds, draw);
  for (const margin of listMargins(bounds, inner)) {
    canvas.save();
    // The clips are aliased, so that adjacent margins leave no seam.
    canvas.clipRect(margin, ClipOp.Intersect, false);
    canvas.drawPicture(picture);
    canvas.restore();
  }
  picture.dispose();
}
