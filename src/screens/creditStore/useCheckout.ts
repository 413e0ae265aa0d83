import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Pack} from '../../catalog/packs';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import type {Toast} from '../../store/toastStore';
import {getErrorMessage} from '../../workflows/errorMessages';
import {
  getOutstandingPurchaseMessage,
  showCreditedToast,
} from '../../workflows/purchases/purchaseMessages';
import {purchasePack} from '../../workflows/purchases/purchasePack';
import {redeemUnfinishedPurchases} from '../../workflows/purchases/redeemPurchases';

interface Checkout {
  buyPack: (pack: Pack) => void;
  isBuying: boolean;
  /** Posts the receipt of a paid purchase again. */
  retryRedemption: () => void;
  isRetrying: boolean;
  /** Why the latest purchase has added no credits. */
  notice: (Toast & {canRetry?: boolean}) | null;
}

/** Runs a purchase, and leaves the store once it is credited. */
export function useCheckout(): Checkout {
  const context = useAppContext();
  const navigation = useNavigation();
  const {outstandingPurchase} = useStore(context.stores.purchases);

  function completeCheckout(creditCount: number): void {
    showCreditedToast(context, creditCount, () => navigation.navigate('SignInEmail'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const purchase = useMutation({
    mutationFn: (pack: Pack) => purchasePack(context, pack.id),
    onSuccess(status, pack) {
      if (status === 'credited') {
        completeCheckout(pack.credits);
      }
    },
    onError: () => context.services.haptics.playEffect('error'),
  });

  const retry = useWorkflow(async () => {
    const {creditCount} = await redeemUnfinishedPurchases(context);
    if (creditCount > 0) {
      completeCheckout(creditCount);
    }
  });

  function getNotice(): Checkout['notice'] {
    if (purchase.error) {
      return {tone: 'error', ...getErrorMessage(purchase.error)};
    }
    if (outstandingPurchase) {
      const canRetry = outstandingPurchase.status === 'uncredited';
      return {...getOutstandingPurchaseMessage(outstandingPurchase), canRetry};
    }
    if (purchase.data === 'cancelled') {
      return {tone: 'info', title: 'Purchase cancelled', detail: 'Your balance is unchanged.'};
    }
    return null;
  }

  return {
    buyPack: purchase.mutate,
    isBuying: purchase.isPending,
    retryRedemption: retry.mutate,
    isRetrying: retry.isPending,
    notice: getNotice(),
  };
}
