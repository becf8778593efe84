import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useIsForeground } from '../hooks/useIsForeground';
import { networkChanged, slownessChanged } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { isPending } from './queueEntry';
import { syncNow } from './syncNow';

/** Lets the tap paint before the request starts, and groups taps in quick succession. */
const WRITE_DELAY_MS = 200;
const MAX_BACKOFF_MS = 16_000;
const SLOW_WRITE_MS = 5000;

// The default reachability check calls a third-party host. The sync itself is the check.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs on start, sign-in, reconnect, return to the foreground and after a write, with backoff. */
export function useSyncScheduler(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const credentials = useAppSelector((state) => state.auth.credentials);
  const failureCount = useAppSelector((state) => state.connection.failureCount);
  const oldestPendingId = useAppSelector((state) => state.data.queue.find(isPending)?.write.id);

  useEffect(() => {
    if (!isForeground) return undefined;
    // NetInfo calls a new listener with the current state, which starts the first sync.
    return NetInfo.addEventListener(({ isConnected }) => {
      const hasNetwork = isConnected !== false;
      dispatch(networkChanged(hasNetwork));
      if (hasNetwork) void dispatch(syncNow());
    });
  }, [dispatch, isForeground, credentials]);

  const isReachable = useAppSelector((state) => state.connection.isReachable);
  useEffect(() => {
    const needsRetry = failureCount > 0 || !isReachable;
    if (!isForeground || (!needsRetry && oldestPendingId === undefined)) return undefined;
    const delayMs = needsRetry
      ? Math.min(MAX_BACKOFF_MS, 1000 * 2 ** failureCount)
      : WRITE_DELAY_MS;
    const timer = setTimeout(() => void dispatch(syncNow()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, isForeground, isReachable, failureCount, oldestPendingId]);

  // The flag stays set until the queue is empty, so that the banner does not flicker between taps.
  useEffect(() => {
    if (!isForeground || oldestPendingId === undefined) {
      dispatch(slownessChanged(false));
      return undefined;
    }
    const timer = setTimeout(() => dispatch(slownessChanged(true)), SLOW_WRITE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isForeground, oldestPendingId]);
}
