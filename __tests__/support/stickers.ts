import type {StickerId} from '../../src/catalog/stickers';
import type {StickerParams} from '../../src/project/params';

/** By default the sticker is centred, and its square is 90% of the output's short edge. */
export function createStickerParams(
  stickerId: StickerId,
  overrides: Partial<StickerParams> = {},
): StickerParams {
  return {instanceId: stickerId, stickerId, x: 0.5, y: 0.5, scale: 3, rotation: 0, ...overrides};
}
