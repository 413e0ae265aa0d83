import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {findUnfinishedWork, signOut, type UnfinishedWork} from '../../workflows/account/signOut';
import {refreshCredits} from '../../workflows/balance';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {SignOutSheet} from './SignOutSheet';

interface SignedInSectionProps {
  email: string;
}

export function SignedInSection({email}: SignedInSectionProps): ReactNode {
  const context = useAppContext();
  const signOutMutation = useWorkflow(signOut);
  // Kept apart from the visibility, so that the text stays while the sheet closes.
  const [unfinishedWork, setUnfinishedWork] = useState<UnfinishedWork | null>(null);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function requestSignOut(): void {
    const work = findUnfinishedWork(context);
    if (work) {
      setUnfinishedWork(work);
      setIsConfirmingSignOut(true);
    } else {
      signOutMutation.mutate();
    }
  }

  function confirmDeletion(): void {
    // The warning names the balance, which another device may have changed.
    refreshCredits(context);
    setIsConfirmingDeletion(true);
  }

  return (
    <>
      <ListSection title="Account">
        <ListRow
          icon="mail"
          title={email}
          accessory={
            <Button
              label="Sign out"
              variant="link"
              isCompact
              isBusy={signOutMutation.isPending}
              onPress={requestSignOut}
              style={styles.signOutButton}
            />
          }
        />
        <ListRow icon="trash" title="Delete account" isDestructive onPress={confirmDeletion} />
      </ListSection>
      {unfinishedWork && (
        <SignOutSheet
          isVisible={isConfirmingSignOut}
          work={unfinishedWork}
          isBusy={signOutMutation.isPending}
          onConfirm={signOutMutation.mutate}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
      <DeleteAccountSheet
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  signOutButton: {marginVertical: -6, marginHorizontal: -12},
});
