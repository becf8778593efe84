import { useTranslation } from 'react-i18next';
import { buildCloseWrite } from '../../../domain/checkIn/attendanceWrites';
import { listBlankMembers } from '../../../domain/checkIn/summary';
import type { Member, Session } from '../../../domain/records';
import { getUnpaidMethod } from '../../../domain/writes/classPayment';
import { useDialog } from '../../components/DialogProvider';
import { useFormat } from '../../hooks/useFormat';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { formatNames } from './formatNames';
import { useGetRecords } from '../../store/hooks';

/** Returns a function that asks about blank payments, if any, and then closes `session`. */
export function useCloseSession(session: Session, onClosed: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { askChoice } = useDialog();
  const submitWrite = useSubmitWrite();
  const getRecords = useGetRecords();

  /** Resolves with `blanksAsDue`, or null if the user cancels. */
  function askToClose(blankMembers: readonly Member[]): Promise<boolean | null> {
    const count = blankMembers.length;
    if (count === 0) {
      return askChoice({
        title: t('checkIn.close.title'),
        message: t('checkIn.close.message'),
        choices: [{ value: false, label: t('checkIn.close.action') }],
      });
    }
    const method = getUnpaidMethod(session);
    return askChoice({
      title: t(`checkIn.close.${method}.title`),
      message: [
        t('checkIn.close.blanks', { count, names: formatNames(blankMembers, t) }),
        t(`checkIn.close.${method}.effect`, { count, amount: formatMoney(session.price) }),
      ].join(' '),
      choices: [
        { value: true, label: t(`checkIn.close.${method}.confirm`) },
        { value: false, label: t('checkIn.close.leaveBlank'), variant: 'outline' },
      ],
    });
  }

  return async () => {
    const blanksAsDue = await askToClose(listBlankMembers(getRecords(), session.id));
    if (blanksAsDue !== null && submitWrite(buildCloseWrite(session.id, blanksAsDue))) onClosed();
  };
}
