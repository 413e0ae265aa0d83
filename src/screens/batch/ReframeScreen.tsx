import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {useProject} from '../../hooks/useProject';
import {useStableValue} from '../../hooks/useStableValue';
import {useStoredImage} from '../../hooks/useStoredImage';
import {useWorkflow} from '../../hooks/useWorkflow';
import {applyCropRatio} from '../../project/cropEditing';
import {getWorkingEdits, type Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {getErrorMessage} from '../../text/errorMessages';
import {SPACING} from '../../theme/layout';
import {reframeItem} from '../../workflows/batch/matchExposure';
import {CropCanvas} from '../editor/crop/CropCanvas';
import {CropControls} from '../editor/crop/CropControls';
import {CropHeader} from '../editor/crop/CropHeader';
import {RatioPanel} from '../editor/crop/RatioPanel';
import {useLiveCrop} from '../editor/crop/useLiveCrop';

function ReframeEditor({project}: {project: Project}): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const bottomInset = useSafeAreaInsets().bottom;
  const edits = useStableValue(getWorkingEdits(project));
  const imageSize = project.sourceSize;
  const [crop, setCrop] = useState(edits.crop);
  const liveCrop = useLiveCrop(crop);
  const imageLoad = useStoredImage(project.previewUri);
  const reframeMutation = useWorkflow(() => reframeItem(context, project.id, crop));

  return (
    <>
      <CropHeader
        title="Reframe"
        isBusy={reframeMutation.isPending}
        onCancel={navigation.goBack}
        onDone={() => reframeMutation.mutate(undefined, {onSettled: () => navigation.goBack()})}
      />
      {imageLoad?.image ? (
        <CropCanvas
          edits={edits}
          image={imageLoad.image}
          crop={crop}
          liveCrop={liveCrop}
          onChange={setCrop}
        />
      ) : (
        <View style={styles.placeholder}>
          {imageLoad ? <Notice tone="error" {...getErrorMessage(imageLoad.error)} /> : <Spinner />}
        </View>
      )}
      <CropControls crop={crop} imageSize={imageSize} liveCrop={liveCrop} onChange={setCrop} />
      <View style={{paddingTop: SPACING.sm, paddingBottom: bottomInset + SPACING.sm}}>
        <RatioPanel
          selectedRatio={crop.ratio}
          onSelect={ratio => setCrop(applyCropRatio(crop, ratio, imageSize))}
        />
      </View>
    </>
  );
}

/** Crops one photo of a batch in review, before anything is sent. Its base is the source photo. */
export function ReframeScreen({route}: StaticScreenProps<{projectId: string}>): ReactNode {
  const {project} = useProject(route.params.projectId);
  return <Screen>{project && <ReframeEditor project={project} />}</Screen>;
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, justifyContent: 'center', padding: SPACING.xl},
});
