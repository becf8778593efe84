import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';
import {
  CARD_PAGE_SIZE,
  type ActivityPage,
  type ActivityQuery,
  type CardPage,
  type FinishedCardsQuery,
} from '../../domain/api/cards';
import { sortEventsByLatest } from '../../domain/cards/activity';
import type { Instant, RecordLists, StampCard } from '../../domain/records';
import { sortCardsByLatestPurchase } from '../../domain/stampCards';
import type { Database } from '../db/database';
import { ALL_ROWS, loadRecords, matchAny, type Condition } from '../db/loadRecords';
import { splitPage } from '../paging';

/** Loads a card, its sale and the page of events that ends at `lastSequence` (default: latest). */
export function loadCardRecords(
  db: Database,
  studioId: string,
  cardId: string,
  lastSequence: number | undefined,
): Promise<RecordLists> {
  const inPage = sql`id in (
    select id from stamp_events
    where studio_id = ${studioId} and stamp_card_id = ${cardId}
      and ${lastSequence ? sql`sequence <= ${lastSequence}` : ALL_ROWS}
    order by sequence desc limit ${CARD_PAGE_SIZE})`;
  return loadRecords(db, studioId, [
    ['stampCards', sql`id = ${cardId}`],
    ['payments', sql`stamp_card_id = ${cardId} and kind = 'cardSale'`],
    ['stampEvents', inPage],
  ]);
}

/** Lists cards that are used up, expired or voided at `now`, latest purchase first. */
export async function listFinishedCards(
  db: Database,
  studioId: string,
  { memberId, templateId, after }: FinishedCardsQuery,
  now: Instant,
): Promise<CardPage> {
  const afterCursor = sql`(purchased_at, id) < (
    select purchased_at, id from stamp_cards where studio_id = ${studioId} and id = ${after})`;
  const inPage = sql`id in (
    select id from stamp_cards
    where studio_id = ${studioId} and (remaining = 0 or expires_at <= ${now})
      and ${memberId ? sql`member_id = ${memberId}` : ALL_ROWS}
      and ${templateId ? sql`template_id = ${templateId}` : ALL_ROWS}
      and ${after ? afterCursor : ALL_ROWS}
    order by purchased_at desc, id desc limit ${CARD_PAGE_SIZE + 1})`;
  const { stampCards } = await loadRecords(db, studioId, [['stampCards', inPage]]);
  const [cards, next] = splitPage(
    sortCardsByLatestPurchase(stampCards ?? []),
    CARD_PAGE_SIZE,
    ({ id }) => id,
  );
  return { cards, next };
}

/** Lists the events of all cards before an instant, latest first. */
export async function listActivity(
  db: Database,
  studioId: string,
  { before, after }: ActivityQuery,
): Promise<ActivityPage> {
  const afterCursor = sql`(at, sequence, id) < (
    select at, sequence, id from stamp_events where studio_id = ${studioId} and id = ${after})`;
  const inPage = sql`id in (
    select id from stamp_events
    where studio_id = ${studioId} and at < ${before} and ${after ? afterCursor : ALL_ROWS}
    order by at desc, sequence desc, id desc limit ${CARD_PAGE_SIZE + 1})`;
  const { stampEvents = [] } = await loadRecords(db, studioId, [['stampEvents', inPage]]);
  const [events, next] = splitPage(sortEventsByLatest(stampEvents), CARD_PAGE_SIZE, ({ id }) => id);
  const cardIds = events.map((event) => event.stampCardId);
  const { stampCards = [] } = await loadRecords(db, studioId, [
    ['stampCards', matchAny('id', cardIds)],
  ]);
  return { events, cards: stampCards, next };
}

function matchExpiringAfter(studioId: string, instant: Instant): Condition {
  return sql`studio_id = ${studioId} and remaining > 0 and expires_at > ${instant}`;
}

export async function countCardsExpiringAfter(
  db: Database,
  studioId: string,
  instant: Instant,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from stamp_cards where ${matchExpiringAfter(studioId, instant)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Lists the cards with stamps left that expire after `instant`, earliest expiry first. */
export async function listCardsExpiringAfter(
  db: Database,
  studioId: string,
  instant: Instant,
  limit: number | null = null,
): Promise<StampCard[]> {
  const withinLimit = sql`id in (
    select id from stamp_cards where ${matchExpiringAfter(studioId, instant)}
    order by expires_at, id limit ${limit})`;
  const { stampCards } = await loadRecords(db, studioId, [['stampCards', withinLimit]]);
  return sortBy(stampCards, ['expiresAt', 'id']);
}
