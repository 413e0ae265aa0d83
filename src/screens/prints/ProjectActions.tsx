import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useStartBatch} from '../../hooks/useStartBatch';
import {type Thumbnail, useThumbnail} from '../../hooks/useThumbnail';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {Project} from '../../project/project';
import {getErrorMessage} from '../../text/errorMessages';
import {formatCount, formatRelativeDate} from '../../text/formatting';
import {DRAFT_TITLE, getProjectTitle} from '../../text/projectText';
import {RADIUS, SPACING} from '../../theme/layout';
import {deleteProject} from '../../workflows/projects/deleteProject';
import {shareProjects} from '../../workflows/projects/shareProjects';

interface ProjectSummaryProps {
  project: Project;
  thumbnail: Thumbnail;
}

function ProjectSummary({project, thumbnail}: ProjectSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <ThumbnailImage
        thumbnail={thumbnail}
        size={{width: 72, height: 72}}
        borderRadius={RADIUS.tile}
        padding={6}
      />
      <View style={styles.summaryText}>
        <AppText variant="subheading" role="heading">
          {project.savedAt ? getProjectTitle(project) : DRAFT_TITLE}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeDate(project.createdAt)}
          {project.ops.length > 0 && ` · ${formatCount(project.ops.length, 'edit')}`}
        </AppText>
      </View>
    </View>
  );
}

interface ProjectActionsProps {
  projectId: string;
  isDraft: boolean;
  isVisible: boolean;
  onClose: () => void;
}

/** The sheet of a project's actions, and the confirmation of its deletion. */
export function ProjectActions({
  projectId,
  isDraft,
  isVisible,
  onClose,
}: ProjectActionsProps): ReactNode {
  const entry = useProject(projectId);
  const thumbnail = useThumbnail(projectId, entry);
  const startBatch = useStartBatch();
  const sharing = useWorkflow(shareProjects);
  const deletion = useWorkflow(deleteProject);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeConfirmation = (): void => setIsConfirmingDeletion(false);
  const noun = isDraft ? 'edit' : 'print';

  function runSheetAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      <Sheet label="Actions" isVisible={isVisible} onClose={onClose}>
        {thumbnail.status === 'unreadable' ? (
          <Notice tone="error" {...getErrorMessage(thumbnail.error)} />
        ) : (
          <>
            {entry.project && <ProjectSummary project={entry.project} thumbnail={thumbnail} />}
            <ListCard>
              <ListRow
                icon="share-outline"
                title="Share"
                isBusy={sharing.isPending}
                onPress={() => sharing.mutate([projectId], {onSettled: onClose})}
              />
              <ListRow
                icon="copy-outline"
                title="Duplicate look to other photos"
                onPress={() => runSheetAction(() => startBatch(projectId))}
              />
            </ListCard>
          </>
        )}
        <ListCard>
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => runSheetAction(() => setIsConfirmingDeletion(true))}
          />
        </ListCard>
      </Sheet>
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        icon="trash"
        title={`Delete this ${noun}?`}
        message="This can't be undone. The photos in your gallery stay as they are."
        confirmLabel={`Delete ${noun}`}
        cancelLabel="Keep it"
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(projectId, {onSettled: closeConfirmation})}
        onClose={closeConfirmation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 14},
  summaryText: {flex: 1, gap: SPACING.xs / 2},
});
