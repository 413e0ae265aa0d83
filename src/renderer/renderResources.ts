import {recordStickerPictures, type StickerPictures} from './stickers/stickerPictures';
import {loadTypefaces, type Typefaces} from './typefaces';

/** Skia objects that are created once and live as long as the app. */
export interface RenderResources {
  typefaces: Typefaces;
  stickerPictures: StickerPictures;
}

export async function loadRenderResources(): Promise<RenderResources> {
  return {typefaces: await loadTypefaces(), stickerPictures: recordStickerPictures()};
}
