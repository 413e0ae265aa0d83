import {AESTHETIC_INSTRUCTION, AESTHETIC_PROMPTS} from './aestheticPrompts.js';
import {RETOUCH_INSTRUCTION, RETOUCH_PROMPTS} from './retouchPrompts.js';
import {VARIANT_PROMPTS, type VariantId} from './variantPrompts.js';

const PROMPTS = {...AESTHETIC_PROMPTS, ...RETOUCH_PROMPTS};

export type EditId = keyof typeof PROMPTS;

export const EDIT_KINDS = ['aesthetic', 'retouch'] as const;

type EditKind = (typeof EDIT_KINDS)[number];

export interface AiEdit {
  id: EditId;
  /** Null for an edit without variants. */
  variantId: VariantId | null;
  kind: EditKind;
  cost: number;
  prompt: string;
}

const KIND_SETTINGS: Record<EditKind, {cost: number; instruction: string}> = {
  aesthetic: {cost: 2, instruction: AESTHETIC_INSTRUCTION},
  retouch: {cost: 1, instruction: RETOUCH_INSTRUCTION},
};

export const MIN_EDIT_COST = Math.min(...EDIT_KINDS.map(kind => KIND_SETTINGS[kind].cost));

const COMMON_CONSTRAINTS = [
  "Keep every person's identity and natural skin tone, and keep the pose, framing and composition.",
  'Keep the subject fully clothed, never reveal more of a body, and never make an adult look like a child.',
  'Return one photorealistic image that fills the canvas, with no added border, bars, text or watermark.',
];

/** In the order of the app's dock: aesthetics, scene retouches, portrait retouches. */
export const EDIT_IDS = Object.keys(PROMPTS) as EditId[];

function getVariantPrompts(id: EditId): Partial<Record<VariantId, string>> {
  const promptsByEditId: Partial<Record<EditId, Record<string, string>>> = VARIANT_PROMPTS;
  return promptsByEditId[id] ?? {};
}

/** The default variant comes first. Empty for an edit without variants. */
export function listVariantIds(id: EditId): VariantId[] {
  return Object.keys(getVariantPrompts(id)) as VariantId[];
}

/** `requestedVariantId` must be one of `listVariantIds(id)`, and defaults to the first. */
export function getAiEdit(id: EditId, requestedVariantId?: VariantId | null): AiEdit {
  const kind = id in AESTHETIC_PROMPTS ? 'aesthetic' : 'retouch';
  const {cost, instruction} = KIND_SETTINGS[kind];
  const variantId = requestedVariantId ?? listVariantIds(id)[0] ?? null;
  const variantPrompt = variantId && getVariantPrompts(id)[variantId];
  const sentences = [instruction, variantPrompt, ...PROMPTS[id], ...COMMON_CONSTRAINTS];
  return {id, variantId, kind, cost, prompt: sentences.filter(Boolean).join(' ')};
}

/** One entry per prompt: each variant of an edit that has variants, and each other edit once. */
export function listEditVariants(): AiEdit[] {
  return EDIT_IDS.flatMap(id => {
    const variants = listVariantIds(id).map(variantId => getAiEdit(id, variantId));
    return variants.length > 0 ? variants : [getAiEdit(id)];
  });
}
