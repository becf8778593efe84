import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Returns those of `slugs` that other studios use, and blocks other claims until `trx` ends. */
export async function lockSlugs(
  trx: Database,
  studioId: string,
  slugs: readonly string[],
): Promise<Set<string>> {
  if (slugs.length === 0) return new Set();
  await sql`select pg_advisory_xact_lock(hashtext('studios.slug'))`.execute(trx);
  const rows = await trx
    .selectFrom('studios')
    .select('slug')
    .where('slug', 'in', slugs)
    .where('id', '<>', studioId)
    .execute();
  return new Set(rows.map((row) => row.slug));
}
