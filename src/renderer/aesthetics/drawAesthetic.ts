import {
  FilterMode,
  MipmapMode,
  processUniforms,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkMatrix,
  type SkShader,
  TileMode,
  type Uniforms,
} from '@shopify/react-native-skia';
import {AESTHETIC_GRADES} from '../../catalog/aestheticGrades';
import type {AestheticId} from '../../catalog/aiEditIds';
import type {Size} from '../../project/geometry';
import {selectMipmapMode} from '../drawing/images';
import {fillWithShader} from '../drawing/shaders';
import type {AestheticResources} from './aestheticResources';

export interface TransformedImage {
  image: SkImage;
  /** Maps the image's pixels to the output. */
  matrix: SkMatrix;
  mipmapMode: MipmapMode;
}

function createUniforms(aestheticId: AestheticId, outputSize: Size, grainSeed: number): Uniforms {
  'worklet';
  return {
    flash: [1, 0, 1],
    leftGain: [1, 1, 1],
    rightGain: [1, 1, 1],
    leftLight: [0, 0, 0],
    rightLight: [0, 0, 0],
    ...AESTHETIC_GRADES[aestheticId],
    outputSize: [outputSize.width, outputSize.height],
    grainSeed,
  };
}

/** The caller disposes the shader. */
export function createImageShader(
  {image, matrix, mipmapMode}: TransformedImage,
  offsetX: number,
): SkShader {
  'worklet';
  const offsetMatrix = Skia.Matrix();
  offsetMatrix.translate(offsetX, 0);
  offsetMatrix.concat(matrix);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    mipmapMode,
    offsetMatrix,
  );
  offsetMatrix.dispose();
  return shader;
}

/** Returns `source` in the on-device approximation of the aesthetic. The caller disposes it. */
export function createAestheticShader(
  source: TransformedImage,
  outputSize: Size,
  aestheticId: AestheticId,
  {effect, luts}: AestheticResources,
  grainSeed: number,
): SkShader {
  'worklet';
  const {channelShift = 0} = AESTHETIC_GRADES[aestheticId];
  const shiftPx = channelShift * Math.max(outputSize.width, outputSize.height);
  const channelShaders = [shiftPx, 0, -shiftPx].map(offsetX => createImageShader(source, offsetX));
  const lutShader = luts[aestheticId].makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  const uniforms = processUniforms(effect, createUniforms(aestheticId, outputSize, grainSeed));
  const shader = effect.makeShaderWithChildren(uniforms, [...channelShaders, lutShader]);
  lutShader.dispose();
  channelShaders.forEach(channelShader => channelShader.dispose());
  return shader;
}

/**
 * Fills (0, 0, `outputSize`) with `image`, centred and scaled to cover it, in the on-device
 * approximation of the aesthetic.
 */
export function drawAesthetic(
  canvas: SkCanvas,
  image: SkImage,
  outputSize: Size,
  aestheticId: AestheticId,
  resources: AestheticResources,
  grainSeed: number = 0,
): void {
  'worklet';
  const scale = Math.max(outputSize.width / image.width(), outputSize.height / image.height());
  const left = (outputSize.width - image.width() * scale) / 2;
  const top = (outputSize.height - image.height() * scale) / 2;
  const matrix = Skia.Matrix([scale, 0, left, 0, scale, top, 0, 0, 1]);
  const source = {image, matrix, mipmapMode: selectMipmapMode(scale)};
  const shader = createAestheticShader(source, outputSize, aestheticId, resources, grainSeed);
  fillWithShader(canvas, outputSize, shader);
  matrix.dispose();
}
