import { getAttendanceId } from '../../ids';
import type { Review } from '../../records';
import { getRestorableEntry } from '../../reviews';
import { setClassPayment } from '../classPayment';
import { requireMember, requireSession, type WriteContext } from '../context';
import { requireRecord } from '../refusal';
import type { Payload } from '../write';
import { markAttendance } from './attendances';

function restorePayment(context: WriteContext, review: Review, seenPaymentId: string | null): void {
  const entry = requireRecord(getRestorableEntry(review), 'invalid');
  const sessionId = requireSession(context, review.sessionId).id;
  const memberId = requireMember(context, review.memberId).id;
  // The check-in was refused together with the payment, so it is recorded together with it.
  const attendance =
    review.kind === 'paymentRefused'
      ? markAttendance(context, { sessionId, memberId, source: 'roster', attended: true })
      : requireRecord(context.draft.get('attendances', getAttendanceId(sessionId, memberId)));
  setClassPayment(context, attendance, entry, seenPaymentId);
}

export function resolveReview(
  context: WriteContext,
  id: string,
  { status, seenPaymentId }: Payload<'reviews.update'>,
): void {
  const review = context.draft.get('reviews', id);
  // Another phone has resolved it, deleted its member, or retried its payment with success.
  if (review?.status !== 'open') return;
  if (status === 'restored') {
    restorePayment(context, review, seenPaymentId ?? review.replacement?.id ?? null);
  }
  context.draft.patch('reviews', id, { status });
}
