import type {ReactNode} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatCount} from '../../text/formatting';
import {describeDeletion} from '../../text/projectText';

interface DeleteSheetProps {
  projectIds: string[];
  noun: 'print' | 'edit';
  isVisible: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a deletion. The projects are in memory, because Prints has shown them. */
export function DeleteSheet({projectIds, noun, ...sheetProps}: DeleteSheetProps): ReactNode {
  const context = useAppContext();
  const isSingle = projectIds.length === 1;
  const countedNoun = formatCount(projectIds.length, noun);
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash"
      title={isSingle ? `Delete this ${noun}?` : `Delete ${countedNoun}?`}
      message={describeDeletion(
        projectIds.map(id => context.stores.projects.findLoadedProject(id)),
      )}
      confirmLabel={`Delete ${isSingle ? noun : countedNoun}`}
      cancelLabel={isSingle ? 'Keep it' : 'Keep them'}
    />
  );
}
