import {type AiJobErrorCode, hasAiJobErrorCode} from '../../api/AiJobError';
import {type AiJobOutcome, type AiJobRun, findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {recordCancelRequest} from './pendingJobRecords';

type RunDescription = Omit<AiJobRun, 'abortController' | 'outcome'>;
type RunTask = (signal: AbortSignal) => Promise<void>;

/** These errors end the offer of a free retry, so a background run reports them too. */
const RESULT_UNAVAILABLE_CODES: AiJobErrorCode[] = [
  'result_expired',
  'sent_result_expired',
  'owner_changed',
];

async function executeRun(
  context: AppContext,
  {projectId, jobId, editId}: RunDescription,
  task: RunTask,
  signal: AbortSignal,
): Promise<AiJobOutcome> {
  const {aiJobs} = context.stores;
  const {removeRun, setFailure} = aiJobs.getState();
  try {
    await task(signal);
    if (aiJobs.getState().failureByProjectId[projectId]?.editId === editId) {
      setFailure(projectId, undefined);
    }
    return {status: 'succeeded'};
  } catch (error) {
    // If the job is still pending, its final status is unknown. The background sync cancels it.
    await recordCancelRequest(context, projectId, jobId);
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    const isResultUnavailable = hasAiJobErrorCode(error, RESULT_UNAVAILABLE_CODES);
    if (isResultUnavailable || findRun(aiJobs.getState(), jobId)?.isForeground) {
      setFailure(projectId, {editId, error});
    }
    return {status: 'failed', error};
  } finally {
    removeRun(jobId);
    refreshCredits(context);
  }
}

/** Lists the run in the store while `task` runs, and records its failure. Never rejects. */
export function trackRun(
  context: AppContext,
  run: RunDescription,
  task: RunTask,
): Promise<AiJobOutcome> {
  const {addRun, setFailure} = context.stores.aiJobs.getState();
  const abortController = new AbortController();
  if (run.isForeground) {
    setFailure(run.projectId, undefined);
  }
  const outcome = executeRun(context, run, task, abortController.signal);
  addRun({...run, abortController, outcome});
  return outcome;
}
