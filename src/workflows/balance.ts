import type {UseQueryOptions} from '@tanstack/react-query';
import {getOwnerId} from '../store/sessionStore';
import type {AppContext} from './AppContext';
import {logError} from './logError';

/** The first element of the key of every query that a ledger change makes stale. */
export const CREDITS_QUERY_KEY = 'credits';

const STALE_TIME_MS = 30_000;

function getCachedBalance({stores}: AppContext, ownerId: string): number | undefined {
  const cache = stores.balanceCache.getState();
  return cache.ownerId === ownerId ? cache.balance : undefined;
}

export function createBalanceQuery(context: AppContext, ownerId: string): UseQueryOptions<number> {
  return {
    queryKey: [CREDITS_QUERY_KEY, 'balance', ownerId],
    queryFn: async ({signal}) => {
      const {balance} = await context.api.getBalance();
      if (!signal.aborted) {
        // A full device must not hide a balance that the server has just reported.
        await context.stores.balanceCache
          .saveState({ownerId, balance})
          .catch(error => logError(context, error));
      }
      return balance;
    },
    initialData: () => getCachedBalance(context, ownerId),
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
  };
}

/** Refetches the current owner's balance and credit history. Never rejects. */
export function refreshCredits({queryClient, stores}: AppContext): Promise<void> {
  const ownerId = getOwnerId(stores.session.getState());
  return queryClient.invalidateQueries({
    queryKey: [CREDITS_QUERY_KEY],
    predicate: query => query.queryKey.includes(ownerId),
  });
}

/** Requests the current owner's balance even when the cached one is fresh, and caches it. */
export function refetchBalance(context: AppContext): Promise<number> {
  const ownerId = getOwnerId(context.stores.session.getState());
  return context.queryClient.fetchQuery({...createBalanceQuery(context, ownerId), staleTime: 0});
}

/** Refetches before it resolves with false, because the cached balance may be stale. */
export async function hasEnoughCredits(context: AppContext, cost: number): Promise<boolean> {
  const ownerId = getOwnerId(context.stores.session.getState());
  const cachedBalance = getCachedBalance(context, ownerId) ?? 0;
  return cachedBalance >= cost || (await refetchBalance(context)) >= cost;
}
