import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getChange, getShares } from '../../domain/insights/percentages';
import {
  getComparison,
  isLastBucketPartial,
  shiftPeriod,
  splitRange,
} from '../../domain/insights/periods';

function parseRange(text) {
  const [from, to] = text.split('/');
  return { from, to };
}

describe('shiftPeriod', () => {
  test.each([
    ['a week', '2026-12-28/2027-01-03', '2027-01-04/2027-01-10'],
    ['a month', '2027-02-01/2027-02-28', '2027-03-01/2027-03-31'],
    ['a quarter', '2026-10-01/2026-12-31', '2027-01-01/2027-03-31'],
    ['a leap year', '2027-01-01/2027-12-31', '2028-01-01/2028-12-31'],
    ['part of a month', '2026-12-22/2026-12-31', '2027-01-01/2027-01-10'],
    ['a day', '2027-02-28/2027-02-28', '2027-03-01/2027-03-01'],
  ])('steps between adjacent periods of %s', (_name, earlier, later) => {
    expect(shiftPeriod(parseRange(earlier), 1)).toEqual(parseRange(later));
    expect(shiftPeriod(parseRange(later), -1)).toEqual(parseRange(earlier));
  });
});

describe('getComparison', () => {
  test.each([
    ['2027-03-01', true, '2027-02-01/2027-02-01'],
    ['2027-03-08', true, '2027-02-01/2027-02-08'],
    ['2027-03-31', true, '2027-02-01/2027-02-28'],
    ['2027-04-01', false, '2027-02-01/2027-02-28'],
    ['2027-02-10', false, '2027-02-01/2027-02-28'],
  ])('on %s, March has isRunning %s and is compared with %s', (today, isRunning, previous) => {
    expect(getComparison(parseRange('2027-03-01/2027-03-31'), today)).toMatchObject({
      isRunning,
      previous: parseRange(previous),
    });
  });
});

test('monthly buckets that start on the 31st leave no gap', () => {
  expect(splitRange(parseRange('2027-01-31/2027-04-10'), 'month')).toEqual(
    ['2027-01-31/2027-02-27', '2027-02-28/2027-03-30', '2027-03-31/2027-04-10'].map(parseRange),
  );
});

test.each([
  ['2027-01-01/2027-01-31', 'week', true],
  ['2027-02-01/2027-02-28', 'week', false],
  ['2026-01-01/2027-01-08', 'month', true],
  ['2026-01-01/2027-02-28', 'month', false],
])('the last bucket of %s by %s is partial: %s', (range, unit, expected) => {
  expect(isLastBucketPartial(splitRange(parseRange(range), unit), unit)).toBe(expected);
});

test.each([
  [100, 112, 12],
  [80, 70, -13],
  [80, 90, 13],
  [50, 0, -100],
  [1000, 999, 0],
  [0, 60, 'new'],
  [0, 0, 'none'],
])('the change from %d to %d is %s', (previous, current, expected) => {
  expect(getChange(current, previous)).toBe(expected);
});

test('£40 and £20 are shares of 67% and 33%', () => {
  expect(getShares(4000, 2000)).toEqual([67, 33]);
});

test('shares of a positive total add up to 100', () => {
  fc.assert(
    fc.property(fc.nat(200), fc.integer({ min: 1, max: 200 }), (first, second) => {
      const [firstShare, secondShare] = getShares(first, second);
      expect(firstShare + secondShare).toBe(100);
    }),
    { examples: [[1, 7]] },
  );
});
