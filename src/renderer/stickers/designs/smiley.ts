import {createRadialGradient} from '../../drawing/fills';
import {createCirclePath, createEllipsePath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const FACE = createCirclePath(50, 50, 42);
const FEATURE_COLOR = '#2A2420';

export const SMILEY: StickerDesign = {
  silhouettePaths: [FACE],
  layers: [
    {
      path: FACE,
      fill: createRadialGradient({x: 40, y: 34}, 62, {0: '#FFE977', 55: '#FFD23F', 100: '#F5A31A'}),
    },
    {
      path: createEllipsePath(37, 40, 4.5, 8) + createEllipsePath(63, 40, 4.5, 8),
      fill: FEATURE_COLOR,
    },
    {
      path: createEllipsePath(35.8, 36.4, 1.3, 2) + createEllipsePath(61.8, 36.4, 1.3, 2),
      fill: '#FFFFFF',
    },
    {path: 'M27 58c9 21 37 21 46 0', fill: FEATURE_COLOR, strokeWidth: 4.6},
    {path: 'M22.5 59q3-3.4 8-3.4M77.5 59q-3-3.4-8-3.4', fill: FEATURE_COLOR, strokeWidth: 3},
    {path: 'M16.5 38A36 36 0 0 1 33 18.5', fill: '#FFFFFF', strokeWidth: 3.4, opacity: 0.75},
    {path: createCirclePath(39.5, 15.8, 1.7), fill: '#FFFFFF', opacity: 0.75},
  ],
};
