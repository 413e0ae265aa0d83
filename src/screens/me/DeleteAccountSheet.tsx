import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {useBalance} from '../../hooks/queries/useBalance';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatProjectCounts} from '../../text/accountText';
import {getAccountDeletionMessage} from '../../text/errorMessages';
import {formatCount} from '../../text/formatting';
import {deleteAccount, discardPendingDeletion} from '../../workflows/account/deleteAccount';
import {CheckboxCard} from './CheckboxCard';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({isVisible, onClose}: DeleteAccountSheetProps): ReactNode {
  const context = useAppContext();
  const {balance, isStale} = useBalance();
  const {savedIds, draftIds} = useStore(context.stores.projects.index);
  const [shouldDeleteProjects, setShouldDeleteProjects] = useState(false);
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: () => deleteAccount(context, {shouldDeleteProjects}),
    onError: () => context.services.haptics.playEffect('error'),
  });

  function closeSheet(): void {
    // A request that was sent cannot be withdrawn, so the sheet stays to show its result.
    if (!isPending) {
      setShouldDeleteProjects(false);
      reset();
      discardPendingDeletion(context);
      onClose();
    }
  }

  const lostCredits =
    balance && !isStale ? `Your ${formatCount(balance, 'unused credit')}` : 'Any unused credits';
  const hasProjects = savedIds.length + draftIds.length > 0;
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="trash"
      title="Delete your account?"
      message={
        <>
          Your account and credit history are removed for good.{' '}
          <AppText variant="bodyStrong">{lostCredits} will be lost.</AppText>
        </>
      }
      confirmLabel={error ? 'Retry deletion' : 'Delete account'}
      cancelLabel="Keep my account"
      isBusy={isPending}
      onConfirm={mutate}
      onClose={closeSheet}
    >
      {hasProjects && (
        <CheckboxCard
          label="Delete local prints"
          detail={`${formatProjectCounts(savedIds.length, draftIds.length)}. Your gallery is not touched.`}
          isChecked={shouldDeleteProjects}
          isDisabled={isPending}
          onChange={setShouldDeleteProjects}
        />
      )}
      {error && <Notice tone="error" {...getAccountDeletionMessage(error)} />}
    </ConfirmSheet>
  );
}
