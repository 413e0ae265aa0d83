import {format} from 'date-fns';
import type {Rect} from '../../../project/geometry';
import {createGlintPath} from '../../drawing/paths';
import {drawOutsideRects, drawShapes} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {FrameDesign, PhotoSlot} from '../FrameDesign';
import {addMargins, computeBorderLayout} from '../parts/layouts';
import {drawShading, drawTexture} from '../parts/surfaces';

const PAPER_COLOR = '#F6F1E7';
const MARGIN = 72;
const GAP = 52;
const FOOTER_HEIGHT = 290;
/** A narrower photo repeats side by side, because a column of three would be a thin line. */
const MIN_COLUMN_ASPECT_RATIO = 0.5;
/** The zoom's fixed point as a fraction of the height. Faces are usually above the centre. */
const ZOOM_ORIGIN_Y = 0.4;

function createZoomedSlot(clip: Rect, zoom: number): PhotoSlot {
  const extraHeight = clip.height * (zoom - 1);
  const margins = {
    left: (clip.width * (zoom - 1)) / 2,
    top: extraHeight * ZOOM_ORIGIN_Y,
    bottom: extraHeight * (1 - ZOOM_ORIGIN_Y),
  };
  return {rect: addMargins(clip, margins), clip};
}

export const BOOTH_STRIP: FrameDesign = {
  computeLayout(photoSize) {
    const {width, height} = photoSize;
    const step =
      width / height < MIN_COLUMN_ASPECT_RATIO ? {x: width + GAP, y: 0} : {x: 0, y: height + GAP};
    const margins = {
      top: MARGIN,
      left: MARGIN,
      right: 2 * step.x + MARGIN,
      bottom: 2 * step.y + FOOTER_HEIGHT,
    };
    const computeCellRect = (index: number): Rect => ({
      x: MARGIN + index * step.x,
      y: MARGIN + index * step.y,
      width,
      height,
    });
    return {
      ...computeBorderLayout(photoSize, margins, PAPER_COLOR),
      slots: [
        {rect: computeCellRect(0)},
        createZoomedSlot(computeCellRect(1), 1.22),
        createZoomedSlot(computeCellRect(2), 1.5),
      ],
    };
  },
  drawFrame(canvas, {bounds, slotRects, typefaces, textures, createdAt}) {
    const x = bounds.width / 2;
    const y = bounds.height - FOOTER_HEIGHT;
    const style = {typeface: typefaces.sansSerif, align: 'center', x} as const;
    drawOutsideRects(canvas, slotRects, () => {
      drawShading(canvas, bounds, '#FFFDF9', PAPER_COLOR);
      drawShapes(canvas, slotRects, {fill: '#1D1815', strokeWidth: 14});
      drawText(canvas, format(createdAt, 'MMM d, yyyy').toUpperCase(), {
        ...style,
        y: y + 148,
        fontSize: 78,
        letterSpacing: 8,
        fill: '#26201C',
      });
      drawText(canvas, 'SAFELIGHT PHOTO BOOTH', {
        ...style,
        y: y + 214,
        fontSize: 29,
        letterSpacing: 12,
        fill: '#B2432D',
      });
      drawShapes(
        canvas,
        [createGlintPath(x - 390, y + 120, 36), createGlintPath(x + 390, y + 120, 36)],
        {fill: '#B2432D'},
      );
      drawTexture(canvas, bounds, textures.paper, 0.08);
    });
  },
};
