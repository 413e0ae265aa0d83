import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {SHARE_BACKGROUNDS, type ShareBackground} from '../../project/shareFormat';
import {useAppContext} from '../../providers/AppContextProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {BACKGROUND_COLORS} from '../../renderer/drawShareImage';
import {SHARE_BACKGROUND_NAMES} from '../../text/shareText';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/layout';
import {PressableScale} from '../PressableScale';

const SWATCH_SIZE = 28;

interface BackgroundPickerProps {
  selectedBackground: ShareBackground;
  backdropUri: string | undefined;
  onSelect: (background: ShareBackground) => void;
}

export function BackgroundPicker({
  selectedBackground,
  backdropUri,
  onSelect,
}: BackgroundPickerProps): ReactNode {
  const {palette} = useTheme();
  const {haptics} = useAppContext().services;
  return (
    <View role="radiogroup" aria-label="Background" style={styles.row}>
      {SHARE_BACKGROUNDS.map(background => {
        const isSelected = background === selectedBackground;
        const isBlur = background === 'blur';
        const backgroundColor = isBlur ? palette.tileSurface : BACKGROUND_COLORS[background];
        return (
          <PressableScale
            key={background}
            role="radio"
            aria-label={SHARE_BACKGROUND_NAMES[background]}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onSelect(background);
            }}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && {borderColor: palette.accent}]}>
              <View style={[styles.swatch, {backgroundColor, borderColor: palette.track}]}>
                {isBlur && backdropUri && (
                  <Image source={{uri: backdropUri}} style={styles.backdrop} />
                )}
              </View>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  target: {alignItems: 'center', justifyContent: 'center'},
  ring: {
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: FIXED_COLORS.overlayTransparent,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
  backdrop: {width: '100%', height: '100%'},
});
