import { sql } from 'kysely';
import type { BookingRequest } from '../../domain/api/booking';
import { getDailyLimitStart } from '../../domain/booking/onlineBooking';
import type { Booking, Instant, Session, Studio } from '../../domain/records';
import { RecordStore } from '../../domain/store/recordStore';
import type { Database } from '../db/database';
import { ALL_ROWS, loadRecords, matchAny, type RecordFilter } from '../db/loadRecords';

export interface BookingKey {
  studioId: string;
  bookingId: string;
}

interface BookingDetails {
  studio: Studio;
  session: Session;
  booking: Booking;
}

export function findStudioBySlug(db: Database, slug: string): Promise<Studio | undefined> {
  return db.selectFrom('studios').selectAll().where('slug', '=', slug).executeTakeFirst();
}

function selectPublishedSessions(db: Database, studioId: string, now: Instant) {
  return db
    .selectFrom('sessions')
    .where('studioId', '=', studioId)
    .where('startsAt', '>', now)
    .where('published', '=', true)
    .where('status', '=', 'scheduled');
}

export async function countPublishedSessions(
  db: Database,
  studioId: string,
  now: Instant,
): Promise<number> {
  const { count } = await selectPublishedSessions(db, studioId, now)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listPublishedSessionIds(
  db: Database,
  studioId: string,
  now: Instant,
  { offset, limit }: { offset: number; limit: number },
): Promise<string[]> {
  const rows = await selectPublishedSessions(db, studioId, now)
    .select('id')
    .orderBy('startsAt')
    .orderBy('id')
    .offset(offset)
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

function getPlaceFilters(sessionIds: readonly string[]): RecordFilter[] {
  return [
    ['sessions', matchAny('id', sessionIds)],
    ['attendances', matchAny('session_id', sessionIds)],
    ['bookings', matchAny('session_id', sessionIds)],
  ];
}

async function loadStore(
  db: Database,
  studioId: string,
  filters: RecordFilter[],
): Promise<RecordStore> {
  return RecordStore.create(await loadRecords(db, studioId, filters));
}

/** Loads sessions with the attendances and bookings that take their places. */
export function loadPlaces(
  db: Database,
  studioId: string,
  sessionIds: readonly string[],
): Promise<RecordStore> {
  return loadStore(db, studioId, getPlaceFilters(sessionIds));
}

/** Loads the records that `decideBooking` reads. */
export function loadRequestScope(
  trx: Database,
  studioId: string,
  { sessionId, email }: BookingRequest,
  now: Instant,
): Promise<RecordStore> {
  return loadStore(trx, studioId, [
    ...getPlaceFilters([sessionId]),
    ['members', sql`email = ${email}`],
    [
      'bookings',
      sql`source = 'online' and email = ${email} and created_at > ${getDailyLimitStart(now)}`,
    ],
  ]);
}

/** Loads the records that `listNotices` reads. */
export function loadNoticeScope(
  trx: Database,
  studioId: string,
  sessionIds: readonly string[],
): Promise<RecordStore> {
  const isConfirmed = sql`session_id = any(${sessionIds}) and status = 'confirmed'`;
  return loadStore(trx, studioId, [
    ['sessions', matchAny('id', sessionIds)],
    ['bookings', isConfirmed],
    ['members', sql`id in (select member_id from bookings where ${isConfirmed})`],
  ]);
}

export async function findBookingDetails(
  db: Database,
  { studioId, bookingId }: BookingKey,
): Promise<BookingDetails | undefined> {
  const records = await loadStore(db, studioId, [
    ['studios', ALL_ROWS],
    ['bookings', sql`id = ${bookingId}`],
    [
      'sessions',
      sql`id = (select session_id from bookings where studio_id = ${studioId} and id = ${bookingId})`,
    ],
  ]);
  const studio = records.get('studios', studioId);
  const booking = records.get('bookings', bookingId);
  const [session] = records.list('sessions');
  return studio && booking && session && { studio, session, booking };
}
