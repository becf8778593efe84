import chunk from 'lodash/chunk';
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
