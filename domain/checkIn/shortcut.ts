import maxBy from 'lodash/maxBy';
import { isMoneyMethod } from '../money';
import type { Instant, PaymentMethod, Session, StampCard } from '../records';
import { countUsableStamps, findLatestCard, listUsableCards } from '../stampCards';
import type { RecordReader } from '../store/recordReader';
import type { RosterEntry } from './roster';

export type StampBalance =
  | { state: 'usable'; count: number; nextCard: StampCard }
  | { state: 'usedUp' | 'expired' | 'noCard' };

/** What one tap does for a member whose payment is blank. */
export type Shortcut = Exclude<PaymentMethod, 'due'> | 'sellCard';

export function getStampBalance(cards: readonly StampCard[], at: Instant): StampBalance {
  const [nextCard] = listUsableCards(cards, at);
  if (nextCard) return { state: 'usable', count: countUsableStamps(cards, at), nextCard };
  const latestCard = findLatestCard(cards);
  if (!latestCard) return { state: 'noCard' };
  return { state: latestCard.remaining > 0 ? 'expired' : 'usedUp' };
}

/** Whether the member's latest cached class payment was cash or card instead of a stamp. */
function isPayingPerClass(records: RecordReader, memberId: string): boolean {
  const payments = records
    .listBy('paymentsByMember', memberId)
    .filter(
      ({ kind, method }) => kind === 'class' && (method === 'stamp' || isMoneyMethod(method)),
    );
  return isMoneyMethod(maxBy(payments, 'createdAt')?.method);
}

/** A legacy card has no price, so its replacement needs a template. */
function isRenewable(records: RecordReader, cards: readonly StampCard[]): boolean {
  const latestCard = findLatestCard(cards);
  if (!latestCard) return false;
  return !latestCard.legacy || records.list('stampCardTemplates').length > 0;
}

export function getShortcut(
  records: RecordReader,
  session: Session,
  { member, payment, cards }: RosterEntry,
  canSellCards: boolean,
): Shortcut | null {
  if (payment) return null;
  if (session.price === 0) return 'free';
  if (countUsableStamps(cards, session.startsAt) > 0) return 'stamp';
  const isSaleOffered =
    canSellCards && isRenewable(records, cards) && !isPayingPerClass(records, member.id);
  return isSaleOffered ? 'sellCard' : (member.lastMethod ?? 'cash');
}
