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
  context.draft.put('reviews', {
    id: details.id ?? deriveId(context.writeId, `review/${kind}/${subject.sessionId}/${memberId}`),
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
