import dayjs from 'dayjs';
import {useEffect, useState} from 'react';

export function useElapsedSeconds(startedAt: string): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(dayjs(nowMs).diff(startedAt, 'second'), 0);
}
