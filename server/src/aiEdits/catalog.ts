import {AESTHETIC_INSTRUCTION, AESTHETIC_PROMPTS} from './aestheticPrompts.js';
import {RETOUCH_INSTRUCTION, RETOUCH_PROMPTS} from './retouchPrompts.js';

const PROMPTS = {...AESTHETIC_PROMPTS, ...RETOUCH_PROMPTS};

export type EditId = keyof typeof PROMPTS;

export const EDIT_KINDS = ['aesthetic', 'retouch'] as const;

type EditKind = (typeof EDIT_KINDS)[number];

export interface AiEdit {
  id: EditId;
  kind: EditKind;
  cost: number;
  prompt: string;
}

const KIND_SETTINGS: Record<EditKind, {cost: number; instruction: string}> = {
  aesthetic: {cost: 2, instruction: AESTHETIC_INSTRUCTION},
  retouch: {cost: 1, instruction: RETOUCH_INSTRUCTION},
};

const COMMON_CONSTRAINTS = [
  "Keep every person's identity and natural skin tone, and keep the pose, framing and composition.",
  'Keep the subject fully clothed, never reveal more of a body, and never make an adult look like a child.',
  'Return one photorealistic image that fills the canvas, with no added border, bars, text or watermark.',
];

/** In the order of the app's dock: aesthetics, scene retouches, portrait retouches. */
export const EDIT_IDS = Object.keys(PROMPTS) as EditId[];

export function getAiEdit(id: EditId): AiEdit {
  const kind = id in AESTHETIC_PROMPTS ? 'aesthetic' : 'retouch';
  const {cost, instruction} = KIND_SETTINGS[kind];
  return {id, kind, cost, prompt: [instruction, ...PROMPTS[id], ...COMMON_CONSTRAINTS].join(' ')};
}
