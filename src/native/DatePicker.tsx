import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {formatDay} from '../project/wallClockTime';
import {useTheme} from '../providers/ThemeProvider';
import type {DatePickerProps} from '../services/views';
import {formatLongDay} from '../text/frameText';

/** Android's default range. The iOS wheels would otherwise reach years without four digits. */
const DATE_RANGE = {minimumDate: new Date(1900, 0, 1), maximumDate: new Date(2100, 11, 31)};

/** iOS has inline wheels. Android's picker is a dialog, which a button opens. */
export function DatePicker({day, onChange}: DatePickerProps): ReactElement {
  const {dark: isDark} = useTheme();
  const pickerProps = {
    ...DATE_RANGE,
    mode: 'date',
    display: 'spinner',
    value: dayjs(day).toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(formatDay(date)),
  } as const;
  return (
    <View style={styles.container}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...pickerProps} themeVariant={isDark ? 'dark' : 'light'} />
      ) : (
        <Button
          label={formatLongDay(day)}
          icon="calendar-outline"
          variant="secondary"
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The wheels have a fixed height, of which the middle rows show.
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
