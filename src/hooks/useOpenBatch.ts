import {useNavigation} from '@react-navigation/native';
import {
  type BatchSource,
  getBatchPhase,
  listUnfinishedIds,
  MAX_BATCH_ITEM_COUNT,
} from '../project/batch';
import {useAppContext} from '../providers/AppContextProvider';
import {BATCH_MESSAGES} from '../text/batchText';
import {getBatch} from '../workflows/batch/batchState';
import {closeBatch} from '../workflows/batch/closeBatch';
import {createBatch, createBatchFromDrafts} from '../workflows/batch/createBatch';
import {showToast} from '../workflows/toasts';
import {useWorkflow} from './useWorkflow';

/** `draftIds` are drafts that already have their on-device edits. Without them the picker opens. */
export interface BatchRequest {
  source: BatchSource;
  draftIds?: string[];
}

function useShowBatchScreen(): (nextRequest?: BatchRequest) => void {
  const navigation = useNavigation();
  // `pop` returns to a Batch screen that is already in the stack, below the Editor.
  return nextRequest => navigation.navigate('Batch', {nextRequest}, {pop: true});
}

/** Like `useOpenBatch`, but it closes the current batch, which must not be running, without a question. */
export function useReplaceBatch(): (request: BatchRequest) => void {
  const showBatchScreen = useShowBatchScreen();
  const replaceMutation = useWorkflow(async (context, {source, draftIds}: BatchRequest) => {
    const photos = draftIds
      ? []
      : await context.services.photoPicker.pickPhotos(MAX_BATCH_ITEM_COUNT);
    if ((draftIds ?? photos).length === 0) {
      return;
    }
    await closeBatch(context);
    const creation = draftIds
      ? createBatchFromDrafts(context, source, draftIds)
      : createBatch(context, source, photos);
    showBatchScreen();
    await creation;
  });
  return replaceMutation.mutate;
}

/**
 * Returns a function that opens a new batch on the Batch screen. If the current batch is running,
 * that one shows instead and `draftIds` stay drafts. If it has unfinished items, the screen asks first.
 */
export function useOpenBatch(): (request: BatchRequest) => void {
  const context = useAppContext();
  const showBatchScreen = useShowBatchScreen();
  const replaceBatch = useReplaceBatch();
  return request => {
    const batch = getBatch(context);
    if (batch && getBatchPhase(batch) === 'running') {
      const message = request.draftIds
        ? BATCH_MESSAGES.drafts_kept
        : BATCH_MESSAGES.already_running;
      showToast(context, {tone: 'info', ...message});
      showBatchScreen();
    } else if (listUnfinishedIds(batch).length > 0) {
      showBatchScreen(request);
    } else {
      replaceBatch(request);
    }
  };
}
