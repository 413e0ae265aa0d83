export const FILTER_IDS = [
  'noir',
  'sepia',
  'vintage',
  'golden-hour',
  'arctic',
  'drama',
  'vivid',
  'pastel',
] as const;

export type FilterId = (typeof FILTER_IDS)[number];

export type Rgb = readonly [red: number, green: number, blue: number];

/** The parameters of the colour pipeline, in the order of its steps, for sRGB values from 0 to 1. */
export interface ColorGrade {
  /** The weights of the input's channels in the output's red, green and blue. Each row sums to 1. */
  channelMix: readonly [red: Rgb, green: Rgb, blue: Rgb];
  saturation: number;
  /** Each channel's slope at black. Black and white stay fixed. */
  midtoneGain: Rgb;
  /** The slope at middle grey. Black and white stay fixed. */
  contrast: number;
  blackPoint: Rgb;
  whitePoint: Rgb;
}

interface Filter extends ColorGrade {
  name: string;
  /** The default of the Grain slider. */
  grain: number;
}

export const FILTERS: Record<FilterId, Filter> = {
  noir: {
    name: 'Noir B&W',
    channelMix: [
      [0.34, 0.56, 0.1],
      [0.34, 0.56, 0.1],
      [0.34, 0.56, 0.1],
    ],
    saturation: 1,
    midtoneGain: [0.96, 0.96, 0.96],
    contrast: 1.32,
    blackPoint: [0.035, 0.035, 0.035],
    whitePoint: [0.97, 0.97, 0.97],
    grain: 50,
  },
  sepia: {
    name: 'Sepia',
    channelMix: [
      [0.35, 0.55, 0.1],
      [0.35, 0.55, 0.1],
      [0.35, 0.55, 0.1],
    ],
    saturation: 1,
    midtoneGain: [1.21, 0.94, 0.76],
    contrast: 1.17,
    blackPoint: [0.08, 0.055, 0.045],
    whitePoint: [0.98, 0.955, 0.9],
    grain: 35,
  },
  vintage: {
    name: 'Vintage',
    channelMix: [
      [0.9, 0.14, -0.04],
      [0.05, 0.87, 0.08],
      [0.0, 0.24, 0.76],
    ],
    saturation: 0.98,
    midtoneGain: [1.13, 1.01, 0.92],
    contrast: 1.17,
    blackPoint: [0.075, 0.1, 0.105],
    whitePoint: [0.98, 0.95, 0.9],
    grain: 45,
  },
  'golden-hour': {
    name: 'Golden Hour',
    channelMix: [
      [0.9, 0.14, -0.04],
      [0.03, 0.97, 0.0],
      [0.02, 0.1, 0.88],
    ],
    saturation: 0.94,
    midtoneGain: [1.32, 1.06, 0.85],
    contrast: 1.12,
    blackPoint: [0.06, 0.04, 0.04],
    whitePoint: [1, 0.965, 0.92],
    grain: 25,
  },
  arctic: {
    name: 'Arctic',
    channelMix: [
      [1.06, -0.1, 0.04],
      [0.0, 0.93, 0.07],
      [-0.03, 0.15, 0.88],
    ],
    saturation: 0.88,
    midtoneGain: [0.98, 1.12, 1.27],
    contrast: 1.08,
    blackPoint: [0.02, 0.05, 0.09],
    whitePoint: [0.965, 0.99, 1.0],
    grain: 15,
  },
  drama: {
    name: 'Drama',
    channelMix: [
      [1.05, -0.05, 0.0],
      [0.02, 0.88, 0.1],
      [0.0, 0.2, 0.8],
    ],
    saturation: 0.72,
    midtoneGain: [0.88, 0.88, 0.88],
    contrast: 1.42,
    blackPoint: [0.025, 0.045, 0.055],
    whitePoint: [0.97, 0.96, 0.94],
    grain: 35,
  },
  vivid: {
    name: 'Vivid',
    channelMix: [
      [1.12, -0.22, 0.1],
      [-0.07, 1.17, -0.1],
      [0.08, -0.26, 1.18],
    ],
    saturation: 1.08,
    midtoneGain: [1.02, 1.06, 1.09],
    contrast: 1.15,
    blackPoint: [0.01, 0.01, 0.02],
    whitePoint: [1, 1, 1],
    grain: 10,
  },
  pastel: {
    name: 'Pastel',
    channelMix: [
      [1.06, -0.1, 0.04],
      [0.0, 0.94, 0.06],
      [-0.04, 0.2, 0.84],
    ],
    saturation: 1,
    midtoneGain: [1.52, 1.46, 1.45],
    contrast: 1,
    blackPoint: [0.075, 0.1, 0.105],
    whitePoint: [0.995, 0.98, 0.97],
    grain: 20,
  },
};
