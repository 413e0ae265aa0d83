import {getFailureCause} from '../../api/getErrorCode';
import {clamp} from '../../project/geometry';
import type {Project} from '../../project/project';
import {type AiJobOutcome, type AiJobRun, findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {logError} from '../logError';
import {type JobTask, updateJobRecord} from './jobRecords';

const MIN_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

function getOutcome(project: Project | undefined, jobId: string): AiJobOutcome {
  if (project?.aiResults.some(result => result.jobId === jobId)) {
    return {status: 'succeeded'};
  }
  return project?.jobFailure?.jobId === jobId
    ? {status: 'failed', ...project.jobFailure}
    : {status: 'cancelled'};
}

/** Lists the run in the store while `runTask` runs, and records its failure. Never rejects. */
export function trackRun(
  context: AppContext,
  run: Omit<AiJobRun, 'abortController' | 'outcome'>,
  runTask: (task: JobTask) => Promise<void>,
): Promise<AiJobOutcome> {
  const {projectId, jobId, edit} = run;
  const {addRun, removeRun, backoffByJobId} = context.stores.aiJobs.getState();

  async function recordFailure(error: unknown): Promise<void> {
    logError(context, error);
    const previousDelayMs = backoffByJobId.get(jobId)?.delayMs ?? 0;
    const delayMs = clamp(2 * previousDelayMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    backoffByJobId.set(jobId, {delayMs, retryAtMs: Date.now() + delayMs});
    if (findRun(context.stores.aiJobs.getState(), jobId)?.isForeground) {
      const jobFailure = {jobId, edit, ...getFailureCause(error)};
      await updateJobRecord(context, projectId, project => ({...project, jobFailure}));
    }
  }

  const abortController = new AbortController();
  // The task starts after `addRun`, because it updates the run.
  const outcome = Promise.resolve({projectId, jobId, signal: abortController.signal})
    .then(runTask)
    .catch(recordFailure)
    .then(() => {
      removeRun(jobId);
      refreshCredits(context);
      return getOutcome(context.stores.projects.findLoadedProject(projectId), jobId);
    });
  addRun({...run, abortController, outcome});
  return outcome;
}
