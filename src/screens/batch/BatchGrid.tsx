import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, getBatchPhase, listItemIds} from '../../store/batchStore';
import {SPACING} from '../../theme/layout';
import {removeItems} from '../../workflows/batch/closeBatch';
import {BatchTile} from './BatchTile';

const COLUMN_COUNT = 3;
const TILE_GAP = SPACING.sm;
const TILE_ASPECT_RATIO = 4 / 5;

interface BatchGridProps {
  batch: Batch;
  onRetry: (projectIds: string[]) => void;
}

export function BatchGrid({batch, onRetry}: BatchGridProps): ReactNode {
  const removal = useWorkflow(removeItems);
  const gridWidth = useSafeAreaFrame().width - 2 * SPACING.xl;
  const width = Math.floor((gridWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP);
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
          hasFrame={batch.preset.frame.borderId !== 'none'}
          onRetry={() => onRetry([item.projectId])}
          onRemove={canRemove ? () => removal.mutate([item.projectId]) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
