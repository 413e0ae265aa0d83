import type {AppContext} from '../AppContext';
import {listPendingJobs, resumeJob} from './resumeAiJobs';

/**
 * Hides the project's progress at once, and resolves after one attempt to settle each of its jobs.
 * The background sync retries a cancellation that could not be sent.
 */
export async function cancelProjectJobs(context: AppContext, projectId: string): Promise<void> {
  const {runs, updateRun} = context.stores.aiJobs.getState();
  const projectRuns = runs.filter(run => run.projectId === projectId);
  for (const run of projectRuns) {
    updateRun(run.jobId, {isForeground: false});
    run.abortController.abort();
  }
  const storedJobOutcomes = (await listPendingJobs(context, projectId)).map(job =>
    resumeJob(context, projectId, {...job, isCancelRequested: true}, {isForeground: false}),
  );
  await Promise.all([...projectRuns.map(run => run.outcome), ...storedJobOutcomes]);
}

export async function cancelAllJobs(context: AppContext): Promise<void> {
  const {aiJobs, projects} = context.stores;
  const projectIds = new Set([
    ...aiJobs.getState().runs.map(run => run.projectId),
    ...projects.index.getState().idsWithPendingJobs,
  ]);
  await Promise.all([...projectIds].map(projectId => cancelProjectJobs(context, projectId)));
}
