export const ADJUST_NAMES = {
  exposure: 'Exposure',
  warmth: 'Warmth',
  contrast: 'Contrast',
  saturation: 'Saturation',
};
