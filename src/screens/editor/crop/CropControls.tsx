import isEqual from 'fast-deep-equal';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {LiveText} from '../../../components/LiveText';
import {computeCroppedSize} from '../../../project/crop';
import {flipCrop, rotateCrop} from '../../../project/cropEditing';
import {type Crop, NO_CROP} from '../../../project/cropParams';
import type {Size} from '../../../project/geometry';
import {formatPixelSize} from '../../../text/formatting';
import {SIZE, SPACING} from '../../../theme/layout';
import {StraightenDial} from './StraightenDial';
import type {LiveCrop} from './useLiveCrop';

/** Below this window height the dial shares the buttons' row, which leaves more room for the photo. */
const MIN_TWO_ROW_WINDOW_HEIGHT = 700;

interface CropControlsProps {
  crop: Crop;
  imageSize: Size;
  liveCrop: LiveCrop;
  onChange: (crop: Crop) => void;
}

/** The straighten dial, Rotate, Flip, the pixel size and Reset. */
export function CropControls(props: CropControlsProps): ReactNode {
  const {crop, imageSize, onChange} = props;
  const liveCrop = props.liveCrop.crop;
  const hasTwoRows = useWindowDimensions().height >= MIN_TWO_ROW_WINDOW_HEIGHT;
  const sizeText = useDerivedValue(() =>
    formatPixelSize(computeCroppedSize(liveCrop.get(), imageSize)),
  );
  const dial = <StraightenDial {...props} />;
  return (
    <View style={styles.controls}>
      {hasTwoRows && <View style={styles.row}>{dial}</View>}
      <View style={styles.row}>
        <IconButton
          icon="refresh"
          label="Rotate"
          onPress={() => onChange(rotateCrop(crop, imageSize))}
        />
        <IconButton icon="swap-horizontal" label="Flip" onPress={() => onChange(flipCrop(crop))} />
        {hasTwoRows ? (
          <LiveText text={sizeText} variant="caption" color="textSecondary" style={styles.size} />
        ) : (
          dial
        )}
        <Button
          label="Reset"
          variant="text"
          isCompact
          isDisabled={isEqual(crop, NO_CROP)}
          onPress={() => onChange(NO_CROP)}
          style={styles.resetButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  size: {flex: 1},
  resetButton: {minWidth: 2 * SIZE.touchTarget, justifyContent: 'flex-end'},
});
