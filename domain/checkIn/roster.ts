import partition from 'lodash/partition';
import { getAttendanceId } from '../ids';
import { findLikelyDuplicate, searchMembers, sortMembersByName, splitFullName } from '../members';
import type {
  Attendance,
  Booking,
  Member,
  Payment,
  Session,
  SessionStatus,
  StampCard,
} from '../records';
import { countPlacesTaken, listConfirmedBookings, listRegulars } from '../sessions';
import type { RecordReader } from '../store/recordReader';

/** Bounds the rows that one keystroke renders, whatever the studio's size. */
export const MAX_WALK_IN_MATCHES = 10;

/** One member's state in one session. The member need not be on the roster. */
export interface RosterEntry {
  sessionId: string;
  member: Member;
  source: Attendance['source'];
  attended: boolean;
  payment: Payment | undefined;
  booking: Booking | undefined;
  cards: readonly StampCard[];
}

interface RosterMatches {
  rosterIds: string[];
  walkInIds: string[];
  /** The matches beyond MAX_WALK_IN_MATCHES. */
  omittedCount: number;
  /** A member's full name equals the query. */
  hasNamesake: boolean;
}

function getSource(session: Session, member: Member, booking?: Booking): Attendance['source'] {
  if (booking?.source === 'online') return 'online';
  const isAssigned = member.assignedTemplateIds.some((id) => id === session.templateId);
  return booking || (isAssigned && !member.archived) ? 'roster' : 'walkin';
}

export function getRosterEntry(
  records: RecordReader,
  session: Session,
  memberId: string,
): RosterEntry | undefined {
  const member = records.get('members', memberId);
  if (!member) return undefined;
  const attendance = records.get('attendances', getAttendanceId(session.id, memberId));
  const booking = records
    .listBy('bookingsBySession', session.id)
    .find((candidate) => candidate.memberId === memberId && candidate.status === 'confirmed');
  return {
    sessionId: session.id,
    member,
    source: getSource(session, member, booking),
    attended: attendance?.attended ?? false,
    payment: records.get('payments', attendance?.paymentId ?? null),
    booking,
    cards: records.listBy('cardsByMember', memberId),
  };
}

/** Returns the distinct members of `memberIds` in name order. Unknown ids are skipped. */
export function listMembersByName(records: RecordReader, memberIds: readonly string[]): Member[] {
  return sortMembersByName(
    [...new Set(memberIds)].flatMap((id) => records.get('members', id) ?? []),
  );
}

/**
 * Lists who is assigned, booked, attended or paid, in no particular order. A closed session ignores
 * assignments, and a cancelled one also ignores bookings.
 */
export function getRosterIds(
  records: RecordReader,
  session: Session,
  status: SessionStatus,
): Set<string> {
  const isOpen = status === 'scheduled' || status === 'live';
  const regulars = isOpen ? listRegulars(records, session.templateId) : [];
  const bookings = status === 'cancelled' ? [] : listConfirmedBookings(records, session.id);
  const attendances = records
    .listBy('attendancesBySession', session.id)
    .filter(({ attended, paymentId }) => attended || paymentId !== null);
  return new Set([
    ...regulars.map(({ id }) => id),
    ...[...bookings, ...attendances].map(({ memberId }) => memberId),
  ]);
}

/** Matches `query` against the roster, then all others: exact names first, archived members last. */
export function searchRoster(
  membersByName: readonly Member[],
  rosterIds: readonly string[],
  query: string,
): RosterMatches {
  const rosterIdSet = new Set(rosterIds);
  const identity = { ...splitFullName(query), email: null, phone: null };
  const [namesakes, partialMatches] = partition(searchMembers(membersByName, query), (member) =>
    findLikelyDuplicate([member], identity),
  );
  const [archived, active] = partition(partialMatches, 'archived');
  const matchIds = [...namesakes, ...active, ...archived].map(({ id }) => id);
  const [matchingRosterIds, otherIds] = partition(matchIds, (id) => rosterIdSet.has(id));
  return {
    rosterIds: matchingRosterIds,
    walkInIds: otherIds.slice(0, MAX_WALK_IN_MATCHES),
    omittedCount: Math.max(0, otherIds.length - MAX_WALK_IN_MATCHES),
    hasNamesake: namesakes.length > 0,
  };
}

/** Whether checking `entry` in would take a place that the session does not have. */
export function wouldExceedCapacity(
  records: RecordReader,
  session: Session,
  entry?: RosterEntry,
): boolean {
  if (entry?.attended || entry?.booking) return false;
  return countPlacesTaken(records, session.id) >= session.capacity;
}

export function canEditRoster(status: SessionStatus, isOwner: boolean): boolean {
  return status === 'closed' ? isOwner : status !== 'cancelled';
}
