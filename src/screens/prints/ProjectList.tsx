import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {useToday} from '../../hooks/useToday';
import type {Batch} from '../../project/batch';
import {formatCount} from '../../text/formatting';
import {GRID_GAP, PAGE_MARGIN, SPACING} from '../../theme/layout';
import {BatchRow} from './BatchRow';
import {DraftRow} from './DraftRow';
import {DraftsHeader} from './DraftsHeader';
import {COLUMN_COUNT, ProjectCell} from './ProjectCell';
import type {ProjectSelection} from './useProjectSelection';

const COLLAPSED_DRAFT_COUNT = 2;
/** These two bound the mounted cells, and so the decoded thumbnails. */
const DRAW_DISTANCE = 250;
const MAX_RECYCLED_CELL_COUNT = 6;
const PAGE_SIZE = 30;

/** Returns the ids of the page that holds `index`. */
function getPageIds(projectIds: string[], index: number): string[] {
  const startIndex = index - (index % PAGE_SIZE);
  return projectIds.slice(startIndex, startIndex + PAGE_SIZE);
}

interface ProjectListProps {
  batch: Batch | null;
  draftIds: string[];
  savedIds: string[];
  selection: ProjectSelection | null;
  onShowActions: (projectId: string) => void;
}

/** The drafts as full-width rows and then the grid of saved projects, in one recycling list. */
export function ProjectList({
  batch,
  draftIds,
  savedIds,
  selection,
  onShowActions,
}: ProjectListProps): ReactNode {
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  const today = useToday();
  const {reservedHeight} = useTabBarLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = draftIds.length > COLLAPSED_DRAFT_COUNT;
  const draftRowCount = isCollapsible && !isExpanded ? COLLAPSED_DRAFT_COUNT : draftIds.length;
  const projectIds = useMemo(
    () => draftIds.slice(0, draftRowCount).concat(savedIds),
    [draftIds, draftRowCount, savedIds],
  );
  const isDraftIndex = (index: number): boolean => index < draftRowCount;

  return (
    <FlashList
      ref={listRef}
      testID="project-list"
      data={projectIds}
      numColumns={COLUMN_COUNT}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_RECYCLED_CELL_COUNT}
      keyExtractor={projectId => projectId}
      getItemType={(_projectId, index) => (isDraftIndex(index) ? 'draft' : 'saved')}
      overrideItemLayout={(layout, _projectId, index) => {
        layout.span = isDraftIndex(index) ? COLUMN_COUNT : 1;
      }}
      renderItem={({item, index}) => {
        const pageIds = getPageIds(projectIds, index);
        const itemProps = {projectId: item, pageIds, today, onShowActions};
        return isDraftIndex(index) ? (
          <DraftRow {...itemProps} />
        ) : (
          <ProjectCell {...itemProps} selection={selection} />
        );
      }}
      ListHeaderComponent={
        <>
          {batch && <BatchRow batch={batch} />}
          {isCollapsible && (
            <DraftsHeader
              draftCount={draftIds.length}
              isExpanded={isExpanded}
              onToggle={() => setIsExpanded(!isExpanded)}
            />
          )}
        </>
      }
      ListFooterComponent={
        savedIds.length > 0 ? (
          <AppText variant="caption" color="textSecondary" align="center" style={styles.count}>
            {formatCount(savedIds.length, 'print')}
          </AppText>
        ) : null
      }
      // By default a new first item would be inserted above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[styles.content, selection && {paddingBottom: reservedHeight}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_MARGIN - GRID_GAP / 2, paddingBottom: SPACING.sm},
  count: {marginVertical: SPACING.md},
});
