export const BOOKING_PATH_PREFIX = '/book/';

export function getStudioPath(slug: string): string {
  return `${BOOKING_PATH_PREFIX}${slug}`;
}

export function getSessionPath(slug: string, sessionId: string): string {
  return `${getStudioPath(slug)}/sessions/${sessionId}`;
}

export function getBookingPath(slug: string, bookingId: string): string {
  return `${getStudioPath(slug)}/bookings/${bookingId}`;
}

/** Holds no slug, so that a mailed link survives a change of the slug. */
export function getCancelPath(token: string): string {
  return `/cancel/${token}`;
}
