import { z } from 'zod';
import { MAX_AMOUNT } from '../money';
import { isTimeZone, toInstant } from '../time';

// Each error message is a key of the app's `validation` texts.

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function createTextSchema(minLength: number, maxLength: number, error: string) {
  return z
    .string(error)
    .trim()
    .min(minLength, error)
    .max(maxLength, error)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'characters');
}

/** Empty text becomes null. */
export function createNullableTextSchema(maxLength: number, error: string) {
  return createTextSchema(0, maxLength, error)
    .nullable()
    .overwrite((text) => text || null);
}

export function createIntegerSchema(min: number, max: number, error: string) {
  return z.int(error).min(min, error).max(max, error);
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z.array(idSchema).max(1000);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'date', abort: true })
  .refine(isSupportedYear, { error: 'date', abort: true })
  .overwrite((text) => toInstant(Date.parse(text)));

export const localDateSchema = z.iso.date('date').refine(isSupportedYear, 'date');

/** `error` is reported on `to` if it is earlier than `from`. */
export function createDateRangeSchema(error: string) {
  return z
    .object({ from: localDateSchema, to: localDateSchema })
    .refine(({ from, to }) => from <= to, { path: ['to'], error });
}

export const localTimeSchema = z.string('time').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');
export const timeZoneSchema = z
  .string('timeZone')
  .max(64, 'timeZone')
  .refine(isTimeZone, 'timeZone');
export const currencySchema = z.string('currency').regex(/^[A-Z]{3}$/, 'currency');
export const amountSchema = createIntegerSchema(0, MAX_AMOUNT, 'amount');
export const MAX_CARD_STAMPS = 100;
export const stampCountSchema = createIntegerSchema(1, MAX_CARD_STAMPS, 'stamps');
export const nameSchema = createTextSchema(1, 60, 'name');

export const emailSchema = z
  .string('email')
  .trim()
  .toLowerCase()
  .max(254, 'email')
  .regex(z.regexes.email, 'email');

export const nullableEmailSchema = z
  .string('email')
  .trim()
  .toLowerCase()
  .refine((text) => text === '' || emailSchema.safeParse(text).success, 'email')
  .nullable()
  .overwrite((text) => text || null);

export const slugSchema = z
  .string('slug')
  .trim()
  .toLowerCase()
  .min(3, 'slug')
  .max(40, 'slug')
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'slug');
