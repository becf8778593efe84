import { useTranslation } from 'react-i18next';
import type { Review } from '../../../domain/records';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadRecords } from '../../sync/onlineActions';

export function useResolveReview({ id, sessionId, sessionStartsAt }: Review) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const runOnline = useOnlineGuard();
  const { runAction, isRunning } = useAsyncAction();
  const { toDate } = useFormat();
  const cachedDates = useAppSelector((state) => state.data.position?.window);

  function submitStatus(status: 'kept' | 'restored') {
    if (submitWrite({ type: 'reviews.update', docId: id, payload: { status } }))
      showSnackbar({ message: t(`sync.review.${status}`) });
  }

  function restorePayment() {
    const date = sessionStartsAt && toDate(sessionStartsAt);
    if (date && cachedDates && date >= cachedDates.from && date <= cachedDates.to) {
      submitStatus('restored');
      return;
    }
    runOnline(() =>
      runAction(async () => {
        await dispatch(loadRecords(`/sync/sessions/${sessionId}`));
        submitStatus('restored');
      }),
    );
  }

  return { keepCurrent: () => submitStatus('kept'), restorePayment, isRestoring: isRunning };
}
