import {useNavigation} from '@react-navigation/native';
import {createEditPreset, isEmptyPreset} from '../project/editPreset';
import {getSavedEdits} from '../project/project';
import {getBatchPhase} from '../store/batchStore';
import {BATCH_MESSAGES} from '../text/errorMessages';
import {getBatch} from '../workflows/batch/batchState';
import {closeBatch} from '../workflows/batch/closeBatch';
import {createBatch} from '../workflows/batch/createBatch';
import {showToast} from '../workflows/toasts';
import {useWorkflow} from './useWorkflow';

const MAX_PHOTO_COUNT = 30;

/** Returns a function that opens the photo picker, and then the Batch screen with those photos. */
export function useStartBatch(): (sourceProjectId: string) => void {
  const navigation = useNavigation();
  // `pop` returns to a Batch screen that is already in the stack, below the Editor.
  const openBatchScreen = (): void => navigation.navigate('Batch', undefined, {pop: true});

  const {mutate} = useWorkflow(async (context, sourceProjectId: string) => {
    const currentBatch = getBatch(context);
    if (currentBatch && getBatchPhase(currentBatch) === 'running') {
      showToast(context, {tone: 'info', ...BATCH_MESSAGES.already_running});
      openBatchScreen();
      return;
    }
    const source = await context.stores.projects.getProject(sourceProjectId);
    const preset = createEditPreset(getSavedEdits(source));
    if (isEmptyPreset(preset)) {
      showToast(context, {tone: 'info', ...BATCH_MESSAGES.empty_preset});
      return;
    }
    const photos = await context.services.photoPicker.pickPhotos(MAX_PHOTO_COUNT);
    if (photos.length > 0) {
      await closeBatch(context);
      const creation = createBatch(context, {sourceProjectId, preset}, photos);
      openBatchScreen();
      await creation;
    }
  });
  return sourceProjectId => mutate(sourceProjectId);
}
