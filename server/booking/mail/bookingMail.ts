import type { PublicSession } from '../../../domain/api/booking';
import type { NoticeKind } from '../../../domain/booking/notices';
import type { Studio } from '../../../domain/records';

export interface MailEntry {
  bookingId: string;
  session: PublicSession;
  previousSession?: PublicSession;
  /** Null when the mail says that the booking or its session is cancelled. */
  cancelToken: string | null;
}

/** The stored content of a queued mail. It is complete, because its session may be deleted. */
export interface BookingMail {
  kind: NoticeKind;
  recipient: string;
  clientName: string;
  studio: Pick<Studio, 'name' | 'slug' | 'currency' | 'timeZone' | 'bookingEnabled'>;
  /** In time order. There are several when one change affects a series. */
  entries: [MailEntry, ...MailEntry[]];
}

export function isCancellation(kind: NoticeKind): boolean {
  return kind === 'bookingCancelled' || kind === 'sessionCancelled';
}
