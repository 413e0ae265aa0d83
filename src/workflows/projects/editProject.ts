import {appendOp, type EditHistory} from '../../project/history';
import {createOp, type LocalEdit} from '../../project/op';
import {updateHistory} from '../../project/project';
import type {AppContext} from '../AppContext';
import {showErrorToast} from '../toasts';

/** The change shows at once. If it cannot be stored, it stays in memory and the user is told. */
export async function changeHistory(
  context: AppContext,
  projectId: string,
  update: (history: EditHistory) => EditHistory,
): Promise<void> {
  try {
    await context.stores.projects.updateProject(projectId, project =>
      updateHistory(project, update),
    );
  } catch (error) {
    showErrorToast(context, error);
  }
}

export function commitEdit(context: AppContext, projectId: string, edit: LocalEdit): Promise<void> {
  return changeHistory(context, projectId, history => appendOp(history, createOp(edit)));
}
