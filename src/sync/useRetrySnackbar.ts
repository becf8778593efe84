import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissSnackbar, useSnackbar } from '../components/SnackbarProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPendingCount } from '../store/selectors';
import type { RootState } from '../store/types';
import { syncNow } from './syncNow';

/** A retry cannot help without a network, a valid token or access to the studio. */
function selectCanRetry(state: RootState): boolean {
  const { hasNetwork, failureCode } = state.connection;
  if (failureCode === null || failureCode === 'no_studio') return false;
  return hasNetwork && !state.auth.isExpired && selectPendingCount(state) > 0;
}

/**
 * Offers Retry when writes fail to send: once per outage, and again if that retry fails. The
 * snackbar is dismissed as soon as a retry is no longer needed or possible.
 */
export function useRetrySnackbar(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const dismissSnackbar = useDismissSnackbar();
  const failureCount = useAppSelector((state) => state.connection.failureCount);
  const canRetry = useAppSelector(selectCanRetry);
  const hasOfferedRef = useRef(false);

  const offerRetry = useEffectEvent(() => {
    if (!canRetry || hasOfferedRef.current) return;
    hasOfferedRef.current = true;
    const retrySync = () => {
      hasOfferedRef.current = false;
      void dispatch(syncNow());
    };
    showSnackbar({
      message: t('sync.sendFailed'),
      action: { label: t('common.retry'), onPress: retrySync },
    });
  });

  useEffect(() => {
    if (failureCount === 0) hasOfferedRef.current = false;
    else offerRetry();
  }, [failureCount]);

  useEffect(() => {
    if (!canRetry) return;
    return () => dismissSnackbar(t('sync.sendFailed'));
  }, [canRetry, dismissSnackbar, t]);
}
