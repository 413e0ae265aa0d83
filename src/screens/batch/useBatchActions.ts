import {useAiChecks} from '../../hooks/useAiChecks';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {EditPreset} from '../../project/editPreset';
import {retryPaidItems, runBatch} from '../../workflows/batch/runBatch';

export interface BatchActions {
  startItems: (projectIds: string[]) => void;
  retryItems: (projectIds: string[]) => void;
  /** True during the checks that come before a start or a retry. */
  isChecking: boolean;
}

/** Items that need a new AI job pass `useAiChecks` first. The others start at once. */
export function useBatchActions({aestheticId}: EditPreset): BatchActions {
  const runAiChecks = useAiChecks();

  const start = useWorkflow(async (context, projectIds: string[]) => {
    const onPassed = (): void => {
      context.services.haptics.playEffect('impact');
      runBatch(context, projectIds);
    };
    if (aestheticId) {
      await runAiChecks({editId: aestheticId, projectIds, onPassed});
    } else {
      onPassed();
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
