import {hasApiErrorCode} from '../../api/errors';
import type {OutstandingPurchase} from '../../store/purchaseStore';
import type {Toast} from '../../store/toastStore';
import {getErrorMessage} from '../../text/errorMessages';
import type {AppContext} from '../AppContext';
import {showToast} from '../toasts';

export function getOutstandingPurchaseMessage(purchase: OutstandingPurchase): Toast {
  if (purchase.status === 'pending') {
    return {
      tone: 'info',
      title: 'Waiting for approval',
      detail: 'Your credits arrive once the payment is approved. You can keep editing.',
    };
  }
  if (hasApiErrorCode(purchase.error, 'invalid_receipt')) {
    return {tone: 'error', ...getErrorMessage(purchase.error)};
  }
  return {
    tone: 'info',
    title: 'Paid, but not added yet',
    detail: `${getErrorMessage(purchase.error).title}. Your purchase is safe, and you won't pay for it twice.`,
  };
}

export function getNothingToRestoreMessage({stores}: AppContext): Toast {
  return {
    tone: 'info',
    title: 'Nothing to restore',
    detail: stores.session.getState().account
      ? 'Your balance is up to date.'
      : 'Bought credits on another phone? Sign in to get them back.',
  };
}

/** Confirms the credits, and offers sign-in to an anonymous buyer. */
export function showCreditedToast(
  context: AppContext,
  creditCount: number,
  onSignIn?: () => void,
): void {
  const isAnonymous = context.stores.session.getState().account === null;
  const signInOffer = {
    detail: 'Sign in to keep them if you reinstall.',
    action: onSignIn && {label: 'Sign in', onPress: onSignIn},
  };
  showToast(context, {
    tone: 'success',
    title: `${creditCount} credits added`,
    ...(isAnonymous && signInOffer),
  });
}
