import { createEvents } from 'ics';
import compact from 'lodash/compact';
import { getSessionEnd } from '../../../domain/sessions';
import { toSingleLine } from '../../../domain/text';
import { isCancellation, type BookingMail } from './bookingMail';

/** A calendar replaces an event with one that has the same uid and a higher `sequence`. */
export function createCalendarFile(
  { kind, studio, entries }: BookingMail,
  sequence: number,
): string {
  const { error, value } = createEvents(
    entries.map(({ bookingId, session }) => ({
      uid: `${bookingId}@stamproll`,
      sequence,
      status: isCancellation(kind) ? 'CANCELLED' : 'CONFIRMED',
      start: Date.parse(session.startsAt),
      end: Date.parse(getSessionEnd(session)),
      title: toSingleLine(session.title),
      location: toSingleLine(compact([studio.name, session.location]).join(', ')),
    })),
    { productId: '-//Stamproll//Booking//EN' },
  );
  if (value === null) throw new Error('Creating the calendar file failed', { cause: error });
  return value;
}
