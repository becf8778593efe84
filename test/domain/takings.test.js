import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getTakings } from '../../domain/insights/takings';
import { MemoryStudio } from '../support/memoryStudio';
import { buildTakingsExample } from '../support/takingsExample';

const NOW = '2027-06-10T18:00:00.000Z';

let studio;
let sessionId;

beforeEach(() => {
  studio = new MemoryStudio();
  studio.fixedNow = NOW;
  sessionId = studio.applyWrite(writes.buildSession(NOW));
});

function takePayment(method, amount, { author, at } = {}) {
  const memberId = studio.applyWrite(writes.buildMember());
  studio.applyWrite(
    { ...writes.buildPaidCheckIn(sessionId, memberId, method, amount), at },
    author,
  );
}

function getDayTakings(date = '2027-06-10') {
  return getTakings(studio.records, date, 'Europe/London');
}

test('a settlement is cash to count and total received, but not revenue', () => {
  for (const request of buildTakingsExample(NOW)) studio.applyWrite(request);

  expect(getDayTakings()).toMatchObject({
    revenue: 8600,
    duesCollected: 800,
    totalReceived: 9400,
    cash: 8600,
    card: 800,
  });
});

test('classes, card sales and settlements are listed apart', () => {
  for (const request of buildTakingsExample(NOW)) studio.applyWrite(request);

  expect(getDayTakings()).toMatchObject({
    classes: [{ title: 'Vinyasa 60', cash: 800, card: 800, paymentCount: 2 }],
    cardSales: [{ title: '10-class card', amount: 7000 }],
    settlements: [{ amount: 800 }],
  });
});

test('each staff member has the money that they took', () => {
  takePayment('cash', 800, { author: studio.owner });
  takePayment('cash', 950, { author: studio.assistant });
  takePayment('card', 700, { author: studio.assistant });

  expect(getDayTakings().staff).toEqual([
    { userId: studio.assistant.userId, cash: 950, card: 700, paymentCount: 2 },
    { userId: studio.owner.userId, cash: 800, card: 0, paymentCount: 1 },
  ]);
});

test('due and free check-ins are not takings', () => {
  takePayment('due', 800);
  takePayment('free', 0);

  expect(getDayTakings()).toMatchObject({ paymentCount: 0, totalReceived: 0, classes: [] });
});

test('a day starts at midnight in the studio’s zone', () => {
  takePayment('cash', 100, { at: '2027-06-09T22:59:59.999Z' });
  takePayment('cash', 200, { at: '2027-06-09T23:00:00.000Z' });

  expect(getDayTakings('2027-06-09').cash).toBe(100);
  expect(getDayTakings('2027-06-10').cash).toBe(200);
});
