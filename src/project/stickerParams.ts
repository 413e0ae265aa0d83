import {z} from 'zod/v3';
import {STICKER_IDS} from '../catalog/stickers';

/**
 * `x` and `y` are the centre, normalized to the `anchor`: the source photo or the framed output.
 * `scale` is relative to the anchor's short edge, and `rotation`, in radians, to its axes.
 */
export const stickerSchema = z.object({
  instanceId: z.string(),
  stickerId: z.enum(STICKER_IDS),
  anchor: z.enum(['photo', 'output']),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  scale: z.number().positive().finite(),
  rotation: z.number().finite(),
});
export type StickerParams = z.infer<typeof stickerSchema>;
