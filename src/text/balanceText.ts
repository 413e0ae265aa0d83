import {formatCount} from './formatting';

/** "1,200", or a dash for an unknown balance. */
export function formatBalance(balance: number | null): string {
  return balance === null ? '–' : balance.toLocaleString('en-US');
}

/** "18 credits" or "unknown", for a screen reader. */
export function describeBalance(balance: number | null): string {
  return balance === null ? 'unknown' : formatCount(balance, 'credit');
}
