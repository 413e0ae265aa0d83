import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {ShareControls} from '../../../components/share/ShareControls';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import type {Project} from '../../../project/project';
import {listReductionCauses} from '../../../renderer/exportSize';
import {REDUCTION_REASONS} from '../../../text/shareText';
import type {SaveResult} from '../../../workflows/projects/saveProject';
import {SavePresetRow} from '../../presets/SavePresetRow';
import {GalleryErrorNotice} from './GalleryErrorNotice';
import {useSaveMutation} from './useSaveMutation';

interface SavedSummaryProps {
  project: Project;
  result: SaveResult;
  onCompare: () => void;
  onSavePreset: () => void;
  onStartBatch: () => void;
  onDone: () => void;
}

export function SavedSummary({
  project,
  result,
  onCompare,
  onSavePreset,
  onStartBatch,
  onDone,
}: SavedSummaryProps): ReactNode {
  const retryMutation = useSaveMutation(project.id);
  const {galleryError} = retryMutation.data ?? result;
  const sizeNote = listReductionCauses(project)
    .map(cause => REDUCTION_REASONS[cause])
    .join('\n');
  const title = galleryError ? 'Saved to Prints' : 'Saved';
  const destination = galleryError ? 'Not in your gallery yet' : 'In your gallery and in Prints';
  // On a short screen the sheet scrolls, so Done is beside the title, where it is in view.
  const isShortScreen = useIsShortScreen();
  useAnnouncement(`${title}. ${destination}`);

  return (
    <>
      <View style={styles.caption}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {destination}
        </AppText>
        {sizeNote !== '' && (
          <AppText variant="caption" color="textSecondary" align="center">
            {sizeNote}
          </AppText>
        )}
      </View>
      {isShortScreen && (
        <Button
          label="Done"
          variant="link"
          isCompact
          onPress={onDone}
          style={styles.topDoneButton}
        />
      )}
      {galleryError !== null && (
        <GalleryErrorNotice
          error={galleryError}
          isSaving={retryMutation.isPending}
          onSave={retryMutation.mutate}
        />
      )}
      <ShareControls
        projectIds={[project.id]}
        previewHeightFraction={galleryError ? 0.12 : 0.27}
        isSecondary={galleryError !== null}
      />
      <ListCard>
        <SavePresetRow project={project} onPress={onSavePreset} />
        <ListRow
          icon="copy-outline"
          title="Duplicate look to other photos"
          hasChevron
          onPress={onStartBatch}
        />
        <ListRow icon="contrast" title="Share before and after" hasChevron onPress={onCompare} />
      </ListCard>
      {!isShortScreen && <Button label="Done" variant="text" onPress={onDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {gap: 2},
  topDoneButton: {position: 'absolute', top: 0, right: 0, alignItems: 'flex-start', paddingTop: 5},
});
