import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { planBulkChange } from '../../domain/schedule/bulkChange';
import { buildSessionCreations } from '../../domain/schedule/sessionWrites';
import { listWeeklyDates } from '../../domain/schedule/weeklyRepeat';
import { addDays } from '../../domain/time';
import { MemoryStudio } from '../support/memoryStudio';

// Both hemispheres, a half-hour clock change (Lord Howe) and a change at midnight (Santiago).
const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

// No zone above skips a wall time from 04:00 onwards.
const timeArbitrary = fc
  .integer({ min: 4 * 60, max: 24 * 60 - 1 })
  .map((minuteOfDay) => new Date(minuteOfDay * 60_000).toISOString().slice(11, 16));

const repeatArbitrary = fc.record({
  date: fc.nat(3650).map((dayOffset) => addDays('2025-01-01', dayOffset)),
  time: timeArbitrary,
  weekCount: fc.integer({ min: 1, max: 26 }),
});

const zonesArbitrary = fc.shuffledSubarray(TIME_ZONES, { minLength: 3, maxLength: 3 });

afterEach(() => vi.unstubAllEnvs());

function createSeries(timeZone, { date, time, weekCount }) {
  const studio = new MemoryStudio({ timeZone });
  const fields = { title: 'Vinyasa 60', durationMin: 60, capacity: 12, price: 800, time };
  const sessions = { ...fields, dates: listWeeklyDates(date, weekCount), seriesId: randomUUID() };
  const requests = buildSessionCreations(
    { records: studio.records, timeZone },
    sessions,
    randomUUID,
  );
  const sessionIds = requests.map((request) => studio.applyWrite(request));
  const listStarts = () => sessionIds.map((id) => studio.records.get('sessions', id).startsAt);
  return { studio, sessionIds, listStarts };
}

/** Formats as "2027-03-30 19:00" without the module under test. */
function formatInZone(instants, timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return instants.map((instant) => format.format(new Date(instant)));
}

function listExpectedWallTimes({ date, time, weekCount }) {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const day = new Date(Date.parse(date) + weekIndex * 7 * 86_400_000);
    return `${day.toISOString().slice(0, 10)} ${time}`;
  });
}

test('London Tuesdays at 19:00 from 23 March 2027 start at 18:00Z on 30 March', () => {
  const { listStarts } = createSeries('Europe/London', {
    date: '2027-03-23',
    time: '19:00',
    weekCount: 2,
  });
  expect(listStarts()).toEqual(['2027-03-23T19:00:00.000Z', '2027-03-30T18:00:00.000Z']);
});

test('a wall time that the clock change skips moves forward in that week only', () => {
  const { listStarts } = createSeries('Europe/London', {
    date: '2027-03-21',
    time: '01:30',
    weekCount: 3,
  });
  expect(formatInZone(listStarts(), 'Europe/London')).toEqual([
    '2027-03-21 01:30',
    '2027-03-28 02:30',
    '2027-04-04 01:30',
  ]);
});

test("a repeat keeps the studio's wall time, whatever the phone's zone", () => {
  fc.assert(
    fc.property(zonesArbitrary, repeatArbitrary, ([studioZone, phoneZone], repeat) => {
      vi.stubEnv('TZ', phoneZone);
      const { listStarts } = createSeries(studioZone, repeat);
      expect(formatInZone(listStarts(), studioZone)).toEqual(listExpectedWallTimes(repeat));
    }),
  );
});

test('a moved series keeps its new wall time, with phone, server and studio in three zones', () => {
  const moveArbitrary = fc.record({
    shiftDays: fc.integer({ min: -10, max: 10 }),
    time: timeArbitrary,
  });
  fc.assert(
    fc.property(zonesArbitrary, repeatArbitrary, moveArbitrary, (zones, repeat, move) => {
      const [studioZone, phoneZone, serverZone] = zones;
      vi.stubEnv('TZ', phoneZone);
      const { studio, sessionIds, listStarts } = createSeries(studioZone, repeat);

      vi.stubEnv('TZ', serverZone);
      const fields = { date: addDays(repeat.date, move.shiftDays), time: move.time };
      const { requests } = planBulkChange(
        { records: studio.records, timeZone: studioZone, now: studio.getNow() },
        { action: 'edit', target: { sessionId: sessionIds[0] }, fields },
      );
      for (const request of requests) studio.applyWrite(request);

      expect(formatInZone(listStarts(), studioZone)).toEqual(
        listExpectedWallTimes({ ...repeat, ...fields }),
      );
    }),
  );
});
