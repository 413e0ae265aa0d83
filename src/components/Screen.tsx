import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';

/** The background of every screen. Its content starts below the status bar. */
export function Screen({children}: PropsWithChildren): ReactNode {
  const {LinearGradient} = useAppContext().services;
  const {palette} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, backgroundColor: palette.backgroundTop}]}>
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
