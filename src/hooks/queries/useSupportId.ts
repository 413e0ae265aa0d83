import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useAppContext} from '../../providers/AppContextProvider';
import {getOwnerId} from '../../store/sessionStore';

/** The id by which support finds the current owner's credits. */
export function useSupportId(): UseQueryResult<string> {
  const {api, stores} = useAppContext();
  const ownerId = useStore(stores.session, getOwnerId);
  return useQuery({
    queryKey: ['supportId', ownerId],
    queryFn: async () => (await api.getSupportId()).supportId,
    staleTime: Infinity,
  });
}
