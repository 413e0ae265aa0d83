import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {createGlintPath} from '../../drawing/paths';
import {drawOutsideRects, drawShapes, drawWithTransform} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {BorderContext, BorderDesign, PhotoSlot} from '../FrameDesign';
import {drawCaption} from '../parts/caption';
import {addMargins, computeBorderLayout} from '../parts/layouts';
import {drawShading, drawTexture} from '../parts/surfaces';

const PAPER_COLOR = '#F6F1E7';
const INK_COLOR = '#26201C';
const ACCENT_COLOR = '#B2432D';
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

/** A large line and a small line. The origin is the middle of the footer's top edge. */
function drawFooter(canvas: SkCanvas, context: BorderContext): void {
  const {bounds, typefaces, caption, formatDate} = context;
  const dateLabel = formatDate('MMM D, YYYY').toUpperCase();
  const style = {typeface: typefaces.sansSerif, align: 'center', x: 0} as const;
  const smallStyle = {...style, fontSize: 29, letterSpacing: 12, fill: ACCENT_COLOR};
  if (caption) {
    const maxWidth = bounds.width - 2 * MARGIN;
    const y = dateLabel ? 152 : 176;
    drawCaption(canvas, context, {x: 0, y, fontSize: 124, maxWidth, color: INK_COLOR});
    drawText(canvas, dateLabel, {...smallStyle, y: 236});
    return;
  }
  drawText(canvas, dateLabel || 'SAFELIGHT', {
    ...style,
    y: 148,
    fontSize: 78,
    letterSpacing: 8,
    fill: INK_COLOR,
  });
  drawText(canvas, dateLabel ? 'SAFELIGHT PHOTO BOOTH' : 'PHOTO BOOTH', {...smallStyle, y: 214});
  drawShapes(canvas, [createGlintPath(-390, 120, 36), createGlintPath(390, 120, 36)], {
    fill: ACCENT_COLOR,
  });
}

export const BOOTH_STRIP: BorderDesign = {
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
  drawBorder(canvas, context) {
    const {bounds, slotRects, textures} = context;
    drawOutsideRects(canvas, slotRects, () => {
      drawShading(canvas, bounds, '#FFFDF9', PAPER_COLOR);
      drawShapes(canvas, slotRects, {fill: '#1D1815', strokeWidth: 14});
      drawWithTransform(canvas, {x: bounds.width / 2, y: bounds.height - FOOTER_HEIGHT}, () =>
        drawFooter(canvas, context),
      );
      drawTexture(canvas, bounds, textures.paper, 0.08);
    });
  },
};
