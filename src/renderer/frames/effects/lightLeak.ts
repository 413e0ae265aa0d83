import {BlendMode} from '@shopify/react-native-skia';
import type {Rgba} from '../../drawing/images';
import {createNoise} from '../../drawing/random';
import type {EffectDesign} from '../FrameDesign';
import {drawLightField} from '../parts/lightField';

const WIDTH_FRACTION = 0.34;
const RESOLUTION = {width: 64, height: 40};

function computeGaussian(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}

/** Light that enters through the film's base saturates red first, then green, then blue. */
function convertExposureToColor(exposure: number): Rgba {
  const computeResponse = (amount: number): number => 255 * (1 - Math.exp(-amount));
  return [
    255,
    computeResponse(0.1 + 0.2 * exposure ** 2),
    computeResponse(0.06 + 0.018 * exposure ** 3),
    computeResponse(1.9 * exposure),
  ];
}

export const LIGHT_LEAK: EffectDesign = {
  blendMode: BlendMode.Screen,
  drawMarks(canvas, {photoRect, shuffleCount, getRandom}) {
    const amberV = getRandom(0.15, 0.4);
    const redV = getRandom(0.8, 1);
    const streakU = getRandom(0.36, 0.5);
    const getNoise = createNoise(getRandom);

    const computeExposure = (u: number, v: number): number => {
      const amberLeak = 3.1 * computeGaussian(u, 0.44) * computeGaussian(v - amberV, 0.3);
      const redLeak = 1.3 * computeGaussian(u, 0.7) * computeGaussian(v - redV, 0.24);
      const streak =
        0.7 * computeGaussian(u - streakU - 0.08 * v, 0.07) * (0.7 + 0.5 * getNoise(3 * v));
      const edgeGlow = 0.9 * Math.exp(-4 * u);
      const rays = 1 + 0.08 * getNoise(20 + 14 * u - v);
      return (amberLeak + redLeak + streak + edgeGlow) * rays * (1 - u ** 2) ** 2;
    };

    const width = photoRect.width * WIDTH_FRACTION;
    // Each shuffle moves the leak to the other edge.
    const isAtRight = shuffleCount % 2 === 1;
    drawLightField(canvas, {
      rect: {...photoRect, x: isAtRight ? photoRect.width - width : 0, width},
      resolution: RESOLUTION,
      blendMode: BlendMode.Screen,
      getColor: (u, v) => convertExposureToColor(computeExposure(isAtRight ? 1 - u : u, v)),
    });
  },
};
