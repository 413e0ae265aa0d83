import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod/v3';
import {
  BORDER_IDS,
  EFFECT_IDS,
  type EffectId,
  FRAME_OPTIONS,
  type FrameId,
  type FrameOption,
} from '../catalog/frames';

export const MAX_EFFECT_AMOUNT = 100;
/** In graphemes, which are the characters that a user sees. */
export const MAX_CAPTION_LENGTH = 40;

const borderChoiceSchema = z.enum([...BORDER_IDS, 'none']);
export type BorderChoice = z.infer<typeof borderChoiceSchema>;

const effectSchema = z.object({
  effectId: z.enum(EFFECT_IDS),
  amount: z.number().min(0).max(MAX_EFFECT_AMOUNT),
});
export type EffectParams = z.infer<typeof effectSchema>;

/** `taken` and `1998` are relative to the project's `capturedAt`. */
const frameDateSchema = z.discriminatedUnion('mode', [
  z.object({mode: z.enum(['taken', '1998', 'none'])}),
  z.object({mode: z.enum(['today', 'picked']), day: z.string().date()}),
]);
export type FrameDate = z.infer<typeof frameDateSchema>;

/** The border, the effects and their options. */
export const frameSchema = z.object({
  borderId: borderChoiceSchema,
  /** In the order of `EFFECT_IDS`. */
  effects: z.array(effectSchema),
  date: frameDateSchema,
  /** Added to the project's `randomSeed`. */
  shuffleCount: z.number().int(),
  /** Empty for no caption. */
  caption: z.string(),
});
export type FrameParams = z.infer<typeof frameSchema>;

export const NO_FRAME: FrameParams = {
  borderId: 'none',
  effects: [],
  date: {mode: 'taken'},
  shuffleCount: 0,
  caption: '',
};

/** Returns the border and the effects among `frameIds`, with the default options. */
export function createFrame(...frameIds: (FrameId | 'none')[]): FrameParams {
  const effectIds = EFFECT_IDS.filter(effectId => frameIds.includes(effectId));
  return {
    ...NO_FRAME,
    borderId: BORDER_IDS.find(borderId => frameIds.includes(borderId)) ?? 'none',
    effects: effectIds.map(effectId => ({effectId, amount: MAX_EFFECT_AMOUNT})),
  };
}

/** Returns the border, if there is one, and then the effects. */
export function listFrameIds({borderId, effects}: FrameParams): FrameId[] {
  const effectIds = effects.map(effect => effect.effectId);
  return borderId === 'none' ? effectIds : [borderId, ...effectIds];
}

/** Returns undefined for an effect that is off. */
export function getEffectAmount(effects: EffectParams[], effectId: EffectId): number | undefined {
  'worklet';
  return effects.find(effect => effect.effectId === effectId)?.amount;
}

export function toggleEffect(effects: EffectParams[], toggledId: EffectId): EffectParams[] {
  const amount = getEffectAmount(effects, toggledId);
  if (amount !== undefined) {
    return effects.filter(effect => effect.effectId !== toggledId);
  }
  return [...effects, {effectId: toggledId, amount: MAX_EFFECT_AMOUNT}].sort(
    (first, second) => EFFECT_IDS.indexOf(first.effectId) - EFFECT_IDS.indexOf(second.effectId),
  );
}

export function setEffectAmount(
  effects: EffectParams[],
  effectId: EffectId,
  amount: number,
): EffectParams[] {
  'worklet';
  return effects.map(effect => (effect.effectId === effectId ? {effectId, amount} : effect));
}

/** True when `option` applies to the border or to one of the effects. */
export function hasFrameOption(frame: FrameParams, option: FrameOption): boolean {
  return listFrameIds(frame).some(frameId => FRAME_OPTIONS[frameId].includes(option));
}

/** Returns one line, with accents composed so that the handwriting typeface has their glyphs. */
export function normalizeCaption(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/**
 * Returns `text`, a change of `previousText`, within `MAX_CAPTION_LENGTH`. An insertion that
 * exceeds the limit loses its own end, and the text after it stays.
 */
export function limitCaption(previousText: string, text: string): string {
  const previousGraphemes = collectGraphemes(previousText).reverse();
  const graphemes = collectGraphemes(text);
  if (graphemes.length <= MAX_CAPTION_LENGTH) {
    return text;
  }
  const suffixLength = [...graphemes]
    .reverse()
    .findIndex((grapheme, index) => grapheme !== previousGraphemes[index]);
  graphemes.splice(MAX_CAPTION_LENGTH - suffixLength, graphemes.length - MAX_CAPTION_LENGTH);
  return graphemes.join('');
}
