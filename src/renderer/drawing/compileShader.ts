import {Skia, type SkRuntimeEffect} from '@shopify/react-native-skia';

export function compileShader(name: string, source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`the SkSL of ${name} does not compile`);
  }
  return effect;
}
