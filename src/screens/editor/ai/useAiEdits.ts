import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from 'zustand';
import {hasApiErrorCode} from '../../../api/errors';
import type {AiEditId} from '../../../catalog/aiEditIds';
import {useAiChecks} from '../../../hooks/useAiChecks';
import {useAppContext} from '../../../providers/AppContextProvider';
import {type AiJobFailure, type AiJobRun, findForegroundRun} from '../../../store/aiJobStore';
import {cancelProjectJobs} from '../../../workflows/aiJobs/cancelAiJobs';
import {recoverFailedJob} from '../../../workflows/aiJobs/resumeAiJobs';
import {runAiJob} from '../../../workflows/aiJobs/runAiJob';

export interface AiEdits {
  /** The edit that waits in the bar. It spends nothing until the user applies it. */
  queuedEditId: AiEditId | undefined;
  run: AiJobRun | undefined;
  failure: AiJobFailure | undefined;
  queueEdit: (editId: AiEditId | undefined) => void;
  applyEdit: (editId: AiEditId) => void;
  retryEdit: (editId: AiEditId) => void;
  cancelEdit: () => void;
  dismissFailure: () => void;
}

export function useAiEdits(projectId: string, initialQueuedEditId: AiEditId | undefined): AiEdits {
  const context = useAppContext();
  const {aiJobs} = context.stores;
  const navigation = useNavigation();
  const runChecks = useAiChecks();
  const [queuedEditId, setQueuedEditId] = useState(initialQueuedEditId);

  function dismissFailure(): void {
    aiJobs.getState().setFailure(projectId, undefined);
  }

  function queueEdit(editId: AiEditId | undefined): void {
    dismissFailure();
    setQueuedEditId(editId);
  }

  async function startJob(editId: AiEditId): Promise<void> {
    setQueuedEditId(undefined);
    const outcome = await runAiJob(context, projectId, editId);
    if (outcome.status === 'cancelled' || !navigation.isFocused()) {
      return;
    }
    context.services.haptics.playEffect(outcome.status === 'failed' ? 'error' : 'success');
    if (outcome.status === 'failed' && hasApiErrorCode(outcome.error, 'insufficient_credits')) {
      queueEdit(editId);
      navigation.navigate('CreditStore', {editId, photoCount: 1});
    }
  }

  function applyEdit(editId: AiEditId): void {
    runChecks({
      editId,
      projectIds: [projectId],
      onPassed: () => startJob(editId),
      onInsufficientCredits: () => queueEdit(editId),
    });
  }

  async function retryEdit(editId: AiEditId): Promise<void> {
    if (!(await recoverFailedJob(context, projectId, editId))) {
      dismissFailure();
      applyEdit(editId);
    }
  }

  return {
    queuedEditId,
    run: useStore(aiJobs, state => findForegroundRun(state, projectId)),
    failure: useStore(aiJobs, state => state.failureByProjectId[projectId]),
    queueEdit,
    applyEdit,
    retryEdit,
    cancelEdit: () => cancelProjectJobs(context, projectId),
    dismissFailure,
  };
}
