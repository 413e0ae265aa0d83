import {loadData, Skia, type SkImage, type SkRuntimeEffect} from '@shopify/react-native-skia';
import {AESTHETICS} from '../../catalog/aesthetics';
import {AESTHETIC_IDS, type AestheticId} from '../../catalog/aiEditIds';
import {AESTHETIC_SHADER_SOURCE} from './aestheticShader';

export interface AestheticResources {
  effect: SkRuntimeEffect;
  luts: Record<AestheticId, SkImage>;
}

/** Skia decodes the image when it is first drawn. */
async function loadLutEntry(aestheticId: AestheticId): Promise<[AestheticId, SkImage]> {
  const {cameraLut} = AESTHETICS[aestheticId];
  const lut = await loadData(cameraLut, data => Skia.Image.MakeImageFromEncoded(data));
  if (!lut) {
    throw new Error(`cameraLut of aestheticId ${aestheticId} is not a valid image`);
  }
  return [aestheticId, lut];
}

export async function loadAestheticResources(): Promise<AestheticResources> {
  const effect = Skia.RuntimeEffect.Make(AESTHETIC_SHADER_SOURCE);
  if (!effect) {
    throw new Error('AESTHETIC_SHADER_SOURCE does not compile');
  }
  const lutEntries = await Promise.all(AESTHETIC_IDS.map(loadLutEntry));
  return {effect, luts: Object.fromEntries(lutEntries) as AestheticResources['luts']};
}
