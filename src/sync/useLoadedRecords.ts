import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector, useIsOnline } from '../store/hooks';
import { loadRecords } from './onlineActions';

export interface LoadedRecords {
  status: 'ready' | 'loading' | 'offline' | 'failed';
  retry: () => void;
}

/** Loads records outside the cached window into the store. A null `path` needs no load. */
export function useLoadedRecords(path: string | null): LoadedRecords {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isLoaded = useAppSelector(
    (state) => path === null || state.data.loadedPaths.includes(path),
  );
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const hasFailed = failedPath === path;
  // Clearing the failure while offline makes the load start again on reconnect.
  if (!isOnline && failedPath !== null) setFailedPath(null);

  useEffect(() => {
    if (path === null || isLoaded || hasFailed || !isOnline) return;
    dispatch(loadRecords(path)).catch(() => setFailedPath(path));
  }, [dispatch, path, isLoaded, hasFailed, isOnline]);

  const retry = () => setFailedPath(null);
  if (isLoaded) return { status: 'ready', retry };
  if (!isOnline) return { status: 'offline', retry };
  return { status: hasFailed ? 'failed' : 'loading', retry };
}
