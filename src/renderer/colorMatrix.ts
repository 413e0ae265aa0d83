import {FILTERS, type Rgb} from '../catalog/filters';
import type {AdjustParams, FilterParams} from '../project/colorParams';

/** The weights of the input's red, green and blue in one output channel, and its offset. */
type ChannelRow = readonly [red: number, green: number, blue: number, offset: number];
type RgbMatrix = readonly [red: ChannelRow, green: ChannelRow, blue: ChannelRow];

const IDENTITY: RgbMatrix = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];
/** Rec. 709. */
const LUMINANCE_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];

// The effect of each slider at +100.
const MAX_EXPOSURE_STOPS = 0.85;
const MAX_WARMTH_GAIN: Rgb = [0.17, 0.02, -0.22];
const MAX_CONTRAST_FACTOR = 1.7;

function mixRows(
  first: ChannelRow,
  firstWeight: number,
  second: ChannelRow,
  secondWeight: number,
): ChannelRow {
  'worklet';
  return [
    first[0] * firstWeight + second[0] * secondWeight,
    first[1] * firstWeight + second[1] * secondWeight,
    first[2] * firstWeight + second[2] * secondWeight,
    first[3] * firstWeight + second[3] * secondWeight,
  ];
}

function interpolateMatrices(from: RgbMatrix, to: RgbMatrix, amount: number): RgbMatrix {
  'worklet';
  return [
    mixRows(from[0], 1 - amount, to[0], amount),
    mixRows(from[1], 1 - amount, to[1], amount),
    mixRows(from[2], 1 - amount, to[2], amount),
  ];
}

/** Maps each channel's 0 to `blackPoint` and its 1 to `whitePoint`. */
function applyLevels(matrix: RgbMatrix, blackPoint: Rgb, whitePoint: Rgb): RgbMatrix {
  'worklet';
  const offsetRow: ChannelRow = [0, 0, 0, 1];
  return [
    mixRows(matrix[0], whitePoint[0] - blackPoint[0], offsetRow, blackPoint[0]),
    mixRows(matrix[1], whitePoint[1] - blackPoint[1], offsetRow, blackPoint[1]),
    mixRows(matrix[2], whitePoint[2] - blackPoint[2], offsetRow, blackPoint[2]),
  ];
}

/** Scales each channel's distance from middle grey. */
function applyContrast(matrix: RgbMatrix, factor: number): RgbMatrix {
  'worklet';
  const black = 0.5 - factor / 2;
  const white = 0.5 + factor / 2;
  return applyLevels(matrix, [black, black, black], [white, white, white]);
}

/** Scales each channel's distance from the luminance. */
function applySaturation(matrix: RgbMatrix, factor: number): RgbMatrix {
  'worklet';
  const redAndGreen = mixRows(matrix[0], LUMINANCE_WEIGHTS[0], matrix[1], LUMINANCE_WEIGHTS[1]);
  const luminance = mixRows(redAndGreen, 1, matrix[2], LUMINANCE_WEIGHTS[2]);
  return interpolateMatrices([luminance, luminance, luminance], matrix, factor);
}

function createFilterMatrix({filterId, strength}: FilterParams): RgbMatrix {
  'worklet';
  if (filterId === 'none') {
    return IDENTITY;
  }
  const {saturation, contrast, blackPoint, whitePoint} = FILTERS[filterId];
  const toned = applyContrast(applySaturation(IDENTITY, saturation), contrast);
  return interpolateMatrices(IDENTITY, applyLevels(toned, blackPoint, whitePoint), strength / 100);
}

function applyAdjust(matrix: RgbMatrix, adjust: AdjustParams): RgbMatrix {
  'worklet';
  const exposureGain = 2 ** ((MAX_EXPOSURE_STOPS * adjust.exposure) / 100);
  const warmth = adjust.warmth / 100;
  const channelGains: Rgb = [
    exposureGain * (1 + warmth * MAX_WARMTH_GAIN[0]),
    exposureGain * (1 + warmth * MAX_WARMTH_GAIN[1]),
    exposureGain * (1 + warmth * MAX_WARMTH_GAIN[2]),
  ];
  const exposed = applyLevels(matrix, [0, 0, 0], channelGains);
  const contrasted = applyContrast(exposed, MAX_CONTRAST_FACTOR ** (adjust.contrast / 100));
  return applySaturation(contrasted, 1 + adjust.saturation / 100);
}

/** Composes the filter and then the four sliders into one 4 × 5 Skia colour matrix. */
export function composeColorMatrix(filter: FilterParams, adjust: AdjustParams): number[] {
  'worklet';
  const [red, green, blue] = applyAdjust(createFilterMatrix(filter), adjust);
  return [
    ...[red[0], red[1], red[2], 0, red[3]],
    ...[green[0], green[1], green[2], 0, green[3]],
    ...[blue[0], blue[1], blue[2], 0, blue[3]],
    ...[0, 0, 0, 1, 0],
  ];
}
