import {NO_ADJUST, NO_FILTER} from '../../project/colorParams';
import {clamp} from '../../project/geometry';
import {computeColorGrade} from './colorGrade';

const MAX_EXPOSURE_OFFSET = 60;
/** 0, -1, 1, -2, 2 and so on, so that the smaller of two equally good offsets comes first. */
const OFFSETS = Array.from({length: MAX_EXPOSURE_OFFSET + 1}, (_, size) => [0 - size, size]).flat();

export function computeMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns what the Exposure slider makes of a grey `level`, by steps 2 and 4 of the grade shader. */
function applyExposure(level: number, exposure: number): number {
  const grade = computeColorGrade(NO_FILTER, {...NO_ADJUST, exposure});
  if (!grade) {
    return level;
  }
  const gain = grade.midtoneGain[1];
  return (grade.whitePoint[1] * gain * level) / (1 + (gain - 1) * level);
}

/**
 * Returns the Exposure, at most 60 from `baseExposure`, that brings a photo of `brightness` nearest
 * to one of `referenceBrightness` at `baseExposure`. Both are sRGB levels from 0 to 1.
 */
export function computeMatchedExposure(
  brightness: number,
  referenceBrightness: number,
  baseExposure: number,
): number {
  const targetLevel = applyExposure(referenceBrightness, baseExposure);
  const computeError = (exposure: number): number =>
    Math.abs(applyExposure(brightness, exposure) - targetLevel);
  return OFFSETS.map(offset => clamp(baseExposure + offset, -100, 100)).reduce((best, exposure) =>
    computeError(exposure) < computeError(best) ? exposure : best,
  );
}
