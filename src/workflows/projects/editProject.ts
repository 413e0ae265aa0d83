import type {AiEditChoice} from '../../catalog/aiEdits';
import {appendOp, type EditHistory} from '../../project/history';
import {createOp, type LocalEdit} from '../../project/op';
import {type Project, updateHistory} from '../../project/project';
import type {AppContext} from '../AppContext';
import {showErrorToast} from '../toasts';

/** The change shows at once. If its write fails, it stays in memory and a toast names the cause. */
export async function changeProject(
  context: AppContext,
  projectId: string,
  update: (project: Project) => Project,
): Promise<void> {
  await context.stores.projects
    .updateProject(projectId, update)
    .catch(error => showErrorToast(context, error));
}

export function changeHistory(
  context: AppContext,
  projectId: string,
  update: (history: EditHistory) => EditHistory,
): Promise<void> {
  return changeProject(context, projectId, project => updateHistory(project, update));
}

export function commitEdit(context: AppContext, projectId: string, edit: LocalEdit): Promise<void> {
  return changeHistory(context, projectId, history => appendOp(history, createOp(edit)));
}

/** Puts `queuedEdit` in the Apply bar, in place of a failure. It spends nothing. */
export function queueAiEdit(
  context: AppContext,
  projectId: string,
  queuedEdit: AiEditChoice | null,
): Promise<void> {
  return changeProject(context, projectId, project => ({...project, queuedEdit, jobFailure: null}));
}
