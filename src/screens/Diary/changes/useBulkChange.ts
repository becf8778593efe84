import { useTranslation } from 'react-i18next';
import type { BulkChange, BulkChangePreview } from '../../../../domain/api/schedule';
import { useDialog } from '../../../components/DialogProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAppDispatch } from '../../../store/hooks';
import { runCommand } from '../../../sync/onlineActions';
import { useChangeConfirmation, type ChangeAction } from './useChangeConfirmation';
import { useChangeDescription } from './useChangeDescription';

export function previewBulkChange(body: BulkChange) {
  return runCommand<BulkChangePreview>({ method: 'POST', path: '/schedule/changes/preview', body });
}

export function applyBulkChange(body: BulkChange) {
  return runCommand<BulkChangePreview>({ method: 'POST', path: '/schedule/changes', body });
}

type ConfirmableChange = Extract<BulkChange, { action: ChangeAction }>;

/** Whether the change is destructive or has consequences that the user has not yet seen. */
function needsConfirmation({ action, target }: ConfirmableChange, preview: BulkChangePreview) {
  if (preview.notifiedCount > 0 || preview.payments.length > 0) return true;
  // The Time off screen already lists the sessions of a date range.
  if ('from' in target) return false;
  return action === 'cancel' || action === 'delete' || preview.attendedCount > 0;
}

/** Returns a function that previews, confirms and applies a change, and resolves with whether it did. */
export function useBulkChange() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { showMessage } = useDialog();
  const confirmChange = useChangeConfirmation();
  const { describePreview } = useChangeDescription();

  return async (change: ConfirmableChange): Promise<boolean> => {
    const { action } = change;
    const preview = await dispatch(previewBulkChange(change));
    const sessionCount = preview.sessions.length;
    const message = describePreview(preview);
    if (sessionCount === 0) {
      await showMessage({ title: t('diary.change.nothing'), message });
      return false;
    }
    const answer = needsConfirmation(change, preview)
      ? await confirmChange({ action, sessionCount, message, payments: preview.payments })
      : {};
    if (!answer) return false;
    const { sessions } = await dispatch(applyBulkChange({ ...change, ...answer }));
    showSnackbar({ message: t(`diary.change.${action}.done`, { count: sessions.length }) });
    return true;
  };
}
