import range from 'lodash/range';
import { expect, test } from 'vitest';
import { listSessionReminders } from '../../domain/reminders';
import { addMilliseconds, MINUTE_MS } from '../../domain/time';

const NOW = '2027-03-10T12:00:00.000Z';

function createSession(minutesFromNow, status = 'scheduled') {
  return { id: minutesFromNow, startsAt: addMilliseconds(NOW, minutesFromNow * MINUTE_MS), status };
}

function listRemindedIds(sessions) {
  return listSessionReminders(sessions, 30, NOW).map(({ session }) => session.id);
}

test('a reminder is due the lead time before the start', () => {
  expect(listSessionReminders([createSession(120)], 30, NOW)).toMatchObject([
    { remindAt: '2027-03-10T13:30:00.000Z' },
  ]);
});

test('a reminder whose time has come is not scheduled again', () => {
  expect(listRemindedIds([-60, 29, 30, 31].map((minutes) => createSession(minutes)))).toEqual([31]);
});

test.each(['cancelled', 'closed'])('a %s session has no reminder', (status) => {
  expect(listRemindedIds([createSession(120, status)])).toEqual([]);
});

test('only the earliest 64 reminders are scheduled', () => {
  const sessions = range(200, 99, -1).map((minutes) => createSession(minutes));
  expect(listRemindedIds(sessions)).toEqual(range(100, 164));
});
