import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/records';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useFormat } from '../../../hooks/useFormat';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';

function getConsequence({ kind, method }: Payment) {
  if (kind === 'settlement') return 'settlement';
  return method === 'due' ? 'due' : 'money';
}

/** Returns a function that asks for confirmation and then voids `payment`. */
export function useVoidPayment(payment: Payment, onVoided: () => void): () => void {
  const { t } = useTranslation();
  const { confirmAndRun } = useConfirmedAction();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const amount = useFormat().formatMoney(payment.amount);

  async function voidPayment() {
    if (!submitWrite({ type: 'payments.delete', docId: payment.id, payload: {} })) return;
    onVoided();
    showSnackbar({ message: t('members.void.done', { amount }) });
  }

  return () =>
    void confirmAndRun({
      title: t('members.void.title', { amount }),
      message: t(`members.void.message.${getConsequence(payment)}`),
      confirmLabel: t('members.void.confirm'),
      destructive: true,
      action: voidPayment,
    });
}
