import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Instant } from '../../domain/records';
import { toInstant } from '../../domain/time';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current time, updated every 30 seconds and on return to the foreground. */
export function useNow(): Instant {
  const [now, setNow] = useState(() => toInstant(Date.now()));
  useEffect(() => {
    const updateNow = () => setNow(toInstant(Date.now()));
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
