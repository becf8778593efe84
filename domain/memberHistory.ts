import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import type { DeletionPreview, HistoryPage } from './api/members';
import { formatCursor } from './api/paging';
import { getMoneyTotals } from './insights/moneyTotals';
import type { Instant, Payment } from './records';
import type { RecordReader } from './store/recordReader';

export const HISTORY_KINDS = ['payments', 'attendance'] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

export type HistoryEntry =
  | { kind: 'payments'; id: string; at: Instant; payment: Payment }
  /** `id`, `at` and `title` are the session's. */
  | { kind: 'attendance'; id: string; at: Instant; title: string; payment: Payment | null };

function listPaymentEntries(records: RecordReader, memberId: string): HistoryEntry[] {
  return records
    .listBy('paymentsByMember', memberId)
    .map((payment) => ({ kind: 'payments', id: payment.id, at: payment.createdAt, payment }));
}

function listAttendanceEntries(records: RecordReader, memberId: string): HistoryEntry[] {
  return records.listBy('attendancesByMember', memberId).flatMap((attendance) => {
    const session = records.get('sessions', attendance.sessionId);
    const payment =
      attendance.paymentId === null ? null : records.get('payments', attendance.paymentId);
    // Outside its cached window, a phone can hold an attendance without its session or payment.
    if (!attendance.attended || !session || payment === undefined) return [];
    const { id, startsAt, title } = session;
    return { kind: 'attendance', id, at: startsAt, title, payment };
  });
}

/** Lists the part of a member's history that `records` holds, newest first. */
export function listHistoryEntries(
  records: RecordReader,
  memberId: string,
  kind: HistoryKind,
): HistoryEntry[] {
  const listEntries = kind === 'payments' ? listPaymentEntries : listAttendanceEntries;
  return orderBy(listEntries(records, memberId), formatCursor, 'desc');
}

/** Cached entries older than the last of `pages` are left out, so that the list has no gap. */
export function combineHistory(
  cachedEntries: readonly HistoryEntry[],
  pages: readonly HistoryPage<HistoryEntry>[],
): HistoryEntry[] {
  const lastCursor = pages.at(-1)?.nextCursor ?? '';
  const pageEntries = pages.flatMap((page) => page.entries);
  const entries = unionBy(cachedEntries, pageEntries, 'id').filter(
    (entry) => formatCursor(entry) >= lastCursor,
  );
  return orderBy(entries, formatCursor, 'desc');
}

export function countAttendedClasses(records: RecordReader, memberId: string): number {
  return records.listBy('attendancesByMember', memberId).filter(({ attended }) => attended).length;
}

/** `records` must hold the member's whole history. */
export function summarizeHistory(records: RecordReader, memberId: string): DeletionPreview {
  const payments = records.listBy('paymentsByMember', memberId);
  const { revenue, duesCollected } = getMoneyTotals(payments);
  return {
    attendanceCount: countAttendedClasses(records, memberId),
    paymentCount: payments.length,
    cardCount: records.listBy('cardsByMember', memberId).length,
    bookingCount: records.list('bookings').filter((booking) => booking.memberId === memberId)
      .length,
    revenue,
    duesCollected,
  };
}
