import type {SkCanvas} from '@shopify/react-native-skia';
import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createPolygonPath} from '../../drawing/paths';
import type {GetRandom} from '../../drawing/random';
import {drawOutsideRects, drawShape, drawShapes, drawWithTransform} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {drawCaption} from '../parts/caption';
import {computeBorderLayout, getBottom, getRight, outsetRect} from '../parts/layouts';
import {drawInMargins} from '../parts/margins';
import {drawPaper} from '../parts/paper';
import {drawShading, drawTexture} from '../parts/surfaces';

const PAPER_BORDER_WIDTH = 52;
const INK_COLOR = '#2A1C14';
const TAPE_LENGTH = 310;
const TAPE_WIDTH = 104;
/** From the print's corner to the tape's centre, on each axis. The tape ends short of the photo. */
const TAPE_INSET = 11;
const TEAR_POINT_COUNT = 15;

/** `direction` is 1 for the right end, from top to bottom, and -1 for the left end. */
function createTornEnd(direction: number, getRandom: GetRandom): Point[] {
  const slope = getRandom(-0.2, 0.2);
  return createArray(TEAR_POINT_COUNT, index => {
    const y = TAPE_WIDTH * (index / (TEAR_POINT_COUNT - 1) - 0.5);
    const x = TAPE_LENGTH / 2 + slope * y + (index % 2) * 5 + getRandom(-4, 4);
    return {x: direction * x, y: direction * y};
  });
}

/** Draws translucent crêpe masking tape across a corner. */
function drawTape(canvas: SkCanvas, center: Point, {textures, getRandom}: BorderContext): void {
  const outline = createPolygonPath([
    ...createTornEnd(1, getRandom),
    ...createTornEnd(-1, getRandom),
  ]);
  const createWrinkles = (): string[] =>
    createArray(
      46,
      () =>
        `M${getRandom(-0.45, 0.45) * TAPE_LENGTH} ${getRandom(-0.5, 0.1) * TAPE_WIDTH}l${getRandom(-2, 2)} ${getRandom(0.2, 0.4) * TAPE_WIDTH}`,
    );
  drawWithTransform(canvas, {...center, rotationDegrees: getRandom(-49, -39)}, () => {
    drawShape(canvas, outline, {fill: '#3A220C50', strokeWidth: 3, blurSigma: 2});
    drawShape(canvas, outline, {fill: '#F0DFAEC4'});
    drawShapes(canvas, createWrinkles(), {fill: '#FFFFFF26', strokeWidth: 1.4});
    drawShapes(canvas, createWrinkles(), {fill: '#8A6A2C14', strokeWidth: 1.2});
    drawTexture(canvas, outline, textures.paper, 0.12);
    drawShape(canvas, outline, {fill: '#FFF6D980', strokeWidth: 1.2});
  });
}

/** The caption, or else the underlined date. */
function drawNote(canvas: SkCanvas, context: BorderContext): void {
  const {bounds, photoRect, typefaces, caption, formatDate} = context;
  const origin = {x: photoRect.x - 10, y: bounds.height - 92};
  const dateLabel = formatDate('MMM D, YYYY');
  if (caption) {
    // The tilt and the width keep the caption's end below the print and short of the tape.
    drawCaption(canvas, context, {
      ...origin,
      rotationDegrees: -1,
      fontSize: 112,
      maxWidth: photoRect.width - 150,
      color: INK_COLOR,
      align: 'left',
    });
  } else if (dateLabel) {
    drawWithTransform(canvas, {...origin, rotationDegrees: -2.5}, () => {
      drawText(canvas, dateLabel, {
        typeface: typefaces.handwriting,
        fontSize: 112,
        fill: INK_COLOR,
        x: 0,
        y: 0,
      });
      drawShape(canvas, 'M6 38Q220 14 470 26Q260 24 6 43Z', {fill: INK_COLOR});
    });
  }
}

export const TAPED_PRINT: BorderDesign = {
  computeLayout: photoSize =>
    computeBorderLayout(photoSize, {top: 196, left: 196, bottom: 286}, '#BC9363'),
  drawBorder(canvas, context) {
    const {bounds, photoRect, typefaces, textures, caption, formatDate} = context;
    const paperRect = outsetRect(photoRect, PAPER_BORDER_WIDTH);
    const tapeRect = outsetRect(paperRect, -TAPE_INSET);
    drawInMargins(canvas, bounds, paperRect, marginCanvas => {
      drawShading(marginCanvas, bounds, '#C9A373', '#B88E5E');
      drawNote(marginCanvas, context);
      drawTexture(marginCanvas, bounds, textures.paper, 0.3);
    });
    drawOutsideRects(canvas, [photoRect], () => {
      drawPaper(canvas, {rect: paperRect, color: '#FDFBF6'});
      drawShape(canvas, paperRect, {fill: '#DDD2BF', strokeWidth: 1.5});
      drawText(canvas, caption ? formatDate('MMM D, YYYY').toUpperCase() : 'SAFELIGHT', {
        typeface: typefaces.sansSerif,
        fontSize: 17,
        letterSpacing: 8,
        fill: '#B5AA98',
        x: photoRect.x,
        y: getBottom(photoRect) + 32,
      });
      drawTape(canvas, {x: tapeRect.x, y: tapeRect.y}, context);
      drawTape(canvas, {x: getRight(tapeRect), y: getBottom(tapeRect)}, context);
    });
  },
};
