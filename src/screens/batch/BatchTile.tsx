import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import type {BatchItem, BatchItemStatus} from '../../project/batch';
import type {Size} from '../../project/geometry';
import {useAppContext} from '../../providers/AppContextProvider';
import {findForegroundRun} from '../../store/aiJobStore';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/layout';
import {getStatusBadge, StatusBadge} from './StatusBadge';

const DIMMED_STATUSES: BatchItemStatus[] = ['queued', 'preparing', 'delayed', 'cancelled'];

interface BatchTileProps {
  item: BatchItem;
  photoNumber: number;
  size: Size;
  /** True when filling the tile would hide a border or the crop. */
  showsWholePhoto: boolean;
  onShowFailure: () => void;
  /** Undefined when the item cannot be removed. */
  onRemove?: () => void;
}

export function BatchTile({
  item,
  photoNumber,
  size,
  showsWholePhoto,
  onShowFailure,
  onRemove,
}: BatchTileProps): ReactNode {
  const {projectId, status} = item;
  const navigation = useNavigation();
  const {aiJobs} = useAppContext().stores;
  const jobPhase = useStore(aiJobs, state => findForegroundRun(state, projectId)?.phase);
  const entry = useProject(projectId);
  const thumbnail = useThumbnail(projectId, entry);
  const badge = getStatusBadge(item, entry.project, jobPhase);
  const label = `Photo ${photoNumber}: ${badge.label}`;
  const pressHandlerByStatus: Partial<Record<BatchItemStatus, () => void>> = {
    imported: () => navigation.navigate('Reframe', {projectId}),
    succeeded: () => navigation.navigate('Editor', {projectId}),
    failed: onShowFailure,
    cancelled: onShowFailure,
  };
  const onPress = jobPhase ? undefined : pressHandlerByStatus[status];

  const content = (
    <>
      <View style={DIMMED_STATUSES.includes(status) && styles.dimmed}>
        <ThumbnailImage
          thumbnail={status === 'importing' ? {status: 'loading'} : thumbnail}
          size={size}
          borderRadius={RADIUS.button}
          padding={showsWholePhoto ? 6 : undefined}
        />
      </View>
      {status !== 'imported' && <StatusBadge {...badge} />}
    </>
  );
  return (
    <View role="listitem">
      {onPress ? (
        <PressableScale aria-label={label} onPress={onPress}>
          {content}
        </PressableScale>
      ) : (
        <View accessible role="img" aria-label={label}>
          {content}
        </View>
      )}
      {onRemove && (
        <PressableScale
          aria-label={`Remove photo ${photoNumber}`}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="overlayText" />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.55},
  removeButton: {position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 5},
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
