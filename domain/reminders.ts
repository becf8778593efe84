import sortBy from 'lodash/sortBy';
import type { Instant, Session } from './records';
import { addMilliseconds, MINUTE_MS } from './time';

export const REMINDER_LEAD_MINUTES = [15, 30, 60, 120] as const;

/** iOS keeps at most 64 pending notifications of an app and discards the rest. */
const MAX_REMINDER_COUNT = 64;

export interface SessionReminder {
  session: Session;
  remindAt: Instant;
}

/** Lists the earliest future reminders of the sessions that are neither closed nor cancelled. */
export function listSessionReminders(
  sessions: readonly Session[],
  leadMinutes: number,
  now: Instant,
): SessionReminder[] {
  const reminders = sessions
    .filter((session) => session.status === 'scheduled')
    .map((session) => ({
      session,
      remindAt: addMilliseconds(session.startsAt, -leadMinutes * MINUTE_MS),
    }))
    .filter(({ remindAt }) => remindAt > now);
  return sortBy(reminders, 'remindAt', 'session.id').slice(0, MAX_REMINDER_COUNT);
}
