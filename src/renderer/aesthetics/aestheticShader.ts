/**
 * Entries along each axis of a LUT. Its image is a row of square slices, one for each blue index.
 * In a slice, red increases to the right and green downward.
 */
export const LUT_EDGE = 17;

/** SkSL. The uniforms are the fields of an aesthetic's grade, in `catalog/aestheticGrades.ts`. */
export const AESTHETIC_SHADER_SOURCE = `
uniform shader redSource;
uniform shader greenSource;
uniform shader blueSource;
uniform shader lut;
uniform float2 outputSize;
uniform float bloom;
uniform float halation;
uniform float exposureEv;
uniform float3 channelGain;
uniform float vignetteEv;
uniform float3 flash;
uniform float3 leftGain;
uniform float3 rightGain;
uniform float3 leftLight;
uniform float3 rightLight;
uniform float grain;
uniform float grainSeed;

const float LUT_EDGE = ${LUT_EDGE};
const float3 LUMINANCE_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
const float3 HALATION_COLOR = float3(1, 0.3, 0.05);
const float EDGE_LIGHT_WIDTH = 0.22;

// Decodes sRGB and expands the highlights that the camera compressed.
float3 convertToLinear(float3 color) {
  float3 linear = mix(color / 12.92, pow((color + 0.055) / 1.055, float3(2.4)), step(0.04045, color));
  return 0.838 * linear / (1 - 0.9 * linear);
}

// The glow is not blurred, because a blur would need a second pass for every frame.
float3 addGlow(float3 linearColor) {
  float highlight = smoothstep(0.3, 2.5, dot(linearColor, LUMINANCE_WEIGHTS));
  return linearColor + 4 * highlight * (bloom + halation * HALATION_COLOR);
}

float3 applyLighting(float3 linearColor, float2 position) {
  float2 uv = position / outputSize;
  float radius = distance(position, outputSize / 2) / length(outputSize / 2);
  float2 edgeDistance = float2(uv.x, 1 - uv.x) / EDGE_LIGHT_WIDTH;
  float2 edgeWeight = exp(-edgeDistance * edgeDistance);

  linearColor *= channelGain * exp2(exposureEv - vignetteEv * smoothstep(0.35, 1, radius));
  linearColor *= flash.x + flash.y / (1 + pow(radius / flash.z, 4));
  linearColor *= mix(leftGain, rightGain, smoothstep(0.25, 0.7, uv.x));
  return linearColor + leftLight * edgeWeight.x + rightLight * edgeWeight.y;
}

// The sampler interpolates red and green inside a slice. Blue is interpolated between two slices.
float3 applyLut(float3 linearColor) {
  float3 index = sqrt(linearColor / (linearColor + 1)) * (LUT_EDGE - 1);
  float slice = floor(index.b);
  float2 texel = float2(slice * LUT_EDGE + index.r, index.g) + 0.5;
  return mix(lut.eval(texel).rgb, lut.eval(texel + float2(LUT_EDGE, 0)).rgb, index.b - slice);
}

// Uniform noise with mean 0 and deviation 1. It avoids sin(), whose precision varies by GPU.
float computeNoise(float2 position) {
  float2 cell = fract((position + grainSeed * float2(37, 59)) * float2(0.7548777, 0.5698403));
  float2 mixed = fract(cell * (cell.yx + float2(3.7, 5.3)) * 41);
  return (fract((mixed.x + 1.3) * (mixed.y + 2.9) * 53) - 0.5) * sqrt(12);
}

half4 main(float2 position) {
  // A CPU surface uses a child's mipmaps only when main() passes its own position unchanged.
  float3 photo = float3(
    redSource.eval(position).r, greenSource.eval(position).g, blueSource.eval(position).b);
  float3 linearColor = addGlow(convertToLinear(saturate(photo)));
  float3 color = applyLut(applyLighting(linearColor, position));
  float luminance = saturate(dot(color, LUMINANCE_WEIGHTS));
  color += computeNoise(position) * grain * 2 * sqrt(luminance * (1 - luminance));
  return half4(saturate(color), 1);
}
`;
