import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {discardPendingDeletion} from './deleteAccount';
import {verifySession} from './endInvalidSession';
import {completePendingMerge} from './mergeDevice';

/**
 * Checks that the stored token still names an account, and retries an interrupted merge. Only the
 * server's `account_not_found` signs out; after any other failure the next call tries again.
 */
export async function resumeSession(context: AppContext): Promise<void> {
  const {session} = context.stores;
  const checkedAccount = session.getState().account;
  if (!checkedAccount) {
    return;
  }
  try {
    await verifySession(context);
    if (session.getState().account === checkedAccount) {
      await discardPendingDeletion(context);
    }
    await completePendingMerge(context);
  } catch (error) {
    logError(context, error);
  }
}
