import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import type {AiEditId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';
import {useProject} from '../../hooks/useProject';
import {useAppContext} from '../../providers/AppContextProvider';
import {DeviceError} from '../../services/DeviceError';
import {closeProject} from '../../workflows/closeProject';
import {showErrorToast} from '../../workflows/toasts';
import {Editor} from './Editor';
import {ProjectErrorState} from './ProjectErrorState';

type EditorScreenProps = StaticScreenProps<{projectId: string; queuedEditId?: AiEditId}>;

export function EditorScreen({route}: EditorScreenProps): ReactNode {
  const {projectId, queuedEditId} = route.params;
  const context = useAppContext();
  const navigation = useNavigation();
  const {status, project} = useProject(projectId);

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

  return (
    <Screen>
      {project && <Editor project={project} initialQueuedEditId={queuedEditId} />}
      {status === 'unreadable' && (
        <ProjectErrorState
          error={new DeviceError('project_unreadable', `project ${projectId} is unreadable`)}
        />
      )}
    </Screen>
  );
}
