import {type ColorName, DARK_PALETTE, LIGHT_PALETTE} from '../../src/theme/colors';

const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'accent', 'error', 'success'];
const PAGE_COLORS: ColorName[] = ['backgroundTop', 'backgroundBottom', 'surface', 'sheetSurface'];

const TEXT_AND_BACKGROUND_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap(text => PAGE_COLORS.map(background => [text, background])),
  ['textSecondary', 'tileSurface'],
  ['buttonText', 'buttonFill'],
  ['buttonText', 'destructiveFill'],
  ['tabBarText', 'tabBar'],
  ['paperText', 'paper'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

it.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('gives text a contrast of at least 4.5:1 in the %s palette', (_name, palette) => {
  const lowContrastPairs = TEXT_AND_BACKGROUND_PAIRS.filter(pair => {
    const luminances = pair.map(name => computeLuminance(palette[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(lowContrastPairs).toEqual([]);
});
