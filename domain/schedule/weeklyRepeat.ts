import range from 'lodash/range';
import type { LocalDate } from '../records';
import type { WeeklyRepeat } from '../schemas/classes';
import { getSessionEnd } from '../sessions';
import { addDays, fromWallTime, type Interval } from '../time';

export interface TimedRepeat extends WeeklyRepeat {
  durationMin: number;
}

/** Lists `weekCount` dates a week apart, `firstDate` included. */
export function listWeeklyDates(firstDate: LocalDate, weekCount: number): LocalDate[] {
  return range(weekCount).map((weekIndex) => addDays(firstDate, weekIndex * 7));
}

export function listRepeatIntervals(repeat: TimedRepeat, timeZone: string): Interval[] {
  return listWeeklyDates(repeat.date, repeat.weekCount).map((date) => {
    const startsAt = fromWallTime({ date, time: repeat.time }, timeZone);
    return { start: startsAt, end: getSessionEnd({ startsAt, durationMin: repeat.durationMin }) };
  });
}
