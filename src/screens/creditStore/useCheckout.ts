import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import type {Pack} from '../../catalog/packs';
import {useAppContext} from '../../providers/AppContextProvider';
import {countUnfinishedPurchases} from '../../store/purchaseStore';
import type {Toast} from '../../store/toastStore';
import {getErrorMessage} from '../../text/errorMessages';
import {describeUnfinishedPurchases, PURCHASE_CANCELLED_MESSAGE} from '../../text/purchaseText';
import {purchasePack} from '../../workflows/purchases/purchasePack';
import type {RedemptionResult} from '../../workflows/purchases/redeemPurchases';
import {describeRedemption, restorePurchases} from '../../workflows/purchases/restorePurchases';
import {showToast} from '../../workflows/toasts';

export interface Checkout {
  buyPack: (packId: Pack['id']) => void;
  isBuying: boolean;
  /** True while a paid purchase is not credited. `restorePurchases` posts its receipt again. */
  canRetry: boolean;
  restorePurchases: () => void;
  isRestoring: boolean;
  /** Why the latest purchase or restore has added no credits, and then the unfinished purchases. */
  notices: Toast[];
}

/** Runs a purchase, and leaves the store once it is credited. */
export function useCheckout(): Checkout {
  const context = useAppContext();
  const navigation = useNavigation();
  const purchases = useStore(context.stores.purchases);
  const unfinishedNotices = describeUnfinishedPurchases(purchases);
  const [outcomeNotice, setOutcomeNotice] = useState<Toast | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isBuyingRef = useRef(false);

  const unfinishedCount = countUnfinishedPurchases(purchases);
  // A purchase that completes in the background outdates the notice.
  useEffect(() => setOutcomeNotice(null), [unfinishedCount]);

  function showResult(result: RedemptionResult | 'cancelled'): void {
    if (result === 'cancelled') {
      setOutcomeNotice(PURCHASE_CANCELLED_MESSAGE);
      return;
    }
    const message = describeRedemption(context, result, () => navigation.navigate('SignInEmail'));
    const isStoreOpen = navigation.isFocused();
    if (!isStoreOpen || result.creditCount + result.otherOwnerCreditCount > 0) {
      showToast(context, message);
    } else if (countUnfinishedPurchases(context.stores.purchases.getState()) === 0) {
      setOutcomeNotice(message);
    }
    if (isStoreOpen && result.creditCount > 0) {
      navigation.goBack();
    }
  }

  const callbacks = {
    onMutate: () => setOutcomeNotice(null),
    onSuccess: showResult,
    onError(error: Error) {
      context.services.haptics.playEffect('error');
      setOutcomeNotice({tone: 'error', ...getErrorMessage(error)});
    },
  };
  const purchaseMutation = useMutation({
    ...callbacks,
    mutationFn: (packId: Pack['id']) => purchasePack(context, packId),
    onSettled() {
      isBuyingRef.current = false;
    },
  });
  const restoreMutation = useMutation({...callbacks, mutationFn: () => restorePurchases(context)});

  return {
    buyPack(packId) {
      if (!isBuyingRef.current) {
        isBuyingRef.current = true;
        purchaseMutation.mutate(packId);
      }
    },
    isBuying: purchaseMutation.isPending,
    canRetry: purchases.uncreditedPurchases.length > 0,
    restorePurchases: () => restoreMutation.mutate(),
    isRestoring: restoreMutation.isPending,
    notices: outcomeNotice ? [outcomeNotice, ...unfinishedNotices] : unfinishedNotices,
  };
}
