import {onlineManager} from '@tanstack/react-query';
import type {PendingJob} from '../../project/project';
import type {AiJobOutcome} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {settleJob} from './settleJob';
import {trackRun} from './trackRun';

/** Returns no jobs for a project whose record is unreadable. */
export async function listPendingJobs(
  {stores}: AppContext,
  projectId: string,
): Promise<PendingJob[]> {
  await stores.projects.loadProjects([projectId]);
  return stores.projects.getEntry(projectId).getState().project?.pendingJobs ?? [];
}

/** Settles a stored job, or joins the run that is already settling it. */
export function resumeJob(
  context: AppContext,
  projectId: string,
  job: PendingJob,
  {isForeground}: {isForeground: boolean},
): Promise<AiJobOutcome> {
  const {jobId, editId, startedAt} = job;
  const currentRun = context.stores.aiJobs.getState().runs.find(run => run.jobId === jobId);
  const run = {projectId, jobId, editId, startedAt, phase: 'processing', isForeground} as const;
  return (
    currentRun?.outcome ??
    trackRun(context, run, signal => settleJob(context, projectId, job, signal))
  );
}

/** Resumes the jobs that a kill interrupted, and retries cancellations and downloads. */
export async function resumePendingJobs(context: AppContext): Promise<void> {
  if (!onlineManager.isOnline()) {
    return;
  }
  const outcomes: Promise<AiJobOutcome>[] = [];
  for (const projectId of context.stores.projects.index.getState().idsWithPendingJobs) {
    for (const job of await listPendingJobs(context, projectId)) {
      outcomes.push(resumeJob(context, projectId, job, {isForeground: !job.isCancelRequested}));
    }
  }
  await Promise.all(outcomes);
}

/**
 * Call this before repeating a failed edit: its job may have a paid result on the server.
 * Resolves with that job's outcome, or with null when the edit needs a new job.
 */
export async function recoverFailedJob(
  context: AppContext,
  projectId: string,
  editId: PendingJob['editId'],
): Promise<AiJobOutcome | null> {
  const findJob = async (): Promise<PendingJob | undefined> =>
    (await listPendingJobs(context, projectId)).find(job => job.editId === editId);
  const job = await findJob();
  if (!job) {
    return null;
  }
  const outcome = await resumeJob(context, projectId, job, {isForeground: true});
  const hasEndedWithoutResult = outcome.status === 'failed' && !(await findJob());
  return hasEndedWithoutResult ? null : outcome;
}
