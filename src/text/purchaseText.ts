import {hasApiErrorCode} from '../api/errors';
import {findPack} from '../catalog/packs';
import type {UncreditedPurchase, UnfinishedPurchases} from '../store/purchaseStore';
import type {Toast} from '../store/toastStore';
import {getErrorMessage} from './errorMessages';
import {formatCount} from './formatting';

export const PURCHASE_CANCELLED_MESSAGE: Toast = {
  tone: 'info',
  title: 'Purchase cancelled',
  detail: 'Your balance is unchanged.',
};

function formatPackCredits(packIds: string[]): string {
  const counts = packIds.map(packId => findPack(packId)?.credits ?? 0);
  return formatCount(
    counts.reduce((total, count) => total + count, 0),
    'credit',
  );
}

function describePendingPurchases(packIds: string[]): Toast {
  return {
    tone: 'info',
    title: 'Waiting for approval',
    detail: `${formatPackCredits(packIds)} arrive once the payment is approved. You can keep editing.`,
  };
}

function describeUncreditedPurchases(purchases: UncreditedPurchase[]): Toast {
  const retryable = purchases.filter(({error}) => !hasApiErrorCode(error, 'invalid_receipt'));
  const {title, detail} = getErrorMessage((retryable[0] ?? purchases[0])?.error);
  if (retryable.length === 0) {
    return {tone: 'error', title, detail};
  }
  const credits = formatPackCredits(retryable.map(({purchase}) => purchase.packId));
  return {
    tone: 'info',
    title: 'Paid, but not added yet',
    detail: `${title}. Your ${credits} are safe. We keep trying, and you won't pay twice.`,
  };
}

/** Returns at most one message for the paid purchases, followed by one for the pending ones. */
export function describeUnfinishedPurchases({
  pendingPackIds,
  uncreditedPurchases,
}: UnfinishedPurchases): Toast[] {
  return [
    ...(uncreditedPurchases.length > 0 ? [describeUncreditedPurchases(uncreditedPurchases)] : []),
    ...(pendingPackIds.length > 0 ? [describePendingPurchases(pendingPackIds)] : []),
  ];
}

export function describeOtherOwnerCredits(creditCount: number): Toast {
  return {
    tone: 'info',
    title: `${creditCount} credits went to their buyer`,
    detail: 'They were bought with another sign-in. Sign in to that account to use them.',
  };
}

export function describeEmptyRestore(isSignedIn: boolean): Toast {
  return {
    tone: 'info',
    title: 'Nothing to restore',
    detail: isSignedIn
      ? 'Your balance is up to date.'
      : 'Bought credits on another phone? Sign in to get them back.',
  };
}

/** `onSignIn` becomes the action of the sign-in offer to an anonymous buyer. */
export function describeAddedCredits(
  creditCount: number,
  isSignedIn: boolean,
  onSignIn?: () => void,
): Toast {
  const signInOffer = {
    detail: 'Sign in to keep them if you reinstall.',
    action: onSignIn && {label: 'Sign in', onPress: onSignIn},
  };
  return {tone: 'success', title: `${creditCount} credits added`, ...(!isSignedIn && signInOffer)};
}
