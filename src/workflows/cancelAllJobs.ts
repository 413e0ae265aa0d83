import {cancelProjectJobs} from './aiJobs/cancelAiJobs';
import type {AppContext} from './AppContext';
import {stopAiBatch} from './batch/batchState';

export async function cancelAllJobs(context: AppContext): Promise<void> {
  const {aiJobs, projects} = context.stores;
  const projectIds = new Set([
    ...aiJobs.getState().runs.map(run => run.projectId),
    ...projects.index.getState().idsWithPendingJobs,
  ]);
  await Promise.all([
    stopAiBatch(context),
    ...[...projectIds].map(projectId => cancelProjectJobs(context, projectId)),
  ]);
}
