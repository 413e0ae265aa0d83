import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useTheme} from '../../../providers/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/layout';
import {OPTIONS_ROW_HEIGHT} from './OptionsRow';

const CONTENT_HEIGHT = 226;
const SHORT_CONTENT_HEIGHT = 180;
const DOCK_GAP = 4;

function useDockPaddingBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm);
}

/** Returns the height below the canvas: the options row and the dock. */
export function useControlsHeight(): number {
  const contentHeight = useIsShortScreen() ? SHORT_CONTENT_HEIGHT : CONTENT_HEIGHT;
  return OPTIONS_ROW_HEIGHT + DOCK_GAP + contentHeight + useDockPaddingBottom();
}

interface DockSurfaceProps extends PropsWithChildren {
  /** For content that replaces both the dock and the options row. */
  coversOptionsRow?: boolean;
}

/** Has one height whatever it holds, so that the photo does not move when the tool changes. */
export function DockSurface({coversOptionsRow = false, children}: DockSurfaceProps): ReactNode {
  const {palette} = useTheme();
  const height = useControlsHeight() - (coversOptionsRow ? 0 : OPTIONS_ROW_HEIGHT + DOCK_GAP);
  const paddingBottom = useDockPaddingBottom();
  return (
    <View
      style={[
        styles.surface,
        !coversOptionsRow && styles.belowOptionsRow,
        {
          height,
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
  belowOptionsRow: {marginTop: DOCK_GAP},
  surface: {borderTopLeftRadius: RADIUS.banner, borderTopRightRadius: RADIUS.banner},
});
