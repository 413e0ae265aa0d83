import {useEffect, useEffectEvent, useState} from 'react';

const DELAYS_SECONDS = [0, 3, 10];

export interface SelfTimer {
  /** 0 when the timer is off. */
  delaySeconds: number;
  /** Null unless the countdown is running. */
  remainingSeconds: number | null;
  selectNextDelay: () => void;
  /** Starts the countdown, or cancels one that is running. Without a delay, it expires at once. */
  toggleCountdown: () => void;
}

/** The countdown is cancelled when `canRun` becomes false. */
export function useSelfTimer(canRun: boolean, onExpired: () => void): SelfTimer {
  const [delayIndex, setDelayIndex] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const delaySeconds = DELAYS_SECONDS[delayIndex % DELAYS_SECONDS.length] ?? 0;
  const handleExpiry = useEffectEvent(onExpired);

  if (!canRun && remainingSeconds !== null) {
    setRemainingSeconds(null);
  }

  useEffect(() => {
    if (remainingSeconds === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (remainingSeconds > 1) {
        setRemainingSeconds(remainingSeconds - 1);
      } else {
        setRemainingSeconds(null);
        handleExpiry();
      }
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  function toggleCountdown(): void {
    if (delaySeconds === 0) {
      onExpired();
    } else {
      setRemainingSeconds(remainingSeconds === null ? delaySeconds : null);
    }
  }

  function selectNextDelay(): void {
    setRemainingSeconds(null);
    setDelayIndex(delayIndex + 1);
  }

  return {delaySeconds, remainingSeconds, selectNextDelay, toggleCountdown};
}
