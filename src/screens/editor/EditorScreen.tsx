import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';
import {useStore} from 'zustand';
import {Screen} from '../../components/Screen';
import {useAppContext} from '../../providers/AppContextProvider';
import {closeProject} from '../../workflows/projects/closeProject';
import {showErrorToast} from '../../workflows/toasts';
import {Editor} from './Editor';
import {ProjectDeletedState, ProjectErrorState} from './ProjectErrorState';

type EditorScreenProps = StaticScreenProps<{projectId: string}>;

export function EditorScreen({route}: EditorScreenProps): ReactNode {
  const {projectId} = route.params;
  const context = useAppContext();
  const navigation = useNavigation();
  const {projects} = context.stores;
  const {status, project} = useStore(projects.getEntry(projectId));
  const {error: loadError} = useQuery({
    queryKey: ['editorProject', projectId],
    queryFn: () => projects.getProject(projectId),
    staleTime: 'static',
    gcTime: 0,
  });

  // The project closes after the exit transition, and not when an error unmounts the screen.
  useEffect(() => {
    let isLeaving = false;
    const unsubscribe = navigation.addListener('beforeRemove', () => (isLeaving = true));
    return () => {
      unsubscribe();
      if (isLeaving) {
        closeProject(context, projectId).catch(error => showErrorToast(context, error));
      }
    };
  }, [context, navigation, projectId]);

  if (project) {
    return (
      <Screen>
        <Editor project={project} />
      </Screen>
    );
  }
  return (
    <Screen>
      {status === 'deleted' ? (
        <ProjectDeletedState />
      ) : (
        loadError && <ProjectErrorState error={loadError} />
      )}
    </Screen>
  );
}
