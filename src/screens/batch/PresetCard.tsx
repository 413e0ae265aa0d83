import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CreditPill} from '../../components/CreditPill';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useBatchThumbnail} from '../../hooks/useBatchThumbnail';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import type {Batch} from '../../project/batch';
import {getPresetName, listPresetParts} from '../../text/presetText';
import {SPACING} from '../../theme/layout';

interface PresetCardProps {
  batch: Batch;
}

export function PresetCard({batch}: PresetCardProps): ReactNode {
  const {preset} = batch;
  const thumbnail = useBatchThumbnail(batch);
  // The button below always shows the total cost.
  const hasRoomForCost = !useIsNarrowScreen();
  const title = batch.name ?? getPresetName(preset) ?? 'Your look';
  const editNames = listPresetParts(preset).filter(name => name !== title);
  return (
    <Card style={styles.card}>
      <ThumbnailImage
        thumbnail={thumbnail}
        size={{width: 52, height: 52}}
        borderRadius={12}
        padding={preset.frame.borderId === 'none' ? undefined : SPACING.xs}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {editNames.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {editNames.join(' · ')}
          </AppText>
        )}
      </View>
      {preset.aestheticId && hasRoomForCost && (
        <CreditPill label={`${AESTHETIC_COST} each`} isCompact />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10},
  text: {flex: 1},
});
