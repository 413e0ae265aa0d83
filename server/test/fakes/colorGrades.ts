import type {AiEdit, EditId} from '../../src/aiEdits/catalog.js';
import type {VariantId} from '../../src/aiEdits/variantPrompts.js';
import type {ColorGrade} from './applyColorGrade.js';

/** An aesthetic's grade approximates its prompt. A retouch's grade only makes a change visible. */
const EDIT_GRADES: Record<EditId, ColorGrade> = {
  'y2k-digicam-flash': {
    gain: [1.14, 1.15, 1.19],
    offset: [-20, -16, -6],
    saturation: 1.2,
    vignette: ['#fff', '#fff', '#dbe0e8', '#949dae', '#5a6376'],
    grainSigma: 7,
  },
  '35mm-golden-hour': {
    gain: [1, 0.93, 0.78],
    offset: [16, 15, 10],
    vignette: ['#fff', '#fff', '#fff', '#ddd'],
    lightLeak: ['#8a4c1c', '#301806', '#000', '#000', '#000', '#000'],
    grainSigma: 10,
  },
  'paparazzi-night-out': {
    gain: [1.26, 1.25, 1.27],
    offset: [-30, -29, -24],
    saturation: 0.92,
    vignette: ['#fff', '#fff', '#a9acb2', '#52565e', '#24272e'],
    grainSigma: 12,
  },
  'quiet-luxury': {gain: [0.86, 0.84, 0.8], offset: [32, 29, 25], saturation: 0.5, grainSigma: 4},
  'euphoria-neon': {
    gain: [1.3, 1.25, 1.6],
    offset: [-4, -6, 14],
    saturation: 0.6,
    tint: ['#58c8ff', '#60c0ff', '#e0a0ff', '#ff88f0', '#ff88e8'],
    lightLeak: ['#002890', '#001040', '#100020', '#380030', '#980078'],
    grainSigma: 8,
  },
  'indie-sleaze': {
    gain: [1.28, 1.25, 1.17],
    offset: [-12, -4, -4],
    saturation: 0.95,
    vignette: ['#fff', '#fff', '#eee', '#999'],
    lightLeak: ['#000', '#000', '#000', '#000', '#300c04', '#a02c18'],
    grainSigma: 18,
  },
  'dark-academia': {
    gain: [0.78, 0.66, 0.5],
    offset: [9, 11, 9],
    saturation: 0.7,
    vignette: ['#fff', '#fff', '#bbb', '#666'],
    grainSigma: 10,
  },
  'hyper-digital': {
    gain: [1.26, 1.36, 1.42],
    offset: [-6, -14, 10],
    saturation: 1.35,
    sharpenSigma: 2,
  },
  'summer-instant': {
    gain: [0.96, 0.89, 0.8],
    offset: [24, 36, 34],
    saturation: 1.3,
    blurSigma: 0.8,
    lightLeak: ['#985018', '#341a06', '#000', '#000', '#000', '#000'],
    grainSigma: 7,
  },
  'movie-still': {
    gain: [0.98, 0.88, 0.78],
    offset: [-5, 11, 18],
    saturation: 0.88,
    vignette: ['#fff', '#fff', '#e4e4e4', '#aaa'],
    grainSigma: 8,
  },
  enhance: {gain: [1.14, 1.14, 1.14], offset: [-10, -10, -10], saturation: 1.2, sharpenSigma: 1},
  sky: {gain: [0.88, 0.98, 1.12], offset: [6, 2, 0], saturation: 1.2},
  background: {
    gain: [1.04, 1.04, 1.04],
    offset: [0, 0, 0],
    vignette: ['#fff', '#fff', '#aaa', '#777'],
  },
  'clean-up': {gain: [1, 1, 1], offset: [14, 14, 14], saturation: 0.9, blurSigma: 0.8},
  hair: {gain: [0.96, 0.98, 1], offset: [24, 10, 2], sharpenSigma: 1.5},
  eyes: {gain: [1.1, 1.12, 1.14], offset: [-2, -2, 0], sharpenSigma: 2},
  skin: {gain: [1.04, 1.01, 0.98], offset: [12, 10, 10], blurSigma: 1.4},
  'face-shape': {gain: [1.16, 1.14, 1.12], offset: [-24, -24, -24]},
  'teeth-whitening': {gain: [1.08, 1.1, 1.18], offset: [0, 0, 0], saturation: 0.88},
  makeup: {gain: [1.08, 0.98, 1.04], offset: [4, -2, 4], saturation: 1.25},
  'blemish-removal': {gain: [0.97, 1, 1], offset: [12, 12, 12], blurSigma: 1.8},
  'perfect-smile': {gain: [1.1, 1.07, 0.98], offset: [8, 6, 4], saturation: 1.1},
  age: {gain: [0.96, 0.92, 0.84], offset: [18, 16, 16], saturation: 0.4, sharpenSigma: 2.5},
  outfit: {gain: [1.06, 1.02, 0.9], offset: [-12, -2, 28], saturation: 1.15},
};

/** A default variant has the grade of its edit. */
const VARIANT_GRADES: Partial<Record<VariantId, ColorGrade>> = {
  sunset: {gain: [1.12, 0.9, 0.78], offset: [22, 4, 8], saturation: 1.2},
  stormy: {gain: [0.76, 0.8, 0.86], offset: [-6, -4, 2], saturation: 0.45},
  starry: {gain: [0.5, 0.58, 0.86], offset: [0, 4, 26], saturation: 0.7, grainSigma: 14},
  studio: {gain: [1, 1, 1], offset: [26, 24, 22], saturation: 0.55},
  'city-night': {
    gain: [0.86, 0.8, 1.04],
    offset: [4, -8, 14],
    vignette: ['#fff', '#fff', '#7a6cae', '#2a2454'],
  },
  beach: {gain: [1.04, 1.06, 0.98], offset: [14, 22, 18], tint: ['#b8f0f4', '#fff', '#ffe8b8']},
  people: {gain: [1.02, 0.96, 0.9], offset: [26, 22, 18], blurSigma: 0.8},
  wires: {gain: [0.9, 0.98, 1.04], offset: [16, 22, 28], blurSigma: 0.8},
  'signs-and-litter': {gain: [0.92, 1.04, 0.9], offset: [12, 18, 12], blurSigma: 0.8},
  volume: {gain: [1.24, 1.18, 1.14], offset: [-18, -20, -20], sharpenSigma: 2.5},
  blonde: {gain: [0.9, 0.88, 0.8], offset: [52, 44, 14]},
  copper: {gain: [0.98, 0.86, 0.76], offset: [44, 10, -6], saturation: 1.15},
  'jet-black': {gain: [1.14, 1.14, 1.16], offset: [-48, -46, -38], saturation: 0.85},
  glam: {gain: [1.26, 1, 1.12], offset: [-14, -22, -8], saturation: 1.45},
  nineties: {gain: [0.92, 0.82, 0.76], offset: [20, 14, 12], saturation: 0.75},
  evening: {gain: [0.88, 0.76, 0.9], offset: [6, -12, 6], saturation: 1.1},
  denim: {gain: [0.82, 0.92, 1], offset: [0, 14, 44], saturation: 0.8},
  leather: {gain: [1.14, 1.08, 1.02], offset: [-44, -44, -44], saturation: 0.55},
};

export function getColorGrade({id, variantId}: AiEdit): ColorGrade {
  return (variantId && VARIANT_GRADES[variantId]) ?? EDIT_GRADES[id];
}
