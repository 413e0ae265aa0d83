export const STICKER_IDS = [
  'heart',
  'sparkles',
  'daisy',
  'smiley',
  'chrome-star',
  'butterfly',
  'cherries',
  'lightning',
] as const;

export type StickerId = (typeof STICKER_IDS)[number];

export const STICKER_NAMES: Record<StickerId, string> = {
  heart: 'Heart',
  sparkles: 'Sparkles',
  daisy: 'Daisy',
  smiley: 'Smiley',
  'chrome-star': 'Chrome Star',
  butterfly: 'Butterfly',
  cherries: 'Cherries',
  lightning: 'Lightning',
};
