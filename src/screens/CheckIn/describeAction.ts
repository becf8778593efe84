import type { TFunction } from 'i18next';
import { getFullName } from '../../../domain/members';
import { isMoneyMethod } from '../../../domain/money';
import type { Formatters } from '../../hooks/useFormat';
import type { LastAction } from './checkInContext';

function getMessageKey({ before, after, isNewMember, isUndone }: LastAction, isOwner: boolean) {
  if (isUndone) return isNewMember && !isOwner ? 'undoneMemberKept' : 'undone';
  if (isNewMember) return 'added';
  if (before.payment?.id === after.payment?.id) return after.attended ? 'attended' : 'absent';
  if (after.payment) return after.payment.method;
  if (before.attended === after.attended) return 'cleared';
  if (before.payment?.method === 'stamp') return 'stampReturned';
  return isMoneyMethod(before.payment?.method) ? 'moneyReturned' : 'absent';
}

export function describeAction(
  action: LastAction,
  isOwner: boolean,
  t: TFunction,
  format: Formatters,
): string {
  const payment = action.after.payment ?? action.before.payment;
  return t(`checkIn.action.${getMessageKey(action, isOwner)}`, {
    name: getFullName(action.after.member),
    amount: format.formatShortMoney(payment?.amount ?? 0),
  });
}
