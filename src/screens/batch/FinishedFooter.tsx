import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ShareSheet} from '../../components/ShareSheet';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, isOutputInGallery, listItemIds, listOutputIds} from '../../project/batch';
import {describeBatchOutput} from '../../text/batchText';
import {formatCount} from '../../text/formatting';
import {saveBatchToGallery} from '../../workflows/batch/saveBatch';
import {useMatchingProjectIds} from './useMatchingProjectIds';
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

function OutputButtons({batch}: {batch: Batch}): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  const projectIds = listOutputIds(batch);
  const totalCount = projectIds.length;
  const savedCount = useMatchingProjectIds(projectIds, project =>
    isOutputInGallery(batch, project),
  ).length;
  const isSaved = savedCount === totalCount;
  const objectLabel = totalCount === 1 ? 'photo' : 'all';
  const saveMutation = useWorkflow(async context => {
    await saveBatchToGallery(context);
    context.services.haptics.playEffect('success');
  });

  return (
    <>
      {isSaved ? (
        <SavedMessage photoCount={totalCount} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {describeBatchOutput(batch, savedCount)}
        </AppText>
      )}
      <View style={styles.row}>
        {!isSaved && (
          <Button
            label={`Save ${objectLabel}`}
            icon="download-outline"
            onPress={saveMutation.mutate}
            style={styles.fill}
          />
        )}
        <Button
          label={`Share ${objectLabel}`}
          icon="share-outline"
          variant={isSaved ? 'primary' : 'secondary'}
          onPress={() => setIsSharing(true)}
          style={styles.fill}
        />
      </View>
      <ShareSheet
        projectIds={projectIds}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
      {saveMutation.isPending && !isSaved && (
        <BusyOverlay label={`Saving ${savedCount + 1} of ${totalCount}`} />
      )}
    </>
  );
}

/** It replaces "Cancel the rest", so none of its buttons spends credits. */
export function FinishedFooter({batch}: {batch: Batch}): ReactNode {
  const navigation = useNavigation();
  const hasOutput = listItemIds(batch, ['succeeded']).length > 0;
  return (
    <>
      {hasOutput && <OutputButtons batch={batch} />}
      <Button label="Done" variant={hasOutput ? 'text' : 'secondary'} onPress={navigation.goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  message: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  row: {flexDirection: 'row', gap: 10},
  fill: {flex: 1},
});
