import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createSpeckledFill} from '../../drawing/fills';
import type {GetRandom} from '../../drawing/random';
import {drawOutsideRects, drawShapes} from '../../drawing/shapes';
import type {BorderContext, BorderDesign} from '../FrameDesign';
import {createHoleRow, createSprocketHoles, drawEdgePrint, REBATE_WIDTH} from '../parts/film';
import {
  addMargins,
  addNeighborSlots,
  computeOrientedLayout,
  getBottom,
  getRight,
  isPortrait,
  outsetRect,
} from '../parts/layouts';
import {createOrientedDrawFunction} from '../parts/orientation';

const PAPER_COLOR = '#070707';
const FILM_COLOR = '#2B2927';
const FRAME_GAP = 96;
const STRIP_GAP = 22;
/** The widest stroke is first. `coverage` rises towards the centre line. */
const PENCIL_LAYERS = [
  {strokeWidth: 29, coverage: -0.1},
  {strokeWidth: 23, coverage: 0.35},
  {strokeWidth: 16, coverage: 0.95},
];

/** A box drawn by hand in one stroke around `rect`, whose end overshoots its start. */
function createSelectionPath(rect: Rect, getRandom: GetRandom): string {
  const {x: left, y: top} = rect;
  const right = getRight(rect);
  const bottom = getBottom(rect);
  const middleX = (left + right) / 2;
  const middleY = (top + bottom) / 2;
  const jitterPoint = (x: number, y: number): string =>
    `${x + getRandom(-9, 9)} ${y + getRandom(-9, 9)}`;
  return [
    `M${jitterPoint(left - 80, top)}`,
    `Q${jitterPoint(middleX, top - 44)} ${jitterPoint(right - 70, top - 14)}`,
    `Q${jitterPoint(right + 6, top - 12)} ${jitterPoint(right + 6, top + 70)}`,
    `Q${jitterPoint(right + 26, middleY)} ${jitterPoint(right + 4, bottom - 50)}`,
    `Q${jitterPoint(right, bottom + 22)} ${jitterPoint(right - 90, bottom + 20)}`,
    `Q${jitterPoint(middleX, bottom + 34)} ${jitterPoint(left + 60, bottom + 4)}`,
    `Q${jitterPoint(left - 12, bottom + 4)} ${jitterPoint(left - 12, bottom - 80)}`,
    `Q${jitterPoint(left - 26, middleY)} ${jitterPoint(left + 14, top - 110)}`,
  ].join('');
}

function drawPencilMarks(canvas: SkCanvas, {photoRect, textures, getRandom}: BorderContext): void {
  const checkMark = `M${getRight(photoRect) - 250} ${getBottom(photoRect) + 190}q34 30 54 76q60-110 176-160`;
  const paths = [createSelectionPath(outsetRect(photoRect, 48), getRandom), checkMark];
  for (const {strokeWidth, coverage} of PENCIL_LAYERS) {
    const fill = createSpeckledFill('#EE3524', textures.paper, coverage);
    drawShapes(canvas, paths, {fill, strokeWidth});
  }
}

const drawStrips = createOrientedDrawFunction((canvas, context) => {
  const {bounds, photoRect, slotRects} = context;
  const strip = addMargins(photoRect, {top: REBATE_WIDTH, left: 2 * photoRect.x});
  const strips = [-1, 0, 1].map(index => ({
    ...strip,
    y: strip.y + index * (strip.height + STRIP_GAP),
  }));
  const holes = [
    ...createSprocketHoles(context),
    ...createHoleRow(bounds, -52),
    ...createHoleRow(bounds, bounds.height - 36),
  ];
  drawOutsideRects(canvas, slotRects, () => {
    drawShapes(canvas, strips, {fill: FILM_COLOR});
    drawShapes(canvas, holes, {fill: PAPER_COLOR});
    drawShapes(canvas, [...strips, ...holes], {fill: '#57534F', strokeWidth: 1.6});
    drawEdgePrint(canvas, context, '#E6E1D6');
  });
});

export const CONTACT_SHEET: BorderDesign = {
  computeLayout(photoSize) {
    const layout = computeOrientedLayout(
      photoSize,
      {top: REBATE_WIDTH + 110, left: 290},
      PAPER_COLOR,
    );
    return addNeighborSlots(layout, isPortrait(photoSize) ? 'y' : 'x', FRAME_GAP);
  },
  drawBorder(canvas, context) {
    drawStrips(canvas, context);
    drawPencilMarks(canvas, context);
  },
};
