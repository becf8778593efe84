import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/apiClient';
import { useSnackbar } from '../components/SnackbarProvider';
import { describeError } from '../i18n/describeError';

export interface AsyncAction {
  isRunning: boolean;
  /** Ignored while an action is running, so that a double tap runs it once. */
  runAction: (action: () => Promise<unknown>) => void;
}

function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** Runs work that can fail. A failure shows a snackbar, with Retry if the cause is temporary. */
export function useAsyncAction(): AsyncAction {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    (action: () => Promise<unknown>) => {
      async function attemptAction(): Promise<void> {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        try {
          await action();
        } catch (error) {
          const retry = { label: t('common.retry'), onPress: () => void attemptAction() };
          showSnackbar({
            message: describeError(error),
            action: isRetryable(error) ? retry : undefined,
          });
        } finally {
          isRunningRef.current = false;
          setIsRunning(false);
        }
      }
      void attemptAction();
    },
    [showSnackbar, t],
  );

  return { isRunning, runAction };
}
