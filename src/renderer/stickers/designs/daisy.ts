import {createArray} from '../../drawing/createArray';
import {createRadialGradient} from '../../drawing/fills';
import {computePolarPoint, createCirclePath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const CENTER = {x: 50, y: 50};
const GOLDEN_ANGLE_DEGREES = 137.508;
/** The diagonal petals come first, so the other four overlap them. */
const PETAL_ANGLES_DEGREES = [45, 135, 225, 315, 0, 90, 180, 270];

function formatPoint(distance: number, angleDegrees: number): string {
  const {x, y} = computePolarPoint(CENTER, distance, angleDegrees);
  return `${x} ${y}`;
}

function createPetalPath(angleDegrees: number): string {
  return [
    `M${formatPoint(13, angleDegrees - 30)}`,
    `C${formatPoint(31, angleDegrees - 30)} ${formatPoint(46, angleDegrees - 13)} ${formatPoint(45, angleDegrees)}`,
    `C${formatPoint(46, angleDegrees + 13)} ${formatPoint(31, angleDegrees + 30)} ${formatPoint(13, angleDegrees + 30)}Z`,
  ].join('');
}

function createVeinPath(angleDegrees: number): string {
  return [
    `M${formatPoint(18, angleDegrees)}L${formatPoint(33, angleDegrees)}`,
    `M${formatPoint(18, angleDegrees - 10)}L${formatPoint(28, angleDegrees - 9)}`,
    `M${formatPoint(18, angleDegrees + 10)}L${formatPoint(28, angleDegrees + 9)}`,
  ].join('');
}

function createFloretPath(index: number): string {
  const {x, y} = computePolarPoint(
    CENTER,
    1.8 * Math.sqrt(index + 0.5),
    index * GOLDEN_ANGLE_DEGREES,
  );
  return createCirclePath(x, y, 0.5 + index / 130);
}

const PETALS = PETAL_ANGLES_DEGREES.map(createPetalPath);
const PETAL_FILL = createRadialGradient(CENTER, 46, {30: '#EBDAC2', 62: '#FFFBF4', 100: '#FFFFFF'});

export const DAISY: StickerDesign = {
  silhouettePaths: [createCirclePath(50, 50, 24), ...PETALS],
  layers: [
    ...PETALS.flatMap(path => [
      {path, fill: PETAL_FILL},
      {path, fill: '#DCC9B0', strokeWidth: 1.1},
    ]),
    {path: PETAL_ANGLES_DEGREES.map(createVeinPath).join(''), fill: '#E6D4BB', strokeWidth: 0.8},
    {path: createCirclePath(50.4, 51.4, 16), fill: '#A8671A', opacity: 0.3},
    {
      path: createCirclePath(50, 50, 15.5),
      fill: createRadialGradient({x: 45, y: 44}, 24, {0: '#FFE070', 50: '#F7B62C', 100: '#E58A12'}),
    },
    {path: createArray(56, createFloretPath).join(''), fill: '#C46C08', opacity: 0.5},
  ],
};
