import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../services/system';
import {resumeSession} from './account/resumeSession';
import {resumePendingJobs} from './aiJobs/resumeAiJobs';
import type {AppContext} from './AppContext';
import {startBatchSync} from './batch/resumeBatch';
import {logError, settleTasks} from './logError';
import {resumeCaptures} from './projects/storeCapture';
import {resumeUnfinishedPurchases, startPurchaseSync} from './purchases/purchaseSync';

const JOB_RETRY_INTERVAL_MS = 5_000;

/** Each task is idempotent, and leaves failed work pending for the next call. */
async function resumeUnfinishedWork(context: AppContext): Promise<void> {
  if (onlineManager.isOnline() && focusManager.isFocused()) {
    await settleTasks(context, [
      resumeSession(context),
      resumeUnfinishedPurchases(context),
      resumePendingJobs(context),
    ]);
  }
}

/** Resumes unfinished work at launch, on return to the foreground and on reconnection. */
export function startBackgroundSync(context: AppContext): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const jobRetryTimer = setInterval(() => {
    if (onlineManager.isOnline()) {
      resumePendingJobs(context, Date.now()).catch(error => logError(context, error));
    }
  }, JOB_RETRY_INTERVAL_MS);
  const subscriptions: Unsubscribe[] = [
    () => appStateSubscription.remove(),
    () => clearInterval(jobRetryTimer),
    context.services.networkStatus.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    startPurchaseSync(context),
    onlineManager.subscribe(() => resumeUnfinishedWork(context)),
    focusManager.subscribe(() => resumeUnfinishedWork(context)),
    focusManager.subscribe(() => context.stores.projects.retryFailedWrites()),
    startBatchSync(context),
  ];
  resumeCaptures(context);
  resumeUnfinishedWork(context);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
