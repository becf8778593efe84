import { sql } from 'kysely';
import compact from 'lodash/compact';
import type { RecordLists, Session } from '../../domain/records';
import { getRangeBounds, type DateRange } from '../../domain/time';
import { createNoStudioError } from '../auth/access';
import type { Database } from '../db/database';
import {
  ALL_ROWS,
  loadRecords,
  matchAny,
  type Condition,
  type RecordFilter,
} from '../db/loadRecords';

export async function getStudioTimeZone(db: Database, studioId: string): Promise<string> {
  const studio = await db
    .selectFrom('studios')
    .select('timeZone')
    .where('id', '=', studioId)
    .executeTakeFirst();
  if (!studio) throw createNoStudioError();
  return studio.timeZone;
}

export function matchDateRange(column: string, range: DateRange, timeZone: string): Condition {
  const { start, end } = getRangeBounds(range, timeZone);
  return sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`;
}

export function matchLatestCards(studioId: string): Condition {
  return sql`id in (
    select distinct on (member_id) id from stamp_cards
    where studio_id = ${studioId} and voided_at is null
    order by member_id desc, purchased_at desc, id desc)`;
}

function getRosterFilters(sessions: readonly Session[]): RecordFilter[] {
  const ofSessions = matchAny(
    'session_id',
    sessions.map((session) => session.id),
  );
  return [
    ['attendances', ofSessions],
    ['bookings', ofSessions],
    ['payments', ofSessions],
  ];
}

/** Selects the cards that `records` refer to, and those still usable at `usableAt`. */
function getCardFilters(
  { payments = [], stampEvents = [] }: RecordLists,
  usableAt: string,
): RecordFilter[] {
  const cardIds = new Set(
    compact([...payments, ...stampEvents].map((record) => record.stampCardId)),
  );
  return [
    ['stampCards', matchAny('id', cardIds)],
    ['stampCards', sql`remaining > 0 and (expires_at is null or expires_at > ${usableAt})`],
  ];
}

/** Loads sessions with their attendances, bookings and payments. */
export async function loadRosters(
  trx: Database,
  studioId: string,
  sessionCondition: Condition | null,
): Promise<RecordLists> {
  const { sessions = [] } = await loadRecords(trx, studioId, [['sessions', sessionCondition]]);
  return { sessions, ...(await loadRecords(trx, studioId, getRosterFilters(sessions))) };
}

/** Loads one session with everything that a phone needs to edit its roster. */
export async function loadSessionRecords(
  trx: Database,
  studioId: string,
  sessionId: string,
): Promise<RecordLists> {
  const records = await loadRosters(trx, studioId, matchAny('id', [sessionId]));
  const session = records.sessions?.[0];
  if (!session) return {};
  return {
    ...records,
    ...(await loadRecords(trx, studioId, getCardFilters(records, session.startsAt))),
  };
}

export async function loadSnapshot(
  trx: Database,
  studioId: string,
  window: DateRange,
  timeZone: string,
): Promise<RecordLists> {
  const { sessions = [] } = await loadRecords(trx, studioId, [
    ['sessions', matchDateRange('starts_at', window, timeZone)],
  ]);
  const records = await loadRecords(trx, studioId, [
    ['studios', ALL_ROWS],
    ['staff', ALL_ROWS],
    ['members', ALL_ROWS],
    ['classTemplates', ALL_ROWS],
    ['stampCardTemplates', ALL_ROWS],
    ...getRosterFilters(sessions),
    ['payments', matchDateRange('created_at', window, timeZone)],
    ['payments', sql`method = 'due' and settled_amount < amount`],
    ['stampEvents', matchDateRange('at', window, timeZone)],
    [
      'stampEvents',
      sql`stamp_card_id in (
      select id from stamp_cards where studio_id = ${studioId} and legacy and remaining > 0)`,
    ],
    ['reviews', sql`status = 'open'`],
  ]);
  const cards = await loadRecords(trx, studioId, [
    ...getCardFilters(records, getRangeBounds(window, timeZone).start),
    ['stampCards', matchLatestCards(studioId)],
  ]);
  return { sessions, attendances: [], bookings: [], ...records, ...cards };
}
