import {useNavigation} from '@react-navigation/native';
import {onlineManager} from '@tanstack/react-query';
import {NetworkError} from '../api/errors';
import {getChosenEdit} from '../catalog/aiEdits';
import type {AiEditSubject} from '../project/aiInput';
import {useAppContext} from '../providers/AppContextProvider';
import {hasEnoughCredits} from '../workflows/balance';
import {showErrorToast} from '../workflows/toasts';

/**
 * `consented` is `met` after the user chose Allow. `declined` follows Not now or a visit to the
 * store, also one with a purchase. `failed` is an error, which a toast has shown.
 */
type PreconditionResult = 'met' | 'consented' | 'declined' | 'failed';

/** Returns a function that checks the connection, the consent and the credits, in that order. */
export function useAiPreconditions(): (subject: AiEditSubject) => Promise<PreconditionResult> {
  const context = useAppContext();
  const navigation = useNavigation();
  const hasConsent = (): boolean => context.stores.settings.getState().aiConsent;

  function waitForFocus(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function checkPreconditions(subject: AiEditSubject): Promise<PreconditionResult> {
    if (!onlineManager.isOnline()) {
      throw new NetworkError('offline', `editId ${subject.edit.editId} needs a connection`);
    }
    const hadConsent = hasConsent();
    if (!hadConsent) {
      navigation.navigate('Consent', subject);
      await waitForFocus();
      if (!hasConsent()) {
        return 'declined';
      }
    }
    const canPay = await hasEnoughCredits(
      context,
      getChosenEdit(subject.edit).cost * subject.projectIds.length,
    );
    // The user may have left the screen during the balance request.
    if (!navigation.isFocused()) {
      return 'declined';
    }
    if (!canPay) {
      navigation.navigate('CreditStore', subject);
      return 'declined';
    }
    return hadConsent ? 'met' : 'consented';
  }

  return subject =>
    checkPreconditions(subject).catch(error => {
      showErrorToast(context, error);
      return 'failed';
    });
}
