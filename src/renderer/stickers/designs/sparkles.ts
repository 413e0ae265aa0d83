import {createLinearGradient} from '../../drawing/fills';
import {createGlintPath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const LARGE_STAR = 'M44 10c4 28 12 38 38 44-26 6-34 16-38 42-4-26-12-36-38-42 26-6 34-16 38-44z';
const SMALL_STAR = 'M79 5c2 11 5 14 15 17-10 2-13 6-15 16-2-10-5-14-15-16 10-3 13-6 15-17z';
const LIT_FACETS = 'M44 10V54H6c26-6 34-16 38-44zM79 5V22H64c10-3 13-6 15-17z';
const SHADED_FACETS = 'M82 54c-26 6-34 16-38 42V54zM94 22c-10 2-13 6-15 16V22z';
const GOLD_STOPS = {0: '#FFE07A', 50: '#FBBE3C', 100: '#F29A1F'};

export const SPARKLES: StickerDesign = {
  silhouettePaths: [LARGE_STAR, SMALL_STAR],
  layers: [
    {path: LARGE_STAR, fill: createLinearGradient([30, 20, 60, 88], GOLD_STOPS)},
    {path: SMALL_STAR, fill: createLinearGradient([73, 8, 85, 36], GOLD_STOPS)},
    {path: LIT_FACETS, fill: '#FFF6C8', opacity: 0.45},
    {path: SHADED_FACETS, fill: '#D9740B', opacity: 0.38},
    {path: createGlintPath(44, 54, 15), fill: '#FFFDF0'},
    {path: createGlintPath(79, 22, 5.5), fill: '#FFFDF0'},
  ],
};
