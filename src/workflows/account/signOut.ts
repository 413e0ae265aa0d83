import {getBatchPhase} from '../../project/batch';
import type {AppContext} from '../AppContext';
import {cancelAllJobs} from '../cancelAllJobs';
import {settleTasks} from '../logError';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';

/** A cancellation needs the token, so sign-out waits this long for the server. */
const CANCELLATION_TIMEOUT_MS = 2_000;

/** What sign-out would interrupt. */
export interface UnfinishedWork {
  hasJobs: boolean;
  isMergePending: boolean;
}

/** Returns null when sign-out interrupts nothing, and so needs no confirmation. */
export function findUnfinishedWork({stores}: AppContext): UnfinishedWork | null {
  const {batch} = stores.batches.getState();
  const hasJobs =
    stores.aiJobs.getState().runs.some(run => run.isForeground) ||
    stores.projects.listPendingJobs().some(job => job.status !== 'confirming') ||
    (batch !== null && batch.preset.aestheticId !== null && getBatchPhase(batch) === 'running');
  const isMergePending = stores.session.getState().account?.isMergePending === true;
  return hasJobs || isMergePending ? {hasJobs, isMergePending} : null;
}

/** Cancels the jobs and ends the session, also when the server is unreachable. */
export async function signOut(context: AppContext): Promise<void> {
  const {session} = context.stores;
  const cancellation = settleTasks(context, [cancelAllJobs(context)]);
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, CANCELLATION_TIMEOUT_MS);
    cancellation.then(() => resolve(clearTimeout(timer)));
  });
  const {account} = session.getState();
  if (!account) {
    // The server rejected the token of a cancellation, which ended the session.
    return;
  }
  // If the token cannot be revoked, its only copy is still deleted below.
  settleTasks(context, [cancellation.then(() => context.api.deleteSession(account.token))]);
  await clearSession(context);
  showToast(context, {
    tone: 'info',
    title: "You're signed out",
    detail: account.isMergePending
      ? "Credits that hadn't moved to your account stay on this phone."
      : 'Your credits stay in your account. Sign in again to use them.',
  });
}
