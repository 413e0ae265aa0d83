import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {onlineManager} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {NetworkError} from '../api/errors';
import type {AiEditId} from '../catalog/aiEditIds';
import {getAiEdit} from '../catalog/aiEdits';
import {useAppContext} from '../providers/AppContextProvider';
import {hasEnoughCredits} from '../workflows/balance';
import {showErrorToast} from '../workflows/toasts';

interface AiRequest {
  editId: AiEditId;
  /** The projects whose images would be sent. */
  projectIds: string[];
  onPassed: () => void;
  /** Called before the credit store opens. */
  onInsufficientCredits?: () => void;
}

/**
 * Returns a function that checks the connection, the consent and the credits, in that order.
 * Allow on the consent screen continues the request. A purchase does not.
 */
export function useAiChecks(): (request: AiRequest) => Promise<void> {
  const context = useAppContext();
  const navigation = useNavigation();
  const requestAwaitingConsent = useRef<AiRequest | null>(null);

  const runChecks = useCallback(
    async (request: AiRequest): Promise<void> => {
      const {editId, projectIds, onPassed, onInsufficientCredits} = request;
      const photoCount = projectIds.length;
      try {
        if (!onlineManager.isOnline()) {
          throw new NetworkError('offline', `editId ${editId} needs a connection`);
        }
        if (!context.stores.settings.getState().aiConsent) {
          requestAwaitingConsent.current = request;
          navigation.navigate('Consent', {editId, projectIds});
          return;
        }
        const canPay = await hasEnoughCredits(context, getAiEdit(editId).cost * photoCount);
        // The user may have left the screen during the balance request.
        if (!navigation.isFocused()) {
          return;
        }
        if (canPay) {
          onPassed();
        } else {
          onInsufficientCredits?.();
          navigation.navigate('CreditStore', {editId, photoCount});
        }
      } catch (error) {
        showErrorToast(context, error);
      }
    },
    [context, navigation],
  );

  useFocusEffect(
    useCallback(() => {
      const request = requestAwaitingConsent.current;
      requestAwaitingConsent.current = null;
      if (request && context.stores.settings.getState().aiConsent) {
        runChecks(request);
      }
    }, [context, runChecks]),
  );

  return runChecks;
}
