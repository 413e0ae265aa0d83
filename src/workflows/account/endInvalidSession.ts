import type {AppContext} from '../AppContext';
import {stopAiBatch} from '../batch/batchState';
import {settleTasks} from '../logError';
import {showToast} from '../toasts';
import {clearSession} from './clearSession';

/** Signs out after the server has rejected the token, and tells the user why. Never rejects. */
export async function endInvalidSession(context: AppContext): Promise<void> {
  showToast(context, {
    tone: 'info',
    title: "You've been signed out",
    detail:
      'This sign-in is no longer valid, or its account was deleted. You can sign in again in Me.',
  });
  // If the write fails, the server rejects the stored token again at the next launch.
  await settleTasks(context, [stopAiBatch(context), clearSession(context)]);
}
