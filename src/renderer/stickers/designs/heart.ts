import {createRadialGradient} from '../../drawing/fills';
import {createCirclePath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const OUTLINE = 'M50 89C8 61 3 39 11 24c9-16 31-14 39 4 8-18 30-20 39-4 8 15 3 37-39 65z';

export const HEART: StickerDesign = {
  silhouettePaths: [OUTLINE],
  layers: [
    {
      path: OUTLINE,
      fill: createRadialGradient({x: 34, y: 28}, 68, {
        0: '#FF8A98',
        45: '#F2455F',
        80: '#D6203F',
        100: '#B5122F',
      }),
    },
    {path: 'M87 40C85 54 73 67 53 81 70 66 82 54 87 40z', fill: '#FF9DAA', opacity: 0.65},
    {path: 'M17 36c0-8 6-14 13-14', fill: '#FFFFFF', strokeWidth: 4.6, opacity: 0.88},
    {path: createCirclePath(18.6, 44.5, 2.2), fill: '#FFFFFF', opacity: 0.8},
    {path: 'M58 28c4-8 12-10 18-7-7-1-13 1-18 7z', fill: '#FFFFFF', opacity: 0.55},
  ],
};
