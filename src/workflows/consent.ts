import {cancelAllJobs} from './aiJobs/cancelAiJobs';
import type {AppContext} from './AppContext';

export function grantAiConsent({stores}: AppContext): Promise<void> {
  return stores.settings.saveState({aiConsent: true, consentAt: new Date().toISOString()});
}

/** Blocks new AI jobs and cancels the pending ones. Past results are kept. */
export async function withdrawAiConsent(context: AppContext): Promise<void> {
  await Promise.all([
    context.stores.settings.saveState({aiConsent: false, consentAt: null}),
    cancelAllJobs(context),
  ]);
}
