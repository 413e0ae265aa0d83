import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useAppContext} from '../../providers/AppContextProvider';
import type {ProjectEntry} from '../../store/ProjectStore';

const PAGE_SIZE = 30;

/** Returns the ids of the page that holds `index`. */
export function getPageIds(projectIds: string[], index: number): string[] {
  const startIndex = index - (index % PAGE_SIZE);
  return projectIds.slice(startIndex, startIndex + PAGE_SIZE);
}

/** Like `useProject`, but all the items of a page share one storage read. */
export function usePagedProject(projectId: string, pageIds: string[]): ProjectEntry {
  const {projects} = useAppContext().stores;
  const entry = useStore(projects.getEntry(projectId));
  const isLoading = entry.status === 'loading';
  const {isError} = useQuery({
    queryKey: ['projectPage', pageIds],
    queryFn: () => projects.loadProjects(pageIds).then(() => null),
    enabled: isLoading,
    gcTime: 0,
  });
  return isLoading && isError ? {status: 'unreadable'} : entry;
}
