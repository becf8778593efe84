import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import type { DateOrder } from '../api/imports';
import type { LocalDate } from '../records';
import { localDateSchema } from '../schemas/fields';
import { addDays } from '../time';

dayjs.extend(customParseFormat);

const SPREADSHEET_EPOCH = '1899-12-30';
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMM YY',
  'MMM D YY',
  'YYYY MMM D',
];

/** The date under each order of day and month. Both are equal if the order does not matter. */
type DateReadings = Record<DateOrder, LocalDate | null>;

/** Reduces "Thu, 25th March 2027 00:00" to "25 Mar 2027", and "03/04/27" to "3 4 27". */
function normalizeDateText(text: string): string {
  const tokens = text
    .toLowerCase()
    .replace(/(t|\s)\d{1,2}:\d{2}.*$/, '')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[a-z]+/g);
  return (tokens ?? [])
    .map((token) =>
      /\d/.test(token)
        ? token.replace(/^0(?=\d$)/, '')
        : token.charAt(0).toUpperCase() + token.slice(1, 3),
    )
    .join(' ');
}

function parseDate(text: string, formats: readonly string[]): LocalDate | null {
  for (const format of formats) {
    const date = dayjs.utc(text, format, true);
    if (date.isValid()) return localDateSchema.safeParse(date.format('YYYY-MM-DD')).data ?? null;
  }
  return null;
}

export function readDate(text: string): DateReadings {
  const normalized = normalizeDateText(text);
  const isSerialNumber = /^[3-7]\d{4}(\.\d+)?$/.test(text);
  const date = isSerialNumber
    ? addDays(SPREADSHEET_EPOCH, parseInt(text, 10))
    : parseDate(normalized, UNAMBIGUOUS_FORMATS);
  return {
    dayFirst: date ?? parseDate(normalized, ['D M YYYY', 'D M YY']),
    monthFirst: date ?? parseDate(normalized, ['M D YYYY', 'M D YY']),
  };
}

/** Returns the order that a file's dates prove, as 25/03/2027 does, unless they disagree. */
export function inferDateOrder(dates: readonly DateReadings[]): DateOrder | undefined {
  const needsDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const needsMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (needsDayFirst === needsMonthFirst) return undefined;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}
