import {isDiscardable} from '../../project/project';
import type {AppContext} from '../AppContext';

/** Discards a library import that the user leaves without editing. */
export function closeProject(context: AppContext, projectId: string): Promise<void> {
  const {aiJobs, projects} = context.stores;
  // The check is inside the task, because the project can be reopened while the queue is busy.
  return context.enqueueImageTask(async () => {
    const project = projects.findLoadedProject(projectId);
    const hasRun = aiJobs.getState().runs.some(run => run.projectId === projectId);
    if (project && isDiscardable(project) && !hasRun) {
      await projects.deleteProject(projectId);
    }
  });
}
