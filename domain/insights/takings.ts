import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isMoneyMethod } from '../money';
import type { LocalDate, Money, MoneyMethod, Payment, Subject } from '../records';
import type { RecordReader } from '../store/recordReader';
import { getRangeBounds } from '../time';
import { getMoneyTotals, sumByMethod, type MoneyTotals } from './moneyTotals';

export interface Subtotal extends Record<MoneyMethod, Money> {
  paymentCount: number;
}

/** `cash` and `card` include settlements, so `cash` is the cash to count. */
export interface Takings extends Subtotal, MoneyTotals {
  staff: (Subtotal & { userId: string })[];
  classes: (Subtotal & Subject)[];
  cardSales: Payment[];
  settlements: Payment[];
}

function getSubtotal(payments: readonly Payment[]): Subtotal {
  return { ...sumByMethod(payments), paymentCount: payments.length };
}

function sumByStaff(payments: readonly Payment[]): Takings['staff'] {
  const subtotals = Object.entries(groupBy(payments, 'createdBy')).map(([userId, group]) => ({
    userId,
    ...getSubtotal(group),
  }));
  return orderBy(subtotals, ['cash', 'card'], ['desc', 'desc']);
}

function sumBySession(payments: readonly Payment[]): Takings['classes'] {
  const subtotals = uniqBy(payments, 'sessionId').map(({ sessionId, title, sessionStartsAt }) => ({
    sessionId,
    title,
    sessionStartsAt,
    ...getSubtotal(payments.filter((payment) => payment.sessionId === sessionId)),
  }));
  return sortBy(subtotals, ['sessionStartsAt', 'title']);
}

/** Summarizes the cash and card payments in `records` that were taken on `date`. */
export function getTakings(records: RecordReader, date: LocalDate, timeZone: string): Takings {
  const { start, end } = getRangeBounds({ from: date, to: date }, timeZone);
  const isIncluded = ({ method, createdAt }: Payment) =>
    isMoneyMethod(method) && createdAt >= start && createdAt < end;
  const payments = sortBy(records.list('payments').filter(isIncluded), ['createdAt', 'id']);
  return {
    ...getSubtotal(payments),
    ...getMoneyTotals(payments),
    staff: sumByStaff(payments),
    classes: sumBySession(payments.filter(({ kind }) => kind === 'class')),
    cardSales: payments.filter(({ kind }) => kind === 'cardSale'),
    settlements: payments.filter(({ kind }) => kind === 'settlement'),
  };
}
