import type {SkCanvas} from '@shopify/react-native-skia';
import {createLinearGradient, createRadialGradient} from '../../drawing/fills';
import {drawShape, type RoundedRect} from '../../drawing/shapes';
import {drawOnEachSide} from './orientation';

interface InnerShadow {
  width: number;
  /** Six hexadecimal digits, with no alpha. */
  color: string;
  opacity: number;
}

/** Fades inward from the edges of `rect`. Uses gradients, since a blur would process its area. */
export function drawInnerShadow(
  canvas: SkCanvas,
  rect: RoundedRect,
  {width, color, opacity}: InnerShadow,
): void {
  const radius = Math.max(rect.radius ?? 0, width);
  const computeStopPercent = (depth: number): number => Math.round(100 * (1 - depth / radius));
  const stops = {
    [computeStopPercent(width)]: `${color}00`,
    [computeStopPercent(width / 2)]: `${color}48`,
    100: color,
  };
  const cornerFill = createRadialGradient({x: radius, y: radius}, radius, stops);
  const sideFill = createLinearGradient([0, radius, 0, 0], stops);
  const style = {opacity, isAliased: true};
  drawOnEachSide(canvas, rect, ({length}) => {
    drawShape(canvas, {x: 0, y: 0, width: radius, height: radius}, {...style, fill: cornerFill});
    drawShape(
      canvas,
      {x: radius, y: 0, width: length - 2 * radius, height: width},
      {...style, fill: sideFill},
    );
  });
}
