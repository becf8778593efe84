import { randomUUID } from 'node:crypto';
import type { BookingRequest } from '../../domain/api/booking';
import { getBookingState } from '../../domain/booking/bookingState';
import {
  decideBooking,
  type BookingOutcome,
  type BookingRefusal,
} from '../../domain/booking/onlineBooking';
import { requireRecord } from '../../domain/writes/refusal';
import type { ServerContext } from '../context';
import { changeStudio } from '../sync/changeStudio';
import { findBookingDetails, loadRequestScope, type BookingKey } from './bookingRepository';
import { queueNotices } from './mail/queueNotices';

export const REFUSALS: Record<BookingRefusal, { status: number; message: string }> = {
  booking_disabled: { status: 409, message: 'The studio has disabled online booking.' },
  not_published: { status: 404, message: 'No published session has this sessionId.' },
  session_cancelled: { status: 409, message: 'The session is cancelled.' },
  booking_closed: { status: 409, message: 'The session has started or passed its cut-off.' },
  class_full: { status: 409, message: 'Class full' },
  too_many_bookings: { status: 429, message: 'This email has reached its daily booking limit.' },
};

/** Books under the studio's lock, and queues the confirmation in the same transaction. */
export function bookOnline(
  context: ServerContext,
  studioId: string,
  request: BookingRequest,
): Promise<BookingOutcome> {
  return changeStudio(context, studioId, async ({ trx, studio, now, save }) => {
    const records = await loadRequestScope(trx, studioId, request, now);
    const outcome = decideBooking({ records, studio, newBookingId: randomUUID(), now }, request);
    if (outcome.status !== 'created') return outcome;

    const { booking, changes } = outcome;
    const session = requireRecord(records.get('sessions', booking.sessionId));
    await save({ changes, deleted: {} });
    const confirmation = { kind: 'booked', recipient: request.email, booking, session } as const;
    await queueNotices(trx, studio, [confirmation], now);
    return outcome;
  });
}

/** Changes nothing if the booking is already cancelled or its session has started. */
export function cancelOnline(context: ServerContext, key: BookingKey): Promise<void> {
  return changeStudio(context, key.studioId, async ({ trx, now, save }) => {
    const details = await findBookingDetails(trx, key);
    if (!details || getBookingState(details.booking, details.session, now) !== 'booked') return;
    await save({
      changes: { bookings: [{ ...details.booking, status: 'cancelled' }] },
      deleted: {},
    });
  });
}
