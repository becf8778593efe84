import type { Instant, Studio } from '../../domain/records';
import { createNoStudioError } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently, type Database } from '../db/database';
import { ALL_ROWS, loadRecords } from '../db/loadRecords';

/** A transaction that reads one studio. A StudioChange is also one. */
export interface StudioRead {
  trx: Database;
  studio: Studio;
  now: Instant;
}

export async function loadStudio(db: Database, studioId: string): Promise<Studio> {
  const { studios } = await loadRecords(db, studioId, [['studios', ALL_ROWS]]);
  const studio = studios?.[0];
  if (!studio) throw createNoStudioError();
  return studio;
}

/** All queries in `run` see the same database snapshot. */
export function readStudio<T>(
  { db, getNow }: ServerContext,
  studioId: string,
  run: (read: StudioRead) => Promise<T>,
): Promise<T> {
  return readConsistently(db, async (trx) =>
    run({ trx, studio: await loadStudio(trx, studioId), now: getNow() }),
  );
}
