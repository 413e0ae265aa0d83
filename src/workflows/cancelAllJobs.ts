import {cancelProjectJobs} from './aiJobs/cancelAiJobs';
import type {AppContext} from './AppContext';
import {stopAiBatch} from './batch/batchState';

/** Also waits for the downloads in progress, whose confirmation needs the current credentials. */
export async function cancelAllJobs(context: AppContext): Promise<void> {
  const {aiJobs, projects} = context.stores;
  const {runs} = aiJobs.getState();
  const projectIds = new Set([
    ...runs.map(run => run.projectId),
    ...projects.index.getState().idsWithPendingJobs,
  ]);
  await Promise.all([
    stopAiBatch(context),
    ...[...projectIds].map(projectId => cancelProjectJobs(context, projectId)),
    ...runs.map(run => run.outcome),
  ]);
}
