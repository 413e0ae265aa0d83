import {hasApiErrorCode} from '../../api/errors';
import {updateAccount} from '../../store/sessionStore';
import type {AppContext} from '../AppContext';
import {settleTasks} from '../logError';
import {verifySession} from './endInvalidSession';
import {type DeletionOptions, finishDeletion} from './finishDeletion';

/**
 * Changes nothing unless the server deletes the account. When the response is lost, the stored
 * `pendingDeletion` lets `endInvalidSession` finish the deletion after the next request.
 */
export async function deleteAccount(context: AppContext, options: DeletionOptions): Promise<void> {
  const {session} = context.stores;
  // A rejected token implies a deletion only if it was valid before the first attempt.
  if (!session.getState().account?.pendingDeletion) {
    await verifySession(context);
  }
  const token = session.getState().account?.token;
  if (!token) {
    return;
  }
  await settleTasks(context, [updateAccount(session, token, {pendingDeletion: options})]);
  try {
    await context.api.deleteAccount();
  } catch (error) {
    if (!hasApiErrorCode(error, 'invalid_token')) {
      throw error;
    }
  }
  // A rejected token, of this request or another, has already started `finishDeletion`.
  if (session.getState().account?.token === token) {
    await finishDeletion(context, options);
  }
}

/** Keeps a later deletion of the account elsewhere from deleting this device's projects. */
export async function discardPendingDeletion(context: AppContext): Promise<void> {
  const {session} = context.stores;
  const {account} = session.getState();
  if (account?.pendingDeletion) {
    await settleTasks(context, [
      updateAccount(session, account.token, {pendingDeletion: undefined}),
    ]);
  }
}
