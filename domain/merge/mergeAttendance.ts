import compact from 'lodash/compact';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import type { MergeOverlap } from '../api/members';
import { getAttendanceId } from '../ids';
import { isMoneyMethod } from '../money';
import type { Attendance, Payment, PaymentMethod } from '../records';
import { getSessionSubject, requireSession, type WriteContext } from '../writes/context';
import { updateLedger } from '../writes/paymentLedger';
import { addReview, toPaymentEntry } from '../writes/reviewLog';

/** Of two payments for one class, the one with the higher priority stays on the attendance. */
const METHOD_PRIORITIES: Record<PaymentMethod, number> = {
  cash: 3,
  card: 3,
  stamp: 2,
  due: 1,
  free: 0,
};

function rankPayments({ draft }: WriteContext, attendances: readonly Attendance[]): Payment[] {
  return orderBy(
    compact(attendances.map(({ paymentId }) => draft.get('payments', paymentId))),
    [(payment) => METHOD_PRIORITIES[payment.method], 'settledAmount'],
    ['desc', 'desc'],
  );
}

/** Cash and card stay in the reports without an attendance. A stamp is refunded; a due is dropped. */
function detachPayment(context: WriteContext, payment: Payment): void {
  if (isMoneyMethod(payment.method)) {
    context.draft.patch('payments', payment.id, { attendanceId: null });
  } else updateLedger(context, payment, undefined);
}

/**
 * Moves `attendance` to the member `keptId`, who must already hold its payment.
 * Returns the overlap if both members were in the session.
 */
export function mergeAttendance(
  context: WriteContext,
  attendance: Attendance,
  keptId: string,
): MergeOverlap | null {
  const { draft } = context;
  const id = getAttendanceId(attendance.sessionId, keptId);
  const existing = draft.get('attendances', id);
  draft.delete('attendances', attendance.id);
  if (!existing) {
    draft.put('attendances', { ...attendance, id, memberId: keptId });
    return null;
  }

  const [keptPayment, surplusPayment] = rankPayments(context, [existing, attendance]);
  draft.patch('attendances', id, {
    attended: existing.attended || attendance.attended,
    checkedInAt: min(compact([existing.checkedInAt, attendance.checkedInAt])) ?? null,
    paymentId: keptPayment?.id ?? null,
  });
  if (!surplusPayment && !(existing.attended && attendance.attended)) return null;

  const session = requireSession(context, attendance.sessionId);
  if (surplusPayment) {
    detachPayment(context, surplusPayment);
    addReview(context, 'mergeOverlap', {
      memberId: keptId,
      subject: getSessionSubject(session),
      payment: surplusPayment,
      replacement: keptPayment,
    });
  }
  return {
    sessionId: session.id,
    title: session.title,
    startsAt: session.startsAt,
    keptPayment: keptPayment ? toPaymentEntry(keptPayment) : null,
    surplusPayment: surplusPayment ? toPaymentEntry(surplusPayment) : null,
  };
}
