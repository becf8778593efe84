import { useTranslation } from 'react-i18next';
import type { Session } from '../../../../domain/records';
import { getClientImpact } from '../../../../domain/schedule/clientImpact';
import {
  buildSessionEdit,
  buildStatusChange,
  type StatusAction,
} from '../../../../domain/schedule/sessionWrites';
import type { SessionInput } from '../../../../domain/schemas/classes';
import { hasAttendees } from '../../../../domain/sessions';
import { useDialog } from '../../../components/DialogProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { useIsOnline } from '../../../store/hooks';
import { useScheduleContext } from '../useScheduleContext';
import { useBulkChange } from './useBulkChange';
import { useChangeConfirmation, type ChangeAction } from './useChangeConfirmation';
import { joinSentences, useChangeDescription } from './useChangeDescription';
import { useTemplateMoveOffer } from './useTemplateMoveOffer';

type SessionChange = { action: StatusAction } | { action: 'edit'; fields: Partial<SessionInput> };

/** Resolves with whether the change was made. */
type ChangeSession = (session: Session, change: SessionChange) => Promise<boolean>;

/** Changes one session with a queued write, which works offline. */
function useSingleChange(): ChangeSession {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { showMessage } = useDialog();
  const showSnackbar = useSnackbar();
  const submitWrite = useSubmitWrite();
  const confirmChange = useChangeConfirmation();
  const { describeNotifications } = useChangeDescription();
  const context = useScheduleContext();
  const { records } = context;
  const now = useNow();

  function findRefusalReason({ id }: Session, action: ChangeAction) {
    if (action !== 'cancel' && action !== 'delete') return null;
    if (hasAttendees(records, id)) return 'attended';
    return action === 'delete' && records.listBy('paymentsBySession', id).length > 0
      ? 'paid'
      : null;
  }

  return async (session, change) => {
    const { action } = change;
    const reason = findRefusalReason(session, action);
    if (reason) {
      await showMessage({
        title: t(`diary.refusal.${reason}.title`),
        message: t(`diary.refusal.${reason}.message`),
      });
      return false;
    }

    const buildRequest = (refundPaymentIds?: string[]) =>
      change.action === 'edit'
        ? buildSessionEdit(context, session, change.fields)
        : buildStatusChange(change.action, session.id, refundPaymentIds);
    const impact = getClientImpact(records, [buildRequest()], now);
    const message = joinSentences(
      t('diary.change.session', { title: session.title, start: formatDateTime(session.startsAt) }),
      describeNotifications(impact),
    );
    const needsConfirmation =
      action === 'cancel' || action === 'delete' || impact.notifiedCount > 0;
    const answer = needsConfirmation
      ? await confirmChange({ action, sessionCount: 1, message, payments: impact.payments })
      : {};
    if (!answer || !submitWrite(buildRequest(answer.refundPaymentIds))) return false;
    showSnackbar({ message: t(`diary.change.${action}.done`, { count: 1 }) });
    return true;
  };
}

/** Returns a function that changes a session, and for one in a series first asks how many. */
export function useSessionChange(): ChangeSession {
  const { t } = useTranslation();
  const { askChoice } = useDialog();
  const isOnline = useIsOnline();
  const changeOne = useSingleChange();
  const changeMany = useBulkChange();
  const offerTemplateMove = useTemplateMoveOffer();

  return async (session, change) => {
    if (session.seriesId === null) return changeOne(session, change);
    const scopes = isOnline ? (['one', 'following'] as const) : (['one'] as const);
    const scope = await askChoice({
      title: t(`diary.change.${change.action}.scope`),
      message: t(isOnline ? 'diary.scope.message' : 'diary.scope.offlineMessage'),
      choices: scopes.map((value) => ({
        value,
        label: t(`diary.scope.${value}`),
        variant: 'outline',
      })),
      cancelLabel: t('diary.change.goBack'),
    });
    if (scope === null) return false;
    if (scope === 'one') return changeOne(session, change);
    const isChanged = await changeMany({ ...change, target: { sessionId: session.id } });
    if (isChanged && change.action === 'edit') await offerTemplateMove(session, change.fields);
    return isChanged;
  };
}
