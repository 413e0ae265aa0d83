import {updateAccount} from '../../store/sessionStore';
import type {AppContext} from '../AppContext';
import {cacheBalance} from '../balance';
import {settleTasks} from '../logError';

/** The routes whose rows the merge moves from the device to the account. */
const OWNER_PATH_PREFIXES = ['/credits', '/ai/jobs'];

/**
 * Moves the device's credits and jobs into the account, unless that is already done. Concurrent
 * calls are safe, because the server counts a repeated merge once.
 */
export async function completePendingMerge(context: AppContext): Promise<void> {
  const {api, stores} = context;
  const {account, deviceId, deviceBuyerId} = stores.session.getState();
  if (!account?.isMergePending) {
    return;
  }
  await api.mergeDeviceLedger(deviceBuyerId);
  // If the write fails, the next launch repeats the merge.
  await settleTasks(context, [
    updateAccount(stores.session, account.token, {isMergePending: false}),
    cacheBalance(context, deviceId, 0),
  ]);
}

/**
 * Completes a pending merge before it sends a signed-in `request`, and rejects when an anonymous
 * `request` fails after sign-in. In both cases the server would otherwise answer 404 for a running
 * job of the other owner, and the app would discard that job.
 */
export async function sendAfterMerge(context: AppContext, request: Request): Promise<Response> {
  const {apiBaseUrl, sendRequest} = context.services;
  if (!OWNER_PATH_PREFIXES.some(prefix => request.url.startsWith(apiBaseUrl + prefix))) {
    return sendRequest(request);
  }
  if (request.headers.has('Authorization')) {
    await completePendingMerge(context);
    return sendRequest(request);
  }
  const response = await sendRequest(request);
  if (!response.ok && context.stores.session.getState().account) {
    throw new Error(`status ${response.status} answers a request that was sent before sign-in`);
  }
  return response;
}
