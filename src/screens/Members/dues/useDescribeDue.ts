import { useTranslation } from 'react-i18next';
import { getDueDate } from '../../../../domain/dues';
import type { Payment } from '../../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';

/** Returns a function that names what a due is for. An imported debt has no date of its own. */
export function useDescribeDue(): (due: Payment) => { title: string; date: string | null } {
  const { t } = useTranslation();
  const { formatDate, toDate } = useFormat();
  return (due) => ({
    title: due.title ?? t('members.earlierBalance'),
    date: due.title === null ? null : formatDate(toDate(getDueDate(due))),
  });
}
