import {Skia} from '@shopify/react-native-skia';
import {loadRenderResources} from '../../src/renderer/renderResources';

it('rasterizes nothing at launch', async () => {
  const makeSurface = jest.spyOn(Skia.Surface, 'Make');

  await loadRenderResources();

  expect(makeSurface).not.toHaveBeenCalled();
});

it('compiles no shader at launch', async () => {
  const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');

  await loadRenderResources();

  expect(compile).not.toHaveBeenCalled();
});

it('decodes no typeface at launch', async () => {
  const decodeTypeface = jest.spyOn(Skia.Typeface, 'MakeFreeTypeFaceFromData');

  await loadRenderResources();

  expect(decodeTypeface).not.toHaveBeenCalled();
});

it('creates a texture once', async () => {
  const {textures} = await loadRenderResources();

  const firstTexture = textures.grain;

  expect(textures.grain).toBe(firstTexture);
});

it('enumerates every sticker picture, which is how a worklet copies them', async () => {
  const {stickerPictures} = await loadRenderResources();

  expect(Object.values(stickerPictures)).toHaveLength(8);
});
