import type {ReactNode} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {UnfinishedWork} from '../../workflows/account/signOut';

interface SignOutSheetProps {
  isVisible: boolean;
  work: UnfinishedWork;
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function SignOutSheet({work, ...sheetProps}: SignOutSheetProps): ReactNode {
  const sentences = [
    work.hasJobs && "AI edits that haven't finished will be cancelled, and their credits refunded.",
    work.isMergePending &&
      "This phone's credits haven't moved to your account yet. They stay on this phone, and move to the next account that signs in.",
  ];
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="log-out"
      title="Sign out now?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
    />
  );
}
