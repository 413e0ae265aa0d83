import {hasApiErrorCode} from '../../api/errors';
import type {AppContext} from '../AppContext';
import {stopAiBatch} from '../batch/batchState';
import {settleTasks} from '../logError';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';
import {finishDeletion} from './finishDeletion';

/** Signs out after the server has rejected the token, with a toast that names the cause. Never rejects. */
export async function endInvalidSession(context: AppContext): Promise<void> {
  const pendingDeletion = context.stores.session.getState().account?.pendingDeletion;
  if (pendingDeletion) {
    await finishDeletion(context, pendingDeletion);
    return;
  }
  showToast(context, {
    tone: 'info',
    title: "You've been signed out",
    detail:
      'This sign-in is no longer valid, or its account was deleted. You can sign in again in Me.',
  });
  // If the write fails, the server rejects the stored token again at the next launch.
  await settleTasks(context, [stopAiBatch(context), clearSession(context)]);
}

/** Ends the session if its token names no account. Rejects with any other failure of the request. */
export async function verifySession(context: AppContext): Promise<void> {
  const {session} = context.stores;
  const token = session.getState().account?.token;
  try {
    await context.api.getAccount();
  } catch (error) {
    if (!hasApiErrorCode(error, 'account_not_found')) {
      throw error;
    }
    if (session.getState().account?.token === token) {
      await endInvalidSession(context);
    }
  }
}
