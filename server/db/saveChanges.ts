import { sql, type RawBuilder } from 'kysely';
import {
  COLLECTIONS,
  type AnyRecord,
  type ChangeSet,
  type Collection,
  type Instant,
} from '../../domain/records';
import { countChanges } from '../../domain/store/changeSet';
import type { Database } from './database';
import { refreshDerivedFields } from './derivedFields';
import { executePrepared } from './preparedStatements';
import { getRecordSql } from './recordSql';

function buildUpsert(
  collection: Collection,
  records: readonly AnyRecord[] = [],
): RawBuilder<unknown>[] {
  if (records.length === 0) return [];
  const { table, primaryKey, columnList, jsonDefinition, updateList } = getRecordSql(collection);
  return [
    sql`
      insert into ${table} (${columnList}, revision)
      select record.*, head.revision
      from jsonb_to_recordset(${JSON.stringify(records)}) as record(${jsonDefinition}), head
      on conflict (${primaryKey}) do update set ${updateList}, revision = excluded.revision`,
  ];
}

function buildDeletion(
  studioId: string,
  collection: Collection,
  ids: readonly string[] = [],
): RawBuilder<unknown>[] {
  if (ids.length === 0) return [];
  return [
    sql`delete from ${getRecordSql(collection).table} where studio_id = ${studioId} and id = any(${ids})`,
    sql`
      insert into tombstones (studio_id, collection, id, revision)
      select ${studioId}, ${collection}, unnest(${ids}::text[]), revision from head
      on conflict (studio_id, id, collection) do update set revision = excluded.revision`,
  ];
}

/** Stores `changeSet` as the studio's next revision. The caller holds the studio's lock. */
export async function saveChanges(
  trx: Database,
  studioId: string,
  changeSet: ChangeSet,
  now: Instant,
): Promise<void> {
  const statements = COLLECTIONS.flatMap((collection) => [
    ...buildUpsert(collection, changeSet.changes[collection]),
    ...buildDeletion(studioId, collection, changeSet.deleted[collection]),
  ]);
  if (statements.length === 0) return;

  await executePrepared(
    trx,
    sql`
    with head as (
      insert into revisions (studio_id, revision, change_count, created_at)
      select ${studioId}, coalesce(max(revision), 0) + 1, ${countChanges(changeSet)}, ${now}
      from revisions where studio_id = ${studioId}
      returning revision
    ),
    ${sql.join(statements.map((statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`))}
    select from head`,
  );
  await refreshDerivedFields(trx, studioId, changeSet);
}
