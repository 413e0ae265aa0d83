import type {JobEvent, PendingJob} from '../../project/pendingJob';
import type {Project} from '../../project/project';
import {applyJobEvent, findPendingJob} from '../../project/projectJobs';
import type {AiJobRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';

type JobReference = Pick<AiJobRun, 'projectId' | 'jobId'>;

/** The ids and the abort signal of a run, which each step of its job receives. */
export type JobTask = JobReference & {signal: AbortSignal};

/** Returns undefined once the job has ended or its project is deleted. */
export function findTaskJob({stores}: AppContext, task: JobTask): PendingJob | undefined {
  return findPendingJob(stores.projects.findLoadedProject(task.projectId), task.jobId);
}

/**
 * The change takes effect at once, also when its write fails, so that `storage_full` neither blocks
 * a cancellation nor hides a failure. The next launch repeats a step that was not stored.
 */
export async function updateJobRecord(
  context: AppContext,
  projectId: string,
  update: (project: Project) => Project,
): Promise<void> {
  await context.stores.projects
    .updateProject(projectId, update)
    .catch(error => logError(context, error));
}

export function dispatchJobEvent(
  context: AppContext,
  {projectId, jobId}: JobReference,
  event: JobEvent,
): Promise<void> {
  return updateJobRecord(context, projectId, project => applyJobEvent(project, jobId, event));
}

export function dismissJobFailure(context: AppContext, projectId: string): Promise<void> {
  return updateJobRecord(context, projectId, project =>
    project.jobFailure ? {...project, jobFailure: null} : project,
  );
}
