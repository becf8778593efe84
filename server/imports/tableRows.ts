import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../domain/api/imports';
import { HEADER_SEARCH_ROW_COUNT } from '../../domain/imports/columns';
import { cleanCell, type TableRow } from '../../domain/imports/table';
import { HttpError } from '../http/errors';

export function createRowLimitError(): HttpError {
  return new HttpError(
    413,
    'too_many_rows',
    `A file may have at most ${MAX_IMPORT_ROWS} rows and ${MAX_IMPORT_COLUMNS} columns.`,
  );
}

export function createUnreadableError(): HttpError {
  return new HttpError(422, 'unreadable_file', 'The file is not readable as CSV, TSV or xlsx.');
}

/** Appends the row unless it is empty. Throws once `rows` exceeds the row or column limit. */
export function appendRow(rows: TableRow[], rowNumber: number, rawCells: readonly string[]): void {
  if (!rawCells.some(Boolean)) return;
  if (rawCells.slice(MAX_IMPORT_COLUMNS).some(Boolean)) throw createRowLimitError();
  const cells = rawCells.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
  if (rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
}
