import { useTranslation } from 'react-i18next';
import { getOutstandingAmount, listOpenDues } from '../../../../domain/dues';
import type { Member, Payment } from '../../../../domain/records';
import { useServices } from '../../../device/services';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { useStudio } from '../../../hooks/useStudio';
import { useRecords } from '../../../store/hooks';
import { useDescribeDue } from './useDescribeDue';

/** Returns a function that opens the share sheet with a message listing the member's open dues. */
export function useShareReminder(member: Member): () => void {
  const { t } = useTranslation();
  const { files } = useServices();
  const studio = useStudio();
  const { formatMoney } = useFormat();
  const describeDue = useDescribeDue();
  const { runAction } = useAsyncAction();
  const dues = useRecords((records) => listOpenDues(records, member.id));

  function formatLine(due: Payment): string {
    const { title, date } = describeDue(due);
    return t('members.reminder.line', {
      description: date === null ? title : t('members.reminder.datedTitle', { title, date }),
      amount: formatMoney(getOutstandingAmount(due)),
    });
  }

  return () => {
    const message = t('members.reminder.message', {
      name: member.firstName,
      amount: formatMoney(member.dueBalance),
      lines: dues.map(formatLine).join('\n'),
      studio: studio.name,
    });
    runAction(() => files.shareText(message));
  };
}
