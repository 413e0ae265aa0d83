import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LedgerEntry} from '../../api/apiClient';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {IconBadge} from '../../components/IconBadge';
import {ListRowSkeleton} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ScrollDivider, useIsScrolled} from '../../components/ScrollDivider';
import {StateMessage} from '../../components/StateMessage';
import {TextSkeleton} from '../../components/TextSkeleton';
import {useLedgerEntries} from '../../hooks/queries/useLedgerEntries';
import {getErrorMessage} from '../../text/errorMessages';
import {SPACING} from '../../theme/layout';
import {LedgerEntryRow} from './LedgerEntryRow';

function hasSameDay(entry: LedgerEntry, neighbor: LedgerEntry | undefined): boolean {
  return neighbor !== undefined && dayjs(entry.createdAt).isSame(neighbor.createdAt, 'day');
}

interface SkeletonRowsProps {
  rowCount: number;
}

function SkeletonRows({rowCount}: SkeletonRowsProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading credit history">
      <View style={styles.dateSkeleton}>
        <TextSkeleton variant="overline" width={56} />
      </View>
      <ListCard>
        {Array.from({length: rowCount}, (_value, index) => (
          <ListRowSkeleton key={index} />
        ))}
      </ListCard>
    </View>
  );
}

export function LedgerList(): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const [isScrolled, handleScroll] = useIsScrolled();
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
    return (
      <View style={styles.content}>
        <SkeletonRows rowCount={6} />
      </View>
    );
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
      <ScrollDivider isVisible={isScrolled} />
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
        contentContainerStyle={[styles.content, !error && {paddingBottom}]}
        onScroll={handleScroll}
        onEndReached={loadNextPage}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
      />
      {error && (
        <View style={[styles.content, styles.notice, {paddingBottom}]}>
          <Notice tone="error" {...getErrorMessage(error)}>
            <Button
              label="Retry"
              isCompact
              isBusy={isFetching}
              onPress={query.isFetchNextPageError ? fetchNextPage : refetch}
            />
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.xl},
  notice: {paddingTop: SPACING.sm},
  dateSkeleton: {margin: SPACING.xs, marginBottom: 6},
});
