import type {SkCanvas} from '@shopify/react-native-skia';
import {clamp} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient} from '../../drawing/fills';
import {drawShape, drawShapes} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {drawCaption} from '../parts/caption';
import {drawBevel} from '../parts/edges';
import {computeBorderLayout, getBottom, getRight, outsetRect} from '../parts/layouts';
import {drawInMargins} from '../parts/margins';
import {drawOnEachSide} from '../parts/orientation';
import {drawShading, drawTexture} from '../parts/surfaces';

const MOLDING_WIDTH = 50;
const MOLDING_COLOR = '#2A1C15';
const BEVEL_WIDTH = 14;
/** The room for the edition number at the left, and for the date at the right. */
const INSCRIPTION_WIDTH = 200;
const MARGINS = {top: 230, left: 230, bottom: 262};

function drawMolding(canvas: SkCanvas, {bounds, getRandom}: BorderContext): void {
  drawBevel(canvas, bounds, MOLDING_WIDTH, {
    top: '#3D2A1F',
    right: '#281A13',
    bottom: '#2F2018',
    left: '#35241B',
  });
  drawOnEachSide(canvas, bounds, ({length}) => {
    for (const fill of ['#0E070466', '#8A634438']) {
      const woodGrain = createArray(Math.round(length / 70), () => {
        const y = getRandom(6, MOLDING_WIDTH - 10);
        const startX = getRandom(y, length - y);
        const endX = clamp(startX + getRandom(-500, 500), y, length - y);
        return `M${startX} ${y}Q${(startX + endX) / 2} ${y + getRandom(-4, 4)} ${endX} ${y}`;
      });
      drawShapes(canvas, woodGrain, {fill});
    }
  });
  drawBevel(canvas, bounds, 5, {
    top: '#6A4E3B',
    right: '#1A100B',
    bottom: '#140C08',
    left: '#553D2E',
  });
  drawBevel(canvas, outsetRect(bounds, 7 - MOLDING_WIDTH), 8, {
    top: '#7A5A2A',
    right: '#C9A45E',
    bottom: '#E0C080',
    left: '#97743A',
  });
}

function drawInscription(canvas: SkCanvas, context: BorderContext): void {
  const {bounds, photoRect, typefaces, caption, formatDate, getRandom} = context;
  const y = getBottom(photoRect) + 82;
  const pencilStyle = {
    typeface: typefaces.handwriting,
    fontSize: 48,
    fill: '#6E6962',
    y,
    rotationDegrees: -1,
  };
  drawText(canvas, `${Math.floor(getRandom(1, 26))} / 25`, {...pencilStyle, x: photoRect.x});
  drawText(canvas, formatDate('MMM YYYY'), {
    ...pencilStyle,
    x: getRight(photoRect),
    align: 'right',
  });

  if (caption) {
    drawCaption(canvas, context, {
      x: bounds.width / 2,
      y: y + 8,
      rotationDegrees: -1,
      fontSize: 80,
      maxWidth: photoRect.width - 2 * INSCRIPTION_WIDTH,
      color: '#524D47',
    });
    return;
  }
  const embossStyle = {
    typeface: typefaces.sansSerif,
    fontSize: 24,
    letterSpacing: 12,
    align: 'center',
    x: bounds.width / 2,
  } as const;
  drawText(canvas, 'SAFELIGHT', {...embossStyle, y: y - 2.5, fill: '#FFFFFF'});
  drawText(canvas, 'SAFELIGHT', {...embossStyle, y: y - 4, fill: '#CFC7B6'});
}

export const GALLERY_MAT: BorderDesign = {
  computeLayout: photoSize => computeBorderLayout(photoSize, MARGINS, MOLDING_COLOR),
  drawBorder(canvas, context) {
    const {bounds, photoRect, textures} = context;
    const mat = outsetRect(bounds, -MOLDING_WIDTH);
    const shadowStops = {0: '#2A1A0C66', 40: '#2A1A0C24', 100: '#2A1A0C00'};
    drawInMargins(canvas, bounds, photoRect, marginCanvas => {
      drawShading(marginCanvas, mat, '#F7F3EA', '#EDE7DA');
      drawInscription(marginCanvas, context);
      drawTexture(marginCanvas, mat, textures.paper, 0.08);
      drawBevel(marginCanvas, outsetRect(photoRect, BEVEL_WIDTH), BEVEL_WIDTH, {
        top: '#C9C0AD',
        right: '#FDFBF5',
        bottom: '#FFFFFF',
        left: '#DDD5C4',
      });
      drawShape(marginCanvas, photoRect, {fill: '#5A4E3C80', strokeWidth: 2});
      drawShape(
        marginCanvas,
        {...mat, height: 38},
        {fill: createLinearGradient([0, mat.y, 0, mat.y + 38], shadowStops)},
      );
      drawShape(
        marginCanvas,
        {...mat, width: 22},
        {fill: createLinearGradient([mat.x, 0, mat.x + 22, 0], shadowStops)},
      );
      drawMolding(marginCanvas, context);
    });
  },
};
