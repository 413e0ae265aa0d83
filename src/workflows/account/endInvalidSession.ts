import type {AppContext} from '../AppContext';
import {showToast} from '../toasts';

/** Signs out after the server has rejected the token, and tells the user why. */
export async function endInvalidSession(context: AppContext): Promise<void> {
  showToast(context, {
    tone: 'info',
    title: "You've been signed out",
    detail: 'This sign-in is no longer valid. Sign in again in Me to reach your credits.',
  });
  await context.stores.session.saveState({account: null});
}
