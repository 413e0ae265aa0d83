import {z} from 'zod/v3';
import {CROP_RATIOS} from '../catalog/cropRatios';

export const sizeSchema = z.object({
  width: z.number().int().positive(),
  height: z.number().int().positive(),
});

export const MAX_STRAIGHTEN_DEGREES = 45;

/**
 * The image is mirrored horizontally if `isFlipped`, and rotated clockwise by the quarter turns
 * and `straightenDegrees`. `rect`, normalized to the upright image, is the part that is kept when
 * `straightenDegrees` is 0. Otherwise the image turns about the centre of `rect`.
 * `ratio` describes the result.
 */
export const cropSchema = z.object({
  ratio: z.enum(CROP_RATIOS),
  rect: z.object({
    x: z.number().finite(),
    y: z.number().finite(),
    w: z.number().positive().finite(),
    h: z.number().positive().finite(),
  }),
  quarterTurnCount: z.number().int().min(0).max(3),
  straightenDegrees: z.number().min(-MAX_STRAIGHTEN_DEGREES).max(MAX_STRAIGHTEN_DEGREES),
  isFlipped: z.boolean(),
});
export type Crop = z.infer<typeof cropSchema>;
export const NO_CROP: Crop = {
  ratio: 'free',
  rect: {x: 0, y: 0, w: 1, h: 1},
  quarterTurnCount: 0,
  straightenDegrees: 0,
  isFlipped: false,
};
