import {CommonActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {StackPage} from '../../components/StackPage';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {BatchRequest} from '../../hooks/useOpenBatch';
import {type Batch, getBatchPhase, listItemIds, RETRYABLE_STATUSES} from '../../project/batch';
import {useAppContext} from '../../providers/AppContextProvider';
import {BATCH_MESSAGES} from '../../text/batchText';
import {SPACING} from '../../theme/layout';
import {BatchFooter} from './BatchFooter';
import {BatchGrid} from './BatchGrid';
import {BatchHeader} from './BatchHeader';
import {CloseBatchSheet} from './CloseBatchSheet';
import {ExposureRow} from './ExposureRow';
import {FailureNotices} from './FailureNotices';
import {PresetCard} from './PresetCard';
import {useStartItems} from './useStartItems';

/** Of the screen's height. Further notices scroll. */
const MAX_NOTICES_HEIGHT_FRACTION = 0.25;

function PauseNotice({batch}: {batch: Batch}): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline && batch.preset.aestheticId) {
    return <Notice tone="info" {...BATCH_MESSAGES.offline} />;
  }
  return (
    listItemIds(batch, ['delayed']).length > 0 && (
      <Notice tone="info" {...BATCH_MESSAGES.server_busy} />
    )
  );
}

/** They lie in the footer, so that one that appears does not move the grid. */
function RunningNotices({batch}: {batch: Batch}): ReactNode {
  const maxHeight = MAX_NOTICES_HEIGHT_FRACTION * useSafeAreaFrame().height;
  return (
    <ScrollView style={[styles.notices, {maxHeight}]} contentContainerStyle={styles.noticeList}>
      <PauseNotice batch={batch} />
      <FailureNotices batch={batch} />
    </ScrollView>
  );
}

function RetryButton({batch}: {batch: Batch}): ReactNode {
  const projectIds = listItemIds(batch, RETRYABLE_STATUSES);
  const action = useStartItems(batch.preset, 'Retry', projectIds);
  return projectIds.length > 0 && <Button {...action} icon="refresh" variant="secondary" />;
}

type BatchScreenProps = StaticScreenProps<{nextRequest?: BatchRequest} | undefined>;

export function BatchScreen({route}: BatchScreenProps): ReactNode {
  const navigation = useNavigation();
  const batch = useStore(useAppContext().stores.batches, state => state.batch);
  if (!batch) {
    return <StackPage exitButton="close" />;
  }
  const phase = getBatchPhase(batch);
  const hasStarted = phase === 'running' || phase === 'finished';
  const footer = (
    <>
      {phase === 'running' && <RunningNotices batch={batch} />}
      <BatchFooter batch={batch} />
    </>
  );
  return (
    <StackPage exitButton="close" footer={footer}>
      <BatchHeader batch={batch} />
      {phase !== 'running' && <FailureNotices batch={batch} />}
      {phase === 'finished' && <RetryButton batch={batch} />}
      {!hasStarted && <PresetCard batch={batch} />}
      {phase === 'review' && <ExposureRow batch={batch} />}
      {phase === 'review' && (
        <AppText variant="caption" color="textSecondary">
          Tap a photo to reframe it.
        </AppText>
      )}
      <BatchGrid batch={batch} />
      {hasStarted && <PresetCard batch={batch} />}
      <CloseBatchSheet
        batch={batch}
        nextRequest={route.params?.nextRequest}
        onRequestHandled={() =>
          navigation.dispatch(CommonActions.setParams({nextRequest: undefined}))
        }
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  notices: {flexGrow: 0, marginBottom: SPACING.sm},
  noticeList: {gap: SPACING.sm},
});
