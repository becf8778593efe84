import { useTranslation } from 'react-i18next';
import type { Money } from '../../../../domain/records';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../hooks/useFormat';

export function BalancePill({ dueBalance }: { dueBalance: Money }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (dueBalance === 0) return null;
  const amount = formatMoney(Math.abs(dueBalance));
  return dueBalance > 0 ? (
    <Pill tone="due" label={t('members.due', { amount })} />
  ) : (
    <Pill tone="paid" label={t('members.credit', { amount })} />
  );
}
