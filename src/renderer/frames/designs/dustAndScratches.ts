import {BlendMode, type SkCanvas} from '@shopify/react-native-skia';
import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient, createSpeckledFill, createTextureFill} from '../../drawing/fills';
import type {Fill} from '../../drawing/paint';
import {computePolarPoint, createPolygonPath, createPolylinePath} from '../../drawing/paths';
import type {GetRandom} from '../../drawing/random';
import {drawShape, drawShapes} from '../../drawing/shapes';
import {type FrameContext, type FrameDesign, PHOTO_SHORT_EDGE_UNITS} from '../FrameDesign';
import {computeOverlayLayout} from '../parts/layouts';

const DUST_COLOR = '#FFFAEE';
const DIRT_COLOR = '#1A120C';
const GRAIN_ROW_PITCH = 1.6;
/** One pixel of a 12 MP export. */
const GRAIN_ROW_HEIGHT = 0.33;

/** Favours the edges, which keeps most marks off the subject. */
function getRandomCoordinate(length: number, getRandom: GetRandom): number {
  const offset = getRandom(-1, 1);
  return (length / 2) * (1 + Math.sign(offset) * Math.abs(offset) ** 0.7);
}

/** Returns `density` marks for each square of the photo's short edge. */
function createMarks(
  {photoRect, getRandom}: FrameContext,
  density: number,
  createMark: (point: Point) => string,
): string[] {
  const {width, height} = photoRect;
  const markCount = Math.round((density * width * height) / PHOTO_SHORT_EDGE_UNITS ** 2);
  return createArray(markCount, () =>
    createMark({
      x: getRandomCoordinate(width, getRandom),
      y: getRandomCoordinate(height, getRandom),
    }),
  );
}

/** Draws grain on a fifth of the rows, because a texture over the whole photo is too slow. */
function drawGrain(canvas: SkCanvas, {photoRect, textures, getRandom}: FrameContext): void {
  const rows = createArray(Math.ceil(photoRect.height / GRAIN_ROW_PITCH), index => {
    const y = (index + getRandom(0, 0.7)) * GRAIN_ROW_PITCH;
    return `M0 ${y.toFixed(2)}H${Math.ceil(photoRect.width)}v${GRAIN_ROW_HEIGHT}H0z`;
  });
  drawShape(canvas, rows.join(''), {
    fill: createTextureFill(textures.grain, 0.36),
    blendMode: BlendMode.HardLight,
    opacity: 0.11,
    isAliased: true,
  });
}

function drawSpecks(canvas: SkCanvas, context: FrameContext): void {
  const {getRandom} = context;
  const createSpecks = (density: number, maxRadius: number): string[] =>
    createMarks(context, density, center => {
      const radius = maxRadius * getRandom(0.4, 1);
      return createPolygonPath(
        createArray(12, index =>
          computePolarPoint(center, radius * getRandom(0.55, 0.9), index * 30),
        ),
      );
    });
  drawShapes(canvas, createSpecks(170, 3), {fill: DUST_COLOR, opacity: 0.7});
  drawShapes(canvas, [...createSpecks(30, 7), ...createSpecks(6, 15)], {
    fill: createSpeckledFill(DUST_COLOR, context.textures.paper, 0.8),
  });
  drawShapes(canvas, createSpecks(14, 5), {fill: DIRT_COLOR, opacity: 0.65});
}

function drawHairs(canvas: SkCanvas, context: FrameContext): void {
  const {getRandom} = context;
  const createHairs = (density: number, stepCount: number): string[] =>
    createMarks(context, density, start => {
      let point = start;
      let headingDegrees = getRandom(0, 360);
      let turnDegrees = getRandom(-6, 6);
      return createPolylinePath(
        createArray(stepCount, () => {
          turnDegrees = 0.9 * turnDegrees + getRandom(-6, 6);
          headingDegrees += turnDegrees;
          point = computePolarPoint(point, 3, headingDegrees);
          return point;
        }),
      );
    });
  drawShapes(canvas, createHairs(12, 9), {fill: DUST_COLOR, strokeWidth: 1.6, opacity: 0.75});
  drawShapes(canvas, createHairs(4, 60), {fill: DUST_COLOR, strokeWidth: 3, opacity: 0.85});
  drawShapes(canvas, createHairs(2.5, 56), {fill: DIRT_COLOR, strokeWidth: 2.6, opacity: 0.7});
}

/** Each scratch fades in and out along its length. */
function drawScratches(canvas: SkCanvas, {photoRect, getRandom}: FrameContext): void {
  for (let index = 0; index < photoRect.width / 110; index++) {
    const color = index % 4 === 3 ? DIRT_COLOR : DUST_COLOR;
    const top = photoRect.height * getRandom(-0.4, 0.4);
    const length = photoRect.height * getRandom(0.6, 1.3);
    const fill = createLinearGradient([0, top, 0, top + length], {
      0: `${color}00`,
      15: color,
      32: `${color}50`,
      45: color,
      58: `${color}20`,
      75: color,
      100: `${color}00`,
    });
    const path = `M${getRandomCoordinate(photoRect.width, getRandom)} ${top}q${getRandom(-6, 6)} ${length / 2} ${getRandom(-8, 8)} ${length}`;
    drawShape(canvas, path, {fill, strokeWidth: getRandom(0.7, 2), opacity: getRandom(0.4, 0.8)});
  }
}

/** Draws a speckled stroke around the photo, and a vertical scratch near each side. */
function drawAbrasion(canvas: SkCanvas, {photoRect, textures, getRandom}: FrameContext): void {
  const createFill = (coverage: number): Fill =>
    createSpeckledFill(DUST_COLOR, textures.paper, coverage);
  const scratches = [getRandom(0.08, 0.2), getRandom(0.8, 0.92)].map(
    fraction => `M${fraction * photoRect.width} 0l${getRandom(-14, 14)} ${photoRect.height}`,
  );
  drawShapes(canvas, scratches, {fill: DIRT_COLOR, strokeWidth: 8, opacity: 0.16});
  drawShapes(canvas, scratches, {fill: createFill(0.85), strokeWidth: 4.4});
  drawShape(canvas, photoRect, {fill: createFill(-0.15), strokeWidth: 22});
  drawShape(canvas, photoRect, {fill: createFill(0.6), strokeWidth: 10});
}

export const DUST_AND_SCRATCHES: FrameDesign = {
  computeLayout: computeOverlayLayout,
  drawFrame(canvas, context) {
    drawGrain(canvas, context);
    drawAbrasion(canvas, context);
    drawScratches(canvas, context);
    drawSpecks(canvas, context);
    drawHairs(canvas, context);
  },
};
