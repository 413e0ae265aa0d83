import type {DrawStyle} from '../../drawing/paint';
import {drawShape} from '../../drawing/shapes';
import {drawText} from '../../drawing/text';
import type {EffectContext, EffectDesign} from '../FrameDesign';

const FONT_SIZE = 66;
/** The seven-segment typeface gives a digit this advance, and draws "!" as a blank digit. */
const DIGIT_WIDTH = FONT_SIZE * 0.816;
const MARGIN = 78;
/** The part of the photo's width in which Film Burn would hide the date. */
const BURN_WIDTH_FRACTION = 0.26;
/** The bottom margins that keep the date above the lettering of Camcorder and of VHS. */
const CAMCORDER_MARGIN = 236;
const VHS_MARGIN = 156;

/** From the widest halo to the core. The dark red halo keeps the date legible on white. */
const GLOW_LAYERS: readonly DrawStyle[] = [
  {fill: '#FF3300', blurSigma: 11, strokeWidth: 9, opacity: 0.6},
  {fill: '#E83A00', blurSigma: 3, strokeWidth: 4, opacity: 0.85},
  {fill: '#FF8A1E'},
  {fill: '#FFD060', blurSigma: 2.2, opacity: 0.6},
];

/** Returns the distance from the bottom right corner, clear of what other effects draw there. */
function computeMargins({photoRect, effectIds}: EffectContext): {right: number; bottom: number} {
  const right = effectIds.includes('film-burn') ? photoRect.width * BURN_WIDTH_FRACTION : MARGIN;
  if (effectIds.includes('camcorder')) {
    return {right, bottom: CAMCORDER_MARGIN};
  }
  return {right, bottom: effectIds.includes('vhs') ? VHS_MARGIN : MARGIN};
}

export const DATE_STAMP: EffectDesign = {
  drawLettering(canvas, context) {
    const {photoRect, typefaces, formatDate} = context;
    const text = formatDate('YY!M!DD');
    if (text === '') {
      return;
    }
    const margins = computeMargins(context);
    const x = photoRect.width - margins.right - text.length * DIGIT_WIDTH;
    const y = photoRect.height - margins.bottom;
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
