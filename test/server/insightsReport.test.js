import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildPayment } from '../../domain/writes/paymentLedger';
import { saveChanges } from '../../server/db/saveChanges';
import { setUpServer } from '../support/setUpServer';
import { buildTakingsExample } from '../support/takingsExample';

const NOW = '2027-02-02T12:00:00.000Z';
const IN_JANUARY = '2027-01-14T18:00:00.000Z';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

const server = setUpServer();
let owner;
let memberId;

beforeEach(async () => {
  server.fixedNow = NOW;
  owner = await server.createOwner();
  memberId = await owner.applyWrite(writes.buildMember());
});

async function addVisit(at, method, sessionFields) {
  const sessionId = await owner.applyWrite(writes.buildSession(at, sessionFields));
  await owner.applyWrite({ ...writes.buildPaidCheckIn(sessionId, memberId, method, 800), at });
}

/** Stores the kind of payment that an import or a member merge leaves. */
function addClassPaymentWithoutAttendance(method) {
  const author = { userId: owner.account.userId, studioId: owner.studioId };
  const payment = buildPayment(
    { author, at: IN_JANUARY },
    { id: randomUUID(), memberId, kind: 'class', method, amount: 2400 },
  );
  const changeSet = { changes: { payments: [payment] }, deleted: {} };
  return saveChanges(server.db, owner.studioId, changeSet, NOW);
}

test('revenue is £86 and the total received £94 with an £8 settlement', async () => {
  await owner.applyWrites(buildTakingsExample(IN_JANUARY));

  expect((await owner.get('/insights', JANUARY)).current).toMatchObject({
    revenue: 8600,
    duesCollected: 800,
    totalReceived: 9400,
    revenueByMethod: { cash: 7800, card: 800 },
    revenueByKind: { class: 1600, cardSale: 7000 },
  });
});

test('£8 taken offline on 31 January and synced on 2 February is January’s', async () => {
  await addVisit('2027-01-31T19:00:00.000Z', 'cash');

  expect((await owner.get('/insights', JANUARY)).current.revenue).toBe(800);
  expect((await owner.get('/insights', FEBRUARY)).current.revenue).toBe(0);
});

test('a running month is compared with the same days of the month before', async () => {
  await addVisit('2027-01-02T19:00:00.000Z', 'cash');
  await addVisit('2027-01-03T19:00:00.000Z', 'cash');

  expect(await owner.get('/insights', FEBRUARY)).toMatchObject({
    isRunning: true,
    previous: { from: '2027-01-01', to: '2027-01-02', attendance: 1, revenue: 800 },
  });
});

test('a debt without an attendance is not counted as a due check-in', async () => {
  await addVisit(IN_JANUARY, 'due');
  await addClassPaymentWithoutAttendance('due');

  expect((await owner.get('/insights', JANUARY)).current.countByMethod.due).toBe(1);
});

test('a cash class payment without an attendance is revenue', async () => {
  await addClassPaymentWithoutAttendance('cash');

  expect((await owner.get('/insights', JANUARY)).current).toMatchObject({
    attendance: 0,
    revenue: 2400,
  });
});

test('one member’s credit does not reduce what another owes', async () => {
  await addVisit(IN_JANUARY, 'due');
  await owner.applyWrite(writes.buildSettlement(await owner.applyWrite(writes.buildMember()), 500));

  expect((await owner.get('/insights', FEBRUARY)).owed).toEqual({ amount: 800, memberCount: 1 });
});

test('archiving a member changes no figure', async () => {
  await addVisit(IN_JANUARY, 'cash');
  await addVisit(IN_JANUARY, 'due');
  const expected = await owner.get('/insights', JANUARY);

  await owner.applyWrite(writes.buildWrite('members.update', memberId, { archived: true }));

  expect(await owner.get('/insights', JANUARY)).toEqual(expected);
});

test('a renamed class stays one class, under its latest title', async () => {
  const templateId = await owner.applyWrite(writes.buildClassTemplate());
  await addVisit('2027-01-07T18:00:00.000Z', 'cash', { templateId, title: 'Vinyasa 60' });
  await addVisit(IN_JANUARY, 'cash', { templateId, title: 'Evening Flow' });

  expect((await owner.get('/insights', JANUARY)).classes).toMatchObject([
    { title: 'Evening Flow', sessionCount: 2 },
  ]);
});

test('a range of exactly five years has 60 monthly points', async () => {
  const report = await owner.get('/insights', { from: '2022-01-01', to: '2026-12-31' });

  expect(report.current.trend).toHaveLength(60);
});

describe.each(['/insights', '/insights/sessions'])('%s', (path) => {
  test.each([
    ['from=2027-01-31&to=2027-01-01', 'to must not be earlier than from'],
    ['from=2022-01-01&to=2027-01-01', 'to must be less than 5 years after from'],
    ['from=2027-02-30&to=2027-03-31', 'from'],
    ['from=2027-01-01', 'to'],
  ])('refuses %s', async (query, expectedText) => {
    const response = await fetch(`${server.url}${path}?${query}`, {
      headers: { authorization: `Bearer ${owner.token}` },
    });

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(`querystring/${expectedText}`);
  });
});

test.each(['/insights', '/insights/sessions', '/insights/payments', '/insights/lapsed-members'])(
  '%s refuses an assistant',
  async (path) => {
    const assistant = await server.createAssistant(owner);

    await expect(assistant.get(path, { ...JANUARY, date: JANUARY.from })).rejects.toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  },
);
