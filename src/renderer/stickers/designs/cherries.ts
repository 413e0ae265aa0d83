import type {Point} from '../../../project/geometry';
import {createLinearGradient, createRadialGradient} from '../../drawing/fills';
import {createCirclePath} from '../../drawing/paths';
import type {StickerDesign, StickerLayer} from '../StickerDesign';

const STEMS = 'M29 55C33 37 45 22 58 11M70 60C70 42 66 25 58 11';
const STEM_BACKING = 'M28 56C32 37 43 22 53 14Q51 6 57 7.5L62 11C67 25 71 42 71 61Z';
const LEAF = 'M58 13C68 3 86 7 94 24 80 31 64 27 58 13Z';
const LEFT_CENTER = {x: 27, y: 69};
const RIGHT_CENTER = {x: 70, y: 74};

function createFruitPath({x, y}: Point): string {
  return `M${x} ${y - 17}c10-6 21 2 21 16c0 12-9 20-21 20s-21-8-21-20c0-14 11-22 21-16z`;
}

function createFruitLayers({x, y}: Point): StickerLayer[] {
  return [
    {
      path: createFruitPath({x, y}),
      fill: createRadialGradient({x: x - 7, y: y - 7}, 32, {
        0: '#FF6670',
        45: '#E01835',
        100: '#860A26',
      }),
    },
    {path: `M${x - 5} ${y - 13}q5 4 11 0`, fill: '#8F0B27', strokeWidth: 1.5},
    {path: `M${x - 15} ${y - 2}q0-7 5-9.5`, fill: '#FFFFFF', strokeWidth: 3.4, opacity: 0.9},
    {path: createCirclePath(x - 14, y + 4, 1.5), fill: '#FFFFFF', opacity: 0.8},
    {path: `M${x + 17.5} ${y + 1}q-2 13-15 14.5q11-4 15-14.5z`, fill: '#FF8C96', opacity: 0.7},
  ];
}

export const CHERRIES: StickerDesign = {
  silhouettePaths: [
    createFruitPath(LEFT_CENTER),
    createFruitPath(RIGHT_CENTER),
    STEM_BACKING,
    LEAF,
  ],
  layers: [
    ...createFruitLayers(LEFT_CENTER),
    ...createFruitLayers(RIGHT_CENTER),
    {
      path: STEMS,
      fill: createLinearGradient([50, 10, 50, 60], {0: '#4C7A26', 100: '#8DBB3F'}),
      strokeWidth: 3.2,
    },
    {path: LEAF, fill: createLinearGradient([78, 6, 72, 29], {0: '#8BDB5E', 100: '#1F8A45'})},
    {
      path: 'M60 13.5Q76 14 90 23M69 14.4l6-3.6M77 16.7l6-2.6M68 14.4l4 7M76 16.4l4 7',
      fill: '#1B6E37',
      strokeWidth: 0.9,
    },
    {path: 'M55 9.5l5.5 2.5', fill: '#6B4423', strokeWidth: 4.4},
  ],
};
