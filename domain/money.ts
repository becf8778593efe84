import memoize from 'lodash/memoize';
import type { Money, MoneyMethod, PaymentMethod } from './records';

export const MAX_AMOUNT: Money = 9_999_999_999;

const CURRENCY_AFFIX = /^[^\d\s.,+\-−–()]{1,4}\s*|\s*[^\d\s.,+\-−–()%]{1,4}\.?$/g;
/** "50p" and "2k" are not 50 and 2 units of the currency. */
const SCALING_SUFFIX = /\d\s*[pc¢k]\s*$/i;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNTS = [
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:(?:,\d{3}){2,}|(?:\.\d{3}){2,}))$/,
];

/**
 * Parses "8", "8.5", "8,50", "£8.50" or "1,200.00". Returns null for anything else, including
 * "1.234", whose separator could mark either decimals or thousands.
 */
export function parseMoney(text: string): Money | null {
  const digits = text.trim().replace(CURRENCY_AFFIX, '');
  if (!/\d/.test(digits) || SCALING_SUFFIX.test(text)) return null;
  for (const pattern of [PLAIN_AMOUNT, ...GROUPED_AMOUNTS]) {
    const match = pattern.exec(digits);
    if (!match) continue;
    const [, whole = '', fraction = ''] = match;
    return Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  }
  return null;
}

const getCurrencyFormat = memoize(
  (currency: string, fractionDigits: number | undefined) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
  (currency, fractionDigits) => `${currency}/${fractionDigits}`,
);

/** Formats with the currency's usual decimals: "£8.00". */
export function formatMoney(amount: Money, currency: string): string {
  return getCurrencyFormat(currency, amount % 100 === 0 ? undefined : 2).format(amount / 100);
}

/** Omits the decimals of a whole amount: "£8", but "£8.50". */
export function formatShortMoney(amount: Money, currency: string): string {
  return getCurrencyFormat(currency, amount % 100 === 0 ? 0 : 2).format(amount / 100);
}

/** Formats without symbol or grouping, for input fields and exports: "8.50". */
export function formatDecimal(amount: Money): string {
  return (amount / 100).toFixed(2);
}

export function isMoneyMethod(method: PaymentMethod | undefined): method is MoneyMethod {
  return method === 'cash' || method === 'card';
}
