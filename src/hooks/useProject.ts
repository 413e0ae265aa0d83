import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from '../providers/AppContextProvider';
import type {ProjectEntry} from '../store/ProjectStore';
import {showErrorToast} from '../workflows/toasts';

/** Loads the project if it is not in memory, and follows its changes. */
export function useProject(projectId: string): ProjectEntry {
  const context = useAppContext();
  useEffect(() => {
    context.stores.projects
      .loadProjects([projectId])
      .catch(error => showErrorToast(context, error));
  }, [context, projectId]);
  return useStore(context.stores.projects.getEntry(projectId));
}
