import type {SkPicture} from '@shopify/react-native-skia';
import type {StickerId} from '../../catalog/stickers';
import {createLazyRecord} from '../lazyRecord';
import {recordPicture} from '../recordPicture';
import {BUTTERFLY} from './designs/butterfly';
import {CHERRIES} from './designs/cherries';
import {CHROME_STAR} from './designs/chromeStar';
import {DAISY} from './designs/daisy';
import {HEART} from './designs/heart';
import {LIGHTNING} from './designs/lightning';
import {SMILEY} from './designs/smiley';
import {SPARKLES} from './designs/sparkles';
import {drawSticker} from './drawSticker';
import type {StickerDesign} from './StickerDesign';

/** A sticker's picture, with its outline and shadow, fills a square of this edge from (0, 0). */
export const STICKER_PICTURE_EDGE = 120;

export type StickerPictures = Record<StickerId, SkPicture>;

function recordSticker(design: StickerDesign): SkPicture {
  const size = {width: STICKER_PICTURE_EDGE, height: STICKER_PICTURE_EDGE};
  return recordPicture(size, canvas => drawSticker(canvas, design, STICKER_PICTURE_EDGE));
}

export function createStickerPictures(): StickerPictures {
  return createLazyRecord<StickerPictures>({
    heart: () => recordSticker(HEART),
    sparkles: () => recordSticker(SPARKLES),
    daisy: () => recordSticker(DAISY),
    smiley: () => recordSticker(SMILEY),
    'chrome-star': () => recordSticker(CHROME_STAR),
    butterfly: () => recordSticker(BUTTERFLY),
    cherries: () => recordSticker(CHERRIES),
    lightning: () => recordSticker(LIGHTNING),
  });
}
