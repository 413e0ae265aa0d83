import type {SkCanvas} from '@shopify/react-native-skia';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient, createRadialGradient} from '../../drawing/fills';
import {drawOutsideRects, drawShape, drawShapes} from '../../drawing/shapes';
import type {BorderDesign} from '../FrameDesign';
import {drawGateCorners} from '../parts/edges';
import {drawExposedText} from '../parts/film';
import {
  addNeighborSlots,
  computeBorderLayout,
  getBottom,
  getRight,
  outsetRect,
} from '../parts/layouts';
import {drawInnerShadow} from '../parts/shadows';

const FILM_COLOR = '#0B0705';
const MARGINS = {top: 104, left: 270, right: 84};
const PERFORATION = {x: 52, width: 160, height: 208, radius: 34};

function drawPerforation(canvas: SkCanvas, centerY: number): void {
  const hole = {...PERFORATION, y: centerY - PERFORATION.height / 2};
  drawShape(
    canvas,
    {...outsetRect(hole, 8), radius: 42},
    {fill: '#F0400C', blurSigma: 22, opacity: 0.85},
  );
  drawShape(canvas, {...outsetRect(hole, 5), radius: 39}, {fill: '#FFA53A', blurSigma: 6});
  drawShape(canvas, hole, {
    fill: createRadialGradient({x: hole.x + hole.width / 2, y: centerY}, 130, {
      45: '#FFFDF4',
      100: '#FFE7B0',
    }),
  });
}

export const SUPER_8: BorderDesign = {
  computeLayout: photoSize =>
    addNeighborSlots(computeBorderLayout(photoSize, MARGINS, FILM_COLOR), 'y', 30),
  drawBorder(canvas, {bounds, photoRect, slotRects, typefaces, getRandom}) {
    for (const rect of slotRects) {
      const gate = {...rect, radius: 84};
      drawInnerShadow(canvas, gate, {width: 18, color: FILM_COLOR, opacity: 1});
      drawGateCorners(canvas, gate, FILM_COLOR);
    }
    drawOutsideRects(canvas, slotRects, () => {
      const scratches = createArray(
        7,
        () =>
          `M${getRandom(10, photoRect.x - 10)} ${getRandom(-300, bounds.height)}v${getRandom(300, 1100)}`,
      );
      drawShape(
        canvas,
        {...bounds, width: 120},
        {
          fill: createLinearGradient([0, 0, 120, 0], {
            0: '#3A1206',
            40: '#1C0B05',
            100: FILM_COLOR,
          }),
        },
      );
      drawShapes(canvas, scratches, {fill: '#FFB98022', strokeWidth: 1.2});
      drawPerforation(canvas, bounds.height / 2);
    });
    const style = {
      typeface: typefaces.sansSerif,
      fontSize: 28,
      letterSpacing: 12,
      fill: '#D9772B',
      x: getRight(photoRect) + 30,
      rotationDegrees: 90,
    };
    drawExposedText(canvas, 'SAFELIGHT 50D', {...style, y: photoRect.y + 90});
    drawExposedText(canvas, `${Math.floor(getRandom(1000, 10000))}`, {
      ...style,
      y: getBottom(photoRect) - 90,
      align: 'right',
    });
  },
};
