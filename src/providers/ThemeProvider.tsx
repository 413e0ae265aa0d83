import type {PropsWithChildren, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME, type Theme} from '../theme/themes';

interface ThemeProviderProps extends PropsWithChildren {
  mode: 'system' | 'dark';
}

export function ThemeProvider({mode, children}: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark' || mode === 'dark';
  return (
    <PaperThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>{children}</PaperThemeProvider>
  );
}

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
