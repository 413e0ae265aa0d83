import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect, Size} from '../../project/geometry';
import type {GetRandom} from '../drawing/random';
import type {Typefaces} from '../typefaces';
import type {Textures} from './textures';

/** Frames are laid out and drawn in frame units. The photo's short edge is this many units. */
export const PHOTO_SHORT_EDGE_UNITS = 1000;

/** One copy of the photo. The whole photo is drawn into `rect`, and `clip` limits what shows. */
export interface PhotoSlot {
  rect: Rect;
  clip?: Rect;
  /** Draws a colour fringe: only this CSS colour's channels, where they lighten earlier slots. */
  fringeColor?: string;
}

export interface FrameLayout {
  /** The framed output. */
  size: Size;
  /** An opaque CSS colour under the slots. A layout whose first slot fills the output has none. */
  backgroundColor?: string;
  /** The first slot shows the whole photo at the size that `computeLayout` received. */
  slots: readonly [PhotoSlot, ...PhotoSlot[]];
}

export interface FrameResources {
  typefaces: Typefaces;
  textures: Textures;
}

export interface FrameContext extends FrameResources {
  /** The whole output. */
  bounds: Rect;
  /** The first slot. */
  photoRect: Rect;
  /** The visible part of every slot. */
  slotRects: Rect[];
  createdAt: Date;
  /** Seeded with the project's `randomSeed`. */
  getRandom: GetRandom;
}

export interface FrameDesign {
  computeLayout(photoSize: Size): FrameLayout;
  /** Draws over the background and the slots. */
  drawFrame(canvas: SkCanvas, context: FrameContext): void;
}
