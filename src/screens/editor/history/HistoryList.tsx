import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import type {EditHistory} from '../../../project/history';
import {useTheme} from '../../../providers/ThemeProvider';
import {describeHistory} from '../../../text/describeHistory';

interface HistoryListProps {
  history: EditHistory;
  onSeek: (appliedOpCount: number) => void;
}

/** Lists the ops, newest first. */
export function HistoryList({history, onSeek}: HistoryListProps): ReactNode {
  const {palette} = useTheme();
  const currentIndex = history.ops.length;
  const rows = describeHistory(history).map(({icon, title}, index) => (
    <View key={index} style={index === currentIndex && {backgroundColor: palette.tileSurface}}>
      <ListRow
        icon={icon}
        title={title}
        accessory={
          index >= currentIndex && (
            <AppText
              variant="captionStrong"
              color={index === currentIndex ? 'accent' : 'textSecondary'}
            >
              {index === currentIndex ? 'Current' : 'Undone'}
            </AppText>
          )
        }
        onPress={() => onSeek(index)}
      />
    </View>
  ));
  return (
    <>
      <View>
        <AppText variant="heading" role="heading">
          History
        </AppText>
        <AppText color="textSecondary">Tap a step to jump to it.</AppText>
      </View>
      <ListCard>{rows.reverse()}</ListCard>
    </>
  );
}
