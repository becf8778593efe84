import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, Money, MoneyMethod } from '../../../../domain/records';
import { createId } from '../../../device/createId';
import { useFormat } from '../../../hooks/useFormat';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { useWriteSnackbar } from '../../../hooks/useWriteSnackbar';

/** Returns a function that records one settlement, however often it is called, and offers Undo. */
export function useSettleDues(
  member: Member,
  onSettled: () => void,
): (method: MoneyMethod, amount: Money) => void {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useWriteSnackbar();
  const isRecordedRef = useRef(false);

  return (method, amount) => {
    if (isRecordedRef.current) return;
    const docId = createId();
    const payload = { memberId: member.id, kind: 'settlement', method, amount } as const;
    if (!submitWrite({ type: 'payments.set', docId, payload })) return;
    isRecordedRef.current = true;
    onSettled();
    const balance = member.dueBalance - amount;
    showSnackbar({
      message: t(`members.settle.${balance > 0 ? 'partlySettled' : 'settled'}`, {
        name: member.firstName,
        amount: formatMoney(amount),
        balance: formatMoney(balance),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => submitWrite({ type: 'payments.delete', docId, payload: {} }),
      },
    });
  };
}
