import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useEffect, useState} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {type BatchRequest, useReplaceBatch} from '../../hooks/useOpenBatch';
import {type Batch, getBatchPhase, listUnfinishedIds} from '../../project/batch';
import {useAppContext} from '../../providers/AppContextProvider';
import {describeBatchClosing} from '../../text/batchText';
import {closeBatch} from '../../workflows/batch/closeBatch';
import {useMatchingProjectIds} from './useMatchingProjectIds';

interface CloseBatchSheetProps {
  batch: Batch;
  /** A batch that is to replace this one. */
  nextRequest: BatchRequest | undefined;
  onRequestHandled: () => void;
}

/** Closes the batch with its screen, and asks first when that would end unfinished photos. */
export function CloseBatchSheet({
  batch,
  nextRequest,
  onRequestHandled,
}: CloseBatchSheetProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const replaceBatch = useReplaceBatch();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const phase = getBatchPhase(batch);
  const unfinishedIds = listUnfinishedIds(batch);
  const captureIds = useMatchingProjectIds(
    unfinishedIds,
    project => project.sourceType === 'camera',
  );
  const needsConfirmation = phase === 'finished' && unfinishedIds.length > 0;
  // A running batch continues without its screen, and Prints has a row that opens it.
  const closesOnExit = phase !== 'running' && !needsConfirmation;

  usePreventRemove(needsConfirmation, ({data}) => setExitAction(data.action));
  useEffect(
    () =>
      closesOnExit ? navigation.addListener('beforeRemove', () => closeBatch(context)) : undefined,
    [closesOnExit, context, navigation],
  );

  function dismissSheet(): void {
    setExitAction(null);
    onRequestHandled();
  }

  function confirmClosing(): void {
    dismissSheet();
    if (nextRequest) {
      replaceBatch(nextRequest);
    } else if (exitAction) {
      navigation.dispatch(exitAction);
      closeBatch(context);
    }
  }

  return (
    <ConfirmSheet
      isVisible={phase !== 'running' && Boolean(nextRequest ?? exitAction)}
      icon="images"
      title={nextRequest ? 'Close this set and start another?' : 'Close this set?'}
      message={describeBatchClosing(unfinishedIds.length, captureIds.length)}
      confirmLabel={nextRequest ? 'Start another set' : 'Close set'}
      cancelLabel="Keep this set"
      onConfirm={confirmClosing}
      onClose={dismissSheet}
    />
  );
}
