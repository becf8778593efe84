import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { Instant, Session } from './records';
import { MAX_DURATION_MIN } from './schemas/classes';
import {
  countPlacesTaken,
  getSessionEnd,
  listAttendedMemberIds,
  listConfirmedBookings,
} from './sessions';
import type { RecordReader } from './store/recordReader';
import { addMilliseconds, DAY_MS, MINUTE_MS, toInstant, type Interval } from './time';

/** How long before its start a session can replace the one in progress on the Diary's top card. */
const ARRIVAL_WINDOW_MS = 15 * MINUTE_MS;
const NEXT_SESSION_SEARCH_DAYS = 7;

export interface RosterCounts {
  placesTaken: number;
  bookedCount: number;
  attendedCount: number;
}

/** Lists the sessions that start within the interval, in order of start. */
export function listSessionsStarting(records: RecordReader, { start, end }: Interval): Session[] {
  const utcDayIndexes = range(Math.floor(Date.parse(start) / DAY_MS), Date.parse(end) / DAY_MS);
  const sessions = utcDayIndexes
    .flatMap((index) => records.listBy('sessionsByUtcDate', toInstant(index * DAY_MS).slice(0, 10)))
    .filter(({ startsAt }) => startsAt >= start && startsAt < end);
  return sortBy(sessions, ['startsAt', 'title', 'id']);
}

/** Returns the earliest start of a session that can still be running at `instant`. */
export function getEarliestOverlappingStart(instant: Instant): Instant {
  return addMilliseconds(instant, -MAX_DURATION_MIN * MINUTE_MS);
}

/** Lists the sessions that are not cancelled and run during any part of the interval. */
export function listSessionsOverlapping(
  records: RecordReader,
  { start, end }: Interval,
): Session[] {
  const earliestStart = getEarliestOverlappingStart(start);
  return listSessionsStarting(records, { start: earliestStart, end }).filter(
    (session) => session.status !== 'cancelled' && getSessionEnd(session) > start,
  );
}

/** Lists the distinct colours of the sessions that start within `interval` and are not cancelled. */
export function listSessionColours(records: RecordReader, interval: Interval): string[] {
  return uniq(
    listSessionsStarting(records, interval)
      .filter((session) => session.status !== 'cancelled')
      .map((session) => session.colour),
  );
}

/**
 * Returns the session that most likely needs check-in: of those in progress or about to start, the
 * one whose start is nearest to `now`, or else the next one within a week.
 */
export function findCurrentOrNextSession(records: RecordReader, now: Instant): Session | undefined {
  const listOpenSessions = (start: Instant, durationMs: number) =>
    listSessionsOverlapping(records, { start, end: addMilliseconds(start, durationMs) }).filter(
      (session) => session.status === 'scheduled',
    );
  let session = minBy(listOpenSessions(now, ARRIVAL_WINDOW_MS), ({ startsAt }) =>
    Math.abs(Date.parse(startsAt) - Date.parse(now)),
  );
  for (let dayOffset = 0; !session && dayOffset < NEXT_SESSION_SEARCH_DAYS; dayOffset++) {
    [session] = listOpenSessions(addMilliseconds(now, dayOffset * DAY_MS), DAY_MS);
  }
  return session;
}

export function countRoster(records: RecordReader, sessionId: string): RosterCounts {
  return {
    placesTaken: countPlacesTaken(records, sessionId),
    bookedCount: listConfirmedBookings(records, sessionId).length,
    attendedCount: listAttendedMemberIds(records, sessionId).length,
  };
}
