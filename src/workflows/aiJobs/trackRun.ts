import {markCancelRequested} from '../../project/pendingJobs';
import type {AiJobOutcome, AiJobRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';

type RunDescription = Omit<AiJobRun, 'abortController' | 'outcome'>;
type RunTask = (signal: AbortSignal) => Promise<void>;

async function executeRun(
  context: AppContext,
  {projectId, jobId, editId, isForeground}: RunDescription,
  task: RunTask,
  signal: AbortSignal,
): Promise<AiJobOutcome> {
  const {removeRun, setFailure} = context.stores.aiJobs.getState();
  try {
    await task(signal);
    setFailure(projectId, undefined);
    return {status: 'succeeded'};
  } catch (error) {
    // A job that is still pending has no known end. The background sync settles it later.
    await context.stores.projects
      .updateProject(projectId, project => markCancelRequested(project, jobId))
      .catch(() => {});
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    if (isForeground) {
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
