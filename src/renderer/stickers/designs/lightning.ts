import {createLinearGradient} from '../../drawing/fills';
import {createCirclePath} from '../../drawing/paths';
import type {StickerDesign} from '../StickerDesign';

const OUTLINE = 'M43 5H74L59 37H82L32 95L42 56H19Z';
const FACE = 'M45.9 9.5H66.9L51.9 41.5H72.2L41.1 77.6L47.8 51.5H26.1Z';
const LIT_BEVELS = 'M19 56L43 5H74L66.9 9.5H45.9L26.1 51.5ZM59 37H82L72.2 41.5H51.9Z';
const SHADED_BEVELS =
  'M74 5L59 37L51.9 41.5L66.9 9.5ZM82 37L32 95L41.1 77.6L72.2 41.5ZM19 56H42L47.8 51.5H26.1Z';

export const LIGHTNING: StickerDesign = {
  silhouettePaths: [OUTLINE],
  layers: [
    {path: OUTLINE, fill: '#FFC94A'},
    {path: LIT_BEVELS, fill: '#FFF3A6'},
    {path: SHADED_BEVELS, fill: '#F07F13'},
    {
      path: FACE,
      fill: createLinearGradient([52, 9, 46, 78], {0: '#FFE93D', 50: '#FFCB1F', 100: '#FF9D1C'}),
    },
    {path: OUTLINE, fill: '#E2740F', strokeWidth: 1.2},
    {path: 'M48.5 15L41 31', fill: '#FFFFFF', strokeWidth: 2.8, opacity: 0.85},
    {path: createCirclePath(38.5, 36.3, 1.4), fill: '#FFFFFF', opacity: 0.85},
  ],
};
