import {discardProjectJobs, listProjectIdsWithJobs} from '../aiJobs/cancelAiJobs';
import type {AppContext} from '../AppContext';
import {settleTasks} from '../logError';
import {processProjects, type ProgressListener, type ProjectFailure} from './processProjects';

/** The queue keeps a render in progress from recreating the directory. */
function deleteProjectData(context: AppContext, projectId: string): Promise<void> {
  return context.enqueueImageTask(() => context.stores.projects.deleteProject(projectId));
}

/** Cancels the project's jobs, and removes its record and directory. The gallery is unchanged. */
export async function deleteProject(context: AppContext, projectId: string): Promise<void> {
  await discardProjectJobs(context, projectId);
  await deleteProjectData(context, projectId);
}

/** Resolves with the projects that were not deleted. */
export async function deleteProjects(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  // Every job ends first, so that none is charged while an earlier project is being deleted.
  const idsWithJobs = listProjectIdsWithJobs(context).filter(id => projectIds.includes(id));
  await settleTasks(
    context,
    idsWithJobs.map(projectId => discardProjectJobs(context, projectId)),
  );
  const {failures} = await processProjects(
    context,
    projectIds,
    projectId => deleteProjectData(context, projectId),
    onProgress,
  );
  return failures;
}
