import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useProject} from '../../hooks/useProject';
import {useToastOffset} from '../../hooks/useToastOffset';
import {useAppContext} from '../../providers/AppContextProvider';
import {SPACING} from '../../theme/layout';
import {closeProject} from '../../workflows/projects/closeProject';
import {showErrorToast} from '../../workflows/toasts';
import {Editor} from './Editor';
import {ProjectDeletedState, ProjectErrorState} from './ProjectErrorState';

type EditorScreenProps = StaticScreenProps<{projectId: string}>;

export function EditorScreen({route}: EditorScreenProps): ReactNode {
  const {projectId} = route.params;
  const context = useAppContext();
  const navigation = useNavigation();
  const entry = useProject(projectId);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  useToastOffset(useIsShortScreen() ? bottomInset : null);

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
      {entry.status === 'ready' && <Editor project={entry.project} />}
      {entry.status === 'unreadable' && <ProjectErrorState error={entry.error} />}
      {entry.status === 'deleted' && <ProjectDeletedState />}
    </Screen>
  );
}
