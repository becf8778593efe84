import { useCallback } from 'react';
import type { WriteRequest } from '../../domain/writes/write';
import { useSnackbar } from '../components/SnackbarProvider';
import { describeError } from '../i18n/describeError';
import { useAppDispatch } from '../store/hooks';
import { submitWrite } from '../sync/queueActions';

/** Returns a function that queues a write. On a refusal it shows the reason and returns false. */
export function useSubmitWrite(): (request: WriteRequest) => boolean {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return useCallback(
    (request) => {
      const outcome = dispatch(submitWrite(request));
      if (!outcome.ok) showSnackbar({ message: describeError(outcome) });
      return outcome.ok;
    },
    [dispatch, showSnackbar],
  );
}
