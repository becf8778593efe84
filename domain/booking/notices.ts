import type { Booking, ChangeSet, Instant, Session } from '../records';
import { listConfirmedBookings } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import type { RecordStore } from '../store/recordStore';

export type NoticeKind =
  'booked' | 'bookingCancelled' | 'sessionCancelled' | 'sessionMoved' | 'sessionRestored';

/** Something that a client is told by mail about one booking. */
export interface BookingNotice {
  kind: NoticeKind;
  recipient: string;
  booking: Booking;
  session: Session;
  /** Set for "sessionMoved". */
  previousSession?: Session;
}

/** Lists the sessions whose bookings `listNotices` needs for this change set. */
export function listNoticeSessionIds({ changes, deleted }: ChangeSet, now: Instant): string[] {
  const { sessions = [], bookings = [] } = changes;
  return [
    ...sessions.filter(({ startsAt }) => startsAt > now).map(({ id }) => id),
    ...bookings.filter(({ status }) => status === 'cancelled').map(({ sessionId }) => sessionId),
    ...(deleted.sessions ?? []),
  ];
}

/** An online booking keeps the address that was typed. One made by the studio follows the member. */
export function getRecipient(records: RecordReader, booking: Booking): string | null {
  if (booking.source === 'online') return booking.email;
  return records.get('members', booking.memberId)?.email ?? null;
}

function isMoved(previous: Session, current: Session): boolean {
  return (
    previous.startsAt !== current.startsAt ||
    previous.durationMin !== current.durationMin ||
    previous.location !== current.location
  );
}

function getNoticeKind(
  after: RecordReader,
  booking: Booking,
  previous: Session,
): NoticeKind | null {
  const session = after.get('sessions', previous.id);
  const wasCancelled = previous.status === 'cancelled';
  if (!session || session.status === 'cancelled') return wasCancelled ? null : 'sessionCancelled';

  // A merge cancels a duplicate booking, but the member keeps a place through the other one.
  const holdsPlace = listConfirmedBookings(after, session.id).some(
    ({ memberId }) => memberId === booking.memberId,
  );
  if (!holdsPlace) return wasCancelled ? null : 'bookingCancelled';
  if (wasCancelled) return 'sessionRestored';
  return isMoved(previous, session) ? 'sessionMoved' : null;
}

/** Lists what `changeSet` means for the confirmed bookings in `before`. Past classes get none. */
export function listNotices(
  before: RecordStore,
  changeSet: ChangeSet,
  now: Instant,
): BookingNotice[] {
  const after = before.applyChanges(changeSet);
  return before.list('sessions').flatMap((previous) => {
    const session = after.get('sessions', previous.id) ?? previous;
    if (session.startsAt <= now) return [];

    return listConfirmedBookings(before, session.id).flatMap((previousBooking) => {
      const booking = after.get('bookings', previousBooking.id) ?? previousBooking;
      const kind = getNoticeKind(after, booking, previous);
      const recipient = getRecipient(after, booking);
      if (!kind || !recipient || !after.get('members', booking.memberId)) return [];
      const previousSession = kind === 'sessionMoved' ? previous : undefined;
      return { kind, recipient, booking, session, previousSession };
    });
  });
}
