import type {Unsubscribe} from '../../services/system';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {showToast} from '../toasts';
import {redeemUnfinishedPurchases} from './redeemPurchases';
import {describeRedemption} from './restorePurchases';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Redeems unfinished purchases in the background, and reports only credits. Never rejects. */
export async function resumeUnfinishedPurchases(context: AppContext): Promise<void> {
  try {
    const result = await redeemUnfinishedPurchases(context);
    if (result.creditCount + result.otherOwnerCreditCount > 0) {
      showToast(context, describeRedemption(context, result));
    }
  } catch (error) {
    logError(context, error);
  }
}

/** Redeems each purchase that the store reports, and retries uncredited ones with backoff. */
export function startPurchaseSync(context: AppContext): Unsubscribe {
  const {purchases} = context.stores;
  let delayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (purchases.getState().uncreditedPurchases.length === 0) {
      delayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(() => {
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
      // Scheduled first, because an attempt that cannot reach the store changes no state.
      scheduleRetry();
      resumeUnfinishedPurchases(context);
    }, delayMs);
  }

  const subscriptions = [
    purchases.subscribe(scheduleRetry),
    context.services.billing.addPurchaseListener(() => resumeUnfinishedPurchases(context)),
  ];
  return () => {
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
