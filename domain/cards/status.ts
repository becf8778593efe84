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
import { addMilliseconds, DAY_MS } from '../time';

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

/** Whether the card's last stamp went recently, so that its holder is still likely to come. */
function isRecentlyUsedUp(records: RecordReader, card: StampCard, now: Instant): boolean {
  if (card.remaining > 0 || card.voidedAt !== null) return false;
  const since = addMilliseconds(now, -EXPIRY_WARNING_DAYS * DAY_MS);
  return records
    .listBy('eventsByCard', card.id)
    .some(({ type, at }) => type === 'use' && at >= since);
}

/** Whether the member has few stamps left, or has recently used their last one. */
export function isRunningOut(records: RecordReader, memberId: string, now: Instant): boolean {
  const cards = records.listBy('cardsByMember', memberId);
  if (countUsableStamps(cards, now) > 0) return isLowOnStamps(cards, now);
  return cards.some((card) => isRecentlyUsedUp(records, card, now));
}

function needsRenewal(records: RecordReader, card: StampCard, now: Instant): boolean {
  if (records.get('members', card.memberId)?.archived) return false;
  if (!isCardUsable(card, now)) {
    const stampCount = countUsableStamps(records.listBy('cardsByMember', card.memberId), now);
    return stampCount === 0 && isRecentlyUsedUp(records, card, now);
  }
  if (isExpiringSoon(card, now)) return true;
  // A member who has already bought the next card is not running out.
  return isRunningLow(card) && isRunningOut(records, card.memberId, now);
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
