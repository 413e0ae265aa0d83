import {CommonActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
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
import {BatchFooter} from './BatchFooter';
import {BatchGrid} from './BatchGrid';
import {BatchHeader} from './BatchHeader';
import {CloseBatchSheet} from './CloseBatchSheet';
import {ExposureRow} from './ExposureRow';
import {FailureNotices} from './FailureNotices';
import {PresetCard} from './PresetCard';
import {useStartItems} from './useStartItems';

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
  return (
    <StackPage exitButton="close" footer={<BatchFooter batch={batch} />}>
      <BatchHeader batch={batch} />
      {phase === 'running' && <PauseNotice batch={batch} />}
      <FailureNotices batch={batch} />
      {phase === 'finished' && <RetryButton batch={batch} />}
      {phase !== 'finished' && <PresetCard batch={batch} />}
      {phase === 'review' && <ExposureRow batch={batch} />}
      {phase === 'review' && (
        <AppText variant="caption" color="textSecondary">
          Tap a photo to reframe it.
        </AppText>
      )}
      <BatchGrid batch={batch} />
      {phase === 'finished' && <PresetCard batch={batch} />}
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
