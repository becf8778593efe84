import { sql } from 'kysely';
import type { WriteResult } from '../../domain/api/sync';
import type { Database } from '../db/database';
import { executePrepared } from '../db/preparedStatements';

interface Tombstone {
  id: string;
  mergedInto: string | null;
}

interface WriteLog {
  previousResults: Map<string, WriteResult>;
  deletedIds: Set<string>;
  /** Maps the id of a merged member to the id of the member that was kept. */
  keptIds: Map<string, string>;
}

/** Loads the stored results of `writeIds` and the tombstones of `recordIds`. */
export async function loadWriteLog(
  trx: Database,
  studioId: string,
  writeIds: string[],
  recordIds: string[],
): Promise<WriteLog> {
  const rows = await executePrepared(
    trx,
    sql<{ results: WriteResult[] | null; tombstones: Tombstone[] | null }>`
    select (
      select json_agg(json_strip_nulls(json_build_object('id', id, 'status', status, 'code', code)))
      from applied_writes where studio_id = ${studioId} and id = any(${writeIds})
    ) as results, (
      select json_agg(json_build_object('id', id, 'mergedInto', merged_into))
      from tombstones where studio_id = ${studioId} and id = any(${recordIds})
    ) as tombstones`,
  );
  const results = rows[0]?.results ?? [];
  const tombstones = rows[0]?.tombstones ?? [];
  return {
    previousResults: new Map(results.map((result) => [result.id, result])),
    deletedIds: new Set(tombstones.map(({ id }) => id)),
    keptIds: new Map(
      tombstones.flatMap(({ id, mergedInto }) => (mergedInto ? [[id, mergedInto]] : [])),
    ),
  };
}

export async function saveWriteResults(
  trx: Database,
  studioId: string,
  results: WriteResult[],
): Promise<void> {
  if (results.length === 0) return;
  await executePrepared(
    trx,
    sql`
    insert into applied_writes (studio_id, id, status, code)
    select ${studioId}, result.*
    from jsonb_to_recordset(${JSON.stringify(results)}) as result(id uuid, status int, code text)`,
  );
}
