import { useRetrySnackbar } from './useRetrySnackbar';
import { useSyncScheduler } from './useSyncScheduler';

/** A component without children, because these hooks re-render their caller after each write. */
export function SyncRunner() {
  useSyncScheduler();
  useRetrySnackbar();
  return null;
}
