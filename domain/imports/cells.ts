import type { ImportProblemCode } from '../api/imports';
import { splitFullName, type MemberName } from '../members';
import { parseMoney } from '../money';
import type { Money } from '../records';
import { amountSchema, emailSchema } from '../schemas/fields';

const MAX_IMPORTED_STAMPS = 1000;
const PLACEHOLDER = /^([-–—]+|#?n\/?a|none|nil|null|never|no expiry|no card)$/i;

export class CellError extends Error {
  constructor(
    readonly code: ImportProblemCode,
    readonly value = '',
  ) {
    super(`Cell rejected with code "${code}"`);
  }
}

/** Whether `text` is one of the words that people type for "no value". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Reads "Zoë Marsh" or "Marsh, Zoë". */
export function parseFullName(text: string): MemberName {
  const [lastName, firstName, ...others] = text.split(',').map((part) => part.trim());
  return lastName && firstName && others.length === 0
    ? { firstName, lastName }
    : splitFullName(text);
}

export function parseEmails(text: string): string[] {
  const candidates = text.split(/[\s,;:<>/]+/).filter((word) => word.includes('@'));
  const emails = candidates.flatMap((candidate) => emailSchema.safeParse(candidate).data ?? []);
  if (emails.length === 0 || emails.length < candidates.length) {
    throw new CellError('invalid_email', text);
  }
  return emails;
}

export function parsePhones(text: string): string[] {
  // A spreadsheet that shortened the number to 4.477E+11 has lost its digits.
  if (/\de\+\d/i.test(text)) throw new CellError('invalid_phone', text);
  return text.split(':::').map((phone) => phone.trim());
}

export function parseStampCount(text: string | undefined): number | null {
  if (text === undefined) return null;
  const count = Number(
    /^(\d+)([.,]0{1,2})?( (stamps?|class(es)?|visits?))?( left)?$/i.exec(text)?.[1],
  );
  if (Number.isNaN(count) || count > MAX_IMPORTED_STAMPS) {
    throw new CellError('invalid_stamps', text);
  }
  return count;
}

export function parseAmount(text: string | undefined): Money | null {
  // The accounting format shows zero as a currency symbol and a dash.
  if (text === undefined || /^\W{1,3}\s*-$/.test(text)) return null;
  const amount = amountSchema.safeParse(parseMoney(text));
  // "8.00 CR" is a credit, although its suffix looks like a currency.
  if (!amount.success || /cr\.?$/i.test(text)) throw new CellError('invalid_amount', text);
  return amount.data;
}
