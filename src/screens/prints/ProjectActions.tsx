import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RevertSheet} from '../../components/RevertSheet';
import {ShareSheet} from '../../components/ShareSheet';
import {Sheet} from '../../components/Sheet';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useStartBatch} from '../../hooks/useStartBatch';
import {type Thumbnail, useThumbnail} from '../../hooks/useThumbnail';
import {useWorkflow} from '../../hooks/useWorkflow';
import {hasUnsavedChanges, type Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {describeJobFailure} from '../../text/aiJobText';
import {getErrorMessage} from '../../text/errorMessages';
import {PRESET_SAVED_MESSAGE} from '../../text/presetText';
import {describeProject, DRAFT_TITLE, getProjectTitle} from '../../text/projectText';
import {RADIUS, SPACING} from '../../theme/layout';
import {dismissJobFailure} from '../../workflows/aiJobs/jobRecords';
import {deleteProject} from '../../workflows/projects/deleteProject';
import {showToast} from '../../workflows/toasts';
import {useSavePresetSheet} from '../presets/useSavePresetSheet';
import {DeleteSheet} from './DeleteSheet';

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
          {describeProject(project)}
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

/** The sheet of a project's actions, and the sheets that they open. */
export function ProjectActions({
  projectId,
  isDraft,
  isVisible,
  onClose,
}: ProjectActionsProps): ReactNode {
  const context = useAppContext();
  const entry = useProject(projectId);
  const {project} = entry;
  const thumbnail = useThumbnail(projectId, entry);
  const startBatch = useStartBatch();
  const savePresetSheet = useSavePresetSheet(project, () =>
    showToast(context, {tone: 'success', ...PRESET_SAVED_MESSAGE}),
  );
  const deleteMutation = useWorkflow(deleteProject);
  const [nextSheet, setNextSheet] = useState<'share' | 'discard' | 'delete' | null>(null);
  const closeNextSheet = (): void => setNextSheet(null);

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
            {project && <ProjectSummary project={project} thumbnail={thumbnail} />}
            {project?.jobFailure && (
              <Notice
                tone="error"
                {...describeJobFailure(project.jobFailure)}
                onDismiss={() => dismissJobFailure(context, projectId)}
              />
            )}
            <ListCard>
              <ListRow
                icon="share-outline"
                title="Share"
                onPress={() => runSheetAction(() => setNextSheet('share'))}
              />
              <ListRow
                icon="bookmark-outline"
                title="Save this look"
                onPress={() => runSheetAction(savePresetSheet.openSheet)}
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
          {project && hasUnsavedChanges(project) && (
            <ListRow
              icon="arrow-undo-outline"
              title="Discard changes"
              detail="Back to how you saved it"
              onPress={() => runSheetAction(() => setNextSheet('discard'))}
            />
          )}
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => runSheetAction(() => setNextSheet('delete'))}
          />
        </ListCard>
      </Sheet>
      {savePresetSheet.sheet}
      <ShareSheet
        projectIds={[projectId]}
        isVisible={nextSheet === 'share'}
        onClose={closeNextSheet}
      />
      {project && (
        <RevertSheet
          project={project}
          kind="discard"
          isVisible={nextSheet === 'discard'}
          onClose={closeNextSheet}
        />
      )}
      <DeleteSheet
        projectIds={[projectId]}
        noun={isDraft ? 'edit' : 'print'}
        isVisible={nextSheet === 'delete'}
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate(projectId, {onSettled: closeNextSheet})}
        onClose={closeNextSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 14},
  summaryText: {flex: 1, gap: SPACING.xs / 2},
});
