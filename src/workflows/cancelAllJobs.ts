import {cancelProjectJobs, listProjectIdsWithJobs} from './aiJobs/cancelAiJobs';
import type {AppContext} from './AppContext';
import {stopAiBatch} from './batch/batchState';

/** Also waits for the downloads in progress, whose confirmation needs the current credentials. */
export async function cancelAllJobs(context: AppContext): Promise<void> {
  const {runs} = context.stores.aiJobs.getState();
  await Promise.all([
    stopAiBatch(context),
    ...listProjectIdsWithJobs(context).map(projectId => cancelProjectJobs(context, projectId)),
    ...runs.map(run => run.outcome),
  ]);
}
