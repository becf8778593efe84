import { isCoveredBySettlement } from './dues';
import type { PaymentEntry, Review, ReviewKind } from './records';
import { findClassPayment } from './sessions';
import type { RecordReader } from './store/recordReader';

const RESTORABLE_KINDS: readonly ReviewKind[] = ['paymentReplaced', 'paymentRefused'];

/** Returns the class payment that resolving `review` as "restored" records. */
export function getRestorableEntry(review: Review): PaymentEntry | undefined {
  const { kind, sessionId, memberId, payment } = review;
  return RESTORABLE_KINDS.includes(kind) && sessionId && memberId && payment ? payment : undefined;
}

/** Restore is not offered in place of a due that a settlement covers. */
export function canRestoreReview(records: RecordReader, review: Review): boolean {
  const { sessionId, memberId } = review;
  if (!sessionId || !memberId || !getRestorableEntry(review)) return false;
  return !isCoveredBySettlement(findClassPayment(records, sessionId, memberId));
}
