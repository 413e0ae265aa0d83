import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './colors';
import {FONT_FAMILIES} from './typography';

export type Theme = MD3Theme & {palette: Palette};

function createTheme(palette: Palette, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    palette,
    fonts: configureFonts({config: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'}}),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.buttonText,
      background: palette.backgroundTop,
      surface: palette.surface,
      surfaceVariant: palette.track,
      onSurface: palette.textPrimary,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.border,
      outlineVariant: palette.border,
      error: palette.error,
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);
