import sortBy from 'lodash/sortBy';
import type { Instant, Money, Payment } from './records';
import type { RecordReader } from './store/recordReader';

interface DueAllocation {
  due: Payment;
  amount: Money;
}

export function getOutstandingAmount(payment: Payment): Money {
  return payment.method === 'due' ? payment.amount - payment.settledAmount : 0;
}

/** Once a settlement covers any part of a due, the app offers no change to it. */
export function isCoveredBySettlement(payment: Payment | undefined): boolean {
  return payment !== undefined && payment.settledAmount > 0;
}

export function isFullySettled(payment: Payment): boolean {
  return isCoveredBySettlement(payment) && getOutstandingAmount(payment) === 0;
}

/**
 * Matches the payments that belong to no check-in or card sale: a settlement, an imported debt,
 * and cash or card that a merge took off its class.
 */
export function isVoidable(payment: Payment): boolean {
  if (payment.kind === 'cardSale' || payment.attendanceId !== null) return false;
  return !isCoveredBySettlement(payment);
}

/** A class is owed from its start, whenever it was marked as due. */
export function getDueDate(due: Payment): Instant {
  return due.sessionStartsAt ?? due.createdAt;
}

/** Lists the member's dues that are not fully settled, oldest first. */
export function listOpenDues(records: RecordReader, memberId: string): Payment[] {
  const openDues = records
    .listBy('paymentsByMember', memberId)
    .filter((payment) => getOutstandingAmount(payment) > 0);
  return sortBy(openDues, [getDueDate, 'createdAt', 'id']);
}

/** Distributes `amount` over `dues` in order, giving each at most `getLimit(due)`. */
export function allocateToDues(
  dues: readonly Payment[],
  amount: Money,
  getLimit: (due: Payment) => Money = getOutstandingAmount,
): DueAllocation[] {
  const allocations: DueAllocation[] = [];
  let unallocated = amount;
  for (const due of dues) {
    if (unallocated <= 0) break;
    const share = Math.min(unallocated, getLimit(due));
    allocations.push({ due, amount: share });
    unallocated -= share;
  }
  return allocations;
}
