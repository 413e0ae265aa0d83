import {createArray} from '../../drawing/createArray';
import {drawOutsideRects, drawShape, drawShapes} from '../../drawing/shapes';
import type {BorderDesign} from '../FrameDesign';
import {drawGateCorners} from '../parts/edges';
import {createSprocketHoles, drawEdgePrint, REBATE_WIDTH} from '../parts/film';
import {computeOrientedLayout} from '../parts/layouts';
import {createOrientedDrawFunction} from '../parts/orientation';
import {drawTexture} from '../parts/surfaces';

const FILM_COLOR = '#0F0907';

export const FILM_STRIP: BorderDesign = {
  computeLayout: photoSize =>
    computeOrientedLayout(photoSize, {top: REBATE_WIDTH, left: 62}, FILM_COLOR),
  drawBorder: createOrientedDrawFunction((canvas, context) => {
    const {bounds, photoRect, textures, getRandom} = context;
    const gate = {...photoRect, radius: 16};
    const holes = createSprocketHoles(context);
    const scratches = createArray(
      26,
      () =>
        `M${getRandom(-200, bounds.width)} ${getRandom(0, bounds.height)}h${getRandom(200, 900)}`,
    );
    drawGateCorners(canvas, gate, FILM_COLOR);
    drawOutsideRects(canvas, [gate], () => {
      drawShape(canvas, gate, {fill: '#22100A', strokeWidth: 9});
      drawShape(canvas, gate, {fill: '#4A1E0C', strokeWidth: 4});
      drawShapes(canvas, scratches, {fill: '#2A1E18', strokeWidth: 1});
      drawEdgePrint(canvas, context, '#F5A23A');
      drawTexture(canvas, bounds, textures.grain, 0.07);
    });
    drawShapes(canvas, holes, {fill: '#E0641C', blurSigma: 3});
    drawShapes(canvas, holes, {fill: '#F4EDE0'});
    drawShapes(canvas, holes, {fill: '#E2C59C', strokeWidth: 1.2});
  }),
};
