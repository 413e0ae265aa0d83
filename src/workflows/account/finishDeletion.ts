import {resumePendingJobs} from '../aiJobs/resumeAiJobs';
import type {AppContext} from '../AppContext';
import {cancelAllJobs} from '../cancelAllJobs';
import {settleTasks} from '../logError';
import {deleteProjects} from '../projects/deleteProject';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';

const DELETED_TITLE = 'Account deleted';

export interface DeletionOptions {
  shouldDeleteProjects: boolean;
}

/** Does the device's part of a deletion that the server has completed. Never rejects. */
export async function finishDeletion(
  context: AppContext,
  {shouldDeleteProjects}: DeletionOptions,
): Promise<void> {
  // If the write fails, the account check at the next launch ends the session.
  await settleTasks(context, [clearSession(context), cancelAllJobs(context)]);
  // A pending download is not cancelled. This attempt ends it with `account_deleted`.
  await settleTasks(context, [resumePendingJobs(context)]);
  const {savedIds, draftIds} = context.stores.projects.index.getState();
  const projectIds = [...savedIds, ...draftIds];
  const failures = shouldDeleteProjects ? await deleteProjects(context, projectIds) : [];
  if (failures.length > 0) {
    const detail = "Some prints couldn't be removed. You can delete them in Prints.";
    showToast(context, {tone: 'error', title: DELETED_TITLE, detail});
    return;
  }
  const detail = shouldDeleteProjects
    ? 'Your local prints were deleted too.'
    : 'Your prints are still on this phone.';
  showToast(context, {
    tone: 'success',
    title: DELETED_TITLE,
    ...(projectIds.length > 0 && {detail}),
  });
}
