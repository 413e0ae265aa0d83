import {z} from 'zod';
import {FILTER_IDS} from '../catalog/filters';

export const filterSchema = z.object({
  filterId: z.enum([...FILTER_IDS, 'none']),
  strength: z.int().min(0).max(100),
});
export type FilterParams = z.infer<typeof filterSchema>;
export const NO_FILTER: FilterParams = {filterId: 'none', strength: 100};

const sliderValueSchema = z.int().min(-100).max(100);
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
