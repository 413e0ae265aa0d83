/** Colours that are the same in both modes, such as those drawn over a photo. */
export const FIXED_COLORS = {
  buttonFill: '#A8432F',
  buttonText: '#FFF7F2',
  destructiveFill: '#B3261E',
  tabBar: '#2A2420',
  tabBarText: '#CDBDB3',
  tabBarBorder: '#FFFFFF1A',
  filmBase: '#2A1712',
  paper: '#FBF8F1',
  paperText: '#2A2420',
  dateStamp: '#FF9440',
  scrim: '#0C0807A6',
  shadow: '#2A171238',
  overlayFill: '#151211CC',
  overlayTransparent: '#15121100',
  overlayOpaque: '#0C0A09',
  overlayText: '#FFFFFF',
  overlayTextSecondary: '#F1E4DA',
  overlayLine: '#FFFFFF66',
  overlayAccent: '#F08F6C',
  overlayCreditIcon: '#F2B15C',
  overlaySuccess: '#7FD39A',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  backgroundTop: '#F8F3EE',
  backgroundBottom: '#EEDFD4',
  surface: '#FFFDFB',
  sheetSurface: '#FAF5F0',
  tileSurface: '#E6D8CD',
  border: '#745B4E2B',
  track: '#745B4E47',
  textPrimary: '#2A2420',
  textSecondary: '#665850',
  accent: '#A8432F',
  accentSurface: '#A8432F1C',
  creditIcon: '#B8741A',
  error: '#B3261E',
  success: '#2F6F47',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  shadow: '#00000080',
  backgroundTop: '#151211',
  backgroundBottom: '#151211',
  surface: '#26201D',
  sheetSurface: '#211B19',
  tileSurface: '#332B27',
  border: '#FFFFFF1A',
  track: '#FFFFFF33',
  textPrimary: '#F6EDE6',
  textSecondary: '#B8A89E',
  accent: '#F08F6C',
  accentSurface: '#F08F6C1F',
  creditIcon: '#F2B15C',
  error: '#FF9C8F',
  success: '#7FD39A',
};
