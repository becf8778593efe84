import type { ClientImpact } from '../api/schedule';
import type { Instant, Session } from '../records';
import { listConfirmedBookings } from '../sessions';
import type { RecordReader } from '../store/recordReader';
import type { WriteRequest } from '../writes/write';

/** Booked clients are told when a session that has not started is cancelled, deleted or moved. */
function notifiesClients(
  session: Session | undefined,
  request: WriteRequest,
  now: Instant,
): boolean {
  if (session?.status !== 'scheduled' || session.startsAt <= now) return false;
  if (request.type !== 'sessions.update') return request.type === 'sessions.delete';
  return request.payload.status === 'cancelled' || request.payload.startsAt !== undefined;
}

export function getClientImpact(
  records: RecordReader,
  sessionRequests: readonly WriteRequest[],
  now: Instant,
): ClientImpact {
  const notifiedMemberIds = sessionRequests
    .filter((request) => notifiesClients(records.get('sessions', request.docId), request, now))
    .flatMap((request) => listConfirmedBookings(records, request.docId))
    .filter((booking) => booking.email !== null)
    .map((booking) => booking.memberId);
  const payments = sessionRequests
    .flatMap((request) => records.listBy('paymentsBySession', request.docId))
    .filter(({ method }) => method === 'cash' || method === 'card')
    .map(({ id, amount }) => ({ id, amount }));
  return { notifiedCount: new Set(notifiedMemberIds).size, payments };
}
