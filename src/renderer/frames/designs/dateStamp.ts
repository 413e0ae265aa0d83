import {format} from 'date-fns';
import type {DrawStyle} from '../../drawing/paint';
import {drawShape} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {FrameDesign} from '../FrameDesign';
import {computeOverlayLayout} from '../parts/layouts';

const FONT_SIZE = 66;
/** The seven-segment typeface gives a digit this advance, and draws "!" as a blank digit. */
const DIGIT_WIDTH = FONT_SIZE * 0.816;
const MARGIN = 78;

/** From the widest halo to the core. The dark red halo keeps the date legible on white. */
const GLOW_LAYERS: readonly DrawStyle[] = [
  {fill: '#FF3300', blurSigma: 11, strokeWidth: 9, opacity: 0.6},
  {fill: '#E83A00', blurSigma: 3, strokeWidth: 4, opacity: 0.85},
  {fill: '#FF8A1E'},
  {fill: '#FFD060', blurSigma: 2.2, opacity: 0.6},
];

export const DATE_STAMP: FrameDesign = {
  computeLayout: computeOverlayLayout,
  drawFrame(canvas, {photoRect, typefaces, createdAt}) {
    const text = format(createdAt, 'yy!M!dd');
    const x = photoRect.width - MARGIN - text.length * DIGIT_WIDTH;
    const y = photoRect.height - MARGIN;
    const apostrophe = `M${x - 9} ${y - FONT_SIZE}h9l-4 23h-8z`;
    for (const layer of GLOW_LAYERS) {
      drawShape(canvas, apostrophe, layer);
      drawText(canvas, text, {
        ...layer,
        typeface: typefaces.sevenSegment,
        fontSize: FONT_SIZE,
        x,
        y,
      });
    }
  },
};
