import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

/**
 * Returns the remaining seconds, and a function that restarts the countdown. It starts on mount
 * and reads the clock, because timers stop while the app is in the background.
 */
export function useCountdown(durationSeconds: number): [number, () => void] {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startedAtMs) / 1000);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startedAtMs]);

  function restartCountdown(): void {
    setStartedAtMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
