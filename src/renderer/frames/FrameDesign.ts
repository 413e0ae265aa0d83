import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect, Size} from '../../project/geometry';
import type {Typefaces} from '../typefaces';

/** Frames are laid out and drawn in frame units. The photo's short edge is this many units. */
export const PHOTO_SHORT_EDGE_UNITS = 1000;

/** One copy of the photo. The whole photo is drawn into `rect`, and `clip` limits what shows. */
export interface PhotoSlot {
  rect: Rect;
  clip?: Rect;
}

export interface FrameLayout {
  /** The framed output. */
  size: Size;
  /** The first slot shows the whole photo at the size that `computeLayout` received. */
  slots: readonly [PhotoSlot, ...PhotoSlot[]];
}

export interface FrameContext {
  layout: FrameLayout;
  typefaces: Typefaces;
  /** The project's creation time. */
  date: Date;
  randomSeed: number;
}

export interface FrameDesign {
  computeLayout(photoSize: Size): FrameLayout;
  /** Draws over the photo, and covers all of the output that no slot covers. */
  drawFrame(canvas: SkCanvas, context: FrameContext): void;
}
