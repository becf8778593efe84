import maxBy from 'lodash/maxBy';
import { MAX_IMPORT_ROWS } from '../../domain/api/imports';
import { countHeadings, findHeaderRow } from '../../domain/imports/columns';
import type { Table } from '../../domain/imports/table';
import { HttpError } from '../http/errors';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { createRowLimitError } from './tableRows';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Reads `sheetName`, or else the sheet with the most known headings. */
export async function readTable(
  file: Buffer,
  sheetName: string | undefined,
): Promise<{ table: Table; sheets: string[] }> {
  const isWorkbook = file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const allTables = isWorkbook ? await readWorkbook(file) : [readDelimitedText(file)];
  const tables = allTables.filter(({ rows }) => rows.length > 0);
  const table =
    tables.find(({ name }) => name === sheetName) ??
    maxBy(tables, ({ rows }) => countHeadings(findHeaderRow(rows)?.cells ?? []));
  if (!table) throw new HttpError(422, 'empty_file', 'The file has no rows.');

  const headerRowNumber = findHeaderRow(table.rows)?.rowNumber ?? 0;
  if (table.rows.filter(({ rowNumber }) => rowNumber > headerRowNumber).length > MAX_IMPORT_ROWS) {
    throw createRowLimitError();
  }
  return { table, sheets: tables.map(({ name }) => name) };
}
