import {useIsFocused} from '@react-navigation/native';
import type {SkImage} from '@shopify/react-native-skia';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useBackButton} from '../../../hooks/useBackButton';
import {composeCrops, isSameRegion} from '../../../project/crop';
import {applyCropRatio} from '../../../project/cropEditing';
import {SIZE, SPACING} from '../../../theme/layout';
import {Dock} from '../dock/Dock';
import type {Tool} from '../dock/tools';
import type {EditSession} from '../useEditSession';
import {CropCanvas} from './CropCanvas';
import {CropControls} from './CropControls';
import {RatioPanel} from './RatioPanel';
import {useLiveCrop} from './useLiveCrop';

interface CropEditorProps {
  session: EditSession;
  /** The uncropped base. */
  image: SkImage;
  onExit: (nextTool?: Tool) => void;
}

/** Edits a local copy of the crop. Done, or choosing another tool, commits it as one op. */
export function CropEditor({session, image, onExit}: CropEditorProps): ReactNode {
  const {project, edits} = session;
  const {size: baseSize, sourceRegion} = edits.base;
  const [crop, setCrop] = useState(edits.crop);
  const liveCrop = useLiveCrop(crop);
  const isFocused = useIsFocused();
  useBackButton(onExit, isFocused);

  function commitCrop(nextTool?: Tool): void {
    if (crop.ratio !== edits.crop.ratio || !isSameRegion(crop, edits.crop)) {
      const params = composeCrops(sourceRegion, crop, project.sourceSize);
      session.commitEdit({kind: 'crop', params});
    }
    onExit(nextTool);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.leading}>
          <Button
            label="Cancel"
            variant="text"
            isCompact
            onPress={onExit}
            style={styles.cancelButton}
          />
        </View>
        <AppText variant="subheading" role="heading">
          Crop
        </AppText>
        <View style={styles.trailing}>
          <Button label="Done" isCompact onPress={commitCrop} />
        </View>
      </View>
      <CropCanvas edits={edits} image={image} crop={crop} liveCrop={liveCrop} onChange={setCrop} />
      <CropControls crop={crop} imageSize={baseSize} liveCrop={liveCrop} onChange={setCrop} />
      <Dock tool="crop" onSelectTool={commitCrop}>
        <RatioPanel
          selectedRatio={crop.ratio}
          onSelect={ratio => setCrop(applyCropRatio(crop, ratio, baseSize))}
        />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  leading: {flex: 1, alignItems: 'flex-start'},
  trailing: {flex: 1, alignItems: 'flex-end'},
  cancelButton: {marginLeft: -10},
});
