import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';
import type { Instant, LocalDate, LocalTime } from './records';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Monday to Sunday, in the numbering of `getWeekday`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

const DATE_FORMAT = 'YYYY-MM-DD';

export interface WallTime {
  date: LocalDate;
  time: LocalTime;
}

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

const getZoneFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export function isTimeZone(name: string): boolean {
  // Offsets such as "+01:00" are refused: PostgreSQL reads their sign the opposite way.
  if (!/^(UTC|[A-Za-z]+(\/[\w+-]+)+)$/.test(name)) return false;
  try {
    getZoneFormat(name);
    return true;
  } catch {
    return false;
  }
}

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  const parts = getZoneFormat(timeZone).formatToParts(new Date(instant));
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    parts.find((part) => part.type === type)?.value ?? '';
  // With hour12: false, some engines print midnight as 24.
  const hour = getPart('hour').replace('24', '00');
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    time: `${hour}:${getPart('minute')}`,
  };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toWallTime(instant, timeZone).date;
}

function parseAsUtc({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00.000Z`);
}

function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  return parseAsUtc(toWallTime(toInstant(epochMs), timeZone)) - epochMs;
}

/**
 * A wall time that occurs twice resolves to its first occurrence; a skipped one moves forward.
 * `dayjs.tz` is not used because its result depends on the device's zone and the current date.
 */
export function fromWallTime(wallTime: WallTime, timeZone: string): Instant {
  const wallMs = parseAsUtc(wallTime);
  const offsetBefore = getZoneOffsetMs(wallMs - DAY_MS, timeZone);
  const offsetAfter = getZoneOffsetMs(wallMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getZoneOffsetMs(wallMs - offset, timeZone) === offset,
  );
  return toInstant(wallMs - (validOffset ?? offsetBefore));
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return fromWallTime({ date, time: '00:00' }, timeZone);
}

/** The half-open interval [start, end). */
export interface Interval {
  start: Instant;
  end: Instant;
}

/** Returns the interval that covers `range`. */
export function getRangeBounds(range: DateRange, timeZone: string): Interval {
  return {
    start: getStartOfDay(range.from, timeZone),
    end: getStartOfDay(addDays(range.to, 1), timeZone),
  };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

/** 0 is Sunday, 6 is Saturday. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findNextWeekday(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, -((getWeekday(date) + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = dayjs.utc(date);
  return {
    from: day.startOf('month').format(DATE_FORMAT),
    to: day.endOf('month').format(DATE_FORMAT),
  };
}

/** Formats `date` with a dayjs `pattern` such as "ddd D MMM". */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}

/** Names `weekday`, where 0 is Sunday, as "Thu" or "Thursday". */
export function formatWeekday(weekday: number, pattern: 'ddd' | 'dddd'): string {
  return dayjs.utc(0).day(weekday).format(pattern);
}
