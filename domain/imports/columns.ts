import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import type { ImportColumn, ImportField, ImportOptions } from '../api/imports';
import { normalizeText } from '../text';
import type { TableRow } from './table';

/** The header is searched for among this many rows, which allows for titles above it. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const PERSON = '(client|member|customer|student|contact|participant)s?';
const STAMPS = '(stamps?|class(es)?|visits?|sessions?|credits|punches|passes|lessons)';
const LEFT = '(left|remaining|balance)';

/** Matched against a heading reduced to lower-case letters. */
const HEADING_PATTERNS: [ImportField, string][] = [
  ['firstName', `(${PERSON})?(first|given|fore)(names?)?|vorname|prenom`],
  ['lastName', `(${PERSON})?(last|family|sur|second)name|last|nachname`],
  ['fullName', `(${PERSON}|full|display)?names?|${PERSON}`],
  ['email', `(${PERSON}|primary|home|work)?e?mail(address|value)?`],
  [
    'phone',
    `(${PERSON}|primary|home|work|mobile|cell)?(phone|telephone|tel|mobile|cell)(number|no|value)?|contact(number|no)|telefon`,
  ],
  ['notes', `(${PERSON}|medical|health)?(notes?|comments?|remarks?)|injuries`],
  ['stampsLeft', `${STAMPS}${LEFT}|remaining${STAMPS}?|stamps|credits|left`],
  ['expiresOn', '(card|pass)?(exp(iry|ires?|iration)?(date|on)?|valid(until|to|till|through))'],
  [
    'owed',
    '(amount|balance|money|total)?(owes|owed|owing|dues?|outstanding|unpaid|debt)(balance|amount)?',
  ],
  ['credit', 'creditheld'],
  ['archived', 'archived'],
  ['reference', `(${PERSON})?id`],
];

const HEADING_EXPRESSIONS = HEADING_PATTERNS.map(([field, pattern]) => ({
  field,
  expression: new RegExp(`^(${pattern})$`),
}));

function inferFieldFromHeading(heading: string): ImportField {
  if (heading.length > 60) return 'ignored';
  const letters = normalizeText(heading).replace(/\(.*\)|[^a-z]/g, '');
  return HEADING_EXPRESSIONS.find(({ expression }) => expression.test(letters))?.field ?? 'ignored';
}

/** Counts the distinct fields that `cells` name when read as headings. */
export function countHeadings(cells: readonly string[]): number {
  return new Set(cells.map(inferFieldFromHeading).filter((field) => field !== 'ignored')).size;
}

function isEmailLike(value: string): boolean {
  return value.length < 255 && /^[^\s@]+@[^\s@]+$/.test(value);
}

function isPhoneLike(value: string): boolean {
  return /^\+?[\d\s()-]+$/.test(value) && value.replace(/\D/g, '').length >= 9;
}

export function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  // Reversed so that a header wins a tie with a title such as "Clients" above it.
  const best = maxBy([...candidates].reverse(), (row) => countHeadings(row.cells));
  if (!best) return undefined;
  if (countHeadings(best.cells) >= 2) return best;

  // One match can be a value, such as the note "Student". A header has only titles above it.
  const isTitle = (row: TableRow) => row.cells.filter(Boolean).length === 1;
  const isData = best.cells.some((cell) => isEmailLike(cell) || isPhoneLike(cell));
  const isAtTop = candidates.slice(0, candidates.indexOf(best)).every(isTitle);
  return countHeadings(best.cells) === 1 && isAtTop && !isData ? best : undefined;
}

function inferFieldsFromValues(columnValues: readonly string[][]): ImportField[] {
  const isColumnOf = (index: number, isMatch: (value: string) => boolean) => {
    const values = columnValues[index] ?? [];
    return values.filter(isMatch).length > values.length / 2;
  };
  const isName = (value: string) => !/[\d@]/.test(value);
  const isOneWordName = (value: string) => isName(value) && !value.includes(' ');
  const nameIndex = columnValues.findIndex((_values, index) => isColumnOf(index, isName));
  const isNameSplit =
    isColumnOf(nameIndex, isOneWordName) && isColumnOf(nameIndex + 1, isOneWordName);

  return columnValues.map((_values, index) => {
    if (index === nameIndex) return isNameSplit ? 'firstName' : 'fullName';
    if (index === nameIndex + 1 && isNameSplit) return 'lastName';
    if (isColumnOf(index, isEmailLike)) return 'email';
    return isColumnOf(index, isPhoneLike) ? 'phone' : 'ignored';
  });
}

export interface TableLayout {
  hasHeader: boolean;
  columns: ImportColumn[];
  dataRows: TableRow[];
}

/** Separates the header from the data and assigns a field to each column. */
export function getTableLayout(
  rows: readonly TableRow[],
  { fields, hasHeader }: ImportOptions,
): TableLayout {
  const header = hasHeader === false ? undefined : (findHeaderRow(rows) ?? (hasHeader && rows[0]));
  const headerText = header?.cells.join();
  // A printed report repeats its header on each page.
  const dataRows = rows.filter(
    (row) => row.rowNumber > (header?.rowNumber ?? 0) && row.cells.join() !== headerText,
  );
  const columnCount = (header ?? maxBy(dataRows, 'cells.length'))?.cells.length ?? 0;
  const columnValues = range(columnCount).map((index) =>
    dataRows.flatMap((row) => row.cells[index] || []),
  );
  const chosenFields =
    fields ?? header?.cells.map(inferFieldFromHeading) ?? inferFieldsFromValues(columnValues);
  const columns = columnValues.map((values, index) => ({
    heading: header?.cells[index] ?? '',
    example: values[0]?.slice(0, 80) ?? '',
    field: chosenFields[index] ?? 'ignored',
  }));
  return { hasHeader: header !== undefined, columns, dataRows };
}
