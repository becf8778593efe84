import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant, Payment } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { usePaymentAppearance } from '../../../components/paymentAppearance';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../store/hooks';

interface Props {
  sessionId: string;
  title: string;
  startsAt: Instant;
  payment: Payment | null;
}

export const AttendanceRow = memo(function AttendanceRow({
  sessionId,
  title,
  startsAt,
  payment,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const getAppearance = usePaymentAppearance();
  // An open due is cached without its attendance, and an unsent settlement may have covered it.
  const currentPayment =
    useRecords((records) => records.get('payments', payment?.id ?? null)) ?? payment;
  const appearance = currentPayment && getAppearance(currentPayment);
  return (
    <ListRow
      icon="checkCircle"
      title={title}
      subtitle={formatDateTime(startsAt)}
      trailing={
        <Pill
          label={appearance?.label ?? t('members.history.noPayment')}
          tone={appearance?.tone ?? 'warning'}
        />
      }
      onPress={() => navigation.navigate('CheckIn', { sessionId })}
    />
  );
});
