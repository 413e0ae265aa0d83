import {processUniforms, type SkRuntimeEffect, type SkShader} from '@shopify/react-native-skia';
import type {ColorGrade, Rgb} from '../../catalog/filters';
import {interpolateRgb} from './colorGrade';

/** Rec. 709. */
export const LUMINANCE_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];

/** SkSL. Both curves increase strictly for any positive parameter, so neither clips. */
export const GRADE_SHADER_SOURCE = `
uniform shader source;
uniform float3x3 colorMatrix;
uniform float3 inverseGain;
uniform float curveBase;
uniform float curveBend;
uniform float3 outputCenter;
uniform float3 outputRange;

half4 main(float2 position) {
  // 1. The channel mix and the saturation.
  float3 color = saturate(source.eval(position).rgb * colorMatrix);
  // 2. The midtone gain g: g x / (1 + (g - 1) x), centred on 0.
  color = color / mix(inverseGain, float3(1), color) - 0.5;
  // 3. An S-curve through -0.5 and 0.5, whose slope at 0 is the contrast.
  color = color * inversesqrt(color * color * curveBend + curveBase);
  // 4. The black and white points.
  return half4(color * outputRange + outputCenter, 1);
}
`;

/** Returns the rows of the channel mix followed by the saturation. */
function computeColorMatrix({channelMix, saturation}: ColorGrade): number[] {
  'worklet';
  const computeWeight = (channel: 0 | 1 | 2): number =>
    channelMix[0][channel] * LUMINANCE_WEIGHTS[0] +
    channelMix[1][channel] * LUMINANCE_WEIGHTS[1] +
    channelMix[2][channel] * LUMINANCE_WEIGHTS[2];
  const luminanceRow: Rgb = [computeWeight(0), computeWeight(1), computeWeight(2)];
  return channelMix.flatMap(row => interpolateRgb(luminanceRow, row, saturation));
}

/** Disposes `source`. The caller disposes the returned shader. */
export function createGradeShader(
  effect: SkRuntimeEffect,
  source: SkShader,
  grade: ColorGrade,
): SkShader {
  'worklet';
  const {midtoneGain, contrast, blackPoint, whitePoint} = grade;
  const uniforms = processUniforms(effect, {
    colorMatrix: computeColorMatrix(grade),
    inverseGain: midtoneGain.map(gain => 1 / gain),
    curveBase: 1 / contrast ** 2,
    curveBend: 4 - 4 / contrast ** 2,
    outputCenter: interpolateRgb(blackPoint, whitePoint, 0.5),
    outputRange: [
      whitePoint[0] - blackPoint[0],
      whitePoint[1] - blackPoint[1],
      whitePoint[2] - blackPoint[2],
    ],
  });
  const shader = effect.makeShaderWithChildren(uniforms, [source]);
  source.dispose();
  return shader;
}
