import {isDiscardable} from '../project/project';
import {findForegroundRun} from '../store/aiJobStore';
import type {AppContext} from './AppContext';
import {deleteProject} from './deleteProject';

/** Discards a library import that the user leaves without editing. */
export async function closeProject(context: AppContext, projectId: string): Promise<void> {
  const {aiJobs, projects} = context.stores;
  const {project} = projects.getEntry(projectId).getState();
  if (project && isDiscardable(project) && !findForegroundRun(aiJobs.getState(), projectId)) {
    await deleteProject(context, projectId);
  }
}
