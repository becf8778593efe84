import sortBy from 'lodash/sortBy';
import { getAttendanceId } from '../ids';
import { sortMembersByName } from '../members';
import type { Booking, Member, Session } from '../records';
import { countPlacesTaken, listConfirmedBookings, listRegulars } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import { getRecipient } from './notices';

export interface BookingEntry {
  booking: Booking;
  member: Member;
  isAttended: boolean;
  /** The address that notices about the booking go to. */
  recipient: string | null;
}

function isAttended(records: RecordReader, sessionId: string, memberId: string): boolean {
  return records.get('attendances', getAttendanceId(sessionId, memberId))?.attended ?? false;
}

/** Lists each member once, with their confirmed or else latest booking. Cancelled ones are last. */
export function listBookingEntries(records: RecordReader, sessionId: string): BookingEntry[] {
  const bookings = sortBy(records.listBy('bookingsBySession', sessionId), [
    ({ status }) => status === 'confirmed',
    'createdAt',
  ]);
  const bookingsByMember = new Map(bookings.map((booking) => [booking.memberId, booking]));
  const members = [...bookingsByMember.keys()].flatMap((id) => records.get('members', id) ?? []);
  const entries = sortMembersByName(members).flatMap((member) => {
    const booking = bookingsByMember.get(member.id);
    if (!booking) return [];
    const recipient = getRecipient(records, booking);
    return { booking, member, recipient, isAttended: isAttended(records, sessionId, member.id) };
  });
  return sortBy(entries, ({ booking }) => booking.status === 'cancelled');
}

function omitBooked(records: RecordReader, sessionId: string, members: readonly Member[]) {
  const bookedIds = new Set(
    listConfirmedBookings(records, sessionId).map(({ memberId }) => memberId),
  );
  return members.filter(({ id }) => !bookedIds.has(id));
}

export function listUnbookedRegulars(records: RecordReader, session: Session): Member[] {
  return omitBooked(records, session.id, listRegulars(records, session.templateId));
}

export function listBookableMembers(records: RecordReader, sessionId: string): Member[] {
  const activeMembers = records.list('members').filter(({ archived }) => !archived);
  return sortMembersByName(omitBooked(records, sessionId, activeMembers));
}

/** Counts the places taken once `memberIds`, who hold no booking yet, are booked in. */
export function countPlacesAfterBooking(
  records: RecordReader,
  sessionId: string,
  memberIds: readonly string[],
): number {
  const absentIds = memberIds.filter((memberId) => !isAttended(records, sessionId, memberId));
  return countPlacesTaken(records, sessionId) + absentIds.length;
}
