import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useStore} from 'zustand';
import type {AiEditChoice} from '../../../catalog/aiEdits';
import {useAiPreconditions} from '../../../hooks/useAiPreconditions';
import type {Project} from '../../../project/project';
import {findRecoverableJob} from '../../../project/projectJobs';
import {findMatchingResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {type AiJobRun, findForegroundRun} from '../../../store/aiJobStore';
import {cancelProjectJobs} from '../../../workflows/aiJobs/cancelAiJobs';
import {runAiJob} from '../../../workflows/aiJobs/runAiJob';
import {logError} from '../../../workflows/logError';
import {queueAiEdit} from '../../../workflows/projects/editProject';
import {selectProjectResult} from '../../../workflows/projects/selectProjectResult';
import {showCancellationToast} from '../../../workflows/toasts';

export interface AiEdits {
  run: AiJobRun | undefined;
  /** Queues `edit`, or restores its result. It spends nothing, unless the user then chooses Allow. */
  chooseEdit: (edit: AiEditChoice) => void;
  /** Pays for `edit`, or continues its unfinished job. */
  applyEdit: (edit: AiEditChoice) => void;
  cancelEdit: () => void;
}

export function useAiEdits(project: Project): AiEdits {
  const context = useAppContext();
  const navigation = useNavigation();
  const checkPreconditions = useAiPreconditions();
  const hasDeclined = useRef(false);
  const projectIds = [project.id];

  async function runJob(edit: AiEditChoice): Promise<void> {
    const outcome = await runAiJob(context, project.id, edit);
    if (outcome.status === 'cancelled' || !navigation.isFocused()) {
      return;
    }
    context.services.haptics.playEffect(outcome.status === 'failed' ? 'error' : 'success');
    if (outcome.status === 'failed' && outcome.errorCode === 'insufficient_credits') {
      hasDeclined.current = true;
      queueAiEdit(context, project.id, edit);
      navigation.navigate('CreditStore', {edit, projectIds});
    }
  }

  async function chooseEdit(edit: AiEditChoice): Promise<void> {
    // A second tap can arrive before the consent screen or the store covers the dock.
    if (!navigation.isFocused()) {
      return;
    }
    const result = findMatchingResult(project, edit);
    // The variant chips show only while their edit is queued.
    queueAiEdit(context, project.id, result && !edit.variantId ? null : edit);
    if (result) {
      await selectProjectResult(context, project.id, result);
    } else if (!hasDeclined.current && !findRecoverableJob(project, edit)) {
      const status = await checkPreconditions({edit, projectIds});
      hasDeclined.current = status === 'declined';
      if (status === 'consented') {
        await runJob(edit);
      }
    }
  }

  async function applyEdit(edit: AiEditChoice): Promise<void> {
    const status = findRecoverableJob(project, edit)
      ? 'met'
      : await checkPreconditions({edit, projectIds});
    hasDeclined.current ||= status === 'declined';
    if (status === 'met' || status === 'consented') {
      await runJob(edit);
    }
  }

  function cancelEdit(): void {
    cancelProjectJobs(context, project.id).catch(error => logError(context, error));
    showCancellationToast(context);
  }

  const run = useStore(context.stores.aiJobs, state => findForegroundRun(state, project.id));
  return {run, chooseEdit, applyEdit, cancelEdit};
}
