import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useWorkflow} from '../../../hooks/useWorkflow';
import {fitRect} from '../../../project/geometry';
import type {Project} from '../../../project/project';
import {useAppContext} from '../../../providers/AppContextProvider';
import {getErrorMessage} from '../../../text/errorMessages';
import {formatPixelSize} from '../../../text/formatting';
import {SPACING} from '../../../theme/layout';
import type {SaveResult} from '../../../workflows/projects/saveProject';
import {shareProjects} from '../../../workflows/projects/shareProjects';

const THUMBNAIL_MAX_WIDTH = 280;

function GalleryErrorNotice({error}: {error: unknown}): ReactNode {
  const {systemSettings} = useAppContext().services;
  const {title, detail, needsSettings} = getErrorMessage(error);
  return (
    <Notice tone="error" title={title} detail={detail}>
      {needsSettings && (
        <Button label="Open settings" isCompact onPress={() => systemSettings.openAppSettings()} />
      )}
    </Notice>
  );
}

interface SavedSummaryProps {
  project: Project;
  result: SaveResult;
  onCompare: () => void;
  onStartBatch: () => void;
  onDone: () => void;
}

export function SavedSummary({
  project,
  result: {image, galleryError},
  onCompare,
  onStartBatch,
  onDone,
}: SavedSummaryProps): ReactNode {
  const {fileStorage} = useAppContext().services;
  const share = useWorkflow(shareProjects);
  const thumbnailMaxHeight = useSafeAreaFrame().height * (galleryError ? 0.15 : 0.29);
  const {width, height} = fitRect(image, {width: THUMBNAIL_MAX_WIDTH, height: thumbnailMaxHeight});
  const title = galleryError ? 'Saved to Prints' : 'Saved';
  const destination = galleryError ? 'Not in your gallery yet' : 'In your gallery and in Prints';
  useAnnouncement(`${title}. ${destination}`);

  return (
    <>
      <Image
        source={{uri: fileStorage.getUri(project.thumbnailUri)}}
        style={[styles.thumbnail, {width, height}]}
      />
      <View style={styles.caption}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {destination}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatPixelSize(image)}
        </AppText>
      </View>
      {galleryError !== null && <GalleryErrorNotice error={galleryError} />}
      <Button
        label="Share"
        variant={galleryError ? 'secondary' : 'primary'}
        icon="share-outline"
        isBusy={share.isPending}
        onPress={() => share.mutate([project.id])}
      />
      <ListCard>
        <ListRow icon="contrast" title="Share before and after" hasChevron onPress={onCompare} />
        <ListRow
          icon="copy-outline"
          title="Duplicate look to other photos"
          hasChevron
          onPress={onStartBatch}
        />
      </ListCard>
      <Button label="Done" variant="text" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {alignSelf: 'center', marginVertical: SPACING.md, transform: [{rotate: '-2.5deg'}]},
  caption: {gap: 2, marginBottom: SPACING.xs},
});
