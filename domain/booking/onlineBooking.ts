import type { BookingRequest } from '../api/booking';
import { deriveId } from '../ids';
import { buildNewMember, splitFullName } from '../members';
import type { Booking, Instant, Member, RecordLists, Studio } from '../records';
import { listConfirmedBookings } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import { addMilliseconds, DAY_MS } from '../time';
import { countFreePlaces, getClosedReason, type ClosedReason } from './availability';
import { findMemberByName, isCompatibleName, isSameName } from './nameMatching';

/** Allows a 26-week term in one sitting. Cancelled bookings count, since each one sent mail. */
export const MAX_DAILY_BOOKINGS_PER_EMAIL = 30;

export type BookingRefusal = ClosedReason | 'class_full' | 'too_many_bookings';

interface BookingContext {
  /** The session with its roster, and the members and recent bookings with the request's email. */
  records: RecordReader;
  studio: Studio;
  /** The id for a new booking. The id of a new member derives from it. */
  newBookingId: string;
  now: Instant;
}

export type BookingOutcome =
  | { status: 'refused'; code: BookingRefusal }
  | { status: 'repeated'; booking: Booking }
  | { status: 'created'; booking: Booking; changes: RecordLists };

export function getDailyLimitStart(now: Instant): Instant {
  return addMilliseconds(now, -DAY_MS);
}

function countRecentBookings({ records, now }: BookingContext, email: string): number {
  const start = getDailyLimitStart(now);
  return records
    .list('bookings')
    .filter(
      (booking) =>
        booking.source === 'online' && booking.email === email && booking.createdAt > start,
    ).length;
}

function createMember(context: BookingContext, name: string, email: string): Member {
  return buildNewMember({
    id: deriveId(context.newBookingId, 'member'),
    studioId: context.studio.id,
    ...splitFullName(name),
    email,
    createdAt: context.now,
  });
}

/** The members who have an email, and the places that they or the email hold in a session. */
interface EmailMatches {
  members: Member[];
  bookings: Booking[];
}

function matchEmail(records: RecordReader, { sessionId, email }: BookingRequest): EmailMatches {
  const members = records.list('members').filter((member) => member.email === email);
  const bookings = listConfirmedBookings(records, sessionId).filter(
    (booking) => booking.email === email || members.some(({ id }) => id === booking.memberId),
  );
  return { members, bookings };
}

function findRepeatedBooking(matches: EmailMatches, name: string): Booking | undefined {
  const member = findMemberByName(matches.members, name);
  return matches.bookings.find(
    (booking) =>
      isSameName(booking.name, name) ||
      (booking.memberId === member?.id &&
        (booking.source === 'studio' || isCompatibleName(booking.name, name))),
  );
}

interface MemberLink {
  memberId: string;
  newMember?: Member;
  relinkedBooking?: Booking;
}

function linkMember(
  context: BookingContext,
  { members, bookings }: EmailMatches,
  { name, email }: BookingRequest,
): MemberLink {
  const isEmailUnambiguous = members.length === 1 && bookings.length === 0;
  const member = isEmailUnambiguous ? members[0] : findMemberByName(members, name);
  if (!member) {
    const newMember = createMember(context, name, email);
    return { memberId: newMember.id, newMember };
  }
  const earlierBooking = bookings.find((booking) => booking.memberId === member.id);
  if (!earlierBooking) return { memberId: member.id };
  // The member booked for someone else first, so that booking is the one with a new member.
  const newMember = createMember(context, earlierBooking.name, email);
  const relinkedBooking = { ...earlierBooking, memberId: newMember.id };
  return { memberId: member.id, newMember, relinkedBooking };
}

/** Decides an online booking and returns the records to store. It changes no existing member. */
export function decideBooking(context: BookingContext, request: BookingRequest): BookingOutcome {
  const { records, studio, now } = context;
  const session = records.get('sessions', request.sessionId);
  if (!session) return { status: 'refused', code: 'not_published' };
  const closedReason = getClosedReason(records, studio, session, now);
  if (closedReason) return { status: 'refused', code: closedReason };

  const matches = matchEmail(records, request);
  const repeatedBooking = findRepeatedBooking(matches, request.name);
  if (repeatedBooking) return { status: 'repeated', booking: repeatedBooking };
  if (countFreePlaces(records, session) === 0) return { status: 'refused', code: 'class_full' };
  if (countRecentBookings(context, request.email) >= MAX_DAILY_BOOKINGS_PER_EMAIL) {
    return { status: 'refused', code: 'too_many_bookings' };
  }

  const { memberId, newMember, relinkedBooking } = linkMember(context, matches, request);
  const booking: Booking = {
    id: context.newBookingId,
    studioId: studio.id,
    memberId,
    ...request,
    source: 'online',
    status: 'confirmed',
    createdAt: now,
  };
  const changes = {
    members: newMember ? [newMember] : [],
    bookings: relinkedBooking ? [booking, relinkedBooking] : [booking],
  };
  return { status: 'created', booking, changes };
}
