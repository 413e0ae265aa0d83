import {type ColorGrade, FILTERS, type Rgb} from '../../catalog/filters';
import type {AdjustParams, FilterParams} from '../../project/colorParams';

const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [1, 1, 1];
const NEUTRAL_GRADE: ColorGrade = {
  channelMix: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  saturation: 1,
  midtoneGain: WHITE,
  contrast: 1,
  blackPoint: BLACK,
  whitePoint: WHITE,
};

// The factor of each slider at +100. At -100 it is the reciprocal.
const EXPOSURE_GAIN = 2.5;
const WARMTH_GAIN: Rgb = [1.32, 1, 0.74];
const CONTRAST_FACTOR = 1.5;
/** The factor of the white point at Exposure -100. */
const MIN_WHITE_LEVEL = 0.85;

export function interpolateRgb(from: Rgb, to: Rgb, amount: number): Rgb {
  'worklet';
  return [
    from[0] + (to[0] - from[0]) * amount,
    from[1] + (to[1] - from[1]) * amount,
    from[2] + (to[2] - from[2]) * amount,
  ];
}

function computeFilterGrade({filterId, strength}: FilterParams): ColorGrade {
  'worklet';
  const from = NEUTRAL_GRADE;
  const to = filterId === 'none' ? NEUTRAL_GRADE : FILTERS[filterId];
  const amount = strength / 100;
  return {
    channelMix: [
      interpolateRgb(from.channelMix[0], to.channelMix[0], amount),
      interpolateRgb(from.channelMix[1], to.channelMix[1], amount),
      interpolateRgb(from.channelMix[2], to.channelMix[2], amount),
    ],
    saturation: 1 + (to.saturation - 1) * amount,
    midtoneGain: interpolateRgb(from.midtoneGain, to.midtoneGain, amount),
    contrast: 1 + (to.contrast - 1) * amount,
    blackPoint: interpolateRgb(from.blackPoint, to.blackPoint, amount),
    whitePoint: interpolateRgb(from.whitePoint, to.whitePoint, amount),
  };
}

function applyAdjust(grade: ColorGrade, adjust: AdjustParams): ColorGrade {
  'worklet';
  const exposure = adjust.exposure / 100;
  const computeGain = (channel: 0 | 1 | 2): number =>
    grade.midtoneGain[channel] *
    EXPOSURE_GAIN ** exposure *
    WARMTH_GAIN[channel] ** (adjust.warmth / 100);
  return {
    ...grade,
    saturation: grade.saturation * (1 + adjust.saturation / 100),
    midtoneGain: [computeGain(0), computeGain(1), computeGain(2)],
    contrast: grade.contrast * CONTRAST_FACTOR ** (adjust.contrast / 100),
    whitePoint: interpolateRgb(BLACK, grade.whitePoint, MIN_WHITE_LEVEL ** Math.max(-exposure, 0)),
  };
}

/** Composes the filter and the four sliders. Returns null when they change no pixel. */
export function computeColorGrade(filter: FilterParams, adjust: AdjustParams): ColorGrade | null {
  'worklet';
  const hasFilter = filter.filterId !== 'none' && filter.strength > 0;
  const hasAdjust = Object.values(adjust).some(value => value !== 0);
  return hasFilter || hasAdjust ? applyAdjust(computeFilterGrade(filter), adjust) : null;
}
