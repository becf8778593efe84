import Papa from 'papaparse';

type CsvValue = string | number | null;
type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula, or damage by reading it as a number. */
const NEEDS_TEXT_MARKER = /^\s*[=+\-@]|^[\t\r]|^0\d+$|^\d{12,}$/;

function formatLines(rows: CsvValue[][]): string {
  // Quoting a semicolon keeps it from starting a new cell where it is the list separator.
  const needsQuotes = (value: unknown) => typeof value === 'string' && /[;\t]/.test(value);
  return `${Papa.unparse(rows, { escapeFormulae: NEEDS_TEXT_MARKER, quotes: needsQuotes })}\r\n`;
}

export async function* generateCsv<Row>(
  pages: AsyncIterable<Row[]>,
  columns: CsvColumns<Row>,
): AsyncGenerator<string> {
  const getters = Object.values(columns);
  yield BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
  for await (const rows of pages) {
    yield formatLines(rows.map((row) => getters.map((getValue) => getValue(row))));
  }
}
