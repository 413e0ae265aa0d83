import type {SkCanvas} from '@shopify/react-native-skia';
import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createSpeckledFill} from '../../drawing/fills';
import {computePolarPoint, createCirclePath} from '../../drawing/paths';
import {drawOutsideRects, drawShape, drawShapes, drawWithTransform} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {createProfiledOutline} from '../parts/edges';
import {addMargins, computeBorderLayout, getBottom, getRight, outsetRect} from '../parts/layouts';
import {drawPaper} from '../parts/paper';
import {drawTexture} from '../parts/surfaces';

const STAMP_MARGINS = {top: 78, left: 78, bottom: 204};
const ENVELOPE_MARGINS = {top: 156, left: 156, bottom: 340};
const PERFORATION_PITCH = 58;
const PERFORATION_RADIUS = 18;
const ENGRAVING_COLOR = '#A82A22';
const POSTMARK_RADIUS = 142;
const POSTMARK_TEXT = 'SAFELIGHT · AIR MAIL · ';

/** A half circle for each hole. The hole at each corner contributes an eighth of a circle. */
function createPerforatedProfile(sideLength: number): Point[] {
  const toothCount = Math.round(sideLength / PERFORATION_PITCH);
  const points = createArray(toothCount + 1, holeIndex => {
    const center = {x: (holeIndex * sideLength) / toothCount, y: 0};
    return createArray(13, index =>
      computePolarPoint(center, PERFORATION_RADIUS, 270 - index * 15),
    );
  });
  return points.flat().slice(9, -9);
}

function drawEngraving(
  canvas: SkCanvas,
  {photoRect, typefaces, formatDate, getRandom}: BorderContext,
): void {
  const style = {typeface: typefaces.sansSerif, fill: ENGRAVING_COLOR};
  const y = getBottom(photoRect) + 146;
  drawShape(canvas, outsetRect(photoRect, 13), {fill: ENGRAVING_COLOR, strokeWidth: 6});
  drawShape(canvas, outsetRect(photoRect, 23), {fill: ENGRAVING_COLOR, strokeWidth: 1.6});
  drawText(canvas, `${5 * Math.floor(getRandom(4, 20))}`, {
    ...style,
    fontSize: 136,
    letterSpacing: -3,
    align: 'right',
    x: photoRect.x + 146,
    y,
  });
  drawText(canvas, 'c', {...style, fontSize: 72, x: photoRect.x + 152, y: y - 58});
  drawText(canvas, 'SAFELIGHT', {
    ...style,
    fontSize: 66,
    letterSpacing: 9,
    x: photoRect.x + 230,
    y: y - 46,
  });
  drawText(canvas, `POSTAGE${formatDate(' · YYYY')}`, {
    ...style,
    fontSize: 29,
    letterSpacing: 13.5,
    x: photoRect.x + 232,
    y,
  });
}

/** The origin is the centre of the postmark's rings. */
function drawPostmark(canvas: SkCanvas, {typefaces, textures, formatDate}: BorderContext): void {
  const inkStyle = {fill: createSpeckledFill('#171A2E', textures.paper, 0.85), opacity: 0.85};
  const waves = createArray(
    4,
    index => `M-166 ${50 + index * 27}q-45 -26 -90 -12${'t-90 -12'.repeat(5)}`,
  );
  drawShapes(canvas, [createCirclePath(0, 0, POSTMARK_RADIUS), ...waves], {
    ...inkStyle,
    strokeWidth: 6,
  });
  drawShape(canvas, createCirclePath(0, 0, 92), {...inkStyle, strokeWidth: 3});

  const style = {
    ...inkStyle,
    typeface: typefaces.sansSerif,
    fontSize: 36,
    align: 'center',
  } as const;
  [...POSTMARK_TEXT].forEach((character, index) => {
    const rotationDegrees = ((index - 4) * 360) / POSTMARK_TEXT.length;
    drawText(canvas, character, {
      ...style,
      ...computePolarPoint({x: 0, y: 0}, 104, rotationDegrees),
      rotationDegrees,
    });
  });
  drawText(canvas, formatDate('D MMM').toUpperCase() || 'POST', {
    ...style,
    fontSize: 40,
    x: 0,
    y: -6,
  });
  drawText(canvas, formatDate('YYYY') || 'PAID', {...style, fontSize: 40, x: 0, y: 38});
}

export const POSTAGE_STAMP: BorderDesign = {
  computeLayout: photoSize => computeBorderLayout(photoSize, ENVELOPE_MARGINS, '#7FA3BD'),
  drawBorder(canvas, context) {
    const {bounds, photoRect, textures} = context;
    const stamp = addMargins(photoRect, STAMP_MARGINS);
    const postmarkCenter = {
      x: getRight(photoRect) - 40,
      y: getBottom(photoRect) + POSTMARK_RADIUS + 22,
      rotationDegrees: -8,
    };
    drawOutsideRects(canvas, [photoRect], () => {
      drawPaper(canvas, {
        rect: stamp,
        outline: createProfiledOutline(stamp, createPerforatedProfile),
        color: '#FCF7EA',
      });
      drawEngraving(canvas, context);
      drawWithTransform(canvas, postmarkCenter, () => drawPostmark(canvas, context));
      drawTexture(canvas, bounds, textures.paper, 0.13);
    });
  },
};
