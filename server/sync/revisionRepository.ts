import { sql } from 'kysely';
import type { ChangeSet, Instant } from '../../domain/records';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import type { Database } from '../db/database';

const RETENTION_MS = 30 * DAY_MS;

export interface Revision {
  revision: number;
  /** Random, so that a revision number reused after a database restore is not mistaken for it. */
  tag: string;
  changeCount: number;
}

function selectRevisions(db: Database, studioId: string) {
  return db
    .selectFrom('revisions')
    .select(['revision', 'tag', 'changeCount'])
    .where('studioId', '=', studioId);
}

export function findHeadRevision(db: Database, studioId: string): Promise<Revision | undefined> {
  return selectRevisions(db, studioId).orderBy('revision', 'desc').limit(1).executeTakeFirst();
}

export function listRevisionsFrom(
  db: Database,
  studioId: string,
  first: number,
  limit: number,
): Promise<Revision[]> {
  return selectRevisions(db, studioId)
    .where('revision', '>=', first)
    .orderBy('revision')
    .limit(limit)
    .execute();
}

/** Lists the ids deleted in revisions `after` (excluded) to `last` (included). */
export async function listDeletedIds(
  db: Database,
  studioId: string,
  after: number,
  last: number,
): Promise<ChangeSet['deleted']> {
  const tombstones = await db
    .selectFrom('tombstones')
    .select(['collection', 'id'])
    .where('studioId', '=', studioId)
    .where('revision', '>', after)
    .where('revision', '<=', last)
    .execute();
  const deleted: ChangeSet['deleted'] = {};
  for (const { collection, id } of tombstones) (deleted[collection] ??= []).push(id);
  return deleted;
}

/** Keeps each studio's latest revision. A cursor into the deleted ones gets a snapshot. */
export async function deleteOldRevisions(db: Database, now: Instant): Promise<void> {
  await sql`
    delete from revisions expired
    where created_at < ${addMilliseconds(now, -RETENTION_MS)}
      and revision < (select max(revision) from revisions where studio_id = expired.studio_id)`.execute(
    db,
  );
}
