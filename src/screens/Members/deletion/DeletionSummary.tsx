import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import type { DeletionPreview } from '../../../../domain/api/members';
import type { Money } from '../../../../domain/records';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';

const COUNT_FIELDS = ['attendanceCount', 'paymentCount', 'cardCount', 'bookingCount'] as const;

export function RevenueNotice({ preview }: { preview: DeletionPreview }) {
  const { revenue, duesCollected } = preview;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (revenue + duesCollected === 0) return null;
  return (
    <Notice
      icon="warning"
      message={t(`members.delete.${duesCollected > 0 ? 'revenueAndDues' : 'revenue'}`, {
        revenue: formatMoney(revenue),
        dues: formatMoney(duesCollected),
      })}
    />
  );
}

export function RemovedRecords({
  preview,
  dueBalance,
}: {
  preview: DeletionPreview;
  dueBalance: Money;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const items = compact([
    ...COUNT_FIELDS.map(
      (field) => preview[field] > 0 && t(`members.delete.${field}`, { count: preview[field] }),
    ),
    dueBalance > 0 && t('members.delete.owed', { amount: formatMoney(dueBalance) }),
  ]);
  return (
    <Text color="secondary">
      {items.length > 0
        ? t('members.delete.removesRecords', { records: items.join(', ') })
        : t('members.delete.removesDetails')}
    </Text>
  );
}
