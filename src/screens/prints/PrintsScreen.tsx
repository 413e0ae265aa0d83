import {type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AdSlot} from '../../components/AdSlot';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {useAppContext} from '../../providers/AppContextProvider';
import {isBatchProject} from '../../store/batchStore';
import {formatCount} from '../../text/formatting';
import {PAGE_MARGIN, SIZE, SPACING} from '../../theme/layout';
import {EmptyState} from './EmptyState';
import {ProjectActions} from './ProjectActions';
import {ProjectList} from './ProjectList';

interface ActionsState {
  projectId: string;
  isDraft: boolean;
  isVisible: boolean;
}

export function PrintsScreen(): ReactNode {
  const {batches, projects} = useAppContext().stores;
  const savedIds = useStore(projects.index, index => index.savedIds);
  const allDraftIds = useStore(projects.index, index => index.draftIds);
  const batchState = useStore(batches);
  const draftIds = useMemo(
    () => allDraftIds.filter(projectId => !isBatchProject(batchState, projectId)),
    [batchState, allDraftIds],
  );
  const isEmpty = savedIds.length + draftIds.length === 0 && !batchState.batch;
  const [actions, setActions] = useState<ActionsState | null>(null);

  function showActions(projectId: string): void {
    setActions({projectId, isDraft: draftIds.includes(projectId), isVisible: true});
  }

  return (
    <Screen>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          Prints
        </AppText>
        {savedIds.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {formatCount(savedIds.length, 'print')}
          </AppText>
        )}
      </View>
      {isEmpty ? (
        <EmptyState />
      ) : (
        <ProjectList
          batch={batchState.batch}
          draftIds={draftIds}
          savedIds={savedIds}
          onShowActions={showActions}
        />
      )}
      <AdSlot />
      {actions && (
        <ProjectActions
          key={actions.projectId}
          {...actions}
          onClose={() => setActions({...actions, isVisible: false})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
});
