import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import readXlsxFile from 'read-excel-file/universal';
import type { Table, TableRow } from '../../domain/imports/table';
import { HttpError } from '../http/errors';
import { appendRow, createRowLimitError, createUnreadableError } from './tableRows';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_GRID_CELLS = 5_000_000;
const ROW_OR_CELL_REFERENCE = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]{0,200}?(\/?)>/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates a full grid, so one cell with a large index could exhaust memory. */
function assertGridSize(sheetXml: string): void {
  let rowCount = 1;
  let columnCount = 1;
  for (const [, letters = '', rowText, selfClosing] of sheetXml.matchAll(ROW_OR_CELL_REFERENCE)) {
    if (!(Number(rowText) <= MAX_GRID_CELLS)) throw createUnreadableError();
    if (selfClosing || letters === '') continue;
    rowCount = Math.max(rowCount, Number(rowText));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  if (rowCount * columnCount > MAX_GRID_CELLS) throw createRowLimitError();
}

function unpackXmlFiles(bytes: Uint8Array): Record<string, string> {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new HttpError(
          413,
          'file_too_large',
          `The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
  return mapValues(files, (file) => strFromU8(file));
}

function prepareSheet(xml: string): string {
  assertGridSize(xml);
  // The reader returns an error cell such as #REF! as empty, which would silently drop a debt.
  return xml.replaceAll(' t="e"', ' t="str"');
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A calculated amount such as 8.499999999999999 is displayed as 8.50.
  if (typeof value === 'number' && !Number.isInteger(value)) return value.toFixed(2);
  return String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const files = mapValues(unpackXmlFiles(bytes), (xml) =>
      strToU8(xml.includes('sheetData') ? prepareSheet(xml) : xml),
    );
    const sheets = await readXlsxFile(zipSync(files, { level: 0 }).buffer);
    return sheets.map(({ sheet, data }) => {
      const rows: TableRow[] = [];
      data.forEach((cells, index) => appendRow(rows, index + 1, cells.map(formatCell)));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof HttpError ? error : createUnreadableError();
  }
}
