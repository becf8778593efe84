import { deriveId } from '../ids';
import { isMoneyMethod } from '../money';
import type { Attendance, Instant, Payment, PaymentEntry, Session } from '../records';
import { listUsableCards } from '../stampCards';
import { getSessionSubject, requireSession, type WriteContext } from './context';
import { buildPayment, replacePayment } from './paymentLedger';
import { addReview, toPaymentEntry } from './reviewLog';

/** Omitted fields default to the next usable card, the write's time and the write's author. */
export type PaymentChoice = Pick<PaymentEntry, 'method' | 'amount'> & Partial<PaymentEntry>;

/** An unpaid attendance is due at the session's price, or free if the price is 0. */
export function getUnpaidMethod(session: Session): 'due' | 'free' {
  return session.price > 0 ? 'due' : 'free';
}

export function getUnpaidChoice(session: Session): PaymentChoice {
  return { method: getUnpaidMethod(session), amount: session.price };
}

export function deriveClassPaymentId(writeId: string, attendanceId: string): string {
  return deriveId(writeId, `payment/${attendanceId}`);
}

/** A payment is never dated in the future. */
export function clampTakenAt({ now }: WriteContext, takenAt: Instant): Instant {
  return takenAt < now ? takenAt : now;
}

function isSameChoice(payment: Payment, choice: PaymentChoice): boolean {
  if (payment.method !== choice.method) return false;
  if (choice.method === 'stamp' || choice.method === 'free') return true;
  return (
    payment.amount === choice.amount &&
    payment.createdAt === (choice.createdAt ?? payment.createdAt) &&
    payment.createdBy === (choice.createdBy ?? payment.createdBy)
  );
}

function assignStampCard(
  { draft }: WriteContext,
  session: Session,
  memberId: string,
  choice: PaymentChoice,
): PaymentChoice {
  const cards = draft.listBy('cardsByMember', memberId);
  const requestedCard = cards.find((card) => card.id === choice.stampCardId && card.remaining > 0);
  const card = requestedCard ?? listUsableCards(cards, session.startsAt)[0];
  return card ? { ...choice, stampCardId: card.id } : getUnpaidChoice(session);
}

function buildClassPayment(
  context: WriteContext,
  attendance: Attendance,
  choice: PaymentChoice,
): Payment {
  const { id: attendanceId, memberId } = attendance;
  const session = requireSession(context, attendance.sessionId);
  return buildPayment(context, {
    ...(choice.method === 'stamp' ? assignStampCard(context, session, memberId, choice) : choice),
    ...getSessionSubject(session),
    id: deriveClassPaymentId(context.writeId, attendanceId),
    kind: 'class',
    memberId,
    attendanceId,
  });
}

/**
 * Sets the attendance's payment, or removes it if `choice` is null. The last write wins; a cash or
 * card payment other than `seenPaymentId` is preserved in a review.
 */
export function setClassPayment(
  context: WriteContext,
  attendance: Attendance,
  choice: PaymentChoice | null,
  seenPaymentId: string | null,
): void {
  const { memberId } = attendance;
  const previous = context.draft.get('payments', attendance.paymentId);
  const previousMoney = isMoneyMethod(previous?.method) ? previous : undefined;
  const unseenMoney = previousMoney?.id === seenPaymentId ? undefined : previousMoney;
  if (!previous && !choice) return;
  if (previous && choice && !unseenMoney && isSameChoice(previous, choice)) return;

  // Correcting a cash or card payment keeps its date and taker.
  const isCorrection = previousMoney && !unseenMoney && isMoneyMethod(choice?.method);
  const inherited = isCorrection
    ? { createdAt: previousMoney.createdAt, createdBy: previousMoney.createdBy }
    : {};
  const next = choice
    ? buildClassPayment(context, attendance, { ...inherited, ...choice })
    : undefined;

  replacePayment(context, previous, next);
  context.draft.patch('attendances', attendance.id, {
    paymentId: next?.id ?? null,
    replacedPayment: previous ? toPaymentEntry(previous) : attendance.replacedPayment,
  });
  if (unseenMoney) {
    addReview(context, 'paymentReplaced', {
      memberId,
      subject: unseenMoney,
      payment: unseenMoney,
      replacement: next,
    });
  }
  if (next && choice?.method === 'stamp' && next.method !== 'stamp') {
    addReview(context, 'stampUnavailable', { memberId, subject: next, replacement: next });
  }
}
