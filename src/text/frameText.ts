import dayjs from 'dayjs';
import isEqual from 'fast-deep-equal';
import {EFFECT_IDS, FRAME_NAMES} from '../catalog/frames';
import {type FrameDate, type FrameParams, getEffectAmount} from '../project/frameParams';

export function formatLongDay(day: string): string {
  return dayjs(day).format('D MMMM YYYY');
}

export function formatShortDay(day: string): string {
  return dayjs(day).format('D MMM ’YY');
}

function describeBorderChange(previous: FrameParams, {borderId}: FrameParams): string[] {
  if (borderId === previous.borderId) {
    return [];
  }
  return [borderId === 'none' ? 'No border' : FRAME_NAMES[borderId]];
}

function describeEffectChanges(previous: FrameParams, next: FrameParams): string[] {
  return EFFECT_IDS.flatMap(effectId => {
    const previousAmount = getEffectAmount(previous.effects, effectId);
    const amount = getEffectAmount(next.effects, effectId);
    const name = FRAME_NAMES[effectId];
    if (amount === previousAmount) {
      return [];
    }
    if (amount === undefined) {
      return `Removed ${name}`;
    }
    return previousAmount === undefined ? `Added ${name}` : `${name} at ${amount}`;
  });
}

function describeDate(date: FrameDate): string {
  switch (date.mode) {
    case 'taken':
      return 'Date taken';
    case '1998':
      return 'Date in 1998';
    case 'none':
      return 'No date';
    case 'today':
    case 'picked':
      return `Date ${formatLongDay(date.day)}`;
  }
}

/** Names what a frame op changed, for History. */
export function describeFrameChange(previous: FrameParams, next: FrameParams): string {
  const optionChanges = [
    !isEqual(next.date, previous.date) && describeDate(next.date),
    next.shuffleCount !== previous.shuffleCount && 'Shuffled marks',
    next.caption !== previous.caption &&
      (next.caption ? `Caption “${next.caption}”` : 'No caption'),
  ].filter(change => change !== false);
  const changes = [
    ...describeBorderChange(previous, next),
    ...describeEffectChanges(previous, next),
    ...optionChanges,
  ];
  return changes.join(', ') || 'Frames';
}
