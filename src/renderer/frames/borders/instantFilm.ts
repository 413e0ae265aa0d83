import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {drawShapes, drawWithTransform, type RoundedRect, type Shape} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {drawCaption} from '../parts/caption';
import {computeBorderLayout, getBottom, getRight, outsetRect} from '../parts/layouts';
import {drawInMargins} from '../parts/margins';
import {drawInnerShadow} from '../parts/shadows';
import {drawShading, drawTexture} from '../parts/surfaces';

interface CardPalette {
  topColor: string;
  bottomColor: string;
  highlightColor: string;
  shadowColor: string;
  textColor: string;
  inkColor: string;
}

const MARGINS = {top: 82, left: 68, bottom: 272};
const POD_COUNT = 3;
const POD_GAP = 22;

/** Draws lines that are pressed into the card and lit from above. */
function drawCreases(
  canvas: SkCanvas,
  shapes: readonly Shape[],
  palette: CardPalette,
  opacity: number,
): void {
  const style = {strokeWidth: 2, opacity};
  drawWithTransform(canvas, {x: 0.6, y: 2}, () =>
    drawShapes(canvas, shapes, {...style, fill: palette.highlightColor}),
  );
  drawShapes(canvas, shapes, {...style, fill: palette.shadowColor});
}

/** The flat pods of developer that show through the bottom margin. */
function createPods(photoRect: Rect): RoundedRect[] {
  const pitch = (photoRect.width + POD_GAP) / POD_COUNT;
  return createArray(POD_COUNT, index => ({
    x: photoRect.x + index * pitch,
    y: getBottom(photoRect) + 52,
    width: pitch - POD_GAP,
    height: 132,
    radius: 12,
  }));
}

function drawCard(canvas: SkCanvas, context: BorderContext, palette: CardPalette): void {
  const {bounds, photoRect, typefaces, textures, caption, formatDate} = context;
  drawShading(canvas, bounds, palette.topColor, palette.bottomColor);
  drawCreases(canvas, [outsetRect(photoRect, 1.5), outsetRect(bounds, -1)], palette, 1);
  drawCreases(canvas, createPods(photoRect), palette, 0.22);

  const style = {
    typeface: typefaces.sansSerif,
    fontSize: 21,
    letterSpacing: 7,
    fill: palette.textColor,
    y: bounds.height - 38,
  };
  const dateLabel = formatDate('D MMM YYYY').toUpperCase();
  if (caption) {
    drawCaption(canvas, context, {
      x: bounds.width / 2,
      y: getBottom(photoRect) + 156,
      fontSize: 112,
      maxWidth: photoRect.width - 80,
      color: palette.inkColor,
    });
  } else {
    drawText(canvas, 'SAFELIGHT INSTANT', {...style, x: photoRect.x});
  }
  drawText(canvas, dateLabel, {...style, x: getRight(photoRect), align: 'right'});
  drawTexture(canvas, bounds, textures.emboss, 0.05);
}

function createInstantDesign(palette: CardPalette): BorderDesign {
  return {
    computeLayout: photoSize => computeBorderLayout(photoSize, MARGINS, palette.bottomColor),
    drawBorder(canvas, context) {
      drawInMargins(canvas, context.bounds, context.photoRect, marginCanvas =>
        drawCard(marginCanvas, context, palette),
      );
      drawInnerShadow(canvas, context.photoRect, {width: 11, color: '#1E120A', opacity: 0.42});
    },
  };
}

export const INSTANT_FILM = createInstantDesign({
  topColor: '#FFFDF8',
  bottomColor: '#F3EDE0',
  highlightColor: '#FFFFFF',
  shadowColor: '#CFC5B2',
  textColor: '#B3A893',
  inkColor: '#2B2622',
});

export const INSTANT_BLACK = createInstantDesign({
  topColor: '#222123',
  bottomColor: '#131214',
  highlightColor: '#48464A',
  shadowColor: '#000000',
  textColor: '#77726E',
  inkColor: '#F1ECE2',
});
