import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {drawOutsideRects, drawShape, drawWithTransform, type Shape} from '../../drawing/shapes';
import {outsetRect} from './layouts';

interface Paper {
  rect: Rect;
  /** The cut edge, at most `MAX_CUT_DEPTH` inside `rect`. Defaults to `rect`. */
  outline?: Shape;
  color: string;
}

const MAX_CUT_DEPTH = 22;

/** Draws a sheet of paper and the shadow that it casts on the page under it. */
export function drawPaper(canvas: SkCanvas, {rect, outline = rect, color}: Paper): void {
  drawOutsideRects(canvas, [outsetRect(rect, -MAX_CUT_DEPTH)], () => {
    drawWithTransform(canvas, {x: 3, y: 9}, () =>
      drawShape(canvas, outsetRect(rect, -4), {fill: '#140A0459', blurSigma: 9}),
    );
    drawWithTransform(canvas, {x: 1, y: 2.5}, () =>
      drawShape(canvas, outline, {fill: '#140A0450'}),
    );
  });
  drawShape(canvas, outline, {fill: color});
}
