import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useAppContext} from '../../providers/AppContextProvider';
import {getOwnerId} from '../../store/sessionStore';
import {createBalanceQuery} from '../../workflows/balance';
import {useIsOnline} from '../useIsOnline';

interface Balance {
  balance: number;
  /** True when `balance` is the cached value and the server cannot confirm it. */
  isStale: boolean;
}

export function useBalance(): Balance {
  const context = useAppContext();
  const ownerId = useStore(context.stores.session, getOwnerId);
  const isOnline = useIsOnline();
  const {data = 0, isError} = useQuery(createBalanceQuery(context, ownerId));
  return {balance: data, isStale: isError || !isOnline};
}
