import {cancelProjectJobs} from '../aiJobs/cancelAiJobs';
import type {AppContext} from '../AppContext';
import {processProjects, type ProgressListener, type ProjectFailure} from './processProjects';

/** Cancels the project's jobs, and removes its record and directory. The gallery is unchanged. */
export async function deleteProject(context: AppContext, projectId: string): Promise<void> {
  await cancelProjectJobs(context, projectId);
  // The queue keeps a render in progress from recreating the directory.
  await context.enqueueImageTask(() => context.stores.projects.deleteProject(projectId));
}

/** Resolves with the projects that were not deleted. */
export async function deleteProjects(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  const {failures} = await processProjects(
    context,
    projectIds,
    projectId => deleteProject(context, projectId),
    onProgress,
  );
  return failures;
}
