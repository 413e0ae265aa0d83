import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BalanceChip} from '../../components/BalanceChip';
import {IconButton} from '../../components/IconButton';
import {type EditHistory, redoNextOp, undoLastOp} from '../../project/history';
import type {Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {SIZE, SPACING} from '../../theme/layout';
import {changeHistory} from '../../workflows/projects/editProject';
import type {PreviewedEdit} from './ai/UnappliedEditSheet';
import {HistoryButton} from './history/HistoryButton';
import {SaveButton} from './save/SaveButton';

interface EditorHeaderProps {
  project: Project;
  /** Disables everything that changes or saves the project. */
  isDisabled: boolean;
  previewedEdit?: PreviewedEdit;
}

export function EditorHeader({project, isDisabled, previewedEdit}: EditorHeaderProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();

  function stepHistory(step: (history: EditHistory) => EditHistory): void {
    context.services.haptics.playEffect('selection');
    changeHistory(context, project.id, step);
  }

  return (
    <View style={styles.header}>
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
      <HistoryButton project={project} isDisabled={isDisabled} />
      <View style={styles.trailing}>
        <BalanceChip />
        <SaveButton previewedEdit={previewedEdit} project={project} isDisabled={isDisabled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  trailing: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm},
});
