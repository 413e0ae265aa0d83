import type {BlendMode, SkCanvas} from '@shopify/react-native-skia';
import type {EffectId} from '../../catalog/frames';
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
  /**
   * The first slot shows the whole photo at the size that `computeLayout` received.
   * Every slot shows an area of that size.
   */
  slots: readonly [PhotoSlot, ...PhotoSlot[]];
}

export interface FrameResources {
  typefaces: Typefaces;
  textures: Textures;
}

/** What every frame draws with. */
export interface FrameContext extends FrameResources {
  /** The whole photo. */
  photoRect: Rect;
  /** Formats the printed date with a Day.js pattern. Returns '' when the date is "None". */
  formatDate(pattern: string): string;
  /** Each frame has its own sequence, so adding one leaves the marks of the others in place. */
  getRandom: GetRandom;
}

/** The origin is the corner of the output. */
export interface BorderContext extends FrameContext {
  /** The whole output. */
  bounds: Rect;
  /** The visible part of every slot. */
  slotRects: Rect[];
  /** Empty for no caption. */
  caption: string;
}

export interface BorderDesign {
  computeLayout(photoSize: Size): FrameLayout;
  /** Draws over the background, the slots and the effects. */
  drawBorder(canvas: SkCanvas, context: BorderContext): void;
}

/** The origin is the corner of the photo. */
export interface EffectContext extends FrameContext {
  /** Every effect on the photo, so that their lettering does not overlap. */
  effectIds: EffectId[];
  shuffleCount: number;
}

/** Rows of the photo that are drawn again, moved right by `shift`. */
export interface ShiftedBand extends Pick<PhotoSlot, 'fringeColor'> {
  y: number;
  height: number;
  shift: number;
}

/** An effect is recorded once, and drawn on every copy of the photo. */
export interface EffectDesign {
  /** Amount scales each `shift`. */
  listBands?(photoSize: Size): ShiftedBand[];
  /** Draws what Amount leaves opaque, under the marks. */
  drawLettering?(canvas: SkCanvas, context: EffectContext): void;
  /** Amount is the opacity of what this draws. */
  drawMarks?(canvas: SkCanvas, context: EffectContext): void;
  /** The mode that `drawMarks` draws in, which their translucent layer needs too. */
  blendMode?: BlendMode;
  /** Added to the filter's grain. Amount scales it. */
  grain?: number;
}
