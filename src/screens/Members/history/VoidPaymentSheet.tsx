import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Payment } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { LoadStatus } from '../../../components/LoadStatus';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useStaffName } from '../../../hooks/useStaffName';
import { useRecords } from '../../../store/hooks';
import { useLoadedRecords } from '../../../sync/useLoadedRecords';
import { useDescribeDue } from '../dues/useDescribeDue';
import { getPaymentTitle } from './getPaymentTitle';
import { useVoidPayment } from './useVoidPayment';

/** Shows a payment that satisfies `isVoidable`, and lets the owner void it. */
export function VoidPaymentSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const getStaffName = useStaffName();
  const describeDue = useDescribeDue();
  const voidPayment = useVoidPayment(payment, onClose);
  const isCached = useRecords((records) => records.get('payments', payment.id) !== undefined);
  const coveredDues = useRecords((records) =>
    payment.settlesPaymentIds.flatMap((id) => records.get('payments', id) ?? []),
  );
  // The payment and the dues that voiding reopens can be older than the cached window.
  const ledger = useLoadedRecords(`/members/${payment.memberId}/dues`);
  const canVoid = isCached || ledger.status === 'ready';

  return (
    <Sheet
      title={getPaymentTitle(payment, t)}
      subtitle={formatDateTime(payment.createdAt)}
      onClose={onClose}
      footer={
        canVoid && (
          <Button
            variant="danger"
            icon="void"
            label={t(
              `members.void.action.${payment.kind === 'settlement' ? 'settlement' : 'other'}`,
            )}
            onPress={voidPayment}
          />
        )
      }
    >
      <ListRow
        icon={payment.method}
        title={`${t(`common.method.${payment.method}`)} ${formatMoney(payment.amount)}`}
        subtitle={t('members.void.recordedBy', { name: getStaffName(payment.createdBy) })}
      />
      {coveredDues.length > 0 && (
        <View>
          <SectionHeading title={t('members.void.covered')} />
          {coveredDues.map((due) => {
            const { title, date } = describeDue(due);
            return (
              <ListRow
                key={due.id}
                icon="due"
                title={title}
                subtitle={joinDetails(date, formatMoney(due.amount))}
              />
            );
          })}
        </View>
      )}
      {!canVoid && <LoadStatus {...ledger} />}
    </Sheet>
  );
}
