import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isCoveredBySettlement, isFullySettled, isVoidable } from '../../../../domain/dues';
import type { Payment } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { usePaymentAppearance } from '../../../components/paymentAppearance';
import { Pill } from '../../../components/Pill';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../store/hooks';
import { getPaymentTitle } from './getPaymentTitle';

const KIND_ICONS = { cardSale: 'stampCard', settlement: 'settle' } as const;

interface Props {
  payment: Payment;
  onSelectVoidable: (payment: Payment) => void;
}

function usePaymentDetails(payment: Payment): string {
  const { t } = useTranslation();
  const { toDate, formatDay, formatDate, formatShortMoney } = useFormat();
  const paymentDate = toDate(payment.createdAt);
  const classDate =
    payment.sessionStartsAt === null ? paymentDate : toDate(payment.sessionStartsAt);
  return joinDetails(
    formatDay(paymentDate),
    payment.kind === 'cardSale' && t('members.history.cardSale'),
    payment.sessionId !== null &&
      payment.attendanceId === null &&
      t('members.history.secondPayment'),
    classDate !== paymentDate && t('members.history.forClassOn', { date: formatDate(classDate) }),
    isCoveredBySettlement(payment) &&
      !isFullySettled(payment) &&
      t('members.history.partlyPaid', {
        settled: formatShortMoney(payment.settledAmount),
        amount: formatShortMoney(payment.amount),
      }),
  );
}

/** Opens the place where the payment can be corrected: its session, its card or the void sheet. */
export const PaymentRow = memo(function PaymentRow({ payment, onSelectVoidable }: Props) {
  const { kind, sessionId, stampCardId } = payment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { label, tone, icon } = usePaymentAppearance()(payment);
  const details = usePaymentDetails(payment);

  function getPressHandler() {
    if (isOwner && isVoidable(payment)) return () => onSelectVoidable(payment);
    if (sessionId !== null) return () => navigation.navigate('CheckIn', { sessionId });
    if (stampCardId !== null)
      return () => navigation.navigate('StampCard', { cardId: stampCardId });
    return undefined;
  }

  return (
    <ListRow
      icon={kind === 'class' ? icon : KIND_ICONS[kind]}
      title={getPaymentTitle(payment, t)}
      subtitle={details}
      trailing={<Pill label={label} tone={tone} />}
      onPress={getPressHandler()}
    />
  );
});
