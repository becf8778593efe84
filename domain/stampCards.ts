import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Instant, LocalDate, StampCard } from './records';
import { addDays, addMilliseconds, getStartOfDay, toLocalDate } from './time';

/** A balance at or below this count is "running low". */
export const LOW_STAMP_COUNT = 2;

/** Returns `expiresAt` for a card that is valid through `lastValidDate`. */
export function getExpiryInstant(lastValidDate: LocalDate, timeZone: string): Instant {
  return getStartOfDay(addDays(lastValidDate, 1), timeZone);
}

export function getLastValidDate(expiresAt: Instant, timeZone: string): LocalDate {
  return toLocalDate(addMilliseconds(expiresAt, -1), timeZone);
}

/** `validDays` includes the day of purchase. */
export function getSaleExpiry(
  purchasedAt: Instant,
  validDays: number | null,
  timeZone: string,
): Instant | null {
  if (validDays === null) return null;
  return getExpiryInstant(addDays(toLocalDate(purchasedAt, timeZone), validDays - 1), timeZone);
}

/** Moves `expiresAt` by whole days of the studio's calendar. Null (no expiry) stays null. */
export function extendExpiry(
  expiresAt: Instant | null,
  dayCount: number,
  timeZone: string,
): Instant | null {
  if (expiresAt === null) return null;
  return getExpiryInstant(addDays(getLastValidDate(expiresAt, timeZone), dayCount), timeZone);
}

export function isCardExpired(card: Pick<StampCard, 'expiresAt'>, at: Instant): boolean {
  return card.expiresAt !== null && card.expiresAt <= at;
}

export function isCardUsable(
  card: Pick<StampCard, 'remaining' | 'expiresAt'>,
  at: Instant,
): boolean {
  return card.remaining > 0 && !isCardExpired(card, at);
}

/** Lists the cards usable at `at` in order of use: earliest expiry first, then oldest purchase. */
export function listUsableCards(cards: readonly StampCard[], at: Instant): StampCard[] {
  // lodash sorts null last, which is the position of a card that never expires.
  return sortBy(
    cards.filter((card) => isCardUsable(card, at)),
    ['expiresAt', 'purchasedAt', 'id'],
  );
}

export function countUsableStamps(cards: readonly StampCard[], at: Instant): number {
  return sumBy(cards, (card) => (isCardUsable(card, at) ? card.remaining : 0));
}

export function sortCardsByLatestPurchase(cards: readonly StampCard[]): StampCard[] {
  return sortBy(cards, ['purchasedAt', 'id']).reverse();
}

export function findLatestCard(cards: readonly StampCard[]): StampCard | undefined {
  return sortCardsByLatestPurchase(cards).find((card) => card.voidedAt === null);
}

/** Whether one member's `cards` together hold 1 to LOW_STAMP_COUNT stamps usable at `at`. */
export function isLowOnStamps(cards: readonly StampCard[], at: Instant): boolean {
  const stampCount = countUsableStamps(cards, at);
  return stampCount > 0 && stampCount <= LOW_STAMP_COUNT;
}
