import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import type { DateOrder, ImportField, ImportProblem, ImportRow } from '../api/imports';
import { getFullName, type MemberName } from '../members';
import { memberFieldsSchema } from '../schemas/member';
import {
  CellError,
  isPlaceholder,
  parseAmount,
  parseEmails,
  parseFullName,
  parsePhones,
  parseStampCount,
} from './cells';
import type { TableLayout } from './columns';
import { inferDateOrder, readDate } from './dates';
import type { TableRow } from './table';

const FREE_TEXT_FIELDS: ImportField[] = ['fullName', 'firstName', 'lastName', 'notes'];
const contactSchema = memberFieldsSchema.omit({ assignedTemplateIds: true, archived: true });

/** The non-empty values of a row. Several columns can hold the same field. */
type RowValues = Partial<Record<ImportField, string[]>>;

interface ParsedRows {
  rows: ImportRow[];
  problems: ImportProblem[];
}

function getRowValues({ cells }: TableRow, { columns }: TableLayout): RowValues {
  const values: RowValues = {};
  columns.forEach(({ field }, index) => {
    const cell = cells[index];
    const isFreeText = FREE_TEXT_FIELDS.includes(field);
    if (!cell || (!isFreeText && isPlaceholder(cell))) return;
    (values[field] ??= []).push(isFreeText ? cell : cell.normalize('NFKC'));
  });
  return values;
}

function parseName({ firstName, lastName, fullName }: RowValues): MemberName {
  if (firstName) return { firstName: firstName.join(' '), lastName: lastName?.join(' ') ?? null };
  const [name] = fullName ?? lastName ?? [];
  if (!name) throw new CellError('missing_name');
  // Beside a "Surname" column, a column headed "Name" holds the first name.
  const [surname] = lastName ?? [];
  return surname && !name.includes(surname)
    ? { firstName: name, lastName: surname }
    : parseFullName(name);
}

function parseContact(values: RowValues) {
  const [email = null, ...otherEmails] = uniq(values.email?.flatMap(parseEmails));
  const [phone = null, ...otherPhones] = uniq(values.phone?.flatMap(parsePhones));
  const notes = [...(values.notes ?? []), ...otherEmails, ...otherPhones].join('\n');
  const contact = { ...parseName(values), email, phone, notes };
  if (!/\p{L}/u.test(getFullName(contact))) throw new CellError('missing_name');
  const parsed = contactSchema.safeParse(contact);
  if (parsed.success) return parsed.data;
  const invalidField = parsed.error.issues[0]?.path[0] as keyof typeof contact;
  throw new CellError('invalid_text', contact[invalidField] ?? '');
}

function parseRow(values: RowValues): Omit<ImportRow, 'rowNumber' | 'expiresOn'> {
  return {
    ...parseContact(values),
    stampsLeft: parseStampCount(values.stampsLeft?.[0]),
    owed: parseAmount(values.owed?.[0]),
    credit: parseAmount(values.credit?.[0]),
    archived: /^(y|yes|true|1|x|archived)$/i.test(values.archived?.[0] ?? ''),
    reference: values.reference?.[0] ?? null,
  };
}

function isTotalRow({ cells }: TableRow): boolean {
  return /^(grand |sub-?)?totals?:?$/i.test(cells.find(Boolean) ?? '');
}

/** Reads each data row as a person, or reports why it cannot be read. */
export function parseRows(layout: TableLayout, chosenDateOrder: DateOrder | undefined): ParsedRows {
  const { columns, dataRows } = layout;
  if (!columns.some(({ field }) => field === 'firstName' || field === 'fullName')) {
    return { rows: [], problems: [{ rowNumber: 1, code: 'no_name_column' }] };
  }

  const readDateOnce = memoize(readDate);
  const entries = dataRows
    .filter((row) => !isTotalRow(row))
    .map((row) => {
      const values = getRowValues(row, layout);
      const dateText = values.expiresOn?.[0];
      return { ...row, values, dateText, date: dateText ? readDateOnce(dateText) : undefined };
    });
  const dateOrder = chosenDateOrder ?? inferDateOrder(entries.flatMap(({ date }) => date ?? []));

  const rows: ImportRow[] = [];
  const problems: ImportProblem[] = [];
  for (const { rowNumber, cells, values, dateText, date } of entries) {
    try {
      // An unquoted separator inside a value shifts every later cell into the wrong column.
      const extraCell = cells.slice(columns.length).find(Boolean);
      if (extraCell) throw new CellError('extra_cells', extraCell);

      const row = parseRow(values);
      const { dayFirst = null, monthFirst = null } = date ?? {};
      if (date && !dayFirst && !monthFirst) throw new CellError('invalid_date', dateText);
      if (dayFirst && monthFirst && dayFirst !== monthFirst) {
        const readings = { dayFirst, monthFirst };
        if (!dateOrder) {
          problems.push({ rowNumber, code: 'ambiguous_date', value: dateText, readings });
        }
        rows.push({ rowNumber, ...row, expiresOn: dateOrder ? readings[dateOrder] : null });
      } else {
        rows.push({ rowNumber, ...row, expiresOn: dayFirst ?? monthFirst });
      }
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ rowNumber, code: error.code, value: error.value.slice(0, 80) });
    }
  }
  return { rows, problems };
}
