import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createArrowPath} from '../../drawing/paths';
import type {GetRandom} from '../../drawing/random';
import {drawShapes, type RoundedRect} from '../../drawing/shapes';
import {drawText, type TextStyle} from '../../drawing/text';
import type {BorderContext} from '../FrameDesign';
import {getBottom} from './layouts';

/** The width of 35 mm film on each side of the picture. */
export const REBATE_WIDTH = 200;

const HOLE = {width: 64, height: 88, radius: 15};
const HOLE_PITCH = 146;
const HOLE_DISTANCE_FROM_PHOTO = 40;
const BARCODE_BIT_WIDTH = 9;
const BARCODE_BIT_COUNT = 23;

/** Returns a row of evenly spaced sprocket holes across `bounds`, with their top edges at `y`. */
export function createHoleRow(bounds: Rect, y: number): RoundedRect[] {
  const holeCount = Math.round(bounds.width / HOLE_PITCH);
  const pitch = bounds.width / holeCount;
  return createArray(holeCount, index => ({...HOLE, x: (index + 0.5) * pitch - HOLE.width / 2, y}));
}

export function createSprocketHoles({bounds, photoRect}: BorderContext): RoundedRect[] {
  return [
    ...createHoleRow(bounds, photoRect.y - HOLE_DISTANCE_FROM_PHOTO - HOLE.height),
    ...createHoleRow(bounds, getBottom(photoRect) + HOLE_DISTANCE_FROM_PHOTO),
  ];
}

/** Draws text that light exposed onto the film, so it has a halo. */
export function drawExposedText(canvas: SkCanvas, text: string, style: TextStyle): void {
  drawText(canvas, text, {...style, blurSigma: 4, opacity: 0.45});
  drawText(canvas, text, style);
}

/** The upper track is a clock signal, and the lower track holds random data. */
function createBarcodePath(x: number, y: number, getRandom: GetRandom): string {
  return createArray(BARCODE_BIT_COUNT, index => {
    const isGuard = index < 3 || index >= BARCODE_BIT_COUNT - 2;
    const createBit = (top: number): string =>
      `M${x + index * BARCODE_BIT_WIDTH} ${top}h${BARCODE_BIT_WIDTH}v18h${-BARCODE_BIT_WIDTH}z`;
    const clockBit = isGuard || index % 2 === 0 ? createBit(y) : '';
    const dataBit = isGuard || getRandom(0, 1) < 0.5 ? createBit(y + 18) : '';
    return clockBit + dataBit;
  }).join('');
}

/** Draws the stock name, frame numbers and barcodes of 35 mm film around a landscape photo. */
export function drawEdgePrint(
  canvas: SkCanvas,
  {photoRect, typefaces, getRandom}: BorderContext,
  color: string,
): void {
  const firstNumber = Math.floor(getRandom(10, 33));
  const frameCount = Math.max(1, Math.floor(photoRect.width / 1200));
  const pitch = photoRect.width / frameCount;
  const style = {typeface: typefaces.sansSerif, fontSize: 42, letterSpacing: 5, fill: color};
  const topY = photoRect.y - REBATE_WIDTH + 52;
  const y = getBottom(photoRect) + REBATE_WIDTH - 22;
  for (let index = 0; index < frameCount; index++) {
    const x = photoRect.x + index * pitch;
    const middleX = x + pitch / 2;
    const frameNumber = firstNumber + index;
    drawExposedText(canvas, 'SAFELIGHT 400', {...style, x: x + 50, y: topY, letterSpacing: 9});
    drawExposedText(canvas, `${frameNumber}`, {...style, x: middleX + 90, y: topY});
    drawExposedText(canvas, 'SL 400-36', {
      ...style,
      x: x + pitch - 50,
      y: topY - 4,
      fontSize: 30,
      align: 'right',
    });
    drawExposedText(canvas, `${frameNumber}`, {...style, x: x + 50, y});
    drawExposedText(canvas, `${frameNumber}A`, {...style, x: middleX + 90, y});
    drawShapes(
      canvas,
      [
        createBarcodePath(x + pitch / 4 - 60, y - 33, getRandom),
        createArrowPath(middleX + 46, y - 1, 27),
        createBarcodePath(middleX + pitch / 4 - 10, y - 33, getRandom),
      ],
      {fill: color, opacity: 0.85},
    );
  }
}
