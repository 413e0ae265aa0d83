import {z} from 'zod/v3';
import {FILTER_IDS, FILTERS} from '../catalog/filters';

const percentSchema = z.number().int().min(0).max(100);

export const filterSchema = z.object({
  filterId: z.enum([...FILTER_IDS, 'none']),
  strength: percentSchema,
  grain: percentSchema,
  /** True when the user set `grain`, which another filter then keeps. */
  isGrainCustom: z.boolean(),
});
export type FilterParams = z.infer<typeof filterSchema>;
export type FilterChoice = FilterParams['filterId'];

export function getDefaultGrain(filterId: FilterChoice): number {
  return filterId === 'none' ? 0 : FILTERS[filterId].grain;
}

/** Returns the filter at full strength, with its default grain. */
export function createFilter(filterId: FilterChoice): FilterParams {
  return {filterId, strength: 100, grain: getDefaultGrain(filterId), isGrainCustom: false};
}

export const NO_FILTER = createFilter('none');

/** Returns `current` unchanged when it already has `filterId`. */
export function selectFilter(current: FilterParams, filterId: FilterChoice): FilterParams {
  if (filterId === current.filterId) {
    return current;
  }
  return current.isGrainCustom ? {...current, filterId, strength: 100} : createFilter(filterId);
}

/** A value other than the filter's default is custom. */
export function setGrain(filter: FilterParams, grain: number): FilterParams {
  return {...filter, grain, isGrainCustom: grain !== getDefaultGrain(filter.filterId)};
}

const sliderValueSchema = z.number().int().min(-100).max(100);
export const adjustSchema = z.object({
  exposure: sliderValueSchema,
  warmth: sliderValueSchema,
  contrast: sliderValueSchema,
  saturation: sliderValueSchema,
});
export type AdjustParams = z.infer<typeof adjustSchema>;
export type AdjustKey = keyof AdjustParams;
export const ADJUST_KEYS = adjustSchema.keyof().options;
export const NO_ADJUST: AdjustParams = {exposure: 0, warmth: 0, contrast: 0, saturation: 0};
