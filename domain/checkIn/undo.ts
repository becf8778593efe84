import type { Payment } from '../records';
import type { RecordReader } from '../store/recordReader';
import type { WriteRequest } from '../writes/write';
import { buildAttendanceWrite, type AttendanceChange } from './attendanceWrites';
import type { RosterEntry } from './roster';

/** One member's entry on either side of a user action. */
export interface RosterAction {
  before: RosterEntry;
  after: RosterEntry;
  /** The action also created the member. */
  isNewMember: boolean;
}

export function hasSameState(first: RosterEntry, second: RosterEntry | undefined): boolean {
  return (
    first.attended === second?.attended &&
    first.payment?.id === second.payment?.id &&
    first.payment?.method === second.payment?.method &&
    first.payment?.settledAmount === second.payment?.settledAmount
  );
}

/** Whether the member has gained nothing since creation but one attendance. */
function isMemberUnused(records: RecordReader, memberId: string): boolean {
  const member = records.get('members', memberId);
  return (
    member?.updatedAt === member?.createdAt &&
    records.listBy('attendancesByMember', memberId).length === 1 &&
    records.listBy('paymentsByMember', memberId).length === 0 &&
    records.listBy('cardsByMember', memberId).length === 0 &&
    !records.list('bookings').some((booking) => booking.memberId === memberId)
  );
}

function toRestoredPayment(payment: Payment | undefined): AttendanceChange['payment'] {
  if (!payment) return null;
  const { id, method, amount, createdAt } = payment;
  return { method, amount, takenAt: createdAt, restorePaymentId: id };
}

/** Valid only while the member's current entry has the same state as `action.after`. */
export function buildUndoWrite(
  records: RecordReader,
  { before, after, isNewMember }: RosterAction,
  canDeleteMembers: boolean,
): WriteRequest {
  const memberId = after.member.id;
  if (isNewMember && canDeleteMembers && isMemberUnused(records, memberId)) {
    return { type: 'members.delete', docId: memberId, payload: {} };
  }
  const isPaymentChanged = before.payment?.id !== after.payment?.id;
  return buildAttendanceWrite(after, {
    attended: before.attended,
    payment: isPaymentChanged ? toRestoredPayment(before.payment) : undefined,
    keepSettledDue: before.payment?.method === 'due',
  });
}
