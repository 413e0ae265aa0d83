import {onlineManager} from '@tanstack/react-query';
import {type AiJobErrorCode, hasAiJobErrorCode} from '../../api/AiJobError';
import type {PendingJob} from '../../project/project';
import {type AiJobOutcome, findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {loadPendingJobs} from './pendingJobRecords';
import {settleJob} from './settleJob';
import {trackRun} from './trackRun';

const UNCHARGED_ERROR_CODES: AiJobErrorCode[] = [
  'refused',
  'model_error',
  'timeout',
  'result_expired',
  'unknown_job',
];

/** Settles a stored job, or joins the run that is already settling it. */
export function resumeJob(
  context: AppContext,
  projectId: string,
  job: PendingJob,
  {isForeground}: {isForeground: boolean},
): Promise<AiJobOutcome> {
  const {jobId, editId, startedAt} = job;
  const currentRun = findRun(context.stores.aiJobs.getState(), jobId);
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
    for (const job of await loadPendingJobs(context, projectId)) {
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
  const jobs = await loadPendingJobs(context, projectId);
  const job = jobs.filter(candidate => candidate.editId === editId).at(-1);
  if (!job) {
    return null;
  }
  // A background run may be settling the job already. The user now waits for it.
  const {setFailure, updateRun} = context.stores.aiJobs.getState();
  setFailure(projectId, undefined);
  updateRun(job.jobId, {isForeground: true});
  const outcome = await resumeJob(context, projectId, job, {isForeground: true});
  const isUncharged =
    outcome.status === 'failed' && hasAiJobErrorCode(outcome.error, UNCHARGED_ERROR_CODES);
  return isUncharged ? null : outcome;
}
