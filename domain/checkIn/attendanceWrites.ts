import { isCoveredBySettlement } from '../dues';
import { getAttendanceId } from '../ids';
import { isMoneyMethod } from '../money';
import type { Instant, Money, Payment, PaymentMethod, Session } from '../records';
import { toLocalDate } from '../time';
import type { PayloadInput, WriteRequest } from '../writes/write';
import type { RosterEntry } from './roster';

export type AttendanceChange = Pick<
  PayloadInput<'attendances.set'>,
  'attended' | 'payment' | 'keepSettledDue'
>;

/** When the money for an earlier day's session was taken. */
export type PaymentTiming = 'atClass' | 'today';

export interface PaymentSelection {
  method: PaymentMethod;
  amount: Money;
  timing: PaymentTiming | null;
}

export function isOnEarlierDay(session: Session, now: Instant, timeZone: string): boolean {
  return toLocalDate(session.startsAt, timeZone) < toLocalDate(now, timeZone);
}

/**
 * Returns null if there is nothing to ask: the session is not on an earlier day, or `current` is
 * cash or card and keeps its date. A due was not paid at the class, so it defaults to today.
 */
export function getDefaultTiming(isEarlierDay: boolean, current?: Payment): PaymentTiming | null {
  if (!isEarlierDay || isMoneyMethod(current?.method)) return null;
  return current?.method === 'due' ? 'today' : 'atClass';
}

/** Choosing a method also marks the member attended. */
export function buildPaymentChange(
  session: Session,
  { method, amount, timing }: PaymentSelection,
): AttendanceChange {
  const takenAt = timing === 'atClass' && isMoneyMethod(method) ? session.startsAt : undefined;
  return { attended: true, payment: { method, amount, takenAt } };
}

/** `shown` must be the entry that the user saw, so that the server can detect an unseen payment. */
export function buildAttendanceWrite(shown: RosterEntry, change: AttendanceChange): WriteRequest {
  const { sessionId, member, source, payment } = shown;
  return {
    type: 'attendances.set',
    docId: getAttendanceId(sessionId, member.id),
    payload: {
      sessionId,
      memberId: member.id,
      source,
      seenPaymentId: payment?.id ?? null,
      ...(isCoveredBySettlement(payment) && { keepSettledDue: true }),
      ...change,
    },
  };
}

/** On a session that is already closed, the owner's write only fills the blank payments. */
export function buildCloseWrite(sessionId: string, blanksAsDue: boolean): WriteRequest {
  return { type: 'sessions.update', docId: sessionId, payload: { status: 'closed', blanksAsDue } };
}
