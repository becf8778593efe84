import * as fc from 'fast-check';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { PAYMENT_METHODS } from '../../domain/records';
import { addDays, fromWallTime, getMonthRange, getWeekRange } from '../../domain/time';
import { ALL_ROWS, loadRecords } from '../../server/db/loadRecords';
import { InsightsRecount } from '../support/insightsRecount';
import { setUpServer } from '../support/setUpServer';

const MEMBER_COUNT = 4;
const TIMES = ['00:00', '00:30', '01:30', '02:30', '09:45', '18:00', '23:30', '23:59'];

const server = setUpServer();

/** Generates a studio's history, a range and a current time, all concentrated around `baseDate`. */
function createScenarioArbitrary(timeZone, baseDate) {
  const createDateArbitrary = (min, max) =>
    fc.integer({ min, max }).map((dayCount) => addDays(baseDate, dayCount));
  const createInstantArbitrary = (date) =>
    fc
      .record({ date, time: fc.constantFrom(...TIMES) })
      .map((wallTime) => fromWallTime(wallTime, timeZone));
  const nearDate = createDateArbitrary(-2, 2);
  const instant = createInstantArbitrary(fc.oneof(nearDate, createDateArbitrary(-45, 10)));
  const createPaymentArbitrary = (methods) =>
    fc.record({
      memberIndex: fc.nat(MEMBER_COUNT - 1),
      method: fc.constantFrom(...methods),
      amount: fc.integer({ min: 1, max: 9000 }),
      at: instant,
    });
  const session = fc.record({
    startsAt: instant,
    title: fc.constantFrom('Vinyasa', 'Pilates', 'Yin'),
    capacity: fc.integer({ min: 1, max: 12 }),
    checkIns: fc.array(createPaymentArbitrary(PAYMENT_METHODS), { maxLength: 5 }),
    undoneCount: fc.nat(1),
    isCancelledIfEmpty: fc.boolean(),
  });
  return fc.record({
    sessions: fc.array(session, { minLength: 10, maxLength: 20 }),
    sales: fc.array(createPaymentArbitrary(['cash', 'card', 'due', 'free']), { maxLength: 5 }),
    settlements: fc.array(createPaymentArbitrary(['cash', 'card']), { maxLength: 4 }),
    now: createInstantArbitrary(fc.oneof(nearDate, createDateArbitrary(40, 60))),
    range: fc.oneof(
      nearDate.map(getWeekRange),
      nearDate.map(getMonthRange),
      fc.record({ from: createDateArbitrary(-2, 0), to: createDateArbitrary(0, 2) }),
      fc.record({ from: createDateArbitrary(-400, 0), to: createDateArbitrary(0, 30) }),
    ),
  });
}

function buildSessionWrites(session, memberIds) {
  const { startsAt, title, capacity, checkIns, undoneCount, isCancelledIfEmpty } = session;
  const creation = writes.buildSession(startsAt, { title, capacity });
  const sessionId = creation.docId;
  if (checkIns.length === 0 && isCancelledIfEmpty)
    return [creation, writes.buildWrite('sessions.update', sessionId, { status: 'cancelled' })];
  return [
    creation,
    ...checkIns.map(({ memberIndex, method, amount, at }) => ({
      ...writes.buildPaidCheckIn(sessionId, memberIds[memberIndex], method, amount),
      at,
    })),
    ...checkIns
      .slice(0, undoneCount)
      .map(({ memberIndex }) =>
        writes.buildAttendance(sessionId, memberIds[memberIndex], { attended: false }),
      ),
  ];
}

function buildScenarioWrites({ sessions, sales, settlements }) {
  const members = times(MEMBER_COUNT, () => writes.buildMember());
  const memberIds = members.map(({ docId }) => docId);
  return [
    ...members,
    ...sales.map(({ memberIndex, at, ...payment }) => ({
      ...writes.buildCardSale(memberIds[memberIndex], { payment }),
      at,
    })),
    ...sessions.flatMap((session) => buildSessionWrites(session, memberIds)),
    ...settlements.map(({ memberIndex, amount, method, at }) => ({
      ...writes.buildSettlement(memberIds[memberIndex], amount, method),
      at,
    })),
  ];
}

function expectPeriodToMatch(figures, recount) {
  expect(figures).toMatchObject(recount.getFigures(figures));
  expect(figures.trend[0].from).toBe(figures.from);
  figures.trend.forEach((point, index) => {
    const nextPoint = figures.trend[index + 1];
    // The last point also holds early check-ins to the rest of a running period.
    const to = nextPoint ? addDays(nextPoint.from, -1) : figures.to;
    expect(point).toMatchObject(recount.getTotals({ from: point.from, to }));
  });
}

function expectReportToMatch({ current, previous, owed, busiestTimes, classes }, recount) {
  expectPeriodToMatch(current, recount);
  expectPeriodToMatch(previous, recount);
  expect(owed).toEqual(recount.getOwed());
  expect(
    Object.fromEntries(
      busiestTimes.map((slot) => [`${slot.weekday}/${slot.hour}`, slot.attendance]),
    ),
  ).toEqual(recount.countByTimeSlot(current));
  expect(
    Object.fromEntries(classes.map(({ key, colour, title, ...figures }) => [title, figures])),
  ).toEqual(recount.getClassesByTitle(current, previous));
}

// Each date is a clock change in its zone, the end or start of a month, or both.
test.each([
  ['Europe/London', '2027-10-31'],
  ['America/Los_Angeles', '2026-11-01'],
  ['America/Santiago', '2026-09-06'],
  ['Pacific/Pago_Pago', '2028-02-29'],
  ['Asia/Katmandu', '2026-12-31'],
  ['Australia/Lord_Howe', '2028-10-01'],
  ['Pacific/Auckland', '2029-04-01'],
])('every figure equals a recount of the records in %s around %s', async (timeZone, baseDate) => {
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary(timeZone, baseDate), async (scenario) => {
      const { now, range } = scenario;
      server.fixedNow = now;
      const owner = await server.createOwner({ timeZone });
      await owner.applyWrites(buildScenarioWrites(scenario));
      const filters = ['sessions', 'attendances', 'payments'].map((name) => [name, ALL_ROWS]);
      const records = await loadRecords(server.db, owner.studioId, filters);
      const recount = new InsightsRecount(records, timeZone, now);

      const report = await owner.get('/insights', range);
      const history = await owner.get('/insights/sessions', range);

      expect(report.current).toMatchObject(range);
      expectReportToMatch(report, recount);
      expect(history.sessions).toMatchObject(
        orderBy(recount.listHistory(range), ['startsAt', 'id'], ['desc', 'desc']),
      );
    }),
    { numRuns: 12 },
  );
});
