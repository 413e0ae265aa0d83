import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, getBatchPhase, listItemIds} from '../../project/batch';
import {SPACING} from '../../theme/layout';
import {removeBatchItems} from '../../workflows/batch/closeBatch';
import {BatchTile} from './BatchTile';
import {StoppedItemSheet} from './StoppedItemSheet';

const COLUMN_COUNT = 3;
const TILE_GAP = SPACING.sm;
const TILE_ASPECT_RATIO = 4 / 5;

interface BatchGridProps {
  batch: Batch;
}

export function BatchGrid({batch}: BatchGridProps): ReactNode {
  const removeMutation = useWorkflow(removeBatchItems);
  const [stoppedProjectId, setStoppedProjectId] = useState<string | null>(null);
  const gridWidth = useSafeAreaFrame().width - 2 * SPACING.xl;
  const width = Math.floor((gridWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP);
  const {frame, cropRatio} = batch.preset;
  const canRemove =
    getBatchPhase(batch) === 'review' && listItemIds(batch, ['imported']).length > 1;
  return (
    <View role="list" aria-label="Your set" style={styles.grid}>
      {batch.items.map((item, index) => (
        <BatchTile
          key={item.projectId}
          item={item}
          photoNumber={index + 1}
          size={{width, height: Math.round(width / TILE_ASPECT_RATIO)}}
          showsWholePhoto={frame.borderId !== 'none' || cropRatio !== 'free'}
          onShowFailure={() => setStoppedProjectId(item.projectId)}
          onRemove={canRemove ? () => removeMutation.mutate([item.projectId]) : undefined}
        />
      ))}
      <StoppedItemSheet
        batch={batch}
        projectId={stoppedProjectId}
        onClose={() => setStoppedProjectId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
