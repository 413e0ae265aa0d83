import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {LedgerEntry} from '../../api/apiClient';
import {useAppContext} from '../../providers/AppContextProvider';
import {getOwnerId} from '../../store/sessionStore';
import {CREDITS_QUERY_KEY} from '../../workflows/balance';

/** The current owner's ledger entries of all loaded pages, newest first. */
export function useLedgerEntries(): UseInfiniteQueryResult<LedgerEntry[]> {
  const {api, stores} = useAppContext();
  const ownerId = useStore(stores.session, getOwnerId);
  return useInfiniteQuery({
    queryKey: [CREDITS_QUERY_KEY, 'entries', ownerId],
    queryFn: ({pageParam}) => api.listLedgerEntries(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.entries),
  });
}
