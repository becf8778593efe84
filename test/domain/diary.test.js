import { beforeEach, describe, expect, test } from 'vitest';
import { buildSession, buildWrite } from '../../dev/writeBuilders';
import {
  findCurrentOrNextSession,
  listSessionsOverlapping,
  listSessionsStarting,
} from '../../domain/diary';
import {
  getNextTemplateStart,
  getScheduleEnd,
  suggestStartTime,
} from '../../domain/schedule/templateSchedule';
import { getRangeBounds } from '../../domain/time';
import { MemoryStudio } from '../support/memoryStudio';

const LONDON = 'Europe/London';

let studio;
beforeEach(() => {
  studio = new MemoryStudio();
});

const toThursdayInstant = (time) => `2027-01-07T${time}:00.000Z`;
const addSession = (startsAt, fields) => studio.applyWrite(buildSession(startsAt, fields));
const setStatus = (id, status) => studio.applyWrite(buildWrite('sessions.update', id, { status }));

test("a day lists the sessions of the studio's date in order, across two UTC dates", () => {
  addSession('2027-01-07T11:00:00Z', { title: 'Next day' });
  addSession('2027-01-07T10:59:00Z', { title: 'Last' });
  addSession('2027-01-06T11:00:00Z', { title: 'Midnight' });
  addSession('2027-01-06T10:59:00Z', { title: 'Previous day' });
  const day = getRangeBounds({ from: '2027-01-07', to: '2027-01-07' }, 'Pacific/Auckland');

  expect(listSessionsStarting(studio.records, day).map(({ title }) => title)).toEqual([
    'Midnight',
    'Last',
  ]);
});

describe('overlaps with 18:00 to 19:00', () => {
  const interval = { start: toThursdayInstant('18:00'), end: toThursdayInstant('19:00') };

  test.each([
    ['17:00', 60, 0],
    ['17:01', 60, 1],
    ['13:01', 300, 1],
    ['18:59', 5, 1],
    ['19:00', 60, 0],
  ])('a session at %s for %i minutes counts as %i', (time, durationMin, expectedCount) => {
    addSession(toThursdayInstant(time), { durationMin });
    expect(listSessionsOverlapping(studio.records, interval)).toHaveLength(expectedCount);
  });

  test('a cancelled session does not count', () => {
    setStatus(addSession(interval.start), 'cancelled');
    expect(listSessionsOverlapping(studio.records, interval)).toEqual([]);
  });
});

describe('the current or next session', () => {
  const findTitleAt = (time) =>
    findCurrentOrNextSession(studio.records, toThursdayInstant(time))?.title;

  test.each([
    ['09:00', 'First'],
    ['18:40', 'First'],
    ['18:50', 'Second'],
    ['20:00', 'Saturday'],
  ])('at %s is %s', (time, expectedTitle) => {
    addSession(toThursdayInstant('18:00'), { title: 'First' });
    addSession(toThursdayInstant('19:00'), { title: 'Second' });
    addSession('2027-01-09T10:00:00Z', { title: 'Saturday' });
    expect(findTitleAt(time)).toBe(expectedTitle);
  });

  test.each(['closed', 'cancelled'])('is never a %s one', (status) => {
    setStatus(addSession(toThursdayInstant('18:00')), status);
    expect(findTitleAt('18:10')).toBeUndefined();
  });
});

describe('on Thursday 7 January at noon', () => {
  const now = toThursdayInstant('12:00');

  test.each([
    ['a class later today', { weekday: 4, startTime: '18:00' }, '2027-01-07'],
    ['a class earlier today', { weekday: 4, startTime: '09:30' }, '2027-01-14'],
    ['a Sunday class', { weekday: 0, startTime: '09:30' }, '2027-01-10'],
    ['a morning class on any day', { weekday: null, startTime: '09:30' }, '2027-01-08'],
    [
      'a class scheduled to 25 March',
      { weekday: 4, startTime: '18:00', scheduledUntil: '2027-03-25T18:00:00.000Z' },
      '2027-04-01',
    ],
  ])('the next date of %s', (_description, fields, expectedDate) => {
    const template = { scheduledUntil: null, ...fields };
    expect(getNextTemplateStart(template, now, LONDON).date).toBe(expectedDate);
  });

  test.each([
    ['2027-01-07T09:30:00.000Z', 'past'],
    ['2027-01-10T18:00:00.000Z', 'thisWeek'],
    ['2027-01-17T18:00:00.000Z', 'nextWeek'],
    ['2027-01-18T09:00:00.000Z', 'later'],
  ])('a schedule until %s ends "%s"', (scheduledUntil, expectedEnd) => {
    expect(getScheduleEnd(scheduledUntil, now, LONDON)).toBe(expectedEnd);
  });
});

test.each([
  ['2027-01-07', '20:00'],
  ['2027-01-08', '18:00'],
])('at 19:20 on 7 January, a new session on %s starts at %s', (date, expectedTime) => {
  expect(suggestStartTime(date, toThursdayInstant('19:20'), LONDON)).toBe(expectedTime);
});
