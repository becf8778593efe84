import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import type { ClientImpact } from '../../../../domain/api/schedule';
import type { StatusAction } from '../../../../domain/schedule/sessionWrites';
import { useDialog } from '../../../components/DialogProvider';
import { useFormat } from '../../../hooks/useFormat';

export type ChangeAction = StatusAction | 'edit';

interface Question {
  action: ChangeAction;
  sessionCount: number;
  /** Names the sessions and the consequences. */
  message: string;
  payments: ClientImpact['payments'];
}

/**
 * Returns a function that asks before a change, and for a cancellation also about money already
 * taken. It resolves with null if the user backs out.
 */
export function useChangeConfirmation() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { askChoice, askConfirmation } = useDialog();

  return async ({
    action,
    sessionCount,
    message,
    payments,
  }: Question): Promise<{ refundPaymentIds?: string[] } | null> => {
    const isConfirmed = await askConfirmation({
      title: t(`diary.change.${action}.question`, { count: sessionCount }),
      message,
      confirmLabel: t(`diary.change.${action}.confirm`, { count: sessionCount }),
      cancelLabel: t('diary.change.goBack'),
      destructive: action === 'cancel' || action === 'delete',
    });
    if (!isConfirmed) return null;
    if (action !== 'cancel' || payments.length === 0) return {};

    const answer = await askChoice({
      title: t('diary.refund.title'),
      message: t('diary.refund.message', { amount: formatMoney(sumBy(payments, 'amount')) }),
      choices: [
        { value: 'refunded', label: t('diary.refund.givenBack'), variant: 'outline' },
        { value: 'kept', label: t('diary.refund.kept'), variant: 'outline' },
      ],
      cancelLabel: t('diary.change.goBack'),
    });
    if (answer === null) return null;
    return answer === 'refunded' ? { refundPaymentIds: payments.map(({ id }) => id) } : {};
  };
}
