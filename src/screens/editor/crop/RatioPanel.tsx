import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ASPECT_RATIOS, CROP_RATIOS, type CropRatio} from '../../../catalog/cropRatios';
import {Tile} from '../../../components/Tile';
import {TileStrip} from '../../../components/TileStrip';
import {useTheme} from '../../../providers/ThemeProvider';

/** Every shape has the area of a square with this edge. */
const SHAPE_EDGE = 30;

interface RatioPanelProps {
  selectedRatio: CropRatio;
  onSelect: (ratio: CropRatio) => void;
}

export function RatioPanel({selectedRatio, onSelect}: RatioPanelProps): ReactNode {
  const {palette} = useTheme();
  return (
    <TileStrip selectedIndex={CROP_RATIOS.indexOf(selectedRatio)}>
      {CROP_RATIOS.map(ratio => {
        const stretch = Math.sqrt(ASPECT_RATIOS[ratio] ?? 1);
        const shape = {
          width: SHAPE_EDGE * stretch,
          height: SHAPE_EDGE / stretch,
          borderColor: palette.textPrimary,
        };
        return (
          <Tile
            key={ratio}
            label={ratio === 'free' ? 'Free' : ratio}
            isSelected={ratio === selectedRatio}
            onPress={() => onSelect(ratio)}
          >
            <View style={[styles.shape, ratio === 'free' && styles.dashed, shape]} />
          </Tile>
        );
      })}
    </TileStrip>
  );
}

const styles = StyleSheet.create({
  shape: {borderWidth: 2, borderRadius: 5},
  dashed: {borderStyle: 'dashed'},
});
