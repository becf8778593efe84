import type { Database } from '../db/database';

/** Ends all staff access, closes the booking page and frees its slug. Touches only a few rows. */
export async function markStudioDeleted(trx: Database, studioId: string): Promise<void> {
  await trx
    .insertInto('studioDeletions')
    .values({ studioId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom('staff').where('studioId', '=', studioId).execute();
  await trx
    .updateTable('studios')
    // No valid slug contains a space.
    .set({ bookingEnabled: false, slug: `deleted ${studioId}` })
    .where('id', '=', studioId)
    .execute();
}

/** Every table that holds a studio's data cascades from `studios`. */
export async function purgeStudio(db: Database, studioId: string): Promise<void> {
  await db.deleteFrom('studios').where('id', '=', studioId).execute();
}

/** Completes the purges that a crash or a database outage interrupted. */
export async function purgeDeletedStudios(db: Database): Promise<void> {
  const deletions = await db.selectFrom('studioDeletions').select('studioId').execute();
  for (const { studioId } of deletions) await purgeStudio(db, studioId);
}
