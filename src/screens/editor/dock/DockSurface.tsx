import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../../providers/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/layout';

const CONTENT_HEIGHT = 226;

/** Has one height whatever it holds, so that the photo does not move when the tool changes. */
export function DockSurface({children}: PropsWithChildren): ReactNode {
  const {palette} = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return (
    <View
      style={[
        styles.surface,
        {
          height: CONTENT_HEIGHT + paddingBottom,
          paddingBottom,
          backgroundColor: palette.sheetSurface,
          boxShadow: `0 -1px 0 ${palette.border}`,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {borderTopLeftRadius: RADIUS.banner, borderTopRightRadius: RADIUS.banner},
});
