/**
 * The updates here ignore a failed write, so that a full device neither blocks a cancellation nor
 * hides why a job ended. A job that stays in the stored record is settled again at the next launch.
 */
import {markCancelRequested, removePendingJob} from '../../project/pendingJobs';
import type {PendingJob} from '../../project/project';
import type {AppContext} from '../AppContext';

/** Returns no jobs for a project that is not in memory. */
function getPendingJobs({stores}: AppContext, projectId: string): PendingJob[] {
  return stores.projects.getEntry(projectId).getState().project?.pendingJobs ?? [];
}

/** Returns no jobs for a project whose record is unreadable. */
export async function loadPendingJobs(
  context: AppContext,
  projectId: string,
): Promise<PendingJob[]> {
  await context.stores.projects.loadProjects([projectId]);
  return getPendingJobs(context, projectId);
}

export function isJobPending(context: AppContext, projectId: string, jobId: string): boolean {
  return getPendingJobs(context, projectId).some(job => job.jobId === jobId);
}

export async function recordCancelRequest(
  {stores}: AppContext,
  projectId: string,
  jobId: string,
): Promise<void> {
  await stores.projects
    .updateProject(projectId, project => markCancelRequested(project, jobId))
    .catch(() => {});
}

/** Removes a job that will deliver no result, and its input file. */
export async function discardPendingJob(
  {services, stores}: AppContext,
  projectId: string,
  {jobId, inputUri}: PendingJob,
): Promise<void> {
  await Promise.allSettled([
    stores.projects.updateProject(projectId, project => removePendingJob(project, jobId)),
    // The store deletes only the files of a record that it has written.
    services.fileStorage.deletePath(inputUri),
  ]);
}
