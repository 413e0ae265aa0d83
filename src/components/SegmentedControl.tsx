import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS} from '../theme/layout';
import {AppText, SINGLE_LINE} from './AppText';
import {PressableScale} from './PressableScale';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const {palette, dark: isDark} = useTheme();
  const {haptics} = useAppContext().services;
  const trackColor = isDark ? palette.backgroundTop : palette.tileSurface;
  const selectedColor = isDark ? palette.tileSurface : palette.surface;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: trackColor}]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onSelect(option.value);
            }}
            style={[styles.segment, isSelected && {backgroundColor: selectedColor}]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              {...SINGLE_LINE}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 3, borderRadius: RADIUS.button},
  segment: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 13},
});
