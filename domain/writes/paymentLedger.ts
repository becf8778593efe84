import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { allocateToDues, getOutstandingAmount, isCoveredBySettlement, listOpenDues } from '../dues';
import type { Money, Payment } from '../records';
import { NO_SUBJECT, requireMember, type WriteContext } from './context';
import { addReview } from './reviewLog';
import { recordStampMovement } from './stampLedger';

type PaymentFields = Pick<Payment, 'id' | 'memberId' | 'kind' | 'method' | 'amount'> &
  Partial<Payment>;

export function buildPayment({ author, at }: WriteContext, fields: PaymentFields): Payment {
  const hasAmount = fields.method !== 'stamp' && fields.method !== 'free';
  return {
    studioId: author.studioId,
    attendanceId: null,
    stampCardId: null,
    settlesPaymentIds: [],
    settledAmount: 0,
    createdAt: at,
    createdBy: author.userId,
    ...NO_SUBJECT,
    ...fields,
    amount: hasAmount ? fields.amount : 0,
  };
}

function getDueBalanceEffect(payment: Payment | undefined): Money {
  if (payment?.kind === 'settlement') return -payment.amount;
  return payment?.method === 'due' ? payment.amount : 0;
}

/**
 * Restores the invariant that a member's outstanding dues add up to their positive balance.
 * Surplus covers the oldest dues. A shortfall reopens `reopenFirstIds`, then the newest dues.
 */
export function rebalanceDues(
  context: WriteContext,
  memberId: string,
  reopenFirstIds: readonly string[] = [],
): void {
  const { draft } = context;
  const openDues = listOpenDues(draft, memberId);
  const surplus =
    sumBy(openDues, getOutstandingAmount) -
    Math.max(0, requireMember(context, memberId).dueBalance);
  for (const { due, amount } of allocateToDues(openDues, surplus)) {
    draft.patch('payments', due.id, { settledAmount: due.settledAmount + amount });
  }
  // An assistant's phone lacks card-sale dues, so a shortfall there is not real.
  if (surplus >= 0 || context.author.role !== 'owner') return;
  const coveredDues = orderBy(
    draft.listBy('paymentsByMember', memberId).filter(isCoveredBySettlement),
    [(due) => reopenFirstIds.indexOf(due.id), 'createdAt', 'id'],
    ['desc', 'desc', 'desc'],
  );
  for (const { due, amount } of allocateToDues(coveredDues, -surplus, (due) => due.settledAmount)) {
    draft.patch('payments', due.id, { settledAmount: due.settledAmount - amount });
  }
}

/**
 * Replaces `previous` with `next` for one member; either may be absent. Every payment is added and
 * removed here, which keeps stamps, the due balance and settled amounts consistent.
 */
export function updateLedger(
  context: WriteContext,
  previous: Payment | undefined,
  next: Payment | undefined,
): void {
  const { draft } = context;
  if (previous) {
    draft.delete('payments', previous.id);
    recordStampMovement(context, previous, 'refund');
  }
  if (next) {
    draft.put('payments', next);
    recordStampMovement(context, next, 'use');
  }

  const dueOrSettlement = [previous, next].find((payment) => getDueBalanceEffect(payment) !== 0);
  if (!dueOrSettlement) return;
  const member = requireMember(context, dueOrSettlement.memberId);
  const dueBalance = member.dueBalance - getDueBalanceEffect(previous) + getDueBalanceEffect(next);
  draft.patch('members', member.id, { dueBalance });
  rebalanceDues(context, member.id, previous?.settlesPaymentIds);
}

/** False for a due that only earlier credit covers: removing that due just restores the credit. */
function isPaidBySettlement({ draft }: WriteContext, due: Payment): boolean {
  if (!isCoveredBySettlement(due)) return false;
  return draft
    .listBy('paymentsByMember', due.memberId)
    .filter((payment) => payment.kind === 'settlement')
    .some(
      ({ settlesPaymentIds, createdAt }) =>
        settlesPaymentIds.includes(due.id) || createdAt > due.createdAt,
    );
}

/** Updates the ledger, and adds a review if `previous` is a due that the member has paid. */
export function replacePayment(
  context: WriteContext,
  previous: Payment | undefined,
  next: Payment | undefined,
): void {
  if (previous && isPaidBySettlement(context, previous)) {
    addReview(context, 'settledDueChanged', {
      memberId: previous.memberId,
      subject: previous,
      payment: previous,
      replacement: next,
    });
  }
  updateLedger(context, previous, next);
}

export function addPayment(context: WriteContext, fields: PaymentFields): void {
  replacePayment(context, undefined, buildPayment(context, fields));
}

export function removePayment(context: WriteContext, payment: Payment): void {
  replacePayment(context, payment, undefined);
}
