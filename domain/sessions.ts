import { getAttendanceId } from './ids';
import type {
  Attendance,
  Booking,
  Instant,
  Member,
  Payment,
  Session,
  SessionStatus,
} from './records';
import type { RecordReader } from './store/recordReader';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from './time';

const AUTO_CLOSE_DELAY_MS = 12 * HOUR_MS;

export function getSessionEnd(session: Pick<Session, 'startsAt' | 'durationMin'>): Instant {
  return addMilliseconds(session.startsAt, session.durationMin * MINUTE_MS);
}

/** Returns when the session was closed, or will close automatically. */
export function getClosingTime(session: Session): Instant {
  const autoCloseAt = addMilliseconds(getSessionEnd(session), AUTO_CLOSE_DELAY_MS);
  return session.closedAt !== null && session.closedAt < autoCloseAt
    ? session.closedAt
    : autoCloseAt;
}

export function listAttendedMemberIds(records: RecordReader, sessionId: string): string[] {
  return records
    .listBy('attendancesBySession', sessionId)
    .filter((attendance) => attendance.attended)
    .map((attendance) => attendance.memberId);
}

export function hasAttendees(records: RecordReader, sessionId: string): boolean {
  return records
    .listBy('attendancesBySession', sessionId)
    .some((attendance) => attendance.attended);
}

/** Lists the attendances that are attended and have no payment. */
export function listBlankAttendances(records: RecordReader, sessionId: string): Attendance[] {
  return records
    .listBy('attendancesBySession', sessionId)
    .filter(({ attended, paymentId }) => attended && paymentId === null);
}

export function findClassPayment(
  records: RecordReader,
  sessionId: string,
  memberId: string,
): Payment | undefined {
  const attendance = records.get('attendances', getAttendanceId(sessionId, memberId));
  return records.get('payments', attendance?.paymentId ?? null);
}

export function listConfirmedBookings(records: RecordReader, sessionId: string): Booking[] {
  return records
    .listBy('bookingsBySession', sessionId)
    .filter((booking) => booking.status === 'confirmed');
}

/** Counts the distinct members who are attended or hold a confirmed booking. */
export function countPlacesTaken(records: RecordReader, sessionId: string): number {
  const bookedMemberIds = listConfirmedBookings(records, sessionId).map(
    (booking) => booking.memberId,
  );
  return new Set([...listAttendedMemberIds(records, sessionId), ...bookedMemberIds]).size;
}

export function getSessionStatus(
  records: RecordReader,
  session: Session,
  now: Instant,
): SessionStatus {
  if (session.status !== 'scheduled') return session.status;
  if (now >= getClosingTime(session)) return 'closed';
  return now >= session.startsAt || hasAttendees(records, session.id) ? 'live' : 'scheduled';
}

/** Lists the members who are assigned to the template and not archived. */
export function listRegulars(records: RecordReader, templateId: string | null): Member[] {
  if (templateId === null) return [];
  return records.listBy('membersByTemplate', templateId).filter((member) => !member.archived);
}
