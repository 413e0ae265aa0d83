import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AestheticId} from '../../catalog/aiEditIds';
import {createDefaultChoice} from '../../catalog/aiEdits';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useAppContext} from '../../providers/AppContextProvider';
import {SIZE, SPACING} from '../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';
import {queueAiEdit} from '../../workflows/projects/editProject';
import {getAestheticLabel} from './AestheticStrip';
import {CameraControls} from './CameraControls';
import {CameraUnavailable} from './CameraUnavailable';
import {useCameraAccess} from './useCameraAccess';

type CameraScreenProps = StaticScreenProps<{aestheticId?: AestheticId}>;

export function CameraScreen({route}: CameraScreenProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const [aestheticId, setAestheticId] = useState(route.params.aestheticId);
  const {status, devices, reportFailure, retryStart} = useCameraAccess();

  function openEditor(projectId: string): void {
    queueAiEdit(context, projectId, aestheticId ? createDefaultChoice(aestheticId) : null);
    const params: ReactNavigation.RootParamList['Editor'] = {projectId};
    navigation.dispatch(StackActions.replace('Editor', params));
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close camera"
          iconSize={26}
          onPress={() => navigation.goBack()}
        />
        <AppText
          variant="subheading"
          role="heading"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {status === 'available' ? getAestheticLabel(aestheticId) : 'Camera'}
        </AppText>
      </View>
      {status === 'available' ? (
        <CameraControls
          devices={devices}
          aestheticId={aestheticId}
          onAestheticChange={setAestheticId}
          onImported={openEditor}
          onError={reportFailure}
        />
      ) : (
        <CameraUnavailable status={status} onRetry={retryStart} onImported={openEditor} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  title: {flex: 1, marginRight: SIZE.touchTarget},
});
