import sumBy from 'lodash/sumBy';
import { isMoneyMethod } from '../money';
import type { Money, MoneyMethod, Payment } from '../records';

/** One payment, or the sum of several with the same kind and method. */
export type PaymentAmount = Pick<Payment, 'kind' | 'method' | 'amount'>;

export interface MoneyTotals {
  /** Cash and card, for classes and card sales. */
  revenue: Money;
  duesCollected: Money;
  totalReceived: Money;
}

function sumAmounts(
  payments: readonly PaymentAmount[],
  isIncluded: (payment: PaymentAmount) => boolean,
): Money {
  return sumBy(payments.filter(isIncluded), 'amount');
}

export function isRevenue({ kind, method }: PaymentAmount): boolean {
  return kind !== 'settlement' && isMoneyMethod(method);
}

export function getMoneyTotals(payments: readonly PaymentAmount[]): MoneyTotals {
  const revenue = sumAmounts(payments, isRevenue);
  const duesCollected = sumAmounts(payments, ({ kind }) => kind === 'settlement');
  return { revenue, duesCollected, totalReceived: revenue + duesCollected };
}

export function sumByMethod(payments: readonly PaymentAmount[]): Record<MoneyMethod, Money> {
  return {
    cash: sumAmounts(payments, ({ method }) => method === 'cash'),
    card: sumAmounts(payments, ({ method }) => method === 'card'),
  };
}

export function sumByKind(payments: readonly PaymentAmount[]): Record<'class' | 'cardSale', Money> {
  return {
    class: sumAmounts(payments, ({ kind }) => kind === 'class'),
    cardSale: sumAmounts(payments, ({ kind }) => kind === 'cardSale'),
  };
}
