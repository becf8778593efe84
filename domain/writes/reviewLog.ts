import { deriveId } from '../ids';
import type { PaymentEntry, Review, ReviewKind, Subject } from '../records';
import { pickSubject, type WriteContext } from './context';

interface ReviewDetails extends Partial<Pick<Review, 'payment' | 'replacement' | 'refusalCode'>> {
  id?: string;
  memberId: string | null;
  subject: Subject;
}

export function toPaymentEntry({
  id,
  method,
  amount,
  stampCardId,
  createdAt,
  createdBy,
}: PaymentEntry): PaymentEntry {
  return { id, method, amount, stampCardId, createdAt, createdBy };
}

export function addReview(context: WriteContext, kind: ReviewKind, details: ReviewDetails): void {
  const { memberId, subject, payment, replacement } = details;
  // With the payment in the id, resolving a predicted review cannot resolve one about other money.
  const label = `review/${kind}/${subject.sessionId}/${memberId}/${payment?.id}`;
  context.draft.put('reviews', {
    id: details.id ?? deriveId(context.writeId, label),
    studioId: context.author.studioId,
    kind,
    status: 'open',
    memberId,
    ...pickSubject(subject),
    payment: payment ? toPaymentEntry(payment) : null,
    replacement: replacement ? toPaymentEntry(replacement) : null,
    refusalCode: details.refusalCode ?? null,
    createdAt: context.at,
    createdBy: context.author.userId,
  });
}
