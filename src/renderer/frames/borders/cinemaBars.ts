import {drawText} from '../../drawing/text';
import type {BorderDesign} from '../FrameDesign';
import {computeBorderLayout} from '../parts/layouts';
import {createTimeCode} from '../parts/onScreenDisplay';

const BAR_HEIGHT = 180;
const TEXT_MARGIN = 48;

/** Black bars with the date, a scene and take number, and a time code. */
export const CINEMA_BARS: BorderDesign = {
  computeLayout: photoSize => computeBorderLayout(photoSize, {top: BAR_HEIGHT, left: 0}, '#000000'),
  drawBorder(canvas, {bounds, typefaces, formatDate, getRandom}) {
    const style = {typeface: typefaces.sansSerif, fontSize: 21, letterSpacing: 7, fill: '#77726B'};
    const leftStyle = {...style, x: TEXT_MARGIN};
    const rightStyle = {...style, x: bounds.width - TEXT_MARGIN, align: 'right'} as const;
    const topY = TEXT_MARGIN + 15;
    const bottomY = bounds.height - TEXT_MARGIN;
    const sceneLabel = `SCENE ${Math.floor(getRandom(1, 60))}  TAKE ${Math.floor(getRandom(1, 10))}`;
    drawText(canvas, 'SAFELIGHT PICTURES', {...leftStyle, y: topY});
    drawText(canvas, formatDate('YYYY.MM.DD'), {...rightStyle, y: topY});
    drawText(canvas, sceneLabel, {...leftStyle, y: bottomY});
    drawText(canvas, createTimeCode(getRandom), {...rightStyle, y: bottomY});
  },
};
