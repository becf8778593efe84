import { getAttendanceId } from '../../ids';
import { isMoneyMethod } from '../../money';
import type { Attendance, PaymentMethod } from '../../records';
import { getClosingTime } from '../../sessions';
import { clampTakenAt, setClassPayment, type PaymentChoice } from '../classPayment';
import { getSessionSubject, requireMember, requireSession, type WriteContext } from '../context';
import { RefusalError } from '../refusal';
import { addReview } from '../reviewLog';
import type { Payload } from '../write';

type AttendancePayload = Payload<'attendances.set'>;
type AttendanceFields = Pick<Attendance, 'sessionId' | 'memberId' | 'source' | 'attended'>;

/** Creates or updates the attendance and leaves its payment unchanged. */
export function markAttendance(
  context: WriteContext,
  { sessionId, memberId, source, attended }: AttendanceFields,
): Attendance {
  const { draft, author, at } = context;
  const session = requireSession(context, sessionId);
  requireMember(context, memberId);
  if (author.role !== 'owner' && at >= getClosingTime(session)) {
    throw new RefusalError('session_closed');
  }

  if (attended && session.status === 'cancelled') {
    draft.patch('sessions', sessionId, { status: 'scheduled', updatedAt: at });
    addReview(context, 'sessionRestored', { memberId, subject: getSessionSubject(session) });
  }

  const id = getAttendanceId(sessionId, memberId);
  const existing = draft.get('attendances', id);
  const attendance: Attendance = {
    id,
    studioId: author.studioId,
    sessionId,
    memberId,
    source,
    paymentId: null,
    replacedPayment: null,
    ...existing,
    attended,
    checkedInAt: attended ? (existing?.checkedInAt ?? at) : null,
    updatedBy: author.userId,
  };
  draft.put('attendances', attendance);
  return attendance;
}

function toPaymentChoice(
  context: WriteContext,
  { replacedPayment }: Attendance,
  { method, amount, takenAt, restorePaymentId }: NonNullable<AttendancePayload['payment']>,
): PaymentChoice {
  if (replacedPayment?.method === method && replacedPayment.id === restorePaymentId) {
    return replacedPayment;
  }
  if (takenAt === undefined) return { method, amount };
  return { method, amount, createdAt: clampTakenAt(context, takenAt) };
}

export function setAttendance(
  context: WriteContext,
  _id: string,
  payload: AttendancePayload,
): void {
  const { attended, payment, seenPaymentId = null } = payload;
  const attendance = markAttendance(context, payload);
  const isKeptWhenAbsent = (method: PaymentMethod | undefined) =>
    isMoneyMethod(method) || (method === 'due' && payload.keepSettledDue);

  if (payment === null) {
    setClassPayment(context, attendance, null, seenPaymentId);
  } else if (payment && (attended || isKeptWhenAbsent(payment.method))) {
    setClassPayment(
      context,
      attendance,
      toPaymentChoice(context, attendance, payment),
      seenPaymentId,
    );
  } else if (!attended) {
    const current = context.draft.get('payments', attendance.paymentId);
    if (!isKeptWhenAbsent(current?.method)) {
      setClassPayment(context, attendance, null, seenPaymentId);
    }
  }
}
