import type {SkCanvas} from '@shopify/react-native-skia';
import type {Point, Size} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient, createSpeckledFill} from '../../drawing/fills';
import {computePolarPoint, createPolygonPath, createPolylinePath} from '../../drawing/paths';
import {drawShape, drawShapes} from '../../drawing/shapes';
import {type EffectContext, type EffectDesign, PHOTO_SHORT_EDGE_UNITS} from '../FrameDesign';

const DUST_COLOR = '#FFFAEE';
const DIRT_COLOR = '#1A120C';
/** The radii of the oval without marks, as fractions of the photo's width and height. */
const CLEAR_RADIUS = {x: 0.3, y: 0.34};
/** The oval's centre as a fraction of the height. Faces are usually above the middle. */
const CLEAR_CENTER_Y = 0.45;
/** The part of the width, at each side, that scratches run through. */
const SCRATCH_MARGIN = 0.18;

function isInMiddle({x, y}: Point, {width, height}: Size): boolean {
  const distanceX = (x / width - 0.5) / CLEAR_RADIUS.x;
  const distanceY = (y / height - CLEAR_CENTER_Y) / CLEAR_RADIUS.y;
  return Math.hypot(distanceX, distanceY) < 1;
}

/**
 * Scatters `density` marks over each square of the photo's short edge, and returns the points of
 * those that keep clear of the middle.
 */
function scatterMarks(
  {photoRect, getRandom}: EffectContext,
  density: number,
  createMark: (origin: Point) => Point[],
): Point[][] {
  const {width, height} = photoRect;
  const markCount = Math.round((density * width * height) / PHOTO_SHORT_EDGE_UNITS ** 2);
  const marks = createArray(markCount, () =>
    createMark({x: getRandom(0, width), y: getRandom(0, height)}),
  );
  return marks.filter(points => !points.some(point => isInMiddle(point, photoRect)));
}

function drawSpecks(canvas: SkCanvas, context: EffectContext): void {
  const {getRandom} = context;
  const createSpecks = (density: number, maxRadius: number): string[] =>
    scatterMarks(context, density, center => {
      const radius = maxRadius * getRandom(0.45, 1);
      return createArray(7, index =>
        computePolarPoint(center, radius * getRandom(0.5, 1), (index * 360) / 7),
      );
    }).map(createPolygonPath);
  drawShapes(canvas, createSpecks(620, 1.7), {fill: DUST_COLOR, opacity: 0.6});
  drawShapes(canvas, createSpecks(190, 3), {fill: DUST_COLOR, opacity: 0.8});
  drawShapes(canvas, createSpecks(30, 5.5), {fill: DUST_COLOR, opacity: 0.85});
  drawShapes(canvas, createSpecks(110, 2.8), {fill: DIRT_COLOR, opacity: 0.55});
}

function drawHairs(canvas: SkCanvas, context: EffectContext): void {
  const {getRandom} = context;
  const createHairs = (density: number, stepCount: number): string[] =>
    scatterMarks(context, density, start => {
      let point = start;
      let headingDegrees = getRandom(0, 360);
      let turnDegrees = getRandom(-6, 6);
      return createArray(stepCount, () => {
        turnDegrees = 0.9 * turnDegrees + getRandom(-7, 7);
        headingDegrees += turnDegrees;
        point = computePolarPoint(point, 2, headingDegrees);
        return point;
      });
    }).map(createPolylinePath);
  drawShapes(canvas, createHairs(34, 8), {fill: DUST_COLOR, strokeWidth: 1.2, opacity: 0.75});
  drawShapes(canvas, createHairs(10, 34), {fill: DUST_COLOR, strokeWidth: 1.5, opacity: 0.75});
  drawShapes(canvas, createHairs(6, 28), {fill: DIRT_COLOR, strokeWidth: 1.2, opacity: 0.55});
}

/** The scratches alternate between the sides, and each fades in and out along its length. */
function drawScratches(canvas: SkCanvas, {photoRect, getRandom}: EffectContext): void {
  for (let index = 0; index < photoRect.width / 130; index++) {
    const color = index % 3 === 2 ? DIRT_COLOR : DUST_COLOR;
    const inset = getRandom(0.02, SCRATCH_MARGIN);
    const x = photoRect.width * (index % 2 === 0 ? inset : 1 - inset);
    const top = photoRect.height * getRandom(-0.3, 0.5);
    const length = photoRect.height * getRandom(0.5, 1.2);
    const fill = createLinearGradient([0, top, 0, top + length], {
      0: `${color}00`,
      15: color,
      32: `${color}50`,
      45: color,
      58: `${color}20`,
      75: color,
      100: `${color}00`,
    });
    const path = `M${x} ${top}q${getRandom(-4, 4)} ${length / 2} ${getRandom(-6, 6)} ${length}`;
    drawShape(canvas, path, {
      fill,
      strokeWidth: getRandom(0.7, 1.8),
      opacity: getRandom(0.4, 0.75),
    });
  }
}

export const DUST_AND_SCRATCHES: EffectDesign = {
  grain: 25,
  drawMarks(canvas, context) {
    const wornEdgeFill = createSpeckledFill(DUST_COLOR, context.textures.paper, 0.1);
    drawShape(canvas, context.photoRect, {fill: wornEdgeFill, strokeWidth: 9});
    drawScratches(canvas, context);
    drawSpecks(canvas, context);
    drawHairs(canvas, context);
  },
};
