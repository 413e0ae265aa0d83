import {loadData, Skia, type SkImage, type SkRuntimeEffect} from '@shopify/react-native-skia';
import {AESTHETICS} from '../../catalog/aesthetics';
import {AESTHETIC_IDS, type AestheticId} from '../../catalog/aiEditIds';
import {compileShader} from '../drawing/shaders';
import {createLazyRecord} from '../lazyRecord';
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
  const lutEntries = await Promise.all(AESTHETIC_IDS.map(loadLutEntry));
  return createLazyRecord<AestheticResources>({
    effect: () => compileShader('AESTHETIC_SHADER_SOURCE', AESTHETIC_SHADER_SOURCE),
    luts: () => Object.fromEntries(lutEntries) as AestheticResources['luts'],
  });
}
