import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {signOut} from '../../workflows/account/signOut';
import {refreshCredits} from '../../workflows/balance';
import {DeleteAccountSheet} from './DeleteAccountSheet';

interface SignedInSectionProps {
  email: string;
}

export function SignedInSection({email}: SignedInSectionProps): ReactNode {
  const context = useAppContext();
  const {mutate: requestSignOut, isPending: isSigningOut} = useWorkflow(signOut);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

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
          maxTitleLineCount={1}
          accessory={
            <Button
              label="Sign out"
              variant="link"
              isCompact
              isBusy={isSigningOut}
              onPress={requestSignOut}
              style={styles.signOutButton}
            />
          }
        />
        <ListRow icon="trash" title="Delete account" isDestructive onPress={confirmDeletion} />
      </ListSection>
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
