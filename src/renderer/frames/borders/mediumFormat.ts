import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createArrowPath} from '../../drawing/paths';
import {createNoise, createRandom, type GetRandom} from '../../drawing/random';
import {drawOutsideRects, drawShape, drawShapes, drawWithTransform} from '../../drawing/shapes';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {createProfiledOutline} from '../parts/edges';
import {drawExposedText} from '../parts/film';
import {addMargins, computeBorderLayout, getRight, outsetRect} from '../parts/layouts';
import {drawTexture} from '../parts/surfaces';

const FILM_COLOR = '#0D0B0A';
const PRINT_COLOR = '#EBD9B4';
const REBATE = {top: 40, left: 64};
const PAPER_MARGIN = 44;
const PROFILE_STEP = 9;
/** From the paper to the film. Light that reflects off the carrier softens the edge. */
const FLARE_COLORS = ['#E4DED3', '#A9A094', '#4F4741', FILM_COLOR];

/** Returns the outline of `rect`, displaced by noise in proportion to `roughness`. */
function createRoughOutline(rect: Rect, roughness: number, getRandom: GetRandom): string {
  return createProfiledOutline(rect, sideLength => {
    const getNoise = createNoise(getRandom);
    return createArray(Math.floor(sideLength / PROFILE_STEP) - 2, index => {
      const x = (index + 1.5) * PROFILE_STEP;
      return {
        x,
        y: roughness * (getNoise(x / 310) + 0.35 * getNoise(x / 41) + 0.2 * getNoise(x / 11)),
      };
    });
  });
}

function drawEdgeMarks(canvas: SkCanvas, {photoRect, typefaces, getRandom}: BorderContext): void {
  const frameNumber = Math.floor(getRandom(1, 12));
  const style = {
    typeface: typefaces.sansSerif,
    fontSize: 30,
    letterSpacing: 8,
    fill: PRINT_COLOR,
    y: 0,
  };
  drawWithTransform(
    canvas,
    {x: getRight(photoRect) + 20, y: photoRect.y, rotationDegrees: 90},
    () => {
      drawExposedText(canvas, `${40 + frameNumber}`, {...style, x: 60});
      drawExposedText(canvas, 'SAFELIGHT 160 PRO', {
        ...style,
        x: photoRect.height / 2,
        align: 'center',
      });
      drawExposedText(canvas, `${41 + frameNumber}`, {
        ...style,
        x: photoRect.height - 60,
        align: 'right',
      });
    },
  );
  drawWithTransform(canvas, {x: photoRect.x - 42, y: photoRect.y, rotationDegrees: 90}, () => {
    [90, photoRect.height - 150].forEach((x, index) => {
      drawShape(canvas, createArrowPath(x, 0, 21), {fill: PRINT_COLOR});
      drawExposedText(canvas, `${frameNumber + index}`, {...style, x: x + 34});
    });
  });
  const notches = [-52, 16].map(
    offset =>
      `M${photoRect.x} ${photoRect.y + photoRect.height / 2 + offset}l-24 15q-3 3 0 6l24 15z`,
  );
  drawShapes(canvas, notches, {fill: '#EFE6D6'});
}

export const MEDIUM_FORMAT: BorderDesign = {
  computeLayout: photoSize =>
    computeBorderLayout(
      photoSize,
      {top: REBATE.top + PAPER_MARGIN, left: REBATE.left + PAPER_MARGIN},
      '#F7F4EC',
    ),
  drawBorder(canvas, context) {
    const {bounds, photoRect, textures, getRandom} = context;
    const rebate = addMargins(photoRect, REBATE);
    const edgeSeed = Math.floor(getRandom(0, 1e6));
    drawOutsideRects(canvas, [{...photoRect, radius: 9}], () => {
      FLARE_COLORS.forEach((fill, index) => {
        const distance = 1.1 * (FLARE_COLORS.length - index);
        drawShape(
          canvas,
          createRoughOutline(
            outsetRect(rebate, distance),
            2.6 + 0.45 * distance,
            createRandom(edgeSeed),
          ),
          {fill},
        );
      });
      drawEdgeMarks(canvas, context);
      drawTexture(canvas, bounds, textures.grain, 0.05);
    });
  },
};
