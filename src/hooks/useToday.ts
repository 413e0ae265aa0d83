import {focusManager} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useMemo, useSyncExternalStore} from 'react';

/** A phone suspends timers in the background, so a return to the foreground notifies too. */
function subscribeToDayChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function notifyAndSchedule(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndSchedule, dayjs().add(1, 'day').startOf('day').diff());
  }
  notifyAndSchedule();
  const unsubscribeFromFocus = focusManager.subscribe(notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the start of the current day, and renders again at midnight. */
export function useToday(): Date {
  const startMs = useSyncExternalStore(subscribeToDayChange, () =>
    dayjs().startOf('day').valueOf(),
  );
  return useMemo(() => new Date(startMs), [startMs]);
}
