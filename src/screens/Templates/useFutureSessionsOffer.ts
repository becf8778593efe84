import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import type { BulkChange } from '../../../domain/api/schedule';
import { hasFutureSessions } from '../../../domain/schedule/templateSchedule';
import type { ClassTemplateFields } from '../../../domain/schemas/classes';
import { useDialog } from '../../components/DialogProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useIsOnline, useRecords } from '../../store/hooks';
import { applyBulkChange, previewBulkChange } from '../Diary/changes/useBulkChange';
import { joinSentences, useChangeDescription } from '../Diary/changes/useChangeDescription';

/**
 * Returns a function that offers to copy a template's edited fields to its future sessions.
 * It resolves with false if the user goes back to the form instead of saving.
 */
export function useFutureSessionsOffer(templateId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { askChoice, askConfirmation } = useDialog();
  const { describePreview } = useChangeDescription();
  const now = useNow();
  const isScheduled = useRecords((records) => hasFutureSessions(records, templateId, now));

  return async (fields: Partial<ClassTemplateFields>): Promise<boolean> => {
    if (!isScheduled || isEmpty(fields)) return true;
    if (!isOnline) {
      return askConfirmation({
        title: t('templates.future.offlineTitle'),
        message: t('templates.future.offlineMessage'),
        confirmLabel: t('templates.future.templateOnly'),
        cancelLabel: t('diary.change.goBack'),
      });
    }

    const change: BulkChange = { action: 'applyTemplate', target: { templateId }, fields };
    const preview = await dispatch(previewBulkChange(change));
    const count = preview.sessions.length;
    if (count === 0) return true;
    const scope = await askChoice({
      title: t('templates.future.title', { count }),
      message: joinSentences(describePreview(preview), t('templates.future.message')),
      choices: [
        { value: 'sessions', label: t('diary.change.edit.confirm', { count }) },
        { value: 'template', label: t('templates.future.templateOnly'), variant: 'outline' },
      ],
      cancelLabel: t('diary.change.goBack'),
    });
    if (scope === 'sessions') {
      const { sessions } = await dispatch(applyBulkChange(change));
      showSnackbar({ message: t('diary.change.edit.done', { count: sessions.length }) });
    }
    return scope !== null;
  };
}
