import {findPresetName} from '../project/applyEditPreset';
import {createEditPreset, isEmptyPreset} from '../project/editPreset';
import {getSavedEdits} from '../project/project';
import {BATCH_MESSAGES} from '../text/batchText';
import {showToast} from '../workflows/toasts';
import {useOpenBatch} from './useOpenBatch';
import {useWorkflow} from './useWorkflow';

/** Returns the action "Duplicate look", which opens a batch with the preset of a project. */
export function useStartBatch(): (sourceProjectId: string) => void {
  const openBatch = useOpenBatch();
  const startMutation = useWorkflow(async (context, sourceProjectId: string) => {
    const project = await context.stores.projects.getProject(sourceProjectId);
    const edits = getSavedEdits(project);
    const preset = createEditPreset(edits);
    if (isEmptyPreset(preset)) {
      showToast(context, {tone: 'info', ...BATCH_MESSAGES.empty_preset});
    } else {
      openBatch({source: {preset, name: findPresetName(project, edits), sourceProjectId}});
    }
  });
  return sourceProjectId => startMutation.mutate(sourceProjectId);
}
