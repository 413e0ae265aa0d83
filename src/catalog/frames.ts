/** A border extends the output around the photo. */
export const BORDER_IDS = [
  'instant-film',
  'film-strip',
  'booth-strip',
  'instant-black',
  'medium-format',
  'slide-mount',
  'contact-sheet',
  'super-8',
  'cinema-bars',
  'gallery-mat',
  'deckle-edge',
  'postage-stamp',
  'taped-print',
] as const;

/** Effects are drawn on the photo in this order, under the border. */
export const EFFECT_IDS = [
  'date-stamp',
  'light-leak',
  'dust-and-scratches',
  'film-burn',
  'vhs',
  'camcorder',
] as const;

export const FRAME_IDS = [...BORDER_IDS, ...EFFECT_IDS] as const;

type BorderId = (typeof BORDER_IDS)[number];
export type EffectId = (typeof EFFECT_IDS)[number];
export type FrameId = BorderId | EffectId;

export const FRAME_NAMES: Record<FrameId, string> = {
  'instant-film': 'Instant Film',
  'film-strip': 'Film Strip',
  'booth-strip': 'Booth Strip',
  vhs: 'VHS',
  'instant-black': 'Instant Black',
  'medium-format': 'Medium Format',
  'slide-mount': 'Slide Mount',
  'contact-sheet': 'Contact Sheet',
  'super-8': 'Super 8',
  camcorder: 'Camcorder',
  'date-stamp': 'Date Stamp',
  'light-leak': 'Light Leak',
  'dust-and-scratches': 'Dust & Scratches',
  'film-burn': 'Film Burn',
  'cinema-bars': 'Cinema Bars',
  'gallery-mat': 'Gallery Mat',
  'deckle-edge': 'Deckle Edge',
  'postage-stamp': 'Postage Stamp',
  'taped-print': 'Taped Print',
};

export type FrameOption = 'date' | 'caption' | 'amount' | 'shuffle';

export const FRAME_OPTIONS: Record<FrameId, FrameOption[]> = {
  'instant-film': ['date', 'caption'],
  'film-strip': ['shuffle'],
  'booth-strip': ['date', 'caption'],
  'instant-black': ['date', 'caption'],
  'medium-format': ['shuffle'],
  'slide-mount': ['date', 'caption', 'shuffle'],
  'contact-sheet': ['shuffle'],
  'super-8': ['shuffle'],
  'cinema-bars': ['date', 'shuffle'],
  'gallery-mat': ['date', 'caption', 'shuffle'],
  'deckle-edge': ['date', 'caption', 'shuffle'],
  'postage-stamp': ['date', 'shuffle'],
  'taped-print': ['date', 'caption', 'shuffle'],
  'date-stamp': ['date'],
  'light-leak': ['amount', 'shuffle'],
  'dust-and-scratches': ['amount', 'shuffle'],
  'film-burn': ['amount', 'shuffle'],
  vhs: ['date', 'amount', 'shuffle'],
  camcorder: ['date', 'shuffle'],
};
