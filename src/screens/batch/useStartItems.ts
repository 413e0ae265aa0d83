import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {createDefaultChoice} from '../../catalog/aiEdits';
import {useAiPreconditions} from '../../hooks/useAiPreconditions';
import {useWorkflow} from '../../hooks/useWorkflow';
import {isAestheticCharged} from '../../project/batch';
import type {EditPreset} from '../../project/editPreset';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatBatchAction} from '../../text/batchText';
import {runBatch} from '../../workflows/batch/runBatch';
import {recoverItem} from '../../workflows/batch/runItem';
import {useMatchingProjectIds} from './useMatchingProjectIds';

export interface ItemAction {
  /** The button's label, with the cost of one press. */
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/**
 * Returns the action that starts or retries the items. One whose aesthetic is already charged is
 * only recovered, at no cost. Those that need a new AI job pass `useAiPreconditions` first.
 */
export function useStartItems(
  {aestheticId}: EditPreset,
  verb: string,
  projectIds: string[],
): ItemAction {
  const context = useAppContext();
  const checkPreconditions = useAiPreconditions();
  const chargedIds = useMatchingProjectIds(
    projectIds,
    project => aestheticId !== null && isAestheticCharged(project, aestheticId),
  );
  const newIds = projectIds.filter(projectId => !chargedIds.includes(projectId));

  const startMutation = useWorkflow(async (_context, startedIds: string[]) => {
    const result = aestheticId
      ? await checkPreconditions({edit: createDefaultChoice(aestheticId), projectIds: startedIds})
      : 'met';
    if (result === 'met' || result === 'consented') {
      context.services.haptics.playEffect('impact');
      runBatch(context, startedIds);
    }
  });

  function startItems(): void {
    chargedIds.forEach(projectId => recoverItem(context, projectId));
    if (newIds.length > 0) {
      startMutation.mutate(newIds);
    }
  }

  return {
    label: formatBatchAction(
      verb,
      projectIds.length,
      aestheticId ? newIds.length * AESTHETIC_COST : 0,
    ),
    isBusy: startMutation.isPending,
    onPress: startItems,
  };
}
