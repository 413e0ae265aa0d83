import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect, Size} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient} from '../../drawing/fills';
import {createArrowPath} from '../../drawing/paths';
import type {GetRandom} from '../../drawing/random';
import {drawShape, drawShapes} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {EffectContext, EffectDesign} from '../FrameDesign';
import {drawDisplayShapes, drawDisplayText} from '../parts/onScreenDisplay';

const SCAN_LINE_PITCH = 9;
const SCAN_LINE_HEIGHT = 2;
const TEXT_MARGIN = 70;
const TRACKING_BAND_HEIGHT = 46;

function getTrackingBandY({height}: Size): number {
  return Math.min(height * 0.78, height - 290);
}

/** Short bright streaks where the tape lost its signal, densest at the middle of `band`. */
function drawDropouts(
  canvas: SkCanvas,
  band: Rect,
  streakCount: number,
  getRandom: GetRandom,
): void {
  for (const fill of ['#FFFFFFD0', '#FFFFFF70', '#7DF5FF80', '#FF6BE080']) {
    const streaks = createArray(Math.round(streakCount / 4), () => ({
      x: getRandom(-20, band.width),
      y: band.y + getRandom(0, band.height / 2) + getRandom(0, band.height / 2),
      width: 4 + 70 * getRandom(0, 1) ** 4,
      height: 2.4,
      radius: 1.2,
    }));
    drawShapes(canvas, streaks, {fill});
  }
}

function drawEdgeTints(canvas: SkCanvas, photoRect: Rect): void {
  const width = 20;
  const x = photoRect.width - width;
  drawShape(
    canvas,
    {...photoRect, width},
    {
      fill: createLinearGradient([0, 0, width, 0], {
        15: '#0A0612',
        35: '#D02BC880',
        100: '#D02BC800',
      }),
    },
  );
  drawShape(
    canvas,
    {...photoRect, x, width},
    {
      fill: createLinearGradient([photoRect.width, 0, x, 0], {
        15: '#0A0612',
        35: '#1FE0A080',
        100: '#1FE0A000',
      }),
    },
  );
}

function drawDisplay(canvas: SkCanvas, {photoRect, typefaces, formatDate}: EffectContext): void {
  const right = photoRect.width - TEXT_MARGIN;
  const labels = [
    {text: 'PLAY', x: TEXT_MARGIN, y: 148, fontSize: 136},
    {text: 'SP', x: right, y: 148, fontSize: 136, align: 'right'},
    {text: formatDate('A h:mm'), x: TEXT_MARGIN, y: photoRect.height - 156, fontSize: 96},
    {
      text: formatDate('MMM. DD YYYY').toUpperCase(),
      x: TEXT_MARGIN,
      y: photoRect.height - 76,
      fontSize: 96,
    },
  ] as const;
  for (const {text, ...label} of labels) {
    const style = {...label, typeface: typefaces.monospace, letterSpacing: 3};
    drawText(canvas, text, {...style, x: label.x - 6, fill: '#FF2E88D0'});
    drawText(canvas, text, {...style, x: label.x + 6, fill: '#22E3FFD0'});
    drawDisplayText(canvas, text, style);
  }
  drawShape(canvas, createArrowPath(324, 148, 76), {fill: '#FF2E88D0'});
  drawShape(canvas, createArrowPath(338, 148, 76), {fill: '#22E3FFD0'});
  drawDisplayShapes(canvas, [createArrowPath(330, 148, 76)]);
}

export const VHS: EffectDesign = {
  // The fringe is limited to bands, because a second pass over the whole photo is too slow.
  listBands(photoSize) {
    const bandY = getTrackingBandY(photoSize);
    return [
      {y: bandY, height: 16, shift: 16, fringeColor: '#FF00FF'},
      {y: bandY + 16, height: 14, shift: 34},
      {y: bandY + 30, height: 16, shift: -16, fringeColor: '#00FFFF'},
      {y: photoSize.height - 16, height: 32, shift: 36},
      {y: bandY - 36, height: 36, shift: 7, fringeColor: '#FF00FF'},
      {y: bandY + TRACKING_BAND_HEIGHT, height: 36, shift: -7, fringeColor: '#00FFFF'},
    ];
  },
  drawLettering(canvas, context) {
    // Camcorder's display takes the same corners, and replaces this one.
    if (!context.effectIds.includes('camcorder')) {
      drawDisplay(canvas, context);
    }
  },
  drawMarks(canvas, context) {
    const {photoRect, getRandom} = context;
    const trackingBand = {
      ...photoRect,
      y: getTrackingBandY(photoRect),
      height: TRACKING_BAND_HEIGHT,
    };
    const scanLines = createArray(Math.ceil(photoRect.height / SCAN_LINE_PITCH), index => ({
      ...photoRect,
      y: index * SCAN_LINE_PITCH,
      height: SCAN_LINE_HEIGHT,
    }));

    drawDropouts(canvas, trackingBand, photoRect.width / 3, getRandom);
    drawDropouts(
      canvas,
      {...photoRect, y: photoRect.height - 26, height: 30},
      photoRect.width / 14,
      getRandom,
    );
    drawDropouts(canvas, photoRect, 16, getRandom);
    drawEdgeTints(canvas, photoRect);
    drawShapes(canvas, scanLines, {fill: '#140A3C48'});
  },
};
