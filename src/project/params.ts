import {z} from 'zod';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {FILTER_IDS} from '../catalog/filters';
import {FRAME_IDS} from '../catalog/frames';
import {STICKER_IDS} from '../catalog/stickers';

export const sizeSchema = z.object({width: z.int().positive(), height: z.int().positive()});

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

export const frameChoiceSchema = z.enum([...FRAME_IDS, 'none']);
export type FrameChoice = z.infer<typeof frameChoiceSchema>;

/** `x` and `y` are the centre, normalized to the framed output. `rotation` is in radians. */
export const stickerSchema = z.object({
  instanceId: z.string(),
  stickerId: z.enum(STICKER_IDS),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  scale: z.number().positive(),
  rotation: z.number(),
});
export type StickerParams = z.infer<typeof stickerSchema>;

/**
 * The image is cut to `rect`, which is normalized to the upright base, then mirrored horizontally
 * if `isFlipped`, then rotated clockwise. `ratio` describes the result.
 */
export const cropSchema = z.object({
  ratio: z.enum(CROP_RATIOS),
  rect: z.object({
    x: z.number(),
    y: z.number(),
    w: z.number().positive(),
    h: z.number().positive(),
  }),
  quarterTurnCount: z.int().min(0).max(3),
  isFlipped: z.boolean(),
});
export type Crop = z.infer<typeof cropSchema>;
export type NormalizedRect = Crop['rect'];
export const NO_CROP: Crop = {
  ratio: 'free',
  rect: {x: 0, y: 0, w: 1, h: 1},
  quarterTurnCount: 0,
  isFlipped: false,
};
