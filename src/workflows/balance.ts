import type {UseQueryOptions} from '@tanstack/react-query';
import {getOwnerId} from '../store/sessionStore';
import type {AppContext} from './AppContext';
import {settleTasks} from './logError';

/** The first element of the key of every query that a ledger change makes stale. */
export const CREDITS_QUERY_KEY = 'credits';

const STALE_TIME_MS = 30_000;
const RETRY_INTERVAL_MS = 15_000;

function getCachedBalance({stores}: AppContext, ownerId: string): number | undefined {
  return stores.balanceCache.getState().balanceByOwnerId[ownerId];
}

async function writeCache(
  context: AppContext,
  balanceByOwnerId: Record<string, number>,
): Promise<void> {
  // The balance is still shown when the write fails with `storage_full`.
  await settleTasks(context, [context.stores.balanceCache.saveState({balanceByOwnerId})]);
}

/** Never rejects. */
export function cacheBalance(context: AppContext, ownerId: string, balance: number): Promise<void> {
  const {balanceByOwnerId} = context.stores.balanceCache.getState();
  return writeCache(context, {...balanceByOwnerId, [ownerId]: balance});
}

/** Deletes every cached credit value except the device's stored balance. Never rejects. */
export function clearAccountCredits(context: AppContext): Promise<void> {
  const {deviceId} = context.stores.session.getState();
  context.queryClient.removeQueries({queryKey: [CREDITS_QUERY_KEY]});
  return writeCache(context, {[deviceId]: getCachedBalance(context, deviceId) ?? 0});
}

export function createBalanceQuery(context: AppContext, ownerId: string): UseQueryOptions<number> {
  return {
    queryKey: [CREDITS_QUERY_KEY, 'balance', ownerId],
    queryFn: async ({signal}) => {
      const {balance} = await context.api.getBalance();
      if (!signal.aborted) {
        await cacheBalance(context, ownerId, balance);
      }
      return balance;
    },
    initialData: () => getCachedBalance(context, ownerId),
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: 'always',
    // No event reports the end of a server outage.
    refetchInterval: ({state}) =>
      state.errorUpdatedAt > state.dataUpdatedAt ? RETRY_INTERVAL_MS : false,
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
