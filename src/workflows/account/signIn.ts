import {getErrorMessage} from '../../text/errorMessages';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {showToast} from '../toasts';
import {completePendingMerge} from './mergeDevice';

/** Exchanges `code` for a session and merges the device. Rejects only when no session was made. */
export async function signIn(context: AppContext, email: string, code: string): Promise<void> {
  const {token, userId} = await context.api.verifySignInCode(email, code);
  const account = {token, userId, email, isMergePending: true};
  const title = "You're signed in";
  try {
    // An anonymous receipt that arrived after the merge would leave its credits on the device.
    await context.enqueuePurchaseTask(() => context.stores.session.saveState({account}));
    await completePendingMerge(context);
    showToast(context, {
      tone: 'success',
      title,
      detail: 'Your credits now stay with your account.',
    });
  } catch (error) {
    logError(context, error);
    const detail = `${getErrorMessage(error).title}. This phone's credits are safe, and will move to your account automatically.`;
    showToast(context, {tone: 'info', title, detail});
  }
}
