import type {SkCanvas} from '@shopify/react-native-skia';
import {format} from 'date-fns';
import type {Rect, Size} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient} from '../../drawing/fills';
import {createArrowPath} from '../../drawing/paths';
import type {GetRandom} from '../../drawing/random';
import {drawShape, drawShapes} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {FrameContext, FrameDesign, PhotoSlot} from '../FrameDesign';
import {computeOverlayLayout} from '../parts/layouts';
import {drawDisplayShapes, drawDisplayText} from '../parts/onScreenDisplay';

const SCAN_LINE_PITCH = 9;
const SCAN_LINE_HEIGHT = 2;
const TEXT_MARGIN = 70;
const TRACKING_BAND_HEIGHT = 46;

function getTrackingBandY({height}: Size): number {
  return Math.min(height * 0.78, height - 290);
}

/** Returns a slot that repeats the rows from `y` to `y + height`, moved right by `shift`. */
function createShiftedSlot(size: Size, y: number, height: number, shift: number): PhotoSlot {
  return {rect: {...size, x: shift, y: 0}, clip: {x: 0, y, width: size.width, height}};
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

function drawDisplay(canvas: SkCanvas, {photoRect, typefaces, createdAt}: FrameContext): void {
  const right = photoRect.width - TEXT_MARGIN;
  const labels = [
    {text: 'PLAY', x: TEXT_MARGIN, y: 148, fontSize: 136},
    {text: 'SP', x: right, y: 148, fontSize: 136, align: 'right'},
    {text: format(createdAt, 'a h:mm'), x: TEXT_MARGIN, y: photoRect.height - 156, fontSize: 96},
    {
      text: format(createdAt, 'MMM. dd yyyy').toUpperCase(),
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

export const VHS: FrameDesign = {
  // The fringe is limited to bands, because a second pass over the whole photo is too slow.
  computeLayout(photoSize) {
    const {size, slots} = computeOverlayLayout(photoSize);
    const bandY = getTrackingBandY(size);
    return {
      size,
      slots: [
        ...slots,
        {...createShiftedSlot(size, bandY, 16, 16), fringeColor: '#FF00FF'},
        createShiftedSlot(size, bandY + 16, 14, 34),
        {...createShiftedSlot(size, bandY + 30, 16, -16), fringeColor: '#00FFFF'},
        createShiftedSlot(size, size.height - 16, 32, 36),
        {...createShiftedSlot(size, bandY - 36, 36, 7), fringeColor: '#FF00FF'},
        {...createShiftedSlot(size, bandY + TRACKING_BAND_HEIGHT, 36, -7), fringeColor: '#00FFFF'},
      ],
    };
  },
  drawFrame(canvas, context) {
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
    drawDisplay(canvas, context);
    drawShapes(canvas, scanLines, {fill: '#140A3C48'});
  },
};
