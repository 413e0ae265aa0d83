import type {AppContext} from './AppContext';
import {cancelAllJobs} from './cancelAllJobs';
import {showCancellationToast} from './toasts';

/** A consent that cannot be stored does not take effect. */
export async function grantAiConsent({stores}: AppContext): Promise<void> {
  try {
    await stores.settings.saveState({aiConsent: true, consentAt: new Date().toISOString()});
  } catch (error) {
    await stores.settings.resetState();
    throw error;
  }
}

function hasCancellableJob(context: AppContext): boolean {
  const {aiJobs, projects} = context.stores;
  return (
    aiJobs.getState().runs.some(run => run.isForeground && run.phase === 'uploading') ||
    projects.listPendingJobs().some(job => job.status === 'running')
  );
}

/** Blocks new AI jobs and cancels the pending ones, also on `storage_full`. Past results are kept. */
export async function withdrawAiConsent(context: AppContext): Promise<void> {
  if (hasCancellableJob(context)) {
    showCancellationToast(context);
  }
  await Promise.all([context.stores.settings.resetState(), cancelAllJobs(context)]);
}
