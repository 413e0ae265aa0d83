import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {FrameDate} from '../../../project/frameParams';
import {getCapturedDay, getPrintedDay} from '../../../project/printedDate';
import {formatDay} from '../../../project/wallClockTime';
import {useAppContext} from '../../../providers/AppContextProvider';
import {useTheme} from '../../../providers/ThemeProvider';
import {formatLongDay} from '../../../text/frameText';
import {RADIUS, SIZE} from '../../../theme/layout';

const MODES: {value: FrameDate['mode']; label: string}[] = [
  {value: 'taken', label: 'Taken'},
  {value: 'today', label: 'Today'},
  {value: '1998', label: '1998'},
  {value: 'picked', label: 'Pick'},
  {value: 'none', label: 'None'},
];

interface DateOptionsProps {
  date: FrameDate;
  capturedAt: string;
  onChange: (date: FrameDate) => void;
}

/** The picker shows the printed day in every mode, and turning it selects "Pick". */
export function DateOptions({date, capturedAt, onChange}: DateOptionsProps): ReactNode {
  const {palette} = useTheme();
  const {DatePicker} = useAppContext().services;
  const capturedDay = getCapturedDay(capturedAt);
  const printedDay = getPrintedDay(date, capturedAt);

  function createDate(mode: FrameDate['mode']): FrameDate {
    switch (mode) {
      case 'today':
        return {mode, day: formatDay(new Date())};
      case 'picked':
        return {mode, day: printedDay ?? capturedDay};
      default:
        return {mode};
    }
  }

  return (
    <>
      <SegmentedControl
        label="Date"
        options={MODES}
        selectedValue={date.mode}
        onSelect={mode => onChange(createDate(mode))}
      />
      <View
        style={[styles.picker, {backgroundColor: palette.surface, borderColor: palette.border}]}
      >
        {printedDay ? (
          <DatePicker day={printedDay} onChange={day => onChange({mode: 'picked', day})} />
        ) : (
          <AppText color="textSecondary" align="center">
            No date is printed.
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" align="center" {...SINGLE_LINE}>
        Taken on {formatLongDay(capturedDay)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    height: 3 * SIZE.touchTarget + 2,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
