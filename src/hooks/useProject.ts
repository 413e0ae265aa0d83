import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useAppContext} from '../providers/AppContextProvider';
import type {ProjectEntry} from '../store/ProjectStore';

/**
 * Loads the project if it is not in memory, and follows its changes. The items of a list pass the
 * same `pageIds`, and so share one storage read. After a failed read, the next mount reads again.
 */
export function useProject(projectId: string, pageIds: string[] = [projectId]): ProjectEntry {
  const {projects} = useAppContext().stores;
  const entry = useStore(projects.getEntry(projectId));
  const isLoading = entry.status === 'loading';
  const {error} = useQuery({
    queryKey: ['projects', pageIds],
    queryFn: () => projects.loadProjects(pageIds).then(() => null),
    enabled: isLoading,
    gcTime: 0,
  });
  return isLoading && error ? {status: 'unreadable', error} : entry;
}
