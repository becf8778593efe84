import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatDecimal,
  formatMoney,
  formatShortMoney,
  MAX_AMOUNT,
  parseMoney,
} from '../../domain/money';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });

/** Removes the symbol and unifies the separator, both of which depend on the process's locale. */
function extractNumber(text) {
  return text.replace(/[^\d.,]/g, '').replace(',', '.');
}

test.each([
  ['8', 800],
  ['8.5', 850],
  ['8,50', 850],
  ['£8.50', 850],
  [' 8,50 € ', 850],
  ['CHF 8', 800],
  ['80 SEK', 8000],
  ['8.', 800],
  ['.5', 50],
  ['0', 0],
  ['19.99', 1999],
  ['1,200.00', 120_000],
  ['1.200,50', 120_050],
  ['1 200', 120_000],
])('parseMoney reads "%s" as %i', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['', '£', '.', 'eight', '-8', '£-8', '(8)', '8%', '8.505', '1,234', '8.5.0', '1e3'])(
  'parseMoney rejects "%s"',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each(['50p', '50 c', '2k'])(
  'parseMoney rejects "%s", whose suffix changes the unit',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each([
  [800, 'GBP', '8.00'],
  [850, 'GBP', '8.50'],
  [80_000, 'JPY', '800'],
  [850, 'JPY', '8.50'],
])('formatMoney shows %i %s as %s', (amount, currency, expected) => {
  expect(extractNumber(formatMoney(amount, currency))).toBe(expected);
});

test.each([
  [800, '8'],
  [850, '8.50'],
  [5, '0.05'],
])('formatShortMoney shows %i as %s', (amount, expected) => {
  expect(extractNumber(formatShortMoney(amount, 'GBP'))).toBe(expected);
});

test('parseMoney inverts formatDecimal', () => {
  fc.assert(fc.property(amounts, (amount) => parseMoney(formatDecimal(amount)) === amount));
});

test('parseMoney inverts formatMoney', () => {
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('GBP', 'EUR', 'USD', 'CHF'),
      (amount, currency) => parseMoney(formatMoney(amount, currency)) === amount,
    ),
  );
});
