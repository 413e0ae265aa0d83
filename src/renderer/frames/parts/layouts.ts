import type {Rect, Size} from '../../../project/geometry';
import type {FrameLayout} from '../FrameDesign';

interface Margins {
  top: number;
  left: number;
  /** Defaults to `top`. */
  bottom?: number;
  /** Defaults to `left`. */
  right?: number;
}

export function addMargins(rect: Rect, {top, left, bottom = top, right = left}: Margins): Rect {
  return {
    x: rect.x - left,
    y: rect.y - top,
    width: left + rect.width + right,
    height: top + rect.height + bottom,
  };
}

/** Moves every edge outward by `distance`, or inward when it is negative. */
export function outsetRect(rect: Rect, distance: number): Rect {
  return addMargins(rect, {top: distance, left: distance});
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function isPortrait(size: Size): boolean {
  return size.height > size.width;
}

export function computeBorderLayout(
  photoSize: Size,
  margins: Margins,
  backgroundColor: string,
): FrameLayout {
  const rect = {x: margins.left, y: margins.top, ...photoSize};
  const {width, height} = addMargins(rect, margins);
  return {size: {width, height}, backgroundColor, slots: [{rect}]};
}

/** `margins` are those of a landscape photo. A portrait photo gets them rotated. */
export function computeOrientedLayout(
  photoSize: Size,
  {top, left}: Pick<Margins, 'top' | 'left'>,
  backgroundColor: string,
): FrameLayout {
  const margins = isPortrait(photoSize) ? {top: left, left: top} : {top, left};
  return computeBorderLayout(photoSize, margins, backgroundColor);
}

/** Adds a copy of the photo on each side of it along `axis`. The output's edges cut them off. */
export function addNeighborSlots(layout: FrameLayout, axis: 'x' | 'y', gap: number): FrameLayout {
  const {rect} = layout.slots[0];
  const pitch = (axis === 'x' ? rect.width : rect.height) + gap;
  const neighbors = [-pitch, pitch].map(offset => ({rect: {...rect, [axis]: rect[axis] + offset}}));
  return {...layout, slots: [{rect}, ...neighbors]};
}
