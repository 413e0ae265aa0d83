import type {SkCanvas} from '@shopify/react-native-skia';
import {format} from 'date-fns';
import type {Point} from '../../../project/geometry';
import {createSpeckledFill} from '../../drawing/fills';
import {computePolarPoint, createCirclePath} from '../../drawing/paths';
import {createArray} from '../../drawing/sequences';
import {drawOutside, drawShape, drawShapes, drawTransformed} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {FrameContext, FrameDesign} from '../FrameDesign';
import {createProfiledOutline} from '../parts/edges';
import {addMargins, computeBorderLayout, getBottom, getRight, outsetRect} from '../parts/layouts';
import {drawSheet} from '../parts/shadows';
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

function drawEngraving(canvas: SkCanvas, {photo, typefaces, date, getRandom}: FrameContext): void {
  const style = {typeface: typefaces.print, fill: ENGRAVING_COLOR};
  const y = getBottom(photo) + 146;
  drawShape(canvas, outsetRect(photo, 13), {fill: ENGRAVING_COLOR, strokeWidth: 6});
  drawShape(canvas, outsetRect(photo, 23), {fill: ENGRAVING_COLOR, strokeWidth: 1.6});
  drawText(canvas, `${5 * Math.floor(getRandom(4, 20))}`, {
    ...style,
    fontSize: 136,
    letterSpacing: -3,
    align: 'right',
    x: photo.x + 146,
    y,
  });
  drawText(canvas, 'c', {...style, fontSize: 72, x: photo.x + 152, y: y - 58});
  drawText(canvas, 'SAFELIGHT', {
    ...style,
    fontSize: 66,
    letterSpacing: 9,
    x: photo.x + 230,
    y: y - 46,
  });
  drawText(canvas, `POSTAGE · ${format(date, 'yyyy')}`, {
    ...style,
    fontSize: 29,
    letterSpacing: 13.5,
    x: photo.x + 232,
    y,
  });
}

/** The origin is the centre of the postmark's rings. */
function drawPostmark(canvas: SkCanvas, {typefaces, textures, date}: FrameContext): void {
  const ink = {fill: createSpeckledFill('#171A2E', textures.paper, 0.85), opacity: 0.85};
  const waves = createArray(
    4,
    index => `M-166 ${50 + index * 27}q-45 -26 -90 -12${'t-90 -12'.repeat(5)}`,
  );
  drawShapes(canvas, [createCirclePath(0, 0, POSTMARK_RADIUS), ...waves], {...ink, strokeWidth: 6});
  drawShape(canvas, createCirclePath(0, 0, 92), {...ink, strokeWidth: 3});

  const style = {...ink, typeface: typefaces.print, fontSize: 36, align: 'center'} as const;
  [...POSTMARK_TEXT].forEach((character, index) => {
    const rotationDegrees = ((index - 4) * 360) / POSTMARK_TEXT.length;
    drawText(canvas, character, {
      ...style,
      ...computePolarPoint({x: 0, y: 0}, 104, rotationDegrees),
      rotationDegrees,
    });
  });
  drawText(canvas, format(date, 'd MMM').toUpperCase(), {...style, fontSize: 40, x: 0, y: -6});
  drawText(canvas, format(date, 'yyyy'), {...style, fontSize: 40, x: 0, y: 38});
}

export const POSTAGE_STAMP: FrameDesign = {
  computeLayout: photoSize => computeBorderLayout(photoSize, ENVELOPE_MARGINS, '#7FA3BD'),
  drawFrame(canvas, context) {
    const {bounds, photo, textures} = context;
    const stamp = addMargins(photo, STAMP_MARGINS);
    const postmarkCenter = {
      x: getRight(photo) - 40,
      y: getBottom(photo) + POSTMARK_RADIUS + 22,
      rotationDegrees: -8,
    };
    drawOutside(canvas, [photo], () => {
      drawSheet(canvas, {
        rect: stamp,
        outline: createProfiledOutline(stamp, createPerforatedProfile),
        color: '#FCF7EA',
      });
      drawEngraving(canvas, context);
      drawTransformed(canvas, postmarkCenter, () => drawPostmark(canvas, context));
      drawTexture(canvas, bounds, textures.paper, 0.13);
    });
  },
};
