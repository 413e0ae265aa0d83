import {BlendMode, type SkPicture} from '@shopify/react-native-skia';
import type {EffectId} from '../../catalog/frames';
import type {BorderChoice, FrameParams} from '../../project/frameParams';
import {type Rect, scaleSize, type Size} from '../../project/geometry';
import {getPrintedDate} from '../../project/printedDate';
import {createRandom} from '../drawing/random';
import {recordPicture} from '../recordPicture';
import {
  type EffectContext,
  type FrameContext,
  type FrameLayout,
  type FrameResources,
  PHOTO_SHORT_EDGE_UNITS,
  type ShiftedBand,
} from './FrameDesign';
import {BORDER_DESIGNS, EFFECT_DESIGNS} from './frameDesigns';

interface FrameRequest {
  frame: FrameParams;
  /** The cropped photo, in pixels. */
  photoSize: Size;
  capturedAt: string;
  randomSeed: number;
}

export interface RecordedEffect {
  effectId: EffectId;
  bands: ShiftedBand[];
  lettering: SkPicture;
  marks: SkPicture;
  blendMode: BlendMode;
  grain: number;
}

/** The caller passes it to `disposeFrame`. */
export interface RecordedFrame {
  layout: FrameLayout;
  border: SkPicture;
  effects: RecordedEffect[];
}

/** Limits the number of marks on a photo beyond 20:1, whose short edge then has fewer units. */
const MAX_PHOTO_LONG_EDGE_UNITS = 20 * PHOTO_SHORT_EDGE_UNITS;

function computePixelsPerUnit({width, height}: Size): number {
  return Math.max(
    Math.min(width, height) / PHOTO_SHORT_EDGE_UNITS,
    Math.max(width, height) / MAX_PHOTO_LONG_EDGE_UNITS,
  );
}

export function computeFrameLayout(borderId: BorderChoice, photoSize: Size): FrameLayout {
  const pixelsPerUnit = computePixelsPerUnit(photoSize);
  return BORDER_DESIGNS[borderId].computeLayout({
    width: photoSize.width / pixelsPerUnit,
    height: photoSize.height / pixelsPerUnit,
  });
}

/** Returns the pixel size of a photo of `photoSize` pixels plus the border. */
export function computeFramedSize(borderId: BorderChoice, photoSize: Size): Size {
  return scaleSize(computeFrameLayout(borderId, photoSize).size, computePixelsPerUnit(photoSize));
}

function recordEffect(effectId: EffectId, context: EffectContext): RecordedEffect {
  const design = EFFECT_DESIGNS[effectId];
  const {photoRect} = context;
  return {
    effectId,
    bands: design.listBands?.(photoRect) ?? [],
    lettering: recordPicture(photoRect, canvas => design.drawLettering?.(canvas, context)),
    marks: recordPicture(photoRect, canvas => design.drawMarks?.(canvas, context)),
    blendMode: design.blendMode ?? BlendMode.SrcOver,
    grain: design.grain ?? 0,
  };
}

export function recordFrame(
  {frame, photoSize, capturedAt, randomSeed}: FrameRequest,
  {typefaces, textures}: FrameResources,
): RecordedFrame {
  const {borderId, caption, shuffleCount} = frame;
  const layout = computeFrameLayout(borderId, photoSize);
  const printedDate = getPrintedDate(frame.date, capturedAt);
  const createContext = (photoRect: Rect): FrameContext => ({
    typefaces,
    textures,
    photoRect,
    formatDate: pattern => printedDate?.format(pattern) ?? '',
    getRandom: createRandom(randomSeed + shuffleCount),
  });

  const {rect} = layout.slots[0];
  const border = recordPicture(layout.size, canvas =>
    BORDER_DESIGNS[borderId].drawBorder(canvas, {
      ...createContext(rect),
      bounds: {x: 0, y: 0, ...layout.size},
      slotRects: layout.slots.map(slot => slot.clip ?? slot.rect),
      caption,
    }),
  );
  const effectIds = frame.effects.map(effect => effect.effectId);
  const effects = effectIds.map(effectId =>
    recordEffect(effectId, {...createContext({...rect, x: 0, y: 0}), effectIds, shuffleCount}),
  );
  return {layout, border, effects};
}

export function disposeFrame({border, effects}: RecordedFrame): void {
  const pictures = [border, ...effects.flatMap(({lettering, marks}) => [lettering, marks])];
  pictures.forEach(picture => picture.dispose());
}
