import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ensureString } from 'ensure-string';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { countHeadings, HEADER_SEARCH_ROW_COUNT } from '../../domain/imports/columns';
import type { Table, TableRow } from '../../domain/imports/table';
import { HttpError } from '../http/errors';
import { appendRow, createUnreadableError } from './tableRows';

// Polyfill: Node 20 decodes Windows-1252 as ISO 8859-1, which corrupts "€" and "’".
Object.assign(globalThis, { TextDecoder });

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

/** Papa's detection fails on title rows and decimal commas, so known headings decide first. */
function chooseDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const sample = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    const splitRowRatio = sample.filter((cells) => cells.length > 1).length / (sample.length + 1);
    return (max(sample.map(countHeadings)) ?? 0) + splitRowRatio;
  });
}

export function readDelimitedText(bytes: Uint8Array): Table {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createUnreadableError();

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unclosed quote would silently merge all following rows into one cell.
      if (errors.length > 0) {
        throw new HttpError(
          422,
          'unclosed_quote',
          `Row ${rowNumber} has an unclosed quotation mark.`,
        );
      }
      appendRow(rows, rowNumber, data);
    },
  });
  return { name: '', rows };
}
