import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../src/components/AppText';
import {formatDay} from '../../src/project/wallClockTime';
import {useTheme} from '../../src/providers/ThemeProvider';
import type {DatePickerProps} from '../../src/services/views';
import {RADIUS, SIZE, SPACING} from '../../src/theme/layout';

const WHEELS = [
  {name: 'day', unit: 'days', pattern: 'D'},
  {name: 'month', unit: 'months', pattern: 'MMMM'},
  {name: 'year', unit: 'years', pattern: 'YYYY'},
] as const;

const ROWS = [
  {step: -1, name: 'Previous'},
  {step: 0, name: 'Selected'},
  {step: 1, name: 'Next'},
];

/** Stands in for the phone's date wheels. A tap on a row turns its wheel. */
export function PreviewDatePicker({day, onChange}: DatePickerProps): ReactNode {
  const {palette} = useTheme();
  return (
    <View style={styles.wheels}>
      <View style={[styles.selection, {backgroundColor: palette.tileSurface}]} />
      {WHEELS.map(wheel => (
        <View key={wheel.name} style={styles.wheel}>
          {ROWS.map(({step, name}) => {
            const date = dayjs(day).add(step, wheel.unit);
            return (
              <Pressable
                key={step}
                role="button"
                aria-label={`${name} ${wheel.name}`}
                onPress={() => onChange(formatDay(date))}
                style={styles.row}
              >
                <AppText
                  variant={step === 0 ? 'bodyStrong' : 'body'}
                  color={step === 0 ? 'textPrimary' : 'textSecondary'}
                >
                  {date.format(wheel.pattern)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  selection: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: 40,
    borderRadius: RADIUS.tile,
  },
  wheel: {flex: 1},
  row: {height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
