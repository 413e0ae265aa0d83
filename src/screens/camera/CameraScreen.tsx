import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import type {AestheticId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';
import {useSavedPresets} from '../../hooks/useSavedPresets';
import {applyEditPreset} from '../../project/applyEditPreset';
import {EMPTY_CHOICE, listCameraChoices} from '../../project/cameraChoices';
import {useAppContext} from '../../providers/AppContextProvider';
import {changeProject} from '../../workflows/projects/editProject';
import {CameraControls} from './CameraControls';
import {CameraHeader} from './CameraHeader';
import {CameraUnavailable} from './CameraUnavailable';
import {useCameraAccess} from './useCameraAccess';
import {useMultiCapture} from './useMultiCapture';

type CameraScreenProps = StaticScreenProps<{aestheticId?: AestheticId; savedPresetId?: string}>;

export function CameraScreen({route: {params}}: CameraScreenProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const {status, devices, reportFailure, retryStart} = useCameraAccess();
  const multiCapture = useMultiCapture();
  const [choiceId, setChoiceId] = useState(params.savedPresetId ?? params.aestheticId);
  const choice =
    listCameraChoices(useSavedPresets()).find(({id}) => id === choiceId) ?? EMPTY_CHOICE;

  /** The Editor replaces this screen, which has no camera to return to. */
  function openLibraryPhoto(projectId: string): void {
    changeProject(context, projectId, project => applyEditPreset(project, choice));
    const editorParams: ReactNavigation.RootParamList['Editor'] = {projectId};
    navigation.dispatch(StackActions.replace('Editor', editorParams));
  }

  return (
    <Screen>
      {status === 'available' ? (
        <CameraControls
          devices={devices}
          choice={choice}
          multiCapture={multiCapture}
          onSelectChoice={setChoiceId}
          onError={reportFailure}
        />
      ) : (
        <>
          <CameraHeader title="Camera" />
          <CameraUnavailable status={status} onRetry={retryStart} onImported={openLibraryPhoto} />
        </>
      )}
    </Screen>
  );
}
