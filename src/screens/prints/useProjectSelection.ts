import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {useBackButton} from '../../hooks/useBackButton';
import {useAppContext} from '../../providers/AppContextProvider';

export interface ProjectSelection {
  /** In the order in which they were selected. */
  projectIds: string[];
  toggleProject: (projectId: string) => void;
}

/** The selection is null outside selection mode, in which the tab bar is hidden. */
export function useProjectSelection(): [
  ProjectSelection | null,
  (projectIds: string[] | null) => void,
] {
  const navigation = useNavigation();
  const {haptics} = useAppContext().services;
  const [projectIds, setProjectIds] = useState<string[] | null>(null);
  const isSelecting = projectIds !== null;
  useBackButton(() => setProjectIds(null), isSelecting);
  useLayoutEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    navigation.setOptions({tabBarStyle: {display: 'none'}});
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [navigation, isSelecting]);

  function toggleProject(projectId: string): void {
    haptics.playEffect('selection');
    setProjectIds(
      ids =>
        ids && (ids.includes(projectId) ? ids.filter(id => id !== projectId) : [...ids, projectId]),
    );
  }

  return [projectIds && {projectIds, toggleProject}, setProjectIds];
}
