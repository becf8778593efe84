import type { TrendUnit } from '../api/insights';
import type { LocalDate } from '../records';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  isInRange,
  type DateRange,
} from '../time';

// Over a longer range, the days without classes would hide the trend.
const MAX_DAILY_TREND_DAYS = 14;
const MAX_WEEKLY_TREND_DAYS = 200;

const ADD_UNITS: Record<TrendUnit, (date: LocalDate, count: number) => LocalDate> = {
  day: addDays,
  week: (date, count) => addDays(date, count * 7),
  month: addMonths,
};

interface Comparison {
  isRunning: boolean;
  /** The period, ending today if it is running. */
  elapsed: DateRange;
  previous: DateRange;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Splits `range` into units counted from its first day. The last one can be shorter. */
export function splitRange({ from, to }: DateRange, unit: TrendUnit): DateRange[] {
  const buckets: DateRange[] = [];
  let start = from;
  while (start <= to) {
    const nextStart = ADD_UNITS[unit](from, buckets.length + 1);
    buckets.push({ from: start, to: getEarlierDate(addDays(nextStart, -1), to) });
    start = nextStart;
  }
  return buckets;
}

/** Whether the last of `buckets`, which come from `splitRange`, is shorter than a whole unit. */
export function isLastBucketPartial(buckets: readonly DateRange[], unit: TrendUnit): boolean {
  const first = buckets[0];
  const last = buckets.at(-1);
  if (!first || !last) return false;
  return addDays(last.to, 1) < ADD_UNITS[unit](first.from, buckets.length);
}

export function isCalendarMonth({ from, to }: DateRange): boolean {
  const month = getMonthRange(from);
  return from === month.from && to === month.to;
}

/** Returns the adjacent period: as many months for whole calendar months, or else as many days. */
export function shiftPeriod(range: DateRange, direction: -1 | 1): DateRange {
  const months = splitRange(range, 'month');
  if (months.every(isCalendarMonth)) {
    const monthCount = direction * months.length;
    return {
      from: addMonths(range.from, monthCount),
      to: getMonthRange(addMonths(range.to, monthCount)).to,
    };
  }
  const dayCount = direction * countDays(range);
  return { from: addDays(range.from, dayCount), to: addDays(range.to, dayCount) };
}

/** A period that includes `today` is compared with the same number of days of the one before. */
export function getComparison(range: DateRange, today: LocalDate): Comparison {
  const previous = shiftPeriod(range, -1);
  if (!isInRange(today, range)) return { isRunning: false, elapsed: range, previous };
  const matchingDate = addDays(previous.from, countDaysBetween(range.from, today));
  return {
    isRunning: true,
    elapsed: { from: range.from, to: today },
    previous: { from: previous.from, to: getEarlierDate(matchingDate, previous.to) },
  };
}

export function getTrendUnit(range: DateRange): TrendUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_TREND_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_TREND_DAYS ? 'week' : 'month';
}

export function listPresetPeriods(today: LocalDate) {
  const year = today.slice(0, 4);
  const thisYear = { from: `${year}-01-01`, to: `${year}-12-31` };
  return [
    { name: 'last90Days', range: { from: addDays(today, -89), to: today } },
    { name: 'thisYear', range: thisYear },
    { name: 'lastYear', range: shiftPeriod(thisYear, -1) },
  ] as const;
}
