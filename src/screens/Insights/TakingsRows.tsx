import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Subtotal } from '../../../domain/insights/takings';
import { getFullName } from '../../../domain/members';
import type { Payment } from '../../../domain/records';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useStaffName } from '../../hooks/useStaffName';
import { useRecords } from '../../store/hooks';

function MethodAmount({ method, amount }: Pick<Payment, 'method' | 'amount'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Text variant="caption" align="right">
      {t(`common.method.${method}`)} <Text variant="label">{formatMoney(amount)}</Text>
    </Text>
  );
}

interface SubtotalRowProps {
  title: string;
  detail?: string | null;
  subtotal: Subtotal;
  onPress?: () => void;
}

export function SubtotalRow({ title, detail, subtotal, onPress }: SubtotalRowProps) {
  const { t } = useTranslation();
  const { cash, card, paymentCount } = subtotal;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(detail, t('insights.takings.paymentCount', { count: paymentCount }))}
      onPress={onPress}
      trailing={
        <View>
          {cash > 0 && <MethodAmount method="cash" amount={cash} />}
          {card > 0 && <MethodAmount method="card" amount={card} />}
        </View>
      }
    />
  );
}

export function PaymentRow({ payment }: { payment: Payment }) {
  const { formatTime } = useFormat();
  const getStaffName = useStaffName();
  const navigation = useNavigation();
  const { memberId, title, method, amount, createdAt, createdBy } = payment;
  const member = useRecords((records) => records.get('members', memberId));
  return (
    <ListRow
      title={member ? getFullName(member) : ''}
      subtitle={joinDetails(formatTime(createdAt), title, getStaffName(createdBy))}
      onPress={() => navigation.navigate('MemberProfile', { memberId })}
      trailing={<MethodAmount method={method} amount={amount} />}
    />
  );
}
