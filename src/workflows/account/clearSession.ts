import type {AppContext} from '../AppContext';
import {CREDITS_QUERY_KEY} from '../balance';

/** Deletes the token, and the cached credit queries: the device's balance predates the merge. */
export function clearSession({queryClient, stores}: AppContext): Promise<void> {
  queryClient.removeQueries({queryKey: [CREDITS_QUERY_KEY]});
  return stores.session.saveState({account: null});
}
