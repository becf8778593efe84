import { getOutstandingAmount } from '../dues';
import type { Member, Money, PaymentMethod } from '../records';
import { listAttendedMemberIds, listBlankAttendances, listConfirmedBookings } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import { listMembersByName } from './roster';

export interface SessionTotals {
  attendedCount: number;
  byMethod: Record<PaymentMethod, { count: number; amount: Money }>;
  /** Cash and card for this session's attendances. Card sales and settlements are not included. */
  taken: Money;
  /** The part of this session's dues that no settlement covers. */
  outstanding: Money;
}

export function getSessionTotals(records: RecordReader, sessionId: string): SessionTotals {
  const byMethod = {
    cash: { count: 0, amount: 0 },
    card: { count: 0, amount: 0 },
    stamp: { count: 0, amount: 0 },
    free: { count: 0, amount: 0 },
    due: { count: 0, amount: 0 },
  };
  let outstanding = 0;
  for (const payment of records.listBy('paymentsBySession', sessionId)) {
    byMethod[payment.method].count += 1;
    byMethod[payment.method].amount += payment.amount;
    outstanding += getOutstandingAmount(payment);
  }
  return {
    attendedCount: listAttendedMemberIds(records, sessionId).length,
    byMethod,
    taken: byMethod.cash.amount + byMethod.card.amount,
    outstanding,
  };
}

/** Lists the attended members whose payment is blank. */
export function listBlankMembers(records: RecordReader, sessionId: string): Member[] {
  const memberIds = listBlankAttendances(records, sessionId).map(({ memberId }) => memberId);
  return listMembersByName(records, memberIds);
}

/** Lists the members who hold a confirmed booking and are not attended. */
export function listAbsentMembers(records: RecordReader, sessionId: string): Member[] {
  const attendedIds = new Set(listAttendedMemberIds(records, sessionId));
  const memberIds = listConfirmedBookings(records, sessionId)
    .map(({ memberId }) => memberId)
    .filter((memberId) => !attendedIds.has(memberId));
  return listMembersByName(records, memberIds);
}
