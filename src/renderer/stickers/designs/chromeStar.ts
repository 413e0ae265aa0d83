import type {Point} from '../../../project/geometry';
import {createArray} from '../../drawing/createArray';
import {createLinearGradient} from '../../drawing/fills';
import {computePolarPoint, createGlintPath, createPolygonPath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const CENTER = {x: 50, y: 53};
/** Clockwise from the top point. */
const BEVEL_COLORS = [
  '#7683C2',
  '#E4EDFF',
  '#3F4180',
  '#B8A8E6',
  '#4A488A',
  '#F3C9F1',
  '#6663A8',
  '#C7D6F7',
  '#5A62A4',
  '#DDE7FD',
];

/** Even indexes are the star's points, and odd indexes its inner corners. */
function computeVertex(index: number, scale: number): Point {
  return computePolarPoint(CENTER, (index % 2 === 0 ? 47 : 22.5) * scale, index * 36);
}

const FACE_SCALE = 0.76;
const OUTLINE = createPolygonPath(createArray(10, index => computeVertex(index, 1)));
const FACE = createPolygonPath(createArray(10, index => computeVertex(index, FACE_SCALE)));

export const CHROME_STAR: StickerDesign = {
  silhouettePaths: [OUTLINE],
  layers: [
    {path: OUTLINE, fill: '#8FA6D9'},
    ...BEVEL_COLORS.map((fill, index) => ({
      path: createPolygonPath([CENTER, computeVertex(index, 1), computeVertex(index + 1, 1)]),
      fill,
    })),
    {
      path: FACE,
      fill: createLinearGradient([41, 22, 58, 84], {
        0: '#A9C6F5',
        26: '#FFFFFF',
        50: '#8FA6D9',
        53: '#3C3E7A',
        66: '#7E72BC',
        86: '#F1C6F0',
        100: '#FFF1E6',
      }),
    },
    {path: FACE, fill: '#FFFFFF', strokeWidth: 0.7, opacity: 0.9},
    {path: OUTLINE, fill: '#565A94', strokeWidth: 0.9},
    {path: createGlintPath(61, 38.5, 12), fill: '#FFFFFF'},
    {path: createGlintPath(33.5, 59, 6.5), fill: '#FFFFFF'},
  ],
};
