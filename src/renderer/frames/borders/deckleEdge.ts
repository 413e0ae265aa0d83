import type {SkCanvas} from '@shopify/react-native-skia';
import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient, createSpeckledFill} from '../../drawing/fills';
import {createNoise, type GetRandom} from '../../drawing/random';
import {drawOutsideRects, drawShape} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderDesign} from '../FrameDesign';
import {drawCaption} from '../parts/caption';
import {createProfiledOutline} from '../parts/edges';
import {computeBorderLayout, getBottom, outsetRect} from '../parts/layouts';
import {drawOnEachSide} from '../parts/orientation';
import {drawPaper} from '../parts/paper';
import {drawTexture} from '../parts/surfaces';

const PAPER_BORDER_WIDTH = 78;
const CHALK_COLOR = '#F3EFE2';
const WAVE_LENGTH = 46;
const POINTS_PER_WAVE = 10;

/** The scallops of a deckle trimmer, which vary in length and depth. */
function createDeckleProfile(sideLength: number, getRandom: GetRandom): Point[] {
  const getNoise = createNoise(getRandom);
  const pointCount = Math.round(sideLength / WAVE_LENGTH) * POINTS_PER_WAVE;
  return createArray(pointCount - 3, index => {
    const phase = (index + 2) / POINTS_PER_WAVE;
    const wave = Math.cos(2 * Math.PI * (phase + 0.42 * getNoise(phase * 0.8)));
    return {
      x: (sideLength * (index + 2)) / pointCount,
      y: 8 + wave * (4.4 + 2.4 * getNoise(100 + phase)) + 2.2 * getNoise(3.1 * phase),
    };
  });
}

/** A paper pocket over the print's corner, which is at the origin. */
function drawPhotoCorner(canvas: SkCanvas): void {
  const pocket = 'M-10 -10H124L76 38Q64 30 54 36Q38 38 36 54Q30 64 38 76L-10 124Z';
  drawShape(canvas, pocket, {fill: '#00000080', blurSigma: 3});
  drawShape(canvas, pocket, {
    fill: createLinearGradient([120, -12, -12, 120], {0: '#A9803F', 45: '#DDBC78', 100: '#9E7535'}),
  });
  drawShape(canvas, 'M0 0H100L74 26Q62 21 51 27Q31 31 27 51Q21 62 26 74L0 100Z', {
    fill: '#6E4E1C80',
    strokeWidth: 1.4,
  });
}

export const DECKLE_EDGE: BorderDesign = {
  computeLayout: photoSize =>
    computeBorderLayout(photoSize, {top: 168, left: 168, bottom: 268}, '#2F3B35'),
  drawBorder(canvas, context) {
    const {bounds, photoRect, typefaces, textures, caption, formatDate, getRandom} = context;
    const dateLabel = formatDate('MMMM YYYY');
    const paperRect = outsetRect(photoRect, PAPER_BORDER_WIDTH);
    const outline = createProfiledOutline(paperRect, sideLength =>
      createDeckleProfile(sideLength, getRandom),
    );
    const centeredStyle = {align: 'center', x: bounds.width / 2} as const;
    drawOutsideRects(canvas, [photoRect], () => {
      drawPaper(canvas, {rect: paperRect, outline, color: '#F6ECD4'});
      drawShape(canvas, outline, {fill: '#DCCBA4', strokeWidth: 2});
      drawShape(canvas, outsetRect(photoRect, 12), {fill: '#D6C49C', strokeWidth: 1.6});
      drawText(canvas, caption ? dateLabel.toUpperCase() : '· SAFELIGHT ·', {
        ...centeredStyle,
        typeface: typefaces.sansSerif,
        fontSize: 20,
        letterSpacing: 9,
        fill: '#9A8560',
        y: getBottom(photoRect) + 47,
      });
      drawOnEachSide(canvas, paperRect, () => drawPhotoCorner(canvas));
      const pageStyle = {
        ...centeredStyle,
        fontSize: 92,
        y: bounds.height - 70,
        rotationDegrees: -1.5,
      };
      if (caption) {
        drawCaption(canvas, context, {...pageStyle, maxWidth: photoRect.width, color: CHALK_COLOR});
      } else {
        const fill = createSpeckledFill(CHALK_COLOR, textures.paper, 0.9);
        drawText(canvas, dateLabel, {...pageStyle, typeface: typefaces.handwriting, fill});
      }
      drawTexture(canvas, bounds, textures.paper, 0.13);
    });
  },
};
