import type {PendingJob} from '../../project/project';
import type {AiJobOutcome} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {discardPendingJob, loadPendingJobs} from './pendingJobRecords';
import {resumeJob} from './resumeAiJobs';

/** An aborted run hides its progress and cancels its job. */
function abortRuns({stores}: AppContext, projectId: string): Promise<AiJobOutcome>[] {
  const {runs, updateRun} = stores.aiJobs.getState();
  const projectRuns = runs.filter(run => run.projectId === projectId);
  for (const run of projectRuns) {
    updateRun(run.jobId, {isForeground: false});
    run.abortController.abort();
  }
  return projectRuns.map(run => run.outcome);
}

function cancelJob(context: AppContext, projectId: string, job: PendingJob): Promise<AiJobOutcome> {
  return resumeJob(context, projectId, {...job, isCancelRequested: true}, {isForeground: false});
}

/**
 * Hides the project's progress at once, and resolves after one attempt to settle each of its jobs.
 * The background sync retries a cancellation that could not be sent.
 */
export async function cancelProjectJobs(context: AppContext, projectId: string): Promise<void> {
  const runOutcomes = abortRuns(context, projectId);
  const jobs = await loadPendingJobs(context, projectId);
  await Promise.all([...runOutcomes, ...jobs.map(job => cancelJob(context, projectId, job))]);
}

/**
 * Cancels the jobs of a project that is being deleted, and starts no download. The server refunds
 * a job that succeeds nevertheless when its result expires.
 */
export async function discardProjectJobs(context: AppContext, projectId: string): Promise<void> {
  const jobs = await loadPendingJobs(context, projectId);
  await Promise.all([
    ...abortRuns(context, projectId),
    ...jobs.map(job => cancelJob(context, projectId, job)),
    ...jobs.map(job => discardPendingJob(context, projectId, job)),
  ]);
}
