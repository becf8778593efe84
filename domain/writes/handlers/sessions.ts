import { deriveId } from '../../ids';
import type { Session } from '../../records';
import { DEFAULT_CLASS_COLOUR } from '../../schemas/classes';
import { getClosingTime, hasAttendees, listBlankAttendances } from '../../sessions';
import { getUnpaidChoice, setClassPayment } from '../classPayment';
import { assertNotDeleted, getSessionSubject, requireSession, type WriteContext } from '../context';
import { RefusalError } from '../refusal';
import type { Payload } from '../write';
import { bookMember } from './bookings';

function bookMembers(
  context: WriteContext,
  sessionId: string,
  memberIds: readonly string[] = [],
): void {
  for (const memberId of memberIds.filter((id) => context.draft.get('members', id))) {
    bookMember(context, deriveId(context.writeId, `booking/${sessionId}/${memberId}`), {
      sessionId,
      memberId,
    });
  }
}

/** Payments hold a copy of their session's title and start, which must follow an edit. */
function updatePaymentSubjects({ draft }: WriteContext, session: Session): void {
  for (const payment of draft.listBy('paymentsBySession', session.id)) {
    draft.patch('payments', payment.id, getSessionSubject(session));
  }
}

function closeSession(context: WriteContext, session: Session, blanksAsDue = false): void {
  const { draft, author, at } = context;
  if (session.status === 'cancelled') throw new RefusalError('session_cancelled');
  // Two phones may both close a session. An assistant's later close changes nothing.
  if (author.role !== 'owner' && at >= getClosingTime(session)) return;
  draft.patch('sessions', session.id, { status: 'closed', closedAt: session.closedAt ?? at });
  if (!blanksAsDue) return;
  for (const attendance of listBlankAttendances(draft, session.id)) {
    setClassPayment(context, attendance, getUnpaidChoice(session), null);
  }
}

function cancelSession(
  context: WriteContext,
  session: Session,
  refundPaymentIds: readonly string[] = [],
): void {
  const { draft } = context;
  if (hasAttendees(draft, session.id)) throw new RefusalError('has_attendance');
  draft.patch('sessions', session.id, { status: 'cancelled', closedAt: null });
  for (const attendance of draft.listBy('attendancesBySession', session.id)) {
    if (attendance.paymentId !== null && refundPaymentIds.includes(attendance.paymentId)) {
      setClassPayment(context, attendance, null, attendance.paymentId);
    }
  }
}

export function setSession(
  context: WriteContext,
  id: string,
  payload: Payload<'sessions.set'>,
): void {
  const { draft } = context;
  const { bookMemberIds, templateId = null, ...fields } = payload;
  assertNotDeleted(context, id, 'session_deleted');
  const template = draft.get('classTemplates', templateId);
  draft.put('sessions', {
    id,
    studioId: context.author.studioId,
    templateId: template?.id ?? null,
    seriesId: null,
    colour: template?.colour ?? DEFAULT_CLASS_COLOUR,
    location: template?.location ?? null,
    published: false,
    status: 'scheduled',
    closedAt: null,
    ...draft.get('sessions', id),
    ...fields,
    updatedAt: context.at,
  });
  bookMembers(context, id, bookMemberIds);
}

export function updateSession(
  context: WriteContext,
  id: string,
  payload: Payload<'sessions.update'>,
): void {
  const { status, blanksAsDue, refundPaymentIds, bookMemberIds, ...fields } = payload;
  const session = { ...requireSession(context, id), ...fields, updatedAt: context.at };
  context.draft.put('sessions', session);
  if (fields.title || fields.startsAt) updatePaymentSubjects(context, session);
  if (status === 'closed') closeSession(context, session, blanksAsDue);
  if (status === 'cancelled') cancelSession(context, session, refundPaymentIds);
  if (status === 'scheduled') context.draft.patch('sessions', id, { status, closedAt: null });
  bookMembers(context, id, bookMemberIds);
}

export function deleteSession({ draft }: WriteContext, id: string): void {
  if (!draft.get('sessions', id)) return;
  if (hasAttendees(draft, id)) throw new RefusalError('has_attendance');
  if (draft.listBy('paymentsBySession', id).length > 0) throw new RefusalError('has_payments');
  for (const attendance of draft.listBy('attendancesBySession', id)) {
    draft.delete('attendances', attendance.id);
  }
  for (const booking of draft.listBy('bookingsBySession', id)) draft.delete('bookings', booking.id);
  draft.delete('sessions', id);
}
