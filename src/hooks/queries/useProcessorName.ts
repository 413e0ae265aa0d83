import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppContext} from '../../providers/AppContextProvider';

/** The name of the outside company that processes AI edits. */
export function useProcessorName(): UseQueryResult<string> {
  const {api} = useAppContext();
  return useQuery({
    queryKey: ['processorName'],
    queryFn: async () => (await api.listAiEdits()).processorName,
  });
}
