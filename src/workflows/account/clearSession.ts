import type {AppContext} from '../AppContext';
import {clearAccountCredits} from '../balance';

/** Deletes the token, the buyer id that a merge may have moved, and the account's cached credits. */
export async function clearSession(context: AppContext): Promise<void> {
  await Promise.all([
    clearAccountCredits(context),
    context.stores.session.saveState({account: null, deviceBuyerId: undefined}),
  ]);
}
