import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {describeDraft, DRAFT_TITLE, getUnreadableLabel} from '../../text/projectText';
import {GRID_GAP, SPACING} from '../../theme/layout';
import {ProjectButton, type ProjectItemProps} from './ProjectButton';
import {ThumbnailRow} from './ThumbnailRow';

export function DraftRow({projectId, pageIds, onShowActions}: ProjectItemProps): ReactNode {
  const entry = useProject(projectId, pageIds);
  const thumbnail = useThumbnail(projectId, entry);
  const isUnreadable = thumbnail.status === 'unreadable';
  const detail = isUnreadable ? getUnreadableLabel(thumbnail.error) : describeDraft(entry.project);
  return (
    <Card style={styles.card}>
      <ProjectButton
        testID="draft-row"
        projectId={projectId}
        title={DRAFT_TITLE}
        detail={detail}
        isUnreadable={isUnreadable}
        onShowActions={onShowActions}
        style={styles.button}
      >
        <ThumbnailRow thumbnail={thumbnail} title={DRAFT_TITLE} detail={detail} />
      </ProjectButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', margin: GRID_GAP / 2, paddingRight: SPACING.xs},
  button: {flex: 1},
});
