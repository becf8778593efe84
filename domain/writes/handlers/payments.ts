import { allocateToDues, isVoidable, listOpenDues } from '../../dues';
import { assertNotDeleted, requireMember, type WriteContext } from '../context';
import { addPayment, removePayment } from '../paymentLedger';
import { RefusalError } from '../refusal';
import type { Payload } from '../write';

/** An `amount` above `dueBalance` becomes credit, because the money is already received. */
export function addSettlement(
  context: WriteContext,
  id: string,
  payload: Payload<'payments.set'>,
): void {
  requireMember(context, payload.memberId);
  assertNotDeleted(context, id, 'already_exists');
  if (context.draft.get('payments', id)) throw new RefusalError('already_exists');
  const allocations = allocateToDues(listOpenDues(context.draft, payload.memberId), payload.amount);
  addPayment(context, { id, ...payload, settlesPaymentIds: allocations.map(({ due }) => due.id) });
}

export function voidPayment(context: WriteContext, id: string): void {
  const payment = context.draft.get('payments', id);
  if (!payment) return;
  if (!isVoidable(payment)) throw new RefusalError('invalid');
  removePayment(context, payment);
}
