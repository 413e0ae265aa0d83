import {createRadialGradient} from '../../drawing/fills';
import {createCirclePath, createEllipsePath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

/** Adds a mirror image about x = 50 to a path whose commands take absolute coordinate pairs. */
function addMirrorImage(path: string): [right: string, left: string] {
  return [path, path.replace(/([\d.]+) ([\d.]+)/g, (_pair, x, y) => `${100 - Number(x)} ${y}`)];
}

const FOREWINGS = addMirrorImage(
  'M51 45C57 27 73 14 88 14C97 14 96 25 93 34C90 47 84 55 70 55L51 54Z',
);
const HINDWINGS = addMirrorImage(
  'M51 52L72 51C85 56 88 68 82 78C77 87 66 89 60 81C55 74 52 64 51 52Z',
);
const FOREWING_CELLS = addMirrorImage(
  'M54 47C60 32 72 21 83 19C87 26 85 37 80 45C75 52 63 51 54 50Z',
);
const HINDWING_CELLS = addMirrorImage(
  'M54 56L69 57C78 60 80 68 76 74C72 80 66 80 63 76C58 70 56 64 54 56Z',
);
const VEINS = addMirrorImage(
  'M54 49Q68 33 85 26M62 41Q73 37 84 37M54 50Q68 44 80 46M54 56Q68 61 79 67M55 57Q64 67 70 79',
);
const ANTENNAE = addMirrorImage('M51 35Q53 23 60 17');
const ANTENNA_BACKING = 'M37 18Q37 14 41 14.5Q50 17 59 14.5Q63 14 63 18L66 30L50 50L34 30Z';
const SPOTS = [
  [90, 19.5, 1.9],
  [90.4, 26, 1.5],
  [88.8, 32.5, 1.6],
  [86.7, 39, 1.3],
  [83.7, 45, 1.2],
  [81.2, 64.5, 1.2],
  [81.4, 71, 1.4],
  [78, 77.4, 1.5],
  [72.4, 82, 1.4],
  [66, 82, 1.1],
] as const;
const BODY_COLOR = '#2B1B54';

export const BUTTERFLY: StickerDesign = {
  silhouettePaths: [...FOREWINGS, ...HINDWINGS, ANTENNA_BACKING, createEllipsePath(50, 58, 6, 18)],
  layers: [
    ...[...HINDWINGS, ...FOREWINGS].map(path => ({path, fill: '#3A2475'})),
    {
      path: FOREWING_CELLS.join(''),
      fill: createRadialGradient({x: 50, y: 51}, 46, {
        10: '#C8F7FF',
        45: '#5CC0FF',
        100: '#9A6BFF',
      }),
    },
    {
      path: HINDWING_CELLS.join(''),
      fill: createRadialGradient({x: 50, y: 53}, 35, {
        15: '#FFE6C9',
        55: '#FF93CE',
        100: '#C266F5',
      }),
    },
    {path: VEINS.join(''), fill: '#3A2475', strokeWidth: 1},
    {
      path: SPOTS.map(
        ([x, y, radius]) => createCirclePath(x, y, radius) + createCirclePath(100 - x, y, radius),
      ).join(''),
      fill: '#FFF6EA',
    },
    {path: ANTENNAE.join(''), fill: BODY_COLOR, strokeWidth: 1.4},
    {path: createCirclePath(60, 17, 2) + createCirclePath(40, 17, 2), fill: BODY_COLOR},
    {
      path:
        createCirclePath(50, 36, 3.9) +
        createEllipsePath(50, 47, 4.4, 9) +
        createEllipsePath(50, 62, 3.2, 13),
      fill: BODY_COLOR,
    },
    {path: 'M48.8 42.5q-1 4 0 8M49 58v8', fill: '#9C88DD', strokeWidth: 1.1},
  ],
};
