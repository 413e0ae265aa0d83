import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {FILTERS} from '../../catalog/filters';
import {FRAME_NAMES} from '../../catalog/frames';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CreditPill} from '../../components/CreditPill';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {ADJUST_KEYS} from '../../project/colorParams';
import {type EditPreset, getPresetName} from '../../project/editPreset';
import {listFrameIds} from '../../project/frameParams';
import type {Batch} from '../../store/batchStore';
import {formatAdjustment} from '../../text/formatting';
import {SPACING} from '../../theme/layout';

function listLocalEditNames({filter, adjust, frame, cropRatio}: EditPreset): string[] {
  return [
    filter.filterId !== 'none' && FILTERS[filter.filterId].name,
    ...ADJUST_KEYS.map(key => adjust[key] !== 0 && formatAdjustment(key, adjust[key])),
    ...listFrameIds(frame).map(frameId => FRAME_NAMES[frameId]),
    cropRatio !== 'free' && `${cropRatio} crop`,
  ].filter(name => name !== false);
}

interface PresetCardProps {
  batch: Batch;
}

export function PresetCard({batch: {sourceProjectId, preset}}: PresetCardProps): ReactNode {
  const thumbnail = useThumbnail(sourceProjectId, useProject(sourceProjectId));
  const title = getPresetName(preset) ?? 'Your look';
  const editNames = listLocalEditNames(preset).filter(name => name !== title);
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
      {preset.aestheticId && <CreditPill label={`${AESTHETIC_COST} each`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10},
  text: {flex: 1},
});
