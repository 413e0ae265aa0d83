import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Pulse} from '../../components/Pulse';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {hasUnsavedChanges} from '../../project/project';
import {formatProjectDate, getProjectTitle, getUnreadableLabel} from '../../text/projectText';
import {GRID_GAP, PAGE_MARGIN, RADIUS, SPACING} from '../../theme/layout';
import {ProjectButton, type ProjectItemProps} from './ProjectButton';
import {SelectionMark} from './SelectionMark';
import {StatusBadges, UNSAVED_CHANGES_LABEL} from './StatusBadges';
import {useJobStatus} from './useJobStatus';
import type {ProjectSelection} from './useProjectSelection';

export const COLUMN_COUNT = 2;
const TILE_ASPECT_RATIO = 0.93;

interface ProjectCellProps extends ProjectItemProps {
  /** Null outside selection mode. */
  selection: ProjectSelection | null;
}

export function ProjectCell({
  projectId,
  pageIds,
  today,
  selection,
  onShowActions,
}: ProjectCellProps): ReactNode {
  const entry = useProject(projectId, pageIds);
  const {project} = entry;
  const thumbnail = useThumbnail(projectId, entry);
  const jobStatus = useJobStatus(project);
  const isChanged = useMemo(() => project !== undefined && hasUnsavedChanges(project), [project]);
  const width = (useSafeAreaFrame().width - 2 * PAGE_MARGIN + GRID_GAP) / COLUMN_COUNT - GRID_GAP;
  const isUnreadable = thumbnail.status === 'unreadable';
  const isSelected = selection?.projectIds.includes(projectId) ?? false;
  const title = getProjectTitle(project);
  const detail = isUnreadable
    ? getUnreadableLabel(thumbnail.error)
    : project && formatProjectDate(project, today);
  const tile = (
    <ThumbnailImage
      thumbnail={thumbnail}
      size={{width, height: Math.round(width / TILE_ASPECT_RATIO)}}
      borderRadius={RADIUS.card}
      padding={SPACING.md}
    />
  );

  if (detail === undefined) {
    return (
      <View aria-hidden style={styles.cell}>
        {tile}
        <Pulse style={styles.titleSkeleton} />
        <Pulse style={styles.detailSkeleton} />
      </View>
    );
  }

  const label = [title, detail, jobStatus?.label, isChanged && UNSAVED_CHANGES_LABEL]
    .filter(Boolean)
    .join('. ');
  return (
    <View style={styles.cell}>
      <ProjectButton
        testID="project-cell"
        projectId={projectId}
        title={title}
        label={label}
        isUnreadable={isUnreadable}
        selection={selection}
        onShowActions={onShowActions}
        actionsButtonStyle={styles.actionsButton}
      >
        <View>
          {tile}
          {(jobStatus || isChanged) && (
            <StatusBadges jobStatus={jobStatus} isChanged={isChanged} tileWidth={width} />
          )}
          {selection && <SelectionMark isSelected={isSelected} />}
        </View>
        <AppText variant="captionStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isUnreadable ? 'error' : 'textSecondary'}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </ProjectButton>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {padding: GRID_GAP / 2},
  title: {marginTop: SPACING.sm, marginHorizontal: SPACING.xs},
  detail: {marginLeft: SPACING.xs, marginRight: SPACING.xxxl},
  actionsButton: {position: 'absolute', right: 0, bottom: 0, paddingTop: 14},
  titleSkeleton: {width: '64%', height: 12, margin: SPACING.xs, marginTop: 11, borderRadius: 6},
  detailSkeleton: {width: '30%', height: 10, margin: SPACING.xs, marginTop: 3, borderRadius: 5},
});
