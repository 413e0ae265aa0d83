import type {AppContext} from '../AppContext';
import {dispatchJobEvent} from './jobRecords';
import {resumeJob} from './resumeAiJobs';

/** Includes a project whose job is still preparing its upload, and so is not stored yet. */
export function listProjectIdsWithJobs({stores}: AppContext): string[] {
  const runProjectIds = stores.aiJobs.getState().runs.map(run => run.projectId);
  return [...new Set([...runProjectIds, ...stores.projects.index.getState().idsWithPendingJobs])];
}

/**
 * Cancels each job whose download has not begun. Hides its progress and records the cancellation at
 * once, and resolves after one attempt to send it. The background sync repeats a failed attempt.
 */
export async function cancelProjectJobs(context: AppContext, projectId: string): Promise<void> {
  await context.stores.projects.loadProjects([projectId]);
  const pendingJobs = context.stores.projects.findLoadedProject(projectId)?.pendingJobs ?? [];
  const jobs = pendingJobs.filter(job => job.status !== 'downloading');
  const {runs, updateRun} = context.stores.aiJobs.getState();
  const cancelledRuns = runs.filter(
    run => run.projectId === projectId && run.phase !== 'downloading',
  );
  const writes = jobs.map(({jobId}) =>
    dispatchJobEvent(context, {projectId, jobId}, {type: 'cancelRequested'}),
  );
  for (const run of cancelledRuns) {
    updateRun(run.jobId, {isForeground: false});
    run.abortController.abort();
  }
  await Promise.all([
    ...writes,
    ...cancelledRuns.map(run => run.outcome),
    ...jobs.map(job => resumeJob(context, projectId, job)),
  ]);
}

/** Also ends the downloads. Their results stay unconfirmed, so the server refunds them on expiry. */
export async function discardProjectJobs(context: AppContext, projectId: string): Promise<void> {
  const pendingJobs = context.stores.projects.findLoadedProject(projectId)?.pendingJobs ?? [];
  const writes = pendingJobs
    .filter(job => job.status === 'downloading')
    .map(({jobId}) => dispatchJobEvent(context, {projectId, jobId}, {type: 'ended'}));
  await Promise.all([...writes, cancelProjectJobs(context, projectId)]);
}
