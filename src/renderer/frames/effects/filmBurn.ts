import type {SkCanvas} from '@shopify/react-native-skia';
import {clamp, type Rect} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createSpeckledFill} from '../../drawing/fills';
import type {Rgba} from '../../drawing/images';
import {createPolygonPath, createPolylinePath} from '../../drawing/paths';
import {createNoise, type GetRandom} from '../../drawing/random';
import {drawShape, drawShapes} from '../../drawing/shapes';
import type {EffectContext, EffectDesign} from '../FrameDesign';
import {drawLightField} from '../parts/lightField';

const CLEAR_FILM_COLOR = '#FFFAEC';
const GLOW_WIDTH_FRACTION = 0.25;
const RESOLUTION = {width: 56, height: 96};
const EDGE_STEP = 5;
/** The edge's largest distance from its mean position. */
const EDGE_AMPLITUDE = 36;
const EDGE_GRAIN_LAYERS = [
  {strokeWidth: 20, coverage: 0.1},
  {strokeWidth: 11, coverage: 0.5},
  {strokeWidth: 5, coverage: 0.9},
];

/** Returns the x coordinate at which the picture ends and the clear film starts. */
type GetEdgeX = (y: number) => number;

/** Runs from pale yellow through orange and red to transparent as `distance` goes from 0 to 1. */
function computeGlowColor(distance: number): Rgba {
  const intensity = clamp(1 - distance, 0, 1);
  return [
    205 + 50 * Math.min(1, 1.5 * intensity),
    30 + 212 * Math.min(1, 1.1 * intensity ** 3.6),
    14 + 150 * intensity ** 18,
    255 * Math.min(1, 1.3 * intensity ** 2),
  ];
}

function drawGlow(canvas: SkCanvas, rect: Rect, getEdgeX: GetEdgeX, getRandom: GetRandom): void {
  const getNoise = createNoise(getRandom);
  drawLightField(canvas, {
    rect,
    resolution: RESOLUTION,
    getColor(u, v) {
      const y = v * rect.height;
      const distance = 1 - (u * rect.width) / (getEdgeX(y) - rect.x);
      return computeGlowColor(distance * (1.22 + 0.22 * getNoise(y / 380 + u)));
    },
  });
}

/** Fills the area to the right of `getEdgeX`, and draws fibres along that edge. */
function drawClearFilm(
  canvas: SkCanvas,
  {photoRect, textures, getRandom}: EffectContext,
  getEdgeX: GetEdgeX,
): void {
  const getNoise = createNoise(getRandom);
  const edgePoints = createArray(Math.ceil(photoRect.height / EDGE_STEP) + 1, index => ({
    x: getEdgeX(index * EDGE_STEP) + 5 * getNoise(index / 3) + getRandom(-2, 2),
    y: index * EDGE_STEP,
  }));
  const fibers = edgePoints.map(({x, y}) => {
    const length = 12 + 30 * getRandom(0, 1) ** 3;
    return `M${x + 3} ${y}q${-length / 2} ${getRandom(-3, 3)} ${-length} ${length * getRandom(-0.22, 0.22)}`;
  });
  drawShapes(canvas, fibers, {fill: '#FFE08A40', strokeWidth: 1.6});
  for (const {strokeWidth, coverage} of EDGE_GRAIN_LAYERS) {
    const fill = createSpeckledFill(CLEAR_FILM_COLOR, textures.paper, coverage);
    drawShape(canvas, createPolylinePath(edgePoints), {fill, strokeWidth, opacity: 0.6});
  }
  const corners = [
    {x: photoRect.width, y: photoRect.height + EDGE_STEP},
    {x: photoRect.width, y: 0},
  ];
  drawShape(canvas, createPolygonPath([...edgePoints, ...corners]), {fill: CLEAR_FILM_COLOR});
}

export const FILM_BURN: EffectDesign = {
  drawMarks(canvas, context) {
    const {photoRect, getRandom} = context;
    const meanEdgeX = photoRect.width * 0.91;
    const getNoise = createNoise(getRandom);
    const getEdgeX: GetEdgeX = y =>
      meanEdgeX +
      EDGE_AMPLITUDE *
        (0.62 * getNoise(y / 520) + 0.26 * getNoise(40 + y / 130) + 0.12 * getNoise(90 + y / 44));
    const glowWidth = photoRect.width * GLOW_WIDTH_FRACTION;
    const glowRect = {
      ...photoRect,
      x: meanEdgeX - glowWidth,
      width: glowWidth + EDGE_AMPLITUDE + 8,
    };
    drawGlow(canvas, glowRect, getEdgeX, getRandom);
    drawClearFilm(canvas, context, getEdgeX);
  },
};
