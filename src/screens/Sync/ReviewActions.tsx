import { useTranslation } from 'react-i18next';
import type { Review } from '../../../domain/records';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useIsDateCached } from '../../hooks/useIsDateCached';
import { useAppDispatch } from '../../store/hooks';
import { loadRecords } from '../../sync/onlineActions';

export function ReviewActions({ review, canRestore }: { review: Review; canRestore: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const runOnline = useOnlineGuard();
  const { askConfirmation } = useDialog();
  const { runAction, isRunning } = useAsyncAction();
  const { toDate } = useFormat();
  const isDateCached = useIsDateCached();
  const isRefusal = review.kind === 'paymentRefused';

  function submitStatus(status: 'kept' | 'restored') {
    if (submitWrite({ type: 'reviews.update', docId: review.id, payload: { status } }))
      showSnackbar({ message: t(`sync.review.${status}`) });
  }

  async function dismissPayment() {
    const isConfirmed = await askConfirmation({
      title: t('sync.review.dismissTitle'),
      message: t('sync.review.dismissMessage'),
      confirmLabel: t('sync.review.dismiss'),
      destructive: true,
    });
    if (isConfirmed) submitStatus('kept');
  }

  async function loadSessionAndRestore() {
    await dispatch(loadRecords(`/sync/sessions/${review.sessionId}`));
    submitStatus('restored');
  }

  function restorePayment() {
    const date = review.sessionStartsAt && toDate(review.sessionStartsAt);
    const isCached = date && isDateCached(date);
    if (isCached) submitStatus('restored');
    else runOnline(() => runAction(loadSessionAndRestore));
  }

  const keepButton = isRefusal
    ? { label: t('sync.review.dismiss'), onPress: () => void dismissPayment() }
    : {
        label: t(canRestore ? 'sync.review.keep' : 'common.gotIt'),
        onPress: () => submitStatus('kept'),
      };
  return (
    <>
      <Button
        fill
        variant={canRestore ? 'outline' : 'tonal'}
        disabled={isRunning}
        {...keepButton}
      />
      {canRestore && (
        <Button
          fill
          variant="tonal"
          label={t(isRefusal ? 'sync.review.record' : 'sync.review.restore')}
          loading={isRunning}
          onPress={restorePayment}
        />
      )}
    </>
  );
}
