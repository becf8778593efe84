import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/records';
import { useDialog } from '../../../components/DialogProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';

function getConsequence({ kind, method }: Payment) {
  if (kind === 'settlement') return 'settlement';
  return method === 'due' ? 'due' : 'money';
}

/** Returns a function that asks for confirmation and then voids `payment`. */
export function useVoidPayment(payment: Payment, onVoided: () => void): () => void {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const { runAction } = useAsyncAction();
  const amount = useFormat().formatMoney(payment.amount);

  async function confirmAndVoid() {
    const isConfirmed = await askConfirmation({
      title: t('members.void.title', { amount }),
      message: t(`members.void.message.${getConsequence(payment)}`),
      confirmLabel: t('members.void.confirm'),
      destructive: true,
    });
    if (!isConfirmed || !submitWrite({ type: 'payments.delete', docId: payment.id, payload: {} }))
      return;
    onVoided();
    showSnackbar({ message: t('members.void.done', { amount }) });
  }

  return () => runAction(confirmAndVoid);
}
