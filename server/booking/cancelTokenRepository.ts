import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import type { Booking } from '../../domain/records';
import { hashSecret } from '../auth/secrets';
import type { Database } from '../db/database';
import type { BookingKey } from './bookingRepository';

// PostgreSQL accepts at most 65,535 parameters in a statement.
const ROWS_PER_INSERT = 10_000;

/** Stores only hashes. The tokens are in no record, so they never reach a phone. */
export async function saveCancelTokens(
  trx: Database,
  studioId: string,
  entries: readonly { bookingId: string; cancelToken: string | null }[],
): Promise<void> {
  const rows = entries.flatMap(({ bookingId, cancelToken }) =>
    cancelToken ? { studioId, bookingId, tokenHash: hashSecret(cancelToken) } : [],
  );
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await trx.insertInto('cancelTokens').values(batch).execute();
  }
}

export function findBookingKey(db: Database, token: string): Promise<BookingKey | undefined> {
  return db
    .selectFrom('cancelTokens')
    .select(['studioId', 'bookingId'])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
}

/** Points the cancel links of each cancelled duplicate in `bookings` at the booking that stays. */
export async function transferCancelTokens(
  trx: Database,
  studioId: string,
  bookings: readonly Booking[],
): Promise<void> {
  await sql`
    update cancel_tokens token set booking_id = kept.id
    from bookings duplicate
    join bookings kept using (studio_id, session_id, member_id)
    where duplicate.studio_id = ${studioId} and duplicate.id = any(${bookings.map(({ id }) => id)})
      and duplicate.status = 'cancelled' and kept.status = 'confirmed'
      and token.studio_id = duplicate.studio_id and token.booking_id = duplicate.id`.execute(trx);
}
