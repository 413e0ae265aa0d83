import {type AestheticResources, loadAestheticResources} from './aesthetics/aestheticResources';
import {recordStickerPictures, type StickerPictures} from './stickers/stickerPictures';
import {loadTypefaces, type Typefaces} from './typefaces';

/** Skia objects that are created once and live as long as the app. */
export interface RenderResources {
  aesthetics: AestheticResources;
  typefaces: Typefaces;
  stickerPictures: StickerPictures;
}

export async function loadRenderResources(): Promise<RenderResources> {
  const [aesthetics, typefaces] = await Promise.all([loadAestheticResources(), loadTypefaces()]);
  return {aesthetics, typefaces, stickerPictures: recordStickerPictures()};
}
