import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS, SIZE} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {PressableScale} from './PressableScale';

const RING_OFFSET = 4;
export const TILE_PITCH = SIZE.tileWidth + 12;

/** Returns the height of a tile's picture, including its selection ring. */
export function useTileRingHeight(): number {
  return (useIsShortScreen() ? SIZE.shortTileHeight : SIZE.tileHeight) + 2 * RING_OFFSET;
}

interface TileProps extends PropsWithChildren {
  label: string;
  /** What the screen reader says, when that is more than `label`. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** A labelled choice in a `TileStrip`. Its children fill the picture area. */
export function Tile({
  label,
  accessibilityLabel = label,
  isSelected = false,
  onPress,
  children,
}: TileProps): ReactNode {
  const {palette} = useTheme();
  const {haptics} = useAppContext().services;
  const ringHeight = useTileRingHeight();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        haptics.playEffect('selection');
        onPress();
      }}
      style={styles.tile}
    >
      <View style={{height: ringHeight}}>
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.ring, {borderColor: palette.accent}]} />
        )}
        <View style={[styles.picture, {backgroundColor: palette.tileSurface}]}>{children}</View>
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {width: TILE_PITCH, alignItems: 'center', gap: 2, paddingHorizontal: 5},
  ring: {borderRadius: RADIUS.tile + RING_OFFSET, borderWidth: 2},
  picture: {
    flex: 1,
    width: SIZE.tileWidth,
    margin: RING_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
