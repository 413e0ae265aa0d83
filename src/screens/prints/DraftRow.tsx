import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {describeDraft, DRAFT_TITLE, getUnreadableLabel} from '../../text/projectText';
import {GRID_GAP, SPACING} from '../../theme/layout';
import {JobStatusText} from './JobStatusText';
import {ProjectButton, type ProjectItemProps} from './ProjectButton';
import {ThumbnailRow} from './ThumbnailRow';
import {useJobStatus} from './useJobStatus';

export function DraftRow({projectId, pageIds, today, onShowActions}: ProjectItemProps): ReactNode {
  const entry = useProject(projectId, pageIds);
  const thumbnail = useThumbnail(projectId, entry);
  const jobStatus = useJobStatus(entry.project);
  const isUnreadable = thumbnail.status === 'unreadable';
  const detail = isUnreadable
    ? getUnreadableLabel(thumbnail.error)
    : describeDraft(entry.project, today);
  const spokenDetail = jobStatus ? `${jobStatus.editName}. ${jobStatus.label}` : detail;
  return (
    <Card style={styles.card}>
      <ProjectButton
        testID="draft-row"
        projectId={projectId}
        title={DRAFT_TITLE}
        label={`${DRAFT_TITLE}. ${spokenDetail}`}
        isUnreadable={isUnreadable}
        onShowActions={onShowActions}
        style={styles.button}
      >
        {jobStatus ? (
          <ThumbnailRow
            thumbnail={thumbnail}
            title={jobStatus.editName}
            detail={<JobStatusText status={jobStatus} />}
            detailColor={jobStatus.kind === 'failed' ? 'error' : 'accent'}
          />
        ) : (
          <ThumbnailRow thumbnail={thumbnail} title={DRAFT_TITLE} detail={detail} />
        )}
      </ProjectButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', margin: GRID_GAP / 2, paddingRight: SPACING.xs},
  button: {flex: 1},
});
