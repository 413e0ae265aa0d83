import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {useStore} from 'zustand';
import {Notice} from '../../components/Notice';
import {StackPage} from '../../components/StackPage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppContext} from '../../providers/AppContextProvider';
import {type Batch, getBatchPhase} from '../../store/batchStore';
import {BATCH_MESSAGES} from '../../text/errorMessages';
import {closeBatch} from '../../workflows/batch/closeBatch';
import {BatchFooter} from './BatchFooter';
import {BatchGrid} from './BatchGrid';
import {BatchHeader} from './BatchHeader';
import {FailureNotices} from './FailureNotices';
import {PresetCard} from './PresetCard';
import {useBatchActions} from './useBatchActions';

function BatchPage({batch}: {batch: Batch}): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const actions = useBatchActions(batch.preset);
  const isOnline = useIsOnline();
  const isRunning = getBatchPhase(batch) === 'running';
  const isPaused = isRunning && !isOnline && batch.preset.aestheticId !== null;

  // A running batch continues without its screen, and Prints leads back to it.
  useEffect(
    () =>
      isRunning ? undefined : navigation.addListener('beforeRemove', () => closeBatch(context)),
    [context, isRunning, navigation],
  );

  return (
    <StackPage exitButton="close" footer={<BatchFooter batch={batch} actions={actions} />}>
      <BatchHeader batch={batch} />
      {isPaused && <Notice tone="info" {...BATCH_MESSAGES.offline} />}
      <PresetCard batch={batch} />
      <BatchGrid batch={batch} onRetry={actions.retryItems} />
      <FailureNotices items={batch.items} />
    </StackPage>
  );
}

export function BatchScreen(): ReactNode {
  const batch = useStore(useAppContext().stores.batches, state => state.batch);
  return batch ? <BatchPage batch={batch} /> : <StackPage exitButton="close" />;
}
