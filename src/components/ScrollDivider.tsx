import {type ReactNode, useState} from 'react';
import {type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';

/** Returns whether a scroll view has left its top, and its `onScroll`. */
export function useIsScrolled(): [
  boolean,
  (event: NativeSyntheticEvent<NativeScrollEvent>) => void,
] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)];
}

interface ScrollDividerProps {
  isVisible: boolean;
}

/** The hairline at an edge where a scroll view clips its content. It keeps its height when hidden. */
export function ScrollDivider({isVisible}: ScrollDividerProps): ReactNode {
  const {palette} = useTheme();
  return <View style={[styles.divider, isVisible && {backgroundColor: palette.border}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
