import type {AppContext} from '../AppContext';
import {cancelAllJobs} from '../cancelAllJobs';
import {logError} from '../logError';
import {deleteProject} from '../projects/deleteProject';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';

const DELETED_TITLE = 'Account deleted';

/** Includes the drafts. Resolves with false when a project could not be deleted. */
async function deleteAllProjects(context: AppContext): Promise<boolean> {
  const {savedIds, draftIds} = context.stores.projects.index.getState();
  const results = await Promise.allSettled(
    [...savedIds, ...draftIds].map(projectId => deleteProject(context, projectId)),
  );
  return results.every(({status}) => status === 'fulfilled');
}

/** Rejects, with the session and the projects intact, unless the server confirms the deletion. */
export async function deleteAccount(
  context: AppContext,
  {shouldDeleteProjects}: {shouldDeleteProjects: boolean},
): Promise<void> {
  await cancelAllJobs(context);
  await context.api.deleteAccount();
  // If the write fails, the account check at the next launch ends the session.
  await clearSession(context).catch(error => logError(context, error));
  if (shouldDeleteProjects && !(await deleteAllProjects(context))) {
    const detail = "Some prints couldn't be removed. You can delete them in Prints.";
    showToast(context, {tone: 'error', title: DELETED_TITLE, detail});
    return;
  }
  const detail = shouldDeleteProjects
    ? 'Your local prints were deleted too.'
    : 'Your prints are still on this phone.';
  showToast(context, {tone: 'success', title: DELETED_TITLE, detail});
}
