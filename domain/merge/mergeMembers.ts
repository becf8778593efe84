import orderBy from 'lodash/orderBy';
import type { MergePreview, MergeRequest } from '../api/members';
import { getAttendanceId } from '../ids';
import { countAttendedClasses } from '../memberHistory';
import type { Payment, StampEvent } from '../records';
import { countUsableStamps } from '../stampCards';
import { requireMember, type WriteContext } from '../writes/context';
import { rebalanceDues } from '../writes/paymentLedger';
import { combineMemberDetails } from './memberDetails';
import { mergeAttendance } from './mergeAttendance';

/** Moves everything except the attendances, and updates the references to those. */
function reassignRecords({ draft }: WriteContext, { keptId, mergedId }: MergeRequest): void {
  const getNewAttendanceId = ({ attendanceId, sessionId }: Payment | StampEvent) =>
    attendanceId !== null && sessionId !== null ? getAttendanceId(sessionId, keptId) : null;

  for (const payment of draft.listBy('paymentsByMember', mergedId)) {
    draft.patch('payments', payment.id, { attendanceId: getNewAttendanceId(payment) });
  }
  for (const card of draft.listBy('cardsByMember', mergedId)) {
    for (const event of draft.listBy('eventsByCard', card.id)) {
      draft.patch('stampEvents', event.id, { attendanceId: getNewAttendanceId(event) });
    }
  }
  for (const collection of ['bookings', 'payments', 'stampCards', 'reviews'] as const) {
    for (const record of draft.list(collection)) {
      if (record.memberId === mergedId) draft.patch(collection, record.id, { memberId: keptId });
    }
  }
}

/** A member holds one place in a session. An online booking stays, because it has a cancel link. */
function cancelSecondBookings({ draft }: WriteContext, memberId: string): void {
  const bookings = orderBy(
    draft
      .list('bookings')
      .filter((booking) => booking.memberId === memberId && booking.status === 'confirmed'),
    [(booking) => booking.source !== 'online', 'createdAt', 'id'],
  );
  const bookedSessionIds = new Set<string>();
  for (const { id, sessionId } of bookings) {
    if (bookedSessionIds.has(sessionId)) draft.patch('bookings', id, { status: 'cancelled' });
    bookedSessionIds.add(sessionId);
  }
}

/** Merges two members in `context.draft`, which must hold the whole history of both. */
export function mergeMembers(context: WriteContext, request: MergeRequest): MergePreview {
  const { draft, at } = context;
  const { keptId, mergedId } = request;
  const combined = combineMemberDetails(
    requireMember(context, keptId),
    requireMember(context, mergedId),
  );
  draft.put('members', { ...combined, updatedAt: at });
  draft.delete('members', mergedId);
  reassignRecords(context, request);
  cancelSecondBookings(context, keptId);
  const overlaps = draft
    .listBy('attendancesByMember', mergedId)
    .flatMap((attendance) => mergeAttendance(context, attendance, keptId) ?? []);
  // One member's credit now covers the other's dues.
  rebalanceDues(context, keptId);

  return {
    member: requireMember(context, keptId),
    stampCount: countUsableStamps(draft.listBy('cardsByMember', keptId), at),
    attendanceCount: countAttendedClasses(draft, keptId),
    overlaps: orderBy(overlaps, (overlap) => overlap.startsAt, 'desc'),
  };
}
