import {format} from 'date-fns';
import {drawText} from '../../drawing/text';
import type {FrameDesign} from '../FrameDesign';
import {computeBorderLayout} from '../parts/layouts';
import {createTimeCode} from '../parts/onScreenDisplay';

const BAR_HEIGHT = 180;
const TEXT_MARGIN = 48;

/** The bars carry the dim slate data of a day's footage. */
export const CINEMA_BARS: FrameDesign = {
  computeLayout: photoSize => computeBorderLayout(photoSize, {top: BAR_HEIGHT, left: 0}, '#000000'),
  drawFrame(canvas, {bounds, typefaces, date, getRandom}) {
    const style = {typeface: typefaces.print, fontSize: 21, letterSpacing: 7, fill: '#77726B'};
    const left = {...style, x: TEXT_MARGIN};
    const right = {...style, x: bounds.width - TEXT_MARGIN, align: 'right'} as const;
    const topY = TEXT_MARGIN + 15;
    const bottomY = bounds.height - TEXT_MARGIN;
    const slate = `SCENE ${Math.floor(getRandom(1, 60))}  TAKE ${Math.floor(getRandom(1, 10))}`;
    drawText(canvas, 'SAFELIGHT PICTURES', {...left, y: topY});
    drawText(canvas, format(date, 'yyyy.MM.dd'), {...right, y: topY});
    drawText(canvas, slate, {...left, y: bottomY});
    drawText(canvas, createTimeCode(getRandom), {...right, y: bottomY});
  },
};
