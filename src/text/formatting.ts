import dayjs from 'dayjs';
import {ADJUST_NAMES} from '../catalog/adjustments';
import type {AdjustKey} from '../project/colorParams';
import type {Size} from '../project/geometry';

/** "1 credit", "2 credits". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "9 Jan", with the year when it is not this year. */
export function formatDate(isoDate: string): string {
  const date = dayjs(isoDate);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatRelativeDate(isoDate: string, today: Date = new Date()): string {
  const ageDays = dayjs(today).startOf('day').diff(dayjs(isoDate).startOf('day'), 'day');
  return ['Today', 'Yesterday'][ageDays] ?? formatDate(isoDate);
}

/** "0:24". */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "20 seconds", "58 minutes", "3 hours", rounded up. */
export function formatWait(seconds: number): string {
  if (seconds < 60) {
    return formatCount(Math.ceil(seconds), 'second');
  }
  return seconds <= 3600
    ? formatCount(Math.ceil(seconds / 60), 'minute')
    : formatCount(Math.ceil(seconds / 3600), 'hour');
}

/** "+40", "0", "−8". */
export function formatSignedNumber(value: number): string {
  'worklet';
  if (value === 0) {
    return '0';
  }
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** "Warmth +40". */
export function formatAdjustment(key: AdjustKey, value: number): string {
  return `${ADJUST_NAMES[key]} ${formatSignedNumber(value)}`;
}

export function formatPixelSize({width, height}: Size): string {
  'worklet';
  return `${width}\u00a0×\u00a0${height}`;
}
