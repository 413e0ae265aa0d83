import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from '../../providers/AppContextProvider';
import {getOwnerId} from '../../store/sessionStore';
import {createBalanceQuery, refetchBalance} from '../../workflows/balance';
import {settleTasks} from '../../workflows/logError';
import {useIsOnline} from '../useIsOnline';

export interface Balance {
  /** Null for an account whose balance has never loaded. A new device starts at 0. */
  balance: number | null;
  /** True when the server cannot confirm `balance`. */
  isStale: boolean;
}

export function useBalance(): Balance {
  const context = useAppContext();
  const session = useStore(context.stores.session);
  const isOnline = useIsOnline();
  const {data, isError} = useQuery(createBalanceQuery(context, getOwnerId(session)));
  return {balance: data ?? (session.account ? null : 0), isStale: isError || !isOnline};
}

/** Refetches the balance whenever the screen opens, because another phone may have changed it. */
export function useBalanceRefetchOnFocus(): void {
  const context = useAppContext();
  useFocusEffect(
    useCallback(() => {
      settleTasks(context, [refetchBalance(context)]);
    }, [context]),
  );
}
