import {z} from 'zod';
import {STICKER_IDS} from '../catalog/stickers';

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
