import {z} from 'zod';
import {CROP_RATIOS} from '../catalog/cropRatios';

export const sizeSchema = z.object({width: z.int().positive(), height: z.int().positive()});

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
