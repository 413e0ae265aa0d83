import type {LedgerEntry} from '../api/apiClient';
import {AI_EDIT_IDS} from '../catalog/aiEditIds';
import {getAiEdit} from '../catalog/aiEdits';
import {findPack} from '../catalog/packs';
import {formatCount} from './formatting';

/** "1,200", or a dash for an unknown balance. */
export function formatBalance(balance: number | null): string {
  return balance === null ? '–' : balance.toLocaleString('en-US');
}

/** "18 credits" or "unknown", for a screen reader. */
export function describeBalance(balance: number | null): string {
  return balance === null ? 'unknown' : formatCount(balance, 'credit');
}

export function getBalanceLabel({
  balance,
  isStale,
}: {
  balance: number | null;
  isStale: boolean;
}): string {
  return isStale && balance !== null ? 'Last known balance' : 'Your balance';
}

/** A newer version of the app on another device can add an id that this one does not have. */
export function getLedgerEntryTitle({editId, packId}: LedgerEntry): string {
  if (editId) {
    return AI_EDIT_IDS.includes(editId) ? getAiEdit(editId).name : 'AI edit';
  }
  if (!packId) {
    return 'From support';
  }
  return findPack(packId)?.name ?? 'Credit pack';
}
