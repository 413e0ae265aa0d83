import {createStaticNavigation, DefaultTheme} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTheme} from '../providers/ThemeProvider';
import {RootStack} from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigator(): ReactNode {
  const {palette, dark} = useTheme();
  const colors = {...DefaultTheme.colors, background: palette.backgroundTop};
  return <Navigation theme={{...DefaultTheme, dark, colors}} />;
}
