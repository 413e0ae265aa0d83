import {type ReactNode, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {AdSlot} from '../../components/AdSlot';
import {Screen} from '../../components/Screen';
import {useAppContext} from '../../providers/AppContextProvider';
import {isBatchProject} from '../../store/batchStore';
import {EmptyState} from './EmptyState';
import {PrintsHeader} from './PrintsHeader';
import {ProjectActions} from './ProjectActions';
import {ProjectList} from './ProjectList';
import {SelectionBar} from './SelectionBar';
import {useProjectSelection} from './useProjectSelection';

const NO_IDS: string[] = [];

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
  const [selection, setSelectedIds] = useProjectSelection();

  function showActions(projectId: string): void {
    setActions({projectId, isDraft: draftIds.includes(projectId), isVisible: true});
  }

  return (
    <Screen>
      <PrintsHeader
        hasPrints={savedIds.length > 0}
        selectedCount={selection?.projectIds.length}
        onToggleSelection={() => setSelectedIds(selection ? null : [])}
      />
      {isEmpty ? (
        <EmptyState />
      ) : (
        <ProjectList
          batch={selection ? null : batchState.batch}
          draftIds={selection ? NO_IDS : draftIds}
          selection={selection}
          savedIds={savedIds}
          onShowActions={showActions}
        />
      )}
      {selection ? (
        <SelectionBar projectIds={selection.projectIds} onSelect={setSelectedIds} />
      ) : (
        <AdSlot />
      )}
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
