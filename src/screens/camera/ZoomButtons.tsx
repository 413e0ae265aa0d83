import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type SharedValue, useAnimatedReaction, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText} from '../../components/AppText';
import {PressableScale} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {MOTION} from '../../theme/motion';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';

const ZOOM_PRESETS = [1, 2, 4];

interface ZoomButtonsProps {
  zoom: SharedValue<number>;
  maxZoom: number;
}

/** The alternative to a pinch. The highest preset that `zoom` has reached shows its exact value. */
export function ZoomButtons({zoom, maxZoom}: ZoomButtonsProps): ReactNode {
  const {haptics} = useAppContext().services;
  const [roundedZoom, setRoundedZoom] = useState(1);
  useAnimatedReaction(
    () => Math.round(zoom.get() * 10) / 10,
    (current, previous) => {
      if (current !== (previous ?? 1)) {
        scheduleOnRN(setRoundedZoom, current);
      }
    },
  );

  const presets = ZOOM_PRESETS.filter(preset => preset <= maxZoom);
  const selectedPreset = Math.max(...presets.filter(preset => preset <= roundedZoom));

  function selectPreset(preset: number): void {
    haptics.playEffect('selection');
    zoom.set(withTiming(preset, {duration: MOTION.cardDurationMs}));
  }

  return (
    <View style={styles.row}>
      {presets.map(preset => {
        const isSelected = preset === selectedPreset;
        const label = `${isSelected ? roundedZoom : preset}×`;
        return (
          <PressableScale
            key={preset}
            aria-label={`Zoom ${label}`}
            aria-selected={isSelected}
            onPress={() => selectPreset(preset)}
            style={styles.centered}
          >
            <View style={[styles.centered, styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant={isSelected ? 'captionStrong' : 'label'}
                color={isSelected ? 'overlayCreditIcon' : 'overlayText'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {position: 'absolute', bottom: SPACING.sm, alignSelf: 'center', flexDirection: 'row'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  chip: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
  selectedChip: {minWidth: 38, height: 38},
});
