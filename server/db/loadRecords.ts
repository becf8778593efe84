import { sql, type RawBuilder } from 'kysely';
import unionBy from 'lodash/unionBy';
import type { AnyRecord, Collection, RecordLists } from '../../domain/records';
import type { Database } from './database';
import { executePrepared } from './preparedStatements';
import { getRecordSql } from './recordSql';

export type Condition = RawBuilder<unknown>;

/** Selects the rows of a collection that satisfy a condition. A null condition selects none. */
export type RecordFilter = [Collection, Condition | null];

export const ALL_ROWS: Condition = sql`true`;

export function matchAny(column: string, values: Iterable<string>): Condition | null {
  const list = [...values];
  return list.length > 0 ? sql`${sql.ref(column)} = any(${list})` : null;
}

/** Loads the studio's records that match any of `filters`, in one statement. */
export async function loadRecords(
  db: Database,
  studioId: string,
  filters: readonly RecordFilter[],
): Promise<RecordLists> {
  const activeFilters = filters.filter(([, condition]) => condition !== null);
  if (activeFilters.length === 0) return {};

  const selects = activeFilters.map(([collection, condition]) => {
    const { table, selectList, studioColumn } = getRecordSql(collection);
    return sql`
      select ${sql.lit(collection)} as collection, json_agg(record) as records
      from (select ${selectList} from ${table} where ${studioColumn} = ${studioId} and (${condition})) record`;
  });
  const rows = await executePrepared(
    db,
    sql.join<{ collection: Collection; records: AnyRecord[] | null }>(selects, sql` union all `),
  );

  const lists: Partial<Record<Collection, AnyRecord[]>> = {};
  for (const { collection, records } of rows)
    lists[collection] = unionBy(lists[collection], records, 'id');
  return lists as RecordLists;
}
