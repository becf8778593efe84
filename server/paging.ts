import { sql } from 'kysely';
import type { Cursor } from '../domain/api/paging';
import { ALL_ROWS, type Condition } from './db/loadRecords';

export function matchBeforeCursor(
  instantColumn: string,
  idColumn: string,
  cursor: Cursor | undefined,
): Condition {
  if (!cursor) return ALL_ROWS;
  return sql`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)}) < (${cursor.at}, ${cursor.id})`;
}

/** Load `rows` with a limit of `pageSize + 1`: the extra row shows that a page follows. */
export function splitPage<Row>(
  rows: readonly Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): [page: Row[], nextCursor: string | null] {
  const page = rows.slice(0, pageSize);
  const lastRow = page.at(-1);
  return [page, lastRow && rows.length > pageSize ? getCursor(lastRow) : null];
}
