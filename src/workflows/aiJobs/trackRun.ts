import {clamp} from '../../project/geometry';
import type {Project} from '../../project/project';
import {type AiJobOutcome, type AiJobRun, findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {logError} from '../logError';
import {getFailureCause, getLoadedProject, updateJobRecord} from './jobRecords';

const MIN_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

type RunDescription = Omit<AiJobRun, 'abortController' | 'outcome'>;
type RunTask = (signal: AbortSignal) => Promise<void>;

function getOutcome(project: Project | undefined, jobId: string): AiJobOutcome {
  if (project?.aiResults.some(result => result.jobId === jobId)) {
    return {status: 'succeeded'};
  }
  return project?.jobFailure?.jobId === jobId
    ? {status: 'failed', ...project.jobFailure}
    : {status: 'cancelled'};
}

async function executeRun(
  context: AppContext,
  {projectId, jobId, edit}: RunDescription,
  task: Promise<void>,
): Promise<AiJobOutcome> {
  const {aiJobs} = context.stores;
  const {backoffByJobId, removeRun} = aiJobs.getState();
  try {
    await task;
  } catch (error) {
    logError(context, error);
    const delayMs = clamp(
      2 * (backoffByJobId.get(jobId)?.delayMs ?? 0),
      MIN_RETRY_DELAY_MS,
      MAX_RETRY_DELAY_MS,
    );
    backoffByJobId.set(jobId, {delayMs, retryAtMs: Date.now() + delayMs});
    if (findRun(aiJobs.getState(), jobId)?.isForeground) {
      const jobFailure = {jobId, edit, ...getFailureCause(error)};
      await updateJobRecord(context, projectId, project => ({...project, jobFailure}));
    }
  }
  removeRun(jobId);
  refreshCredits(context);
  return getOutcome(getLoadedProject(context, projectId), jobId);
}

/** Lists the run in the store while `task` runs, and records its failure. Never rejects. */
export function trackRun(
  context: AppContext,
  run: RunDescription,
  task: RunTask,
): Promise<AiJobOutcome> {
  const abortController = new AbortController();
  // The task starts after `addRun`, because it updates the run.
  const outcome = executeRun(context, run, Promise.resolve(abortController.signal).then(task));
  context.stores.aiJobs.getState().addRun({...run, abortController, outcome});
  return outcome;
}
