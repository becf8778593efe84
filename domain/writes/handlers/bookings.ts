import { getFullName } from '../../members';
import { listConfirmedBookings } from '../../sessions';
import { requireMember, requireSession, type WriteContext } from '../context';
import { RefusalError, requireRecord } from '../refusal';
import type { Payload } from '../write';

/** Books a member in on the studio's behalf. Unlike an online booking, it may exceed capacity. */
export function bookMember(
  context: WriteContext,
  id: string,
  { sessionId, memberId }: Payload<'bookings.set'>,
): void {
  const { draft } = context;
  const session = requireSession(context, sessionId);
  const member = requireMember(context, memberId);
  if (session.status === 'cancelled') throw new RefusalError('session_cancelled');
  if (listConfirmedBookings(draft, sessionId).some((booking) => booking.memberId === memberId)) {
    return;
  }
  if (draft.get('bookings', id)) throw new RefusalError('already_exists');
  draft.put('bookings', {
    id,
    studioId: session.studioId,
    sessionId,
    memberId,
    name: getFullName(member),
    email: member.email,
    source: 'studio',
    status: 'confirmed',
    createdAt: context.at,
  });
}

export function cancelBooking({ draft }: WriteContext, id: string): void {
  draft.put('bookings', { ...requireRecord(draft.get('bookings', id)), status: 'cancelled' });
}
