import {type SkCanvas, Skia, type SkRuntimeEffect, type SkShader} from '@shopify/react-native-skia';
import type {Size} from '../../project/geometry';

export function compileShader(name: string, source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`the SkSL of ${name} does not compile`);
  }
  return effect;
}

/** Fills (0, 0, `size`), and disposes `shader`. */
export function fillWithShader(canvas: SkCanvas, {width, height}: Size, shader: SkShader): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect({x: 0, y: 0, width, height}, paint);
  paint.dispose();
  shader.dispose();
}
