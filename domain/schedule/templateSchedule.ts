import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { ScheduleDate } from '../api/schedule';
import type {
  ClassDetails,
  ClassTemplate,
  Instant,
  LocalDate,
  LocalTime,
  Session,
} from '../records';
import type { RecordReader } from '../store/recordReader';
import {
  addDays,
  addMilliseconds,
  findNextWeekday,
  fromWallTime,
  getWeekday,
  getWeekRange,
  HOUR_MS,
  toLocalDate,
  toWallTime,
  WEEKDAYS,
  type WallTime,
} from '../time';

const DEFAULT_START_TIME = '18:00';

type ScheduleEnd = 'past' | 'thisWeek' | 'nextWeek' | 'later';

export function pickClassDetails(source: ClassDetails): ClassDetails {
  const { title, durationMin, capacity, price, colour, location } = source;
  return { title, durationMin, capacity, price, colour, location };
}

/** Sorts as a timetable from Monday to Sunday, with templates that have no weekday last. */
export function sortTemplates(templates: readonly ClassTemplate[]): ClassTemplate[] {
  const weekdayOrder: (number | null)[] = [...WEEKDAYS, null];
  return sortBy(templates, [
    ({ weekday }) => weekdayOrder.indexOf(weekday),
    'startTime',
    'title',
    'id',
  ]);
}

/** Returns the template's latest session in `records` that is not cancelled. */
export function findLatestSession(records: RecordReader, templateId: string): Session | undefined {
  const sessions = records
    .list('sessions')
    .filter((session) => session.templateId === templateId && session.status !== 'cancelled');
  return maxBy(sessions, 'startsAt');
}

/** `scheduledUntil` covers sessions beyond the cached window, and `records` those not yet synced. */
export function hasFutureSessions(
  records: RecordReader,
  templateId: string,
  now: Instant,
): boolean {
  return [
    records.get('classTemplates', templateId)?.scheduledUntil,
    findLatestSession(records, templateId)?.startsAt,
  ].some((startsAt) => startsAt && startsAt > now);
}

export function getScheduleEnd(
  scheduledUntil: Instant,
  now: Instant,
  timeZone: string,
): ScheduleEnd {
  if (scheduledUntil < now) return 'past';
  const lastDate = toLocalDate(scheduledUntil, timeZone);
  const endOfWeek = getWeekRange(toLocalDate(now, timeZone)).to;
  if (lastDate <= endOfWeek) return 'thisWeek';
  return lastDate <= addDays(endOfWeek, 7) ? 'nextWeek' : 'later';
}

/** Suggests 18:00, or the next full hour once that has passed on `date`. */
export function suggestStartTime(date: LocalDate, now: Instant, timeZone: string): LocalTime {
  const inOneHour = toWallTime(addMilliseconds(now, HOUR_MS), timeZone);
  const nextHour = `${inOneHour.time.slice(0, 2)}:00`;
  return inOneHour.date === date && nextHour > DEFAULT_START_TIME ? nextHour : DEFAULT_START_TIME;
}

/** Returns the template's first start after `now` and, for a weekly class, after its last session. */
export function getNextTemplateStart(
  { weekday, startTime, scheduledUntil }: ClassTemplate,
  now: Instant,
  timeZone: string,
): WallTime {
  const time = startTime ?? DEFAULT_START_TIME;
  const today = toLocalDate(now, timeZone);
  const soonestDate =
    fromWallTime({ date: today, time }, timeZone) > now ? today : addDays(today, 1);
  if (weekday === null) return { date: soonestDate, time };
  const dayAfterLast = scheduledUntil && addDays(toLocalDate(scheduledUntil, timeZone), 1);
  const earliestDate = dayAfterLast && dayAfterLast > soonestDate ? dayAfterLast : soonestDate;
  return { date: findNextWeekday(earliestDate, weekday), time };
}

/**
 * Finds which of `dates` already have the class. A template with a start time runs once a day, so
 * its session counts at any time. Any other of `sessions` counts only at the same `time`.
 */
export function checkScheduleDates(
  template: ClassTemplate,
  sessions: readonly Session[],
  { dates, time }: { dates: readonly LocalDate[]; time: LocalTime },
  timeZone: string,
): ScheduleDate[] {
  const statuses = new Map<LocalDate, ScheduleDate['status']>();
  for (const session of sessions) {
    const start = toWallTime(session.startsAt, timeZone);
    const isOncePerDay = session.templateId === template.id && template.startTime !== null;
    if ((isOncePerDay || start.time === time) && statuses.get(start.date) !== 'scheduled') {
      statuses.set(start.date, session.status === 'cancelled' ? 'cancelled' : 'scheduled');
    }
  }
  return dates.map((date) => ({ date, status: statuses.get(date) ?? 'available' }));
}

/**
 * Returns the series that sessions from `start` continue: the template's latest on that weekday.
 * A template without a start time can have several a day, so there the time must match too.
 */
export function findSeriesToContinue(
  template: ClassTemplate,
  templateSessions: readonly Session[],
  start: WallTime,
  timeZone: string,
): string | null {
  const candidates = templateSessions.filter((session) => {
    const { date, time } = toWallTime(session.startsAt, timeZone);
    return (
      session.seriesId !== null &&
      getWeekday(date) === getWeekday(start.date) &&
      (template.startTime !== null || time === start.time)
    );
  });
  return maxBy(candidates, 'startsAt')?.seriesId ?? null;
}

/** Whether `start` falls on the template's weekday at its start time. */
export function isTemplateSlot(template: ClassTemplate, start: WallTime): boolean {
  return template.weekday === getWeekday(start.date) && template.startTime === start.time;
}
