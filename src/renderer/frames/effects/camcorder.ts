import type {SkCanvas} from '@shopify/react-native-skia';
import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createCirclePath} from '../../drawing/paths';
import {drawShape} from '../../drawing/shapes';
import type {EffectDesign} from '../FrameDesign';
import {getBottom, getRight, outsetRect} from '../parts/layouts';
import {createTimeCode, drawDisplayShapes, drawDisplayText} from '../parts/onScreenDisplay';
import {drawOnEachSide} from '../parts/orientation';

const BRACKET_INSET = 48;
const CONTENT_INSET = 92;
const METER_SEGMENT_COUNT = 10;
const RECORDING_COLOR = '#FF2B24';

/** (`x`, `y`) is the top right corner. */
function drawBattery(canvas: SkCanvas, x: number, y: number): void {
  const cells = createArray(3, index => ({
    x: x - 119 + index * 26,
    y: y + 11,
    width: 20,
    height: 34,
  }));
  drawDisplayShapes(canvas, [{x: x - 130, y, width: 120, height: 56, radius: 6}], 6);
  drawDisplayShapes(canvas, [...cells, {x: x - 8, y: y + 16, width: 10, height: 24}]);
}

function drawAudioMeter(canvas: SkCanvas, {x, y}: Point, litSegmentCount: number): void {
  const segments = createArray(METER_SEGMENT_COUNT, index => {
    const height = index < litSegmentCount ? 28 : 5;
    return {x: x + index * 22, y: y - height, width: 13, height};
  });
  drawDisplayShapes(canvas, segments);
}

export const CAMCORDER: EffectDesign = {
  drawLettering(canvas, {photoRect, typefaces, formatDate, getRandom}) {
    const content = outsetRect(photoRect, -CONTENT_INSET);
    const {x: left, y: top} = content;
    const right = getRight(content);
    const bottom = getBottom(content);
    const typeface = typefaces.monospace;

    drawOnEachSide(canvas, outsetRect(photoRect, -BRACKET_INSET), ({length}) => {
      drawDisplayShapes(canvas, ['M0 160V0H160'], 9);
      drawDisplayShapes(canvas, [`M${length / 2} 0v26`], 5);
    });
    const dot = createCirclePath(left + 32, top + 30, 31);
    drawShape(canvas, dot, {fill: RECORDING_COLOR, blurSigma: 12});
    drawShape(canvas, dot, {fill: RECORDING_COLOR});
    drawDisplayText(canvas, 'REC', {
      typeface,
      fontSize: 108,
      letterSpacing: 4,
      x: left + 84,
      y: top + 60,
    });
    drawBattery(canvas, right, top + 2);

    ['L', 'R'].forEach((channel, index) => {
      const y = bottom - 46 + index * 46;
      drawDisplayText(canvas, channel, {typeface, fontSize: 52, x: left, y});
      drawAudioMeter(canvas, {x: left + 38, y}, getRandom(4, 9));
    });
    const style = {typeface, align: 'right', x: right} as const;
    drawDisplayText(canvas, formatDate('MMM D YYYY').toUpperCase(), {
      ...style,
      fontSize: 58,
      y: bottom - 76,
    });
    drawDisplayText(canvas, createTimeCode(getRandom), {...style, fontSize: 92, y: bottom});
  },
};
