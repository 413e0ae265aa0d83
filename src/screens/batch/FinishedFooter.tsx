import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {AppText} from '../../components/AppText';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, listItemIds} from '../../store/batchStore';
import {formatCount} from '../../text/formatting';
import {saveBatchToGallery} from '../../workflows/batch/saveBatch';
import {shareProjects} from '../../workflows/projects/shareProjects';
import type {BatchActions} from './useBatchActions';

/** The cost is an upper bound, because a result that is already paid is only downloaded. */
function formatRetryLabel({preset}: Batch, photoCount: number): string {
  const label = `Retry ${formatCount(photoCount, 'photo')}`;
  return preset.aestheticId
    ? `${label} · up to ${formatCount(photoCount * AESTHETIC_COST, 'credit')}`
    : label;
}

function SavedMessage({photoCount}: {photoCount: number}): ReactNode {
  const message = `${formatCount(photoCount, 'photo')} saved to your gallery`;
  useAnnouncement(message);
  return (
    <View style={styles.message}>
      <Icon name="checkmark-circle" size={16} color="success" />
      <AppText variant="captionStrong">{message}</AppText>
    </View>
  );
}

interface FinishedFooterProps {
  batch: Batch;
  actions: BatchActions;
}

export function FinishedFooter({batch, actions}: FinishedFooterProps): ReactNode {
  const navigation = useNavigation();
  const projectIds = listItemIds(batch, ['succeeded']);
  const totalCount = projectIds.length;
  const savedCount = batch.items.filter(item => item.isInGallery).length;
  const isSaved = savedCount === totalCount;
  const quantity = totalCount === 1 ? 'photo' : 'all';
  const retryableIds = listItemIds(batch, ['failed', 'cancelled']);
  const canRetry = retryableIds.length > 0;
  const sharing = useWorkflow(shareProjects);
  const saving = useWorkflow(async context => {
    await saveBatchToGallery(context);
    context.services.haptics.playEffect('success');
  });

  const retryButton = canRetry && (
    <Button
      label={formatRetryLabel(batch, retryableIds.length)}
      icon="refresh"
      variant={totalCount === 0 ? 'primary' : 'link'}
      isBusy={actions.isChecking}
      onPress={() => actions.retryItems(retryableIds)}
    />
  );

  if (totalCount === 0) {
    return (
      <>
        {retryButton}
        <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <>
      {isSaved && <SavedMessage photoCount={totalCount} />}
      <View style={styles.row}>
        {!isSaved && (
          <Button
            label={`Save ${quantity}`}
            icon="download-outline"
            onPress={saving.mutate}
            style={styles.fill}
          />
        )}
        <Button
          label={`Share ${quantity}`}
          icon="share-outline"
          variant={isSaved ? 'primary' : 'secondary'}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(projectIds)}
          style={styles.fill}
        />
      </View>
      {retryButton}
      {(isSaved || !canRetry) && <Button label="Done" variant="text" onPress={navigation.goBack} />}
      {saving.isPending && !isSaved && (
        <BusyOverlay label={`Saving ${savedCount + 1} of ${totalCount}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  row: {flexDirection: 'row', gap: 10},
  fill: {flex: 1},
});
