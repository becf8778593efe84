import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../hooks/useIsForeground';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncNow } from './syncNow';

/** Polls while the screen is visible. After a failure, the scheduler's backoff takes over. */
export function useLiveSync(intervalMs = 2000): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isHealthy = useAppSelector((state) => state.connection.failureCount === 0);

  useEffect(() => {
    if (!isFocused || !isForeground || !isHealthy) return undefined;
    const timer = setInterval(() => void dispatch(syncNow()), intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs, isFocused, isForeground, isHealthy]);
}
