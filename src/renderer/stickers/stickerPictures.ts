import type {SkPicture} from '@shopify/react-native-skia';
import {STICKER_IDS, type StickerId} from '../../catalog/stickers';
import {recordPicture} from '../recordPicture';

/** A sticker's picture, with its outline and shadow, fills a square of this edge from (0, 0). */
export const STICKER_PICTURE_EDGE = 120;

export type StickerPictures = Record<StickerId, SkPicture>;

export function recordStickerPictures(): StickerPictures {
  const size = {width: STICKER_PICTURE_EDGE, height: STICKER_PICTURE_EDGE};
  const entries = STICKER_IDS.map(stickerId => [stickerId, recordPicture(size, () => {})]);
  return Object.fromEntries(entries);
}
