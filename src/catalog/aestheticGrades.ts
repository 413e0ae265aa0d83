import type {AestheticId} from './aiEditIds';
import type {Rgb} from './filters';

/** The shader applies these in linear light. A radius is 0 at the centre and 1 at a corner. */
interface Lighting {
  exposureEv: number;
  channelGain: Rgb;
  vignetteEv: number;
  /** Neutral glow of the highlights. */
  bloom: number;
  /** Red glow of the highlights. */
  halation: number;
  flash?: [ambientGain: number, peakGain: number, radius: number];
  leftGain?: Rgb;
  rightGain?: Rgb;
  /** Light that is added along the left edge. */
  leftLight?: Rgb;
  rightLight?: Rgb;
  /** Horizontal offset of red and blue, as a fraction of the long edge. */
  channelShift?: number;
}

/** Baked into the aesthetic's LUT. Run `npm run generate:luts` after a change. */
export interface Toning {
  contrast: number;
  saturation: number;
  shadowTint: Rgb;
  highlightTint: Rgb;
  blackLevel: number;
  whiteLevel: number;
}

interface AestheticGrade extends Lighting, Toning {
  /** Standard deviation of the noise in the midtones, where white is 1. */
  grain: number;
}

/** The on-device approximation of each aesthetic, for the viewfinder and the tiles. */
export const AESTHETIC_GRADES: Record<AestheticId, AestheticGrade> = {
  'y2k-digicam-flash': {
    exposureEv: -0.45,
    channelGain: [0.97, 1, 1.12],
    vignetteEv: 0.6,
    bloom: 0.05,
    halation: 0,
    flash: [0.12, 1.15, 0.5],
    contrast: 1.25,
    saturation: 1.2,
    shadowTint: [-0.01, 0.01, 0.04],
    highlightTint: [0.01, -0.01, 0.02],
    blackLevel: 0.01,
    whiteLevel: 1,
    grain: 0.018,
  },
  '35mm-golden-hour': {
    exposureEv: -0.05,
    channelGain: [1.2, 1, 0.68],
    vignetteEv: 0.4,
    bloom: 0.1,
    halation: 0.25,
    leftLight: [0.1, 0.025, 0.004],
    contrast: 1.1,
    saturation: 1.02,
    shadowTint: [0, 0.015, 0.012],
    highlightTint: [0.025, -0.005, -0.07],
    blackLevel: 0.05,
    whiteLevel: 0.98,
    grain: 0.026,
  },
  'paparazzi-night-out': {
    exposureEv: -0.6,
    channelGain: [1, 0.98, 1.06],
    vignetteEv: 1.6,
    bloom: 0.06,
    halation: 0.08,
    flash: [0.03, 1.45, 0.42],
    contrast: 1.5,
    saturation: 0.9,
    shadowTint: [-0.01, 0, 0.03],
    highlightTint: [0, 0, 0.01],
    blackLevel: 0,
    whiteLevel: 1,
    grain: 0.032,
  },
  'quiet-luxury': {
    exposureEv: 0.3,
    channelGain: [1.05, 1, 0.88],
    vignetteEv: 0.15,
    bloom: 0.05,
    halation: 0.02,
    contrast: 0.95,
    saturation: 0.55,
    shadowTint: [0.015, 0.008, 0],
    highlightTint: [0.015, 0.008, -0.015],
    blackLevel: 0.06,
    whiteLevel: 0.96,
    grain: 0.012,
  },
  'euphoria-neon': {
    exposureEv: 0.1,
    channelGain: [1, 1, 1],
    vignetteEv: 0.5,
    bloom: 0.16,
    halation: 0.1,
    leftGain: [0.12, 0.5, 3.4],
    rightGain: [2, 0.2, 1.9],
    leftLight: [0, 0.015, 0.12],
    rightLight: [0.14, 0, 0.09],
    contrast: 1.15,
    saturation: 1.1,
    shadowTint: [0.02, 0, 0.07],
    highlightTint: [0, 0.02, 0.02],
    blackLevel: 0.02,
    whiteLevel: 1,
    grain: 0.022,
  },
  'indie-sleaze': {
    exposureEv: 0.35,
    channelGain: [1.06, 1, 0.86],
    vignetteEv: 1,
    bloom: 0.04,
    halation: 0.15,
    flash: [0.35, 1.1, 0.6],
    rightLight: [0.3, 0.03, 0.01],
    contrast: 1.35,
    saturation: 0.95,
    shadowTint: [-0.02, 0.03, 0.015],
    highlightTint: [0.02, 0.01, -0.03],
    blackLevel: 0.04,
    whiteLevel: 0.98,
    grain: 0.048,
  },
  'dark-academia': {
    exposureEv: -1.25,
    channelGain: [1.3, 0.92, 0.55],
    vignetteEv: 1.5,
    bloom: 0.04,
    halation: 0.06,
    contrast: 1.05,
    saturation: 0.8,
    shadowTint: [0, 0.02, 0.005],
    highlightTint: [0.04, 0.01, -0.06],
    blackLevel: 0.04,
    whiteLevel: 0.88,
    grain: 0.026,
  },
  'hyper-digital': {
    exposureEv: 0.5,
    channelGain: [0.92, 1.02, 1.2],
    vignetteEv: 0,
    bloom: 0.14,
    halation: 0,
    channelShift: 0.004,
    contrast: 1.3,
    saturation: 1.35,
    shadowTint: [0.03, -0.01, 0.07],
    highlightTint: [-0.02, 0.02, 0.02],
    blackLevel: 0,
    whiteLevel: 1,
    grain: 0,
  },
  'summer-instant': {
    exposureEv: 0.4,
    channelGain: [1.06, 1.02, 0.9],
    vignetteEv: 0.5,
    bloom: 0.1,
    halation: 0.08,
    leftLight: [0.16, 0.05, 0.01],
    contrast: 1.02,
    saturation: 1.35,
    shadowTint: [-0.03, 0.04, 0.04],
    highlightTint: [0.03, 0.005, -0.03],
    blackLevel: 0.08,
    whiteLevel: 0.95,
    grain: 0.018,
  },
  'movie-still': {
    exposureEv: -0.35,
    channelGain: [1, 1, 0.94],
    vignetteEv: 0.8,
    bloom: 0.07,
    halation: 0.2,
    contrast: 1.12,
    saturation: 0.85,
    shadowTint: [-0.04, 0.02, 0.045],
    highlightTint: [0.03, 0.012, -0.03],
    blackLevel: 0.03,
    whiteLevel: 0.94,
    grain: 0.022,
  },
};
