import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';

/** The background and the status bar of every screen. Its content starts below the status bar. */
export function Screen({children}: PropsWithChildren): ReactNode {
  const {LinearGradient} = useAppContext().services;
  const {palette, dark: isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, backgroundColor: palette.backgroundTop}]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <LinearGradient
        colors={[palette.backgroundTop, palette.backgroundBottom]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
