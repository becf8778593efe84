import type { ChangeSet, Instant, Studio } from '../../domain/records';
import { createNoStudioError } from '../auth/access';
import { saveWithNotices } from '../booking/mail/saveWithNotices';
import type { Clock, ServerContext } from '../context';
import type { Database } from '../db/database';

/** A transaction that holds one studio's row lock. */
export interface StudioChange {
  trx: Database;
  studio: Studio;
  now: Instant;
  /** Stores the changes as a new revision, which phones then pull, and notifies booked clients. */
  save: (changeSet: ChangeSet) => Promise<void>;
}

export async function lockStudio(
  trx: Database,
  studioId: string,
  getNow: Clock,
): Promise<StudioChange> {
  const row = await trx
    .selectFrom('studios')
    .selectAll()
    .where('id', '=', studioId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw createNoStudioError();
  const { revision, ...studio } = row;
  const now = getNow();
  return { trx, studio, now, save: (changeSet) => saveWithNotices(trx, studio, changeSet, now) };
}

/** Every change to a studio's records runs here, so that its revisions commit in order. */
export function changeStudio<T>(
  { db, getNow }: Pick<ServerContext, 'db' | 'getNow'>,
  studioId: string,
  run: (change: StudioChange) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (trx) => run(await lockStudio(trx, studioId, getNow)));
}
