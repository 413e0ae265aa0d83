import {cancelProjectJobs} from '../aiJobs/cancelAiJobs';
import type {AppContext} from '../AppContext';

/** Cancels the project's jobs, and removes its record and directory. The gallery is unchanged. */
export async function deleteProject(context: AppContext, projectId: string): Promise<void> {
  await cancelProjectJobs(context, projectId);
  // The queue keeps a render in progress from recreating the directory.
  await context.enqueueImageTask(() => context.stores.projects.deleteProject(projectId));
}
