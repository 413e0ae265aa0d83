import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createLinearGradient, createRadialGradient} from '../../drawing/fills';
import {
  drawOutside,
  drawShape,
  drawTransformed,
  type RoundedRect,
  type Shape,
} from '../../drawing/shapes';
import {outsetRect} from './layouts';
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
  const getPercent = (depth: number): number => Math.round(100 * (1 - depth / radius));
  const stops = {
    [getPercent(width)]: `${color}00`,
    [getPercent(width / 2)]: `${color}48`,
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

interface Sheet {
  rect: Rect;
  /** The cut edge, at most `MAX_CUT_DEPTH` inside `rect`. Defaults to `rect`. */
  outline?: Shape;
  color: string;
}

const MAX_CUT_DEPTH = 22;

/** Draws a sheet of paper and the shadow that it casts on the page under it. */
export function drawSheet(canvas: SkCanvas, {rect, outline = rect, color}: Sheet): void {
  drawOutside(canvas, [outsetRect(rect, -MAX_CUT_DEPTH)], () => {
    drawTransformed(canvas, {x: 3, y: 9}, () =>
      drawShape(canvas, outsetRect(rect, -4), {fill: '#140A0459', blurSigma: 9}),
    );
    drawTransformed(canvas, {x: 1, y: 2.5}, () => drawShape(canvas, outline, {fill: '#140A0450'}));
  });
  drawShape(canvas, outline, {fill: color});
}
