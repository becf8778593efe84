import type { TFunction } from 'i18next';
import type { Payment } from '../../../../domain/records';

export function getPaymentTitle(payment: Payment, t: TFunction): string {
  if (payment.kind === 'settlement') return t('members.history.settlement');
  return payment.title ?? t('members.earlierBalance');
}
