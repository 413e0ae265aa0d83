import {useIsFocused} from '@react-navigation/native';
import type {SkImage} from '@shopify/react-native-skia';
import isEqual from 'fast-deep-equal';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {LiveText} from '../../../components/LiveText';
import {useBackButton} from '../../../hooks/useBackButton';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {composeCrops, computeCroppedSize} from '../../../project/crop';
import {applyCropRatio, flipCrop, rotateCrop} from '../../../project/cropEditing';
import {type Crop, NO_CROP} from '../../../project/cropParams';
import {formatPixelSize} from '../../../text/formatting';
import {SIZE, SPACING} from '../../../theme/layout';
import {Dock} from '../dock/Dock';
import type {Tool} from '../dock/tools';
import type {EditSession} from '../useEditSession';
import {CropCanvas} from './CropCanvas';
import {RatioPanel} from './RatioPanel';

interface CropEditorProps {
  session: EditSession;
  /** The uncropped base. */
  image: SkImage;
  onExit: (nextTool?: Tool) => void;
}

/** Edits a local copy of the crop. Done, or choosing another tool, commits it as one op. */
export function CropEditor({session, image, onExit}: CropEditorProps): ReactNode {
  const {size: baseSize, sourceRegion} = session.edits.base;
  const [viewSize, handleLayout] = useLayoutSize();
  const [crop, setCrop] = useState(session.edits.crop);
  const liveCrop = useSharedValue(crop);
  const liveSizeText = useDerivedValue(() =>
    formatPixelSize(computeCroppedSize(liveCrop.get(), baseSize)),
  );
  const isFocused = useIsFocused();
  useBackButton(onExit, isFocused);

  function changeCrop(nextCrop: Crop): void {
    liveCrop.set(nextCrop);
    setCrop(nextCrop);
  }

  function commitCrop(nextTool?: Tool): void {
    session.commitEdit({kind: 'crop', params: composeCrops(sourceRegion, crop)});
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
      <View testID="crop-area" onLayout={handleLayout} style={styles.fill}>
        {viewSize && (
          <CropCanvas
            session={session}
            image={image}
            viewSize={viewSize}
            crop={crop}
            liveCrop={liveCrop}
            onChange={changeCrop}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        <IconButton
          icon="refresh"
          label="Rotate"
          onPress={() => changeCrop(rotateCrop(crop, baseSize))}
        />
        <IconButton
          icon="swap-horizontal"
          label="Flip"
          onPress={() => changeCrop(flipCrop(crop))}
        />
        <LiveText text={liveSizeText} variant="caption" color="textSecondary" style={styles.fill} />
        <Button
          label="Reset"
          variant="text"
          isCompact
          isDisabled={isEqual(crop, NO_CROP)}
          onPress={() => changeCrop(NO_CROP)}
          style={styles.resetButton}
        />
      </View>
      <Dock tool="crop" onSelectTool={commitCrop}>
        <RatioPanel
          selectedRatio={crop.ratio}
          onSelect={ratio => changeCrop(applyCropRatio(crop, ratio, baseSize))}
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
  fill: {flex: 1},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  resetButton: {minWidth: 2 * SIZE.touchTarget, justifyContent: 'flex-end'},
});
