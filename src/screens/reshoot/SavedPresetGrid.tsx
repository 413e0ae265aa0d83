import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PressableScale} from '../../components/PressableScale';
import {useSavedPresets} from '../../hooks/useSavedPresets';
import type {SavedPreset} from '../../store/savedPresetStore';
import {formatCount} from '../../text/formatting';
import {GRID_GAP, PAGE_MARGIN, SPACING} from '../../theme/layout';
import {SavedPresetActions} from '../presets/SavedPresetActions';
import {SavedPresetImage} from '../presets/SavedPresetImage';

interface SavedPresetCellProps {
  savedPreset: SavedPreset;
  width: number;
  onPress: () => void;
}

function SavedPresetCell({savedPreset, width, onPress}: SavedPresetCellProps): ReactNode {
  const {name, preset} = savedPreset;
  const cost = preset.aestheticId ? formatCount(AESTHETIC_COST, 'credit') : 'Free';
  return (
    <View role="listitem" style={{width}}>
      <PressableScale aria-label={`${name}. ${cost}`} onPress={onPress}>
        <SavedPresetImage savedPreset={savedPreset} size={{width, height: width}} />
      </PressableScale>
      <View style={styles.caption}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {cost}
          </AppText>
        </View>
        <SavedPresetActions savedPreset={savedPreset} />
      </View>
    </View>
  );
}

interface SavedPresetGridProps {
  onSelect: (savedPreset: SavedPreset) => void;
}

/** "My looks". While there is none, it says how to save one. */
export function SavedPresetGrid({onSelect}: SavedPresetGridProps): ReactNode {
  const savedPresets = useSavedPresets();
  const cellWidth = Math.floor((useSafeAreaFrame().width - 2 * PAGE_MARGIN - GRID_GAP) / 2);
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        My looks
      </AppText>
      {savedPresets.length === 0 ? (
        <ListCard>
          <ListRow
            icon="bookmark"
            title="Keep a look you love"
            detail="Save a photo, then tap “Save this look”. It will be here for your next photo or set."
          />
        </ListCard>
      ) : (
        <View role="list" aria-label="My looks" style={styles.grid}>
          {savedPresets.map(savedPreset => (
            <SavedPresetCell
              key={savedPreset.id}
              savedPreset={savedPreset}
              width={cellWidth}
              onPress={() => onSelect(savedPreset)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md, marginTop: SPACING.lg, marginBottom: SPACING.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP},
  caption: {flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.xs},
  text: {flex: 1, paddingTop: 6},
});
