import type {AppContext} from '../AppContext';
import {cancelAllJobs} from '../cancelAllJobs';
import {logError} from '../logError';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';

/** Cancels pending jobs and ends the session. It also works offline. */
export async function signOut(context: AppContext): Promise<void> {
  await cancelAllJobs(context);
  // If the token cannot be revoked, its only copy is still deleted below.
  await context.api.deleteSession().catch(error => logError(context, error));
  await clearSession(context);
  showToast(context, {
    tone: 'info',
    title: "You're signed out",
    detail: 'Your credits stay in your account. Sign in again to use them.',
  });
}
