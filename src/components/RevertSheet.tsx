import type {ReactNode} from 'react';
import type {Project} from '../project/project';
import {revertToOriginal, revertToSaved} from '../project/revert';
import {useAppContext} from '../providers/AppContextProvider';
import {changeProject} from '../workflows/projects/editProject';
import {ConfirmSheet} from './ConfirmSheet';

const REVERTS = {
  discard: {
    title: 'Discard your changes?',
    message: 'The print goes back to how you last saved it.',
    confirmLabel: 'Discard changes',
    revert: revertToSaved,
  },
  saved: {
    title: 'Revert to saved?',
    message: 'The edits since your last save are removed.',
    confirmLabel: 'Revert',
    revert: revertToSaved,
  },
  original: {
    title: 'Revert to original?',
    message: 'Every edit is removed.',
    confirmLabel: 'Revert',
    revert: revertToOriginal,
  },
};

type RevertKind = keyof typeof REVERTS;

interface RevertSheetProps {
  project: Project;
  kind: RevertKind;
  isVisible: boolean;
  onClose: () => void;
}

/** Asks, and then replaces the project's working version. */
export function RevertSheet({project, kind, isVisible, onClose}: RevertSheetProps): ReactNode {
  const context = useAppContext();
  const {title, message, confirmLabel, revert} = REVERTS[kind];
  const sentences = [
    message,
    "This can't be undone.",
    kind === 'original' && project.savedVersion && 'Your print changes only when you save.',
    project.aiResults.length > 0 && 'Your AI results stay in Results.',
  ];
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="arrow-undo"
      title={title}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={confirmLabel}
      cancelLabel="Keep my edits"
      onConfirm={() => {
        onClose();
        changeProject(context, project.id, revert);
      }}
      onClose={onClose}
    />
  );
}
