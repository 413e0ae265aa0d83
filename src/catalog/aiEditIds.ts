export const AESTHETIC_IDS = [
  'y2k-digicam-flash',
  '35mm-golden-hour',
  'paparazzi-night-out',
  'quiet-luxury',
  'euphoria-neon',
  'indie-sleaze',
  'dark-academia',
  'hyper-digital',
  'summer-instant',
  'movie-still',
] as const;

export const RETOUCH_IDS = [
  'enhance',
  'sky',
  'background',
  'clean-up',
  'hair',
  'eyes',
  'skin',
  'face-shape',
  'teeth-whitening',
  'makeup',
  'blemish-removal',
  'perfect-smile',
  'age',
  'outfit',
] as const;

export type AestheticId = (typeof AESTHETIC_IDS)[number];
export type RetouchId = (typeof RETOUCH_IDS)[number];
export type AiEditId = AestheticId | RetouchId;

export const AI_EDIT_IDS = [...AESTHETIC_IDS, ...RETOUCH_IDS] as const;

export function isAestheticId(editId: AiEditId): editId is AestheticId {
  return AESTHETIC_IDS.some(aestheticId => aestheticId === editId);
}
