import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {type BatchItem, type BatchItemStatus, RETRYABLE_STATUSES} from '../../project/batch';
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
  hasFrame: boolean;
  onShowFailure: () => void;
  /** Undefined when the item cannot be removed. */
  onRemove?: () => void;
}

export function BatchTile({
  item,
  photoNumber,
  size,
  hasFrame,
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
  const isRetryable = !jobPhase && RETRYABLE_STATUSES.includes(status);
  const openEditor = (): void => navigation.navigate('Editor', {projectId});

  const content = (
    <>
      <View style={DIMMED_STATUSES.includes(status) && styles.dimmed}>
        <ThumbnailImage
          thumbnail={status === 'importing' ? {status: 'loading'} : thumbnail}
          size={size}
          borderRadius={RADIUS.button}
          padding={hasFrame ? 6 : undefined}
        />
      </View>
      {status !== 'imported' && <StatusBadge {...badge} />}
    </>
  );
  return (
    <View role="listitem">
      {isRetryable || status === 'succeeded' ? (
        <PressableScale aria-label={label} onPress={isRetryable ? onShowFailure : openEditor}>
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
