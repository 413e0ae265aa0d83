import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LedgerEntry} from '../../api/apiClient';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/ListSection';
import {getLedgerEntryTitle} from '../../text/balanceText';
import {formatRelativeDate, formatSignedNumber} from '../../text/formatting';
import type {IconName} from '../../theme/icons';
import {SPACING} from '../../theme/layout';

function getEntryKind({reason, packId}: LedgerEntry): {label: string; icon: IconName} {
  switch (reason) {
    case 'purchase':
      return {label: 'Purchase', icon: 'film'};
    case 'spend':
      return {label: 'AI edit', icon: 'sparkles'};
    case 'refund':
      return packId ? {label: 'Store refund', icon: 'card'} : {label: 'Refund', icon: 'arrow-undo'};
  }
}

interface LedgerEntryRowProps {
  entry: LedgerEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The rows of one day join into one card below their date. */
export function LedgerEntryRow({entry, isFirstOfDay, isLastOfDay}: LedgerEntryRowProps): ReactNode {
  const {label, icon} = getEntryKind(entry);
  return (
    <View>
      {isFirstOfDay && <SectionTitle>{formatRelativeDate(entry.createdAt)}</SectionTitle>}
      <Card
        accessible
        role="listitem"
        style={[
          !isFirstOfDay && styles.joinedTop,
          isLastOfDay ? styles.lastRow : styles.joinedBottom,
        ]}
      >
        <ListRow
          icon={icon}
          title={getLedgerEntryTitle(entry)}
          detail={`${label} · ${dayjs(entry.createdAt).format('h:mm A')}`}
          accessory={
            <AppText variant="subheading" color={entry.delta > 0 ? 'success' : 'textPrimary'}>
              {formatSignedNumber(entry.delta)}
            </AppText>
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  joinedTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  joinedBottom: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  lastRow: {marginBottom: SPACING.md},
});
