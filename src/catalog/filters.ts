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

/** Saturation and contrast are factors. Black then maps to `blackPoint`, white to `whitePoint`. */
interface Filter {
  name: string;
  saturation: number;
  contrast: number;
  blackPoint: Rgb;
  whitePoint: Rgb;
  /** The default of the Grain slider. */
  grain: number;
}

export const FILTERS: Record<FilterId, Filter> = {
  noir: {
    name: 'Noir B&W',
    saturation: 0,
    contrast: 1.28,
    blackPoint: [0, 0, 0],
    whitePoint: [0.97, 0.97, 0.97],
    grain: 50,
  },
  sepia: {
    name: 'Sepia',
    saturation: 0,
    contrast: 1.16,
    blackPoint: [0.07, 0.035, 0.01],
    whitePoint: [1.09, 0.97, 0.81],
    grain: 35,
  },
  vintage: {
    name: 'Vintage',
    saturation: 0.68,
    contrast: 1,
    blackPoint: [0.13, 0.1, 0.11],
    whitePoint: [0.98, 0.92, 0.78],
    grain: 45,
  },
  'golden-hour': {
    name: 'Golden Hour',
    saturation: 1.1,
    contrast: 1.05,
    blackPoint: [0.06, 0.02, 0],
    whitePoint: [1.11, 0.94, 0.75],
    grain: 25,
  },
  arctic: {
    name: 'Arctic',
    saturation: 0.78,
    contrast: 1.05,
    blackPoint: [0, 0.03, 0.08],
    whitePoint: [0.91, 1.02, 1.12],
    grain: 15,
  },
  drama: {
    name: 'Drama',
    saturation: 0.74,
    contrast: 1.38,
    blackPoint: [0, 0.005, 0.02],
    whitePoint: [0.92, 0.9, 0.89],
    grain: 35,
  },
  vivid: {
    name: 'Vivid',
    saturation: 1.48,
    contrast: 1.12,
    blackPoint: [0, 0, 0],
    whitePoint: [1.02, 1.02, 1.02],
    grain: 10,
  },
  pastel: {
    name: 'Pastel',
    saturation: 0.9,
    contrast: 1,
    blackPoint: [0.23, 0.19, 0.25],
    whitePoint: [1.04, 0.99, 1.01],
    grain: 20,
  },
};
