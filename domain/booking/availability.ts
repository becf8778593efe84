import type { Instant, Session, Studio } from '../records';
import { countPlacesTaken, getSessionStatus } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import { addMilliseconds, HOUR_MS } from '../time';

export type ClosedReason =
  'booking_disabled' | 'not_published' | 'session_cancelled' | 'booking_closed';

/** Checks the four conditions of online booking. Returns null if all of them hold. */
export function getClosedReason(
  records: RecordReader,
  studio: Studio,
  session: Session,
  now: Instant,
): ClosedReason | null {
  if (!studio.bookingEnabled) return 'booking_disabled';
  if (!session.published) return 'not_published';
  const status = getSessionStatus(records, session, now);
  if (status === 'cancelled') return 'session_cancelled';
  const closesAt = addMilliseconds(session.startsAt, -studio.bookingCutoffHours * HOUR_MS);
  return status === 'scheduled' && now < closesAt ? null : 'booking_closed';
}

export function countFreePlaces(records: RecordReader, session: Session): number {
  return Math.max(0, session.capacity - countPlacesTaken(records, session.id));
}
