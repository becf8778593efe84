import { deriveId } from '../ids';
import { isMoneyMethod } from '../money';
import type { Instant, Money, PaymentMethod } from '../records';
import { clampTakenAt } from './classPayment';
import { getSessionSubject, NO_SUBJECT, type WriteContext } from './context';
import type { RefusalCode } from './refusal';
import { addReview } from './reviewLog';
import { validateWrite } from './validateWrite';
import type { PendingWrite } from './write';

interface WritePayment {
  method: PaymentMethod;
  amount: Money;
  takenAt?: Instant;
  memberId: string;
  sessionId?: string;
  cardName?: string;
}

/** Returns the payment that a well-formed check-in, card sale or settlement carries. */
export function getWritePayment(pendingWrite: PendingWrite): WritePayment | null {
  const write = validateWrite(pendingWrite);
  if (write?.type === 'payments.set') return write.payload;
  if (write?.type === 'attendances.set' && write.payload.payment) {
    const { payment, memberId, sessionId } = write.payload;
    return { ...payment, memberId, sessionId };
  }
  if (write?.type === 'stampCards.set' && !write.payload.legacy) {
    const { payment, memberId, name } = write.payload;
    return { ...payment, memberId, cardName: name };
  }
  return null;
}

export function getFirstAttemptId(write: PendingWrite): string {
  return write.retryOf ?? write.id;
}

/** All retries of one write share one review. */
export function getRefusalReviewId(write: PendingWrite): string {
  return deriveId(getFirstAttemptId(write), 'review/paymentRefused');
}

/** Adds a review if the refused write records cash or card, because that money was really taken. */
export function reportRefusedPayment(
  context: WriteContext,
  write: PendingWrite,
  refusalCode: RefusalCode,
): void {
  const { draft, author, at } = context;
  const payment = getWritePayment(write);
  if (!payment || !isMoneyMethod(payment.method)) return;
  const id = getRefusalReviewId(write);
  // A refused retry must not reopen a review that the owner has resolved.
  if (draft.get('reviews', id)) return;
  const session = draft.get('sessions', payment.sessionId ?? null);
  addReview(context, 'paymentRefused', {
    id,
    memberId: draft.get('members', payment.memberId)?.id ?? null,
    subject: session
      ? getSessionSubject(session)
      : { ...NO_SUBJECT, title: payment.cardName ?? null },
    payment: {
      ...payment,
      id: getFirstAttemptId(write),
      stampCardId: null,
      createdAt: clampTakenAt(context, payment.takenAt ?? at),
      createdBy: author.userId,
    },
    refusalCode,
  });
}

/** Deletes the review of a refused payment once its author's retry has recorded that payment. */
export function clearRefusedPayment({ draft, author }: WriteContext, write: PendingWrite): void {
  if (write.retryOf === undefined) return;
  const review = draft.get('reviews', getRefusalReviewId(write));
  const payment = getWritePayment(write);
  if (!review?.payment || review.createdBy !== author.userId) return;
  if (review.payment.method === payment?.method && review.payment.amount === payment.amount) {
    draft.delete('reviews', review.id);
  }
}
