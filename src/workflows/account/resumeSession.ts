import {hasApiErrorCode} from '../../api/errors';
import type {AppContext} from '../AppContext';
import {endInvalidSession} from './endInvalidSession';
import {completePendingMerge} from './mergeDevice';

/**
 * Checks that the stored token still names an account, and retries an interrupted merge. Only the
 * server's `account_not_found` signs out; after any other failure the next call tries again.
 */
export async function resumeSession(context: AppContext): Promise<void> {
  const getToken = (): string | undefined => context.stores.session.getState().account?.token;
  const checkedToken = getToken();
  if (!checkedToken) {
    return;
  }
  try {
    await context.api.getAccount();
    await completePendingMerge(context);
  } catch (error) {
    if (hasApiErrorCode(error, 'account_not_found') && getToken() === checkedToken) {
      await endInvalidSession(context);
    }
  }
}
