import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {FRAME_OPTIONS} from '../../../catalog/frames';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Chip, IconChip} from '../../../components/Chip';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {type FrameParams, hasFrameOption, listFrameIds} from '../../../project/frameParams';
import {getPrintedDay} from '../../../project/printedDate';
import {useAppContext} from '../../../providers/AppContextProvider';
import {formatLongDay, formatShortDay} from '../../../text/frameText';
import {SPACING} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import {AmountSlider} from './AmountSlider';
import {DateOptions} from './DateOptions';
import {ToolSheet} from './ToolSheet';

interface FrameOptionsProps {
  session: EditSession;
}

/** The options that apply to the chosen border and effects. */
export function FrameOptions({session}: FrameOptionsProps): ReactNode {
  const {frame} = session.edits;
  const {capturedAt} = session.project;
  const {haptics} = useAppContext().services;
  const [openSheet, setOpenSheet] = useState<'date' | 'amount' | null>(null);
  // On a narrow screen, all four options fit only when the date's chip has no text.
  const hasDateText = !useIsNarrowScreen();
  const printedDay = getPrintedDay(frame.date, capturedAt);
  const dateLabel = `Date, ${printedDay ? formatLongDay(printedDay) : 'none'}`;
  const changeFrame = (params: Partial<FrameParams>): void =>
    session.commitEdit({kind: 'frame', params});

  function shuffleMarks(): void {
    haptics.playEffect('selection');
    changeFrame({shuffleCount: frame.shuffleCount + 1});
  }

  if (listFrameIds(frame).length === 0) {
    return (
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        {...SINGLE_LINE}
        style={styles.hint}
      >
        Choose one border and any effects.
      </AppText>
    );
  }
  const dateChip = hasDateText ? (
    <Chip
      icon="calendar-outline"
      label={printedDay ? formatShortDay(printedDay) : 'No date'}
      accessibilityLabel={dateLabel}
      onPress={() => setOpenSheet('date')}
    />
  ) : (
    <IconChip icon="calendar-outline" label={dateLabel} onPress={() => setOpenSheet('date')} />
  );
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {hasFrameOption(frame, 'date') && dateChip}
        {hasFrameOption(frame, 'caption') && (
          <IconChip
            icon="text"
            label="Caption"
            onPress={() => session.setTypedCaption(frame.caption)}
          />
        )}
        {hasFrameOption(frame, 'amount') && (
          <IconChip icon="options-outline" label="Amount" onPress={() => setOpenSheet('amount')} />
        )}
        {hasFrameOption(frame, 'shuffle') && (
          <IconChip icon="shuffle" label="Shuffle" onPress={shuffleMarks} />
        )}
      </ScrollView>
      <ToolSheet
        session={session}
        title="Date on the photo"
        isVisible={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
      >
        <DateOptions
          date={frame.date}
          capturedAt={capturedAt}
          onChange={date => changeFrame({date})}
        />
      </ToolSheet>
      <ToolSheet
        session={session}
        title="Amount"
        isVisible={openSheet === 'amount'}
        onClose={() => setOpenSheet(null)}
      >
        {frame.effects
          .filter(({effectId}) => FRAME_OPTIONS[effectId].includes('amount'))
          .map(effect => (
            <AmountSlider key={effect.effectId} session={session} effect={effect} />
          ))}
      </ToolSheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {flex: 1},
  chips: {gap: SPACING.sm},
});
