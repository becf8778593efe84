import { getAttendanceId } from '../../ids';
import type { Review } from '../../records';
import { setClassPayment } from '../classPayment';
import { requireMember, requireSession, type WriteContext } from '../context';
import { RefusalError, requireRecord } from '../refusal';
import type { Payload } from '../write';

function restorePayment(context: WriteContext, review: Review, seenPaymentId: string | null): void {
  if (review.kind !== 'paymentReplaced' || review.payment === null)
    throw new RefusalError('invalid');
  const session = requireSession(context, review.sessionId);
  const member = requireMember(context, review.memberId);
  const attendance = requireRecord(
    context.draft.get('attendances', getAttendanceId(session.id, member.id)),
  );
  setClassPayment(context, attendance, review.payment, seenPaymentId);
}

export function resolveReview(
  context: WriteContext,
  id: string,
  { status, seenPaymentId }: Payload<'reviews.update'>,
): void {
  const review = requireRecord(context.draft.get('reviews', id));
  if (review.status !== 'open') return;
  if (status === 'restored')
    restorePayment(context, review, seenPaymentId ?? review.replacement?.id ?? null);
  context.draft.patch('reviews', id, { status });
}
