import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {useThumbnail} from '../../hooks/useThumbnail';
import {describeDraft, DRAFT_TITLE, getDamageLabel} from '../../text/projectText';
import {GRID_GAP, SPACING} from '../../theme/layout';
import {ProjectButton, type ProjectItemProps} from './ProjectButton';
import {ThumbnailRow} from './ThumbnailRow';
import {usePagedProject} from './usePagedProject';

export function DraftRow({projectId, pageIds, onShowActions}: ProjectItemProps): ReactNode {
  const entry = usePagedProject(projectId, pageIds);
  const thumbnail = useThumbnail(projectId, entry);
  const isDamaged = thumbnail.status === 'damaged';
  const detail = isDamaged ? getDamageLabel(thumbnail.error) : describeDraft(entry.project);
  return (
    <Card style={styles.card}>
      <ProjectButton
        testID="draft-row"
        projectId={projectId}
        title={DRAFT_TITLE}
        detail={detail}
        isDamaged={isDamaged}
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
