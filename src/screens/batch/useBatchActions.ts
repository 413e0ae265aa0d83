import {createDefaultChoice} from '../../catalog/aiEdits';
import {useAiPreconditions} from '../../hooks/useAiPreconditions';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {EditPreset} from '../../project/editPreset';
import {retryPaidItems, runBatch} from '../../workflows/batch/runBatch';

export interface BatchActions {
  startItems: (projectIds: string[]) => void;
  retryItems: (projectIds: string[]) => void;
  /** True during the checks that come before a start or a retry. */
  isChecking: boolean;
}

/** Items that need a new AI job pass `useAiPreconditions` first. The others start at once. */
export function useBatchActions({aestheticId}: EditPreset): BatchActions {
  const checkPreconditions = useAiPreconditions();

  const start = useWorkflow(async (context, projectIds: string[]) => {
    const result = aestheticId
      ? await checkPreconditions({edit: createDefaultChoice(aestheticId), projectIds})
      : 'met';
    if (result === 'met' || result === 'consented') {
      context.services.haptics.playEffect('impact');
      runBatch(context, projectIds);
    }
  });

  const retry = useWorkflow(async (context, projectIds: string[]) => {
    const remainingIds = aestheticId
      ? await retryPaidItems(context, projectIds, aestheticId)
      : projectIds;
    if (remainingIds.length > 0) {
      start.mutate(remainingIds);
    }
  });

  return {
    startItems: start.mutate,
    retryItems: retry.mutate,
    isChecking: start.isPending || retry.isPending,
  };
}
