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

/** Returns a function that previews, confirms and applies a change, and resolves with whether it did. */
export function useBulkChange() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { showMessage } = useDialog();
  const confirmChange = useChangeConfirmation();
  const { describePreview } = useChangeDescription();

  return async (change: Extract<BulkChange, { action: ChangeAction }>): Promise<boolean> => {
    const { action } = change;
    const preview = await dispatch(previewBulkChange(change));
    const sessionCount = preview.sessions.length;
    const message = describePreview(preview);
    if (sessionCount === 0) {
      await showMessage({ title: t('diary.change.nothing'), message });
      return false;
    }
    const answer = await confirmChange({
      action,
      sessionCount,
      message,
      payments: preview.payments,
    });
    if (!answer) return false;
    const { sessions } = await dispatch(applyBulkChange({ ...change, ...answer }));
    showSnackbar({ message: t(`diary.change.${action}.done`, { count: sessions.length }) });
    return true;
  };
}
