import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStore} from 'zustand';
import type {Pack} from '../../catalog/packs';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import type {Toast} from '../../store/toastStore';
import {getErrorMessage} from '../../text/errorMessages';
import {
  getNothingToRestoreMessage,
  getOutstandingPurchaseMessage,
  showCreditedToast,
} from '../../workflows/purchases/purchaseMessages';
import {purchasePack} from '../../workflows/purchases/purchasePack';
import {
  redeemUnfinishedPurchases,
  type RedemptionResult,
} from '../../workflows/purchases/redeemPurchases';
import {redeemOrRefetchBalance} from '../../workflows/purchases/restorePurchases';
import {showToast} from '../../workflows/toasts';

export interface Checkout {
  buyPack: (packId: Pack['id']) => void;
  isBuying: boolean;
  /** True while a paid purchase is not credited. `retryRedemption` posts its receipt again. */
  canRetry: boolean;
  retryRedemption: () => void;
  isRetrying: boolean;
  restorePurchases: () => void;
  isRestoring: boolean;
  /** Why the latest purchase or restore has added no credits. */
  notice: Toast | null;
}

/** Runs a purchase, and leaves the store once it is credited. */
export function useCheckout(): Checkout {
  const context = useAppContext();
  const navigation = useNavigation();
  const {outstandingPurchase} = useStore(context.stores.purchases);
  const canRetry = outstandingPurchase?.status === 'uncredited';
  // A second tap can arrive before the render that disables the button.
  const isBuyingRef = useRef(false);

  function handleResult(result: RedemptionResult): void {
    const isStoreOpen = navigation.isFocused();
    if (result.creditCount > 0) {
      showCreditedToast(context, result.creditCount, () => navigation.navigate('SignInEmail'));
      if (isStoreOpen) {
        navigation.goBack();
      }
    } else if (result.outstandingPurchase && !isStoreOpen) {
      showToast(context, getOutstandingPurchaseMessage(result.outstandingPurchase));
    }
  }

  const purchase = useMutation({
    mutationFn: (packId: Pack['id']) => purchasePack(context, packId),
    onSuccess: result => result !== 'cancelled' && handleResult(result),
    onError: () => context.services.haptics.playEffect('error'),
    onSettled() {
      isBuyingRef.current = false;
    },
  });
  const retry = useWorkflow(async () => handleResult(await redeemUnfinishedPurchases(context)));
  const restore = useMutation({
    mutationFn: () => redeemOrRefetchBalance(context),
    onSuccess: result => result && handleResult(result),
    onError: () => context.services.haptics.playEffect('error'),
  });

  function getNotice(): Toast | null {
    const error = purchase.error ?? restore.error;
    if (error && !canRetry) {
      return {tone: 'error', ...getErrorMessage(error)};
    }
    if (purchase.data === 'cancelled' && !canRetry) {
      return {tone: 'info', title: 'Purchase cancelled', detail: 'Your balance is unchanged.'};
    }
    if (outstandingPurchase) {
      return getOutstandingPurchaseMessage(outstandingPurchase);
    }
    return restore.data === null ? getNothingToRestoreMessage(context) : null;
  }

  return {
    buyPack(packId) {
      if (!isBuyingRef.current) {
        isBuyingRef.current = true;
        restore.reset();
        purchase.mutate(packId);
      }
    },
    isBuying: purchase.isPending,
    canRetry,
    retryRedemption: retry.mutate,
    isRetrying: retry.isPending,
    restorePurchases() {
      purchase.reset();
      restore.mutate();
    },
    isRestoring: restore.isPending,
    notice: getNotice(),
  };
}
