import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../store/hooks';
import type { LoadedRecords } from '../sync/useLoadedRecords';

interface Query {
  currentData?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Maps a `serverApi` query to the props of LoadStatus, and repeats a failed one on reconnect. */
export function useQueryStatus({
  currentData,
  isError,
  isFetching,
  refetch,
}: Query): LoadedRecords {
  const isOnline = useIsOnline();
  const retry = () => void refetch();
  const retryIfFailed = useEffectEvent(() => {
    if (isError) retry();
  });
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  if (currentData !== undefined) return { status: 'ready', retry };
  if (!isOnline) return { status: 'offline', retry };
  return { status: isError && !isFetching ? 'failed' : 'loading', retry };
}
