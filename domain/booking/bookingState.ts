import type { Booking, Instant, Session } from '../records';

/** A client can cancel a booking only while it is "booked". */
export type BookingState = 'booked' | 'booking_cancelled' | 'session_cancelled' | 'session_started';

export function getBookingState(booking: Booking, session: Session, now: Instant): BookingState {
  if (booking.status === 'cancelled') return 'booking_cancelled';
  if (session.status === 'cancelled') return 'session_cancelled';
  return now < session.startsAt ? 'booked' : 'session_started';
}
