import {type AestheticResources, loadAestheticResources} from './aesthetics/aestheticResources';
import {type ColorResources, createColorResources} from './color/colorResources';
import type {FrameResources} from './frames/FrameDesign';
import {createTextures} from './frames/textures';
import {createLazyRecord} from './lazyRecord';
import {createStickerPictures, type StickerPictures} from './stickers/stickerPictures';
import {loadTypefaces} from './typefaces';

/** Skia objects that are created once and live as long as the app. */
export interface RenderResources extends FrameResources {
  aesthetics: AestheticResources;
  colorResources: ColorResources;
  stickerPictures: StickerPictures;
}

/** The first screen waits for this, so shaders, textures and pictures are made on first use. */
export async function loadRenderResources(): Promise<RenderResources> {
  const [aesthetics, typefaces] = await Promise.all([loadAestheticResources(), loadTypefaces()]);
  return createLazyRecord<RenderResources>({
    aesthetics: () => aesthetics,
    typefaces: () => typefaces,
    colorResources: createColorResources,
    textures: createTextures,
    stickerPictures: createStickerPictures,
  });
}
