import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {isSameDay} from 'date-fns';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LedgerEntry} from '../../api/apiClient';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {IconBadge} from '../../components/IconBadge';
import {Notice} from '../../components/Notice';
import {Pulse} from '../../components/Pulse';
import {StateMessage} from '../../components/StateMessage';
import {useLedgerEntries} from '../../hooks/queries/useLedgerEntries';
import {RADIUS, SPACING} from '../../theme/layout';
import {getErrorMessage} from '../../workflows/errorMessages';
import {LedgerEntryRow} from './LedgerEntryRow';

function hasSameDay(entry: LedgerEntry, neighbor: LedgerEntry | undefined): boolean {
  return neighbor !== undefined && isSameDay(entry.createdAt, neighbor.createdAt);
}

interface SkeletonRowsProps {
  rowCount: number;
}

function SkeletonRows({rowCount}: SkeletonRowsProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading credit history">
      {Array.from({length: rowCount}, (_value, index) => (
        <Pulse key={index} style={styles.skeleton} />
      ))}
    </View>
  );
}

export function LedgerList(): ReactNode {
  const navigation = useNavigation();
  const query = useLedgerEntries();
  const {data: entries, error, isFetching, hasNextPage, fetchNextPage, refetch} = query;

  if (error && !entries?.length) {
    return (
      <ErrorState error={error}>
        <Button label="Retry" isBusy={isFetching} onPress={refetch} />
      </ErrorState>
    );
  }
  if (!entries) {
    return <SkeletonRows rowCount={6} />;
  }
  if (entries.length === 0) {
    return (
      <StateMessage
        artwork={<IconBadge icon="receipt" isLarge />}
        title="No credit history yet"
        detail="Packs you buy, AI edits and refunds will be listed here."
      >
        <Button label="Buy credits" onPress={() => navigation.navigate('CreditStore')} />
      </StateMessage>
    );
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }

  return (
    <>
      <FlashList
        role="list"
        aria-label="Credit history entries"
        data={entries}
        keyExtractor={entry => entry.entryId}
        renderItem={({item, index}) => (
          <LedgerEntryRow
            entry={item}
            isFirstOfDay={!hasSameDay(item, entries[index - 1])}
            isLastOfDay={!hasSameDay(item, entries[index + 1])}
          />
        )}
        // By default, entries that a refetch adds at the top would stay scrolled out of view.
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        onEndReached={loadNextPage}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
      />
      {error && (
        <Notice tone="error" {...getErrorMessage(error)}>
          <Button
            label="Retry"
            isCompact
            isBusy={isFetching}
            onPress={query.isFetchNextPageError ? fetchNextPage : refetch}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {height: 60, marginBottom: SPACING.sm, borderRadius: RADIUS.card},
});
