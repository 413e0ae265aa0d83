import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS, LIGHT_PALETTE} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** Lies over a print's tile: a check box, and an outline while it is selected. */
export function SelectionMark({isSelected}: SelectionMarkProps): ReactNode {
  const {palette} = useTheme();
  return (
    <>
      {isSelected && <View style={[styles.outline, {borderColor: palette.accent}]} />}
      <View style={[styles.box, isSelected ? styles.checked : styles.unchecked]}>
        {isSelected && <Icon name="checkmark" size={17} color="buttonText" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: {position: 'absolute', inset: 0, borderRadius: RADIUS.card, borderWidth: 2},
  box: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  checked: {borderColor: FIXED_COLORS.overlayText, backgroundColor: FIXED_COLORS.buttonFill},
  unchecked: {borderColor: LIGHT_PALETTE.textSecondary, backgroundColor: FIXED_COLORS.paper},
});
