import { sql } from 'kysely';
import memoize from 'lodash/memoize';
import snakeCase from 'lodash/snakeCase';
import type { Collection } from '../../domain/records';
import { RECORD_COLUMNS, type ColumnType } from './recordColumns';

function formatColumnValue(column: string, type: ColumnType): string {
  return type === 'timestamptz'
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** SQL fragments that map a collection's table to and from its JSON records. */
export const getRecordSql = memoize((collection: Collection) => {
  const columns = Object.entries<ColumnType>(RECORD_COLUMNS[collection]);
  const joinColumns = (format: (field: string, column: string, type: ColumnType) => string) =>
    sql.raw(
      columns
        .map(([field, type]) => format(`"${field}"`, `"${snakeCase(field)}"`, type))
        .join(', '),
    );
  const isStudio = collection === 'studios';
  return {
    table: sql.raw(snakeCase(collection)),
    studioColumn: sql.raw(isStudio ? 'id' : 'studio_id'),
    primaryKey: sql.raw(isStudio ? 'id' : 'studio_id, id'),
    columnList: joinColumns((_field, column) => column),
    selectList: joinColumns(
      (field, column, type) => `${formatColumnValue(column, type)} as ${field}`,
    ),
    jsonDefinition: joinColumns((field, _column, type) => `${field} ${type}`),
    updateList: joinColumns((_field, column) => `${column} = excluded.${column}`),
  };
});
