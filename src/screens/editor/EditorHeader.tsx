import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {BalanceChip} from '../../components/BalanceChip';
import {IconButton} from '../../components/IconButton';
import {type EditHistory, redoNextOp, undoLastOp} from '../../project/history';
import {hasUnsavedChanges, type Project} from '../../project/project';
import {canRevertToOriginal} from '../../project/revert';
import {useAppContext} from '../../providers/AppContextProvider';
import {SIZE, SPACING} from '../../theme/layout';
import {changeHistory} from '../../workflows/projects/editProject';
import type {PreviewedEdit} from './ai/UnappliedEditSheet';
import {SaveButton} from './save/SaveButton';

export const HEADER_HEIGHT = SIZE.button;

/** Below this width, the balance and Save fit beside the four icons only with less padding. */
const MIN_REGULAR_WIDTH = 375;

interface EditorHeaderProps {
  project: Project;
  /** Disables everything that changes or saves the project. */
  isDisabled: boolean;
  /** Disables History and Save. Undo and Redo can still reach a base that loads. */
  hasImageError?: boolean;
  previewedEdit?: PreviewedEdit;
  isHistoryOpen?: boolean;
  onToggleHistory?: () => void;
}

export function EditorHeader({
  project,
  isDisabled,
  hasImageError = false,
  previewedEdit,
  isHistoryOpen = false,
  onToggleHistory,
}: EditorHeaderProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
  const hasHistory =
    project.redo.length > 0 || canRevertToOriginal(project) || hasUnsavedChanges(project);

  function stepHistory(step: (history: EditHistory) => EditHistory): void {
    context.services.haptics.playEffect('selection');
    changeHistory(context, project.id, step);
  }

  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={isDisabled || project.ops.length === 0}
        onPress={() => stepHistory(undoLastOp)}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={isDisabled || project.redo.length === 0}
        onPress={() => stepHistory(redoNextOp)}
      />
      <IconButton
        icon={isHistoryOpen ? 'time' : 'time-outline'}
        label="History"
        color={isHistoryOpen ? 'accent' : undefined}
        aria-expanded={isHistoryOpen}
        disabled={isDisabled || hasImageError || !(hasHistory || isHistoryOpen)}
        onPress={onToggleHistory}
      />
      <View style={[styles.trailing, isNarrow && styles.narrowTrailing]}>
        <BalanceChip isCompact={isNarrow} />
        <SaveButton
          previewedEdit={previewedEdit}
          project={project}
          isDisabled={isDisabled || hasImageError}
          style={isNarrow && styles.narrowSaveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  trailing: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm},
  narrowHeader: {paddingLeft: 0, paddingRight: SPACING.sm},
  narrowTrailing: {gap: 6},
  narrowSaveButton: {minWidth: 58, paddingHorizontal: SPACING.sm},
});
