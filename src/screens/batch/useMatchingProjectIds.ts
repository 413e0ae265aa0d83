import {useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/shallow';
import type {Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import type {Unsubscribe} from '../../services/system';

/** Returns the ids of the loaded projects that satisfy `predicate`, and follows their changes. */
export function useMatchingProjectIds(
  projectIds: string[],
  predicate: (project: Project) => boolean,
): string[] {
  const {projects} = useAppContext().stores;
  const selectIds = useShallow((ids: string[]) =>
    ids.filter(id => {
      const project = projects.findLoadedProject(id);
      return project !== undefined && predicate(project);
    }),
  );

  function subscribe(listener: () => void): Unsubscribe {
    const subscriptions = projectIds.map(id => projects.getEntry(id).subscribe(listener));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return useSyncExternalStore(subscribe, () => selectIds(projectIds));
}
