import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getOutstandingAmount, isFullySettled } from '../../domain/dues';
import type { Payment, PaymentMethod } from '../../domain/records';
import { useFormat } from '../hooks/useFormat';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

/** Each payment method is also the name of its icon. */
export const METHOD_TONES: Record<PaymentMethod, Tone> = {
  cash: 'paid',
  card: 'paid',
  stamp: 'paid',
  free: 'neutral',
  due: 'due',
};

export interface PaymentAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Returns a function that gives the props of a payment's Pill: "Cash £8", "Stamp", "Settled". */
export function usePaymentAppearance(): (payment: Payment) => PaymentAppearance {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  return useCallback(
    (payment) => {
      if (isFullySettled(payment))
        return { label: t('common.settled'), tone: 'paid', icon: 'checkCircle' };
      const { method } = payment;
      const name = t(`common.method.${method}`);
      const amount = method === 'due' ? getOutstandingAmount(payment) : payment.amount;
      const hasAmount = method !== 'stamp' && method !== 'free';
      return {
        label: hasAmount ? `${name} ${formatShortMoney(amount)}` : name,
        tone: METHOD_TONES[method],
        icon: method,
      };
    },
    [formatShortMoney, t],
  );
}
