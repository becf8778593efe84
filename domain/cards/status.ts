import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { sortMembersByName } from '../members';
import type { Instant, StampCard } from '../records';
import {
  countUsableStamps,
  isCardExpired,
  isCardUsable,
  isLowOnStamps,
  listUsableCards,
  LOW_STAMP_COUNT,
} from '../stampCards';
import type { RecordReader } from '../store/recordReader';
import { DAY_MS } from '../time';

export const EXPIRY_WARNING_DAYS = 14;

export type CardStatus = 'inUse' | 'runningLow' | 'expiringSoon' | 'usedUp' | 'expired' | 'voided';

/** The fields that describe a card's state. A form's preview has them before the card exists. */
export type CardState = Pick<
  StampCard,
  'total' | 'openingBalance' | 'remaining' | 'usedCount' | 'expiresAt' | 'voidedAt' | 'legacy'
>;

/** A full card of one or two stamps is not running low. */
function isRunningLow({ remaining, total }: CardState): boolean {
  return remaining <= LOW_STAMP_COUNT && remaining < total;
}

function isExpiringSoon({ expiresAt }: CardState, now: Instant): boolean {
  if (expiresAt === null) return false;
  return Date.parse(expiresAt) - Date.parse(now) <= EXPIRY_WARNING_DAYS * DAY_MS;
}

/** Returns one status, or two for a card that is both running low and expiring soon. */
export function getCardStatuses(card: CardState, now: Instant): CardStatus[] {
  if (card.voidedAt !== null) return ['voided'];
  if (card.remaining === 0) return ['usedUp'];
  if (isCardExpired(card, now)) return ['expired'];
  const warnings: CardStatus[] = [];
  if (isRunningLow(card)) warnings.push('runningLow');
  if (isExpiringSoon(card, now)) warnings.push('expiringSoon');
  return warnings.length > 0 ? warnings : ['inUse'];
}

/** Counts the stamps to draw, used or not. Stamps added by an adjustment enlarge the card. */
export function countStampSlots(card: CardState): number {
  const usedBeforeImport = card.legacy ? card.total - card.openingBalance : 0;
  return Math.max(card.total, usedBeforeImport + card.usedCount + card.remaining);
}

function needsRenewal(records: RecordReader, card: StampCard, now: Instant): boolean {
  if (!isCardUsable(card, now) || records.get('members', card.memberId)?.archived) return false;
  if (isExpiringSoon(card, now)) return true;
  // A member who has already bought the next card is not running out.
  return isRunningLow(card) && isLowOnStamps(records.listBy('cardsByMember', card.memberId), now);
}

/** Lists the cards that are running low or expiring soon, fewest stamps first. */
export function listCardsToRenew(records: RecordReader, now: Instant): StampCard[] {
  const cards = records.list('stampCards').filter((card) => needsRenewal(records, card, now));
  return sortBy(cards, ['remaining', 'expiresAt', 'id']);
}

export function getTemplateUsage(records: RecordReader, templateId: string, now: Instant) {
  const cards = records.listBy('cardsByTemplate', templateId);
  return {
    inUseCount: cards.filter((card) => isCardUsable(card, now)).length,
    outstandingStampCount: countUsableStamps(cards, now),
  };
}

/** Lists the template's cards in use, sorted by their holder's name. */
export function listHeldCards(
  records: RecordReader,
  templateId: string,
  now: Instant,
): StampCard[] {
  const cards = listUsableCards(records.listBy('cardsByTemplate', templateId), now);
  const cardsByMember = groupBy(cards, 'memberId');
  const holders = Object.keys(cardsByMember).flatMap((id) => records.get('members', id) ?? []);
  return sortMembersByName(holders).flatMap((holder) => cardsByMember[holder.id] ?? []);
}
