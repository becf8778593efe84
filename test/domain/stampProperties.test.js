import * as fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { listOpenDues } from '../../domain/dues';
import { getAttendanceId } from '../../domain/ids';
import { PAYMENT_METHODS } from '../../domain/records';
import { SALE_METHODS } from '../../domain/schemas/stampCards';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { buildAdjustment, buildCardUpdate, CardStudio, NOW } from '../support/cardStudio';

const SESSION_COUNT = 4;
const RUN_COUNT = 200;

/** Each returns the write request of one random step. */
const STEP_BUILDERS = {
  sell: ({ memberId, count, saleMethod }) =>
    writes.buildCardSale(memberId, { total: count, payment: { method: saleMethod, amount: 700 } }),
  sellAtDoor: ({ records, memberId, sessionId, count }) =>
    writes.buildCardSale(memberId, {
      total: count,
      validDays: count,
      stampSessionId: sessionId,
      coverPaymentIds: listOpenDues(records, memberId).map((due) => due.id),
    }),
  addLegacyCard: ({ memberId, count, delta }) =>
    writes.buildLegacyCard(memberId, {
      remaining: count,
      events: [{ type: 'use', delta, at: NOW }],
    }),
  useStamp: ({ sessionId, memberId }) => writes.buildPaidCheckIn(sessionId, memberId, 'stamp'),
  setMethod: ({ sessionId, memberId, method }) =>
    writes.buildPaidCheckIn(sessionId, memberId, method),
  clearPayment: ({ sessionId, memberId }) =>
    writes.buildAttendance(sessionId, memberId, { payment: null }),
  unattend: ({ sessionId, memberId, keepSettledDue }) =>
    writes.buildAttendance(sessionId, memberId, { attended: false, keepSettledDue }),
  undo: ({ records, sessionId, memberId }) => {
    const replaced = records.get(
      'attendances',
      getAttendanceId(sessionId, memberId),
    )?.replacedPayment;
    const payment = replaced && { ...replaced, restorePaymentId: replaced.id };
    return writes.buildAttendance(sessionId, memberId, { payment });
  },
  settle: ({ memberId }) => writes.buildSettlement(memberId, 500),
  adjust: ({ cardId, delta }) => buildAdjustment(cardId, delta),
  setExpiry: ({ cardId, delta }) =>
    buildCardUpdate(cardId, { expiresAt: addMilliseconds(NOW, delta * DAY_MS) }),
  voidCard: ({ cardId }) => buildCardUpdate(cardId, { voided: true }),
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(STEP_BUILDERS)),
  sessionIndex: fc.nat(SESSION_COUNT - 1),
  cardIndex: fc.nat(20),
  count: fc.integer({ min: 1, max: 3 }),
  delta: fc.integer({ min: -4, max: 4 }),
  method: fc.constantFrom(...PAYMENT_METHODS),
  saleMethod: fc.constantFrom(...SALE_METHODS),
  keepSettledDue: fc.boolean(),
  elapsedMs: fc.nat(DAY_MS / 4),
});

/** Applies random writes, accepted or refused, and calls `assertInvariant` after each. */
function checkInvariant(assertInvariant) {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
    const studio = new CardStudio();
    const sessionIds = range(SESSION_COUNT).map((day) =>
      studio.applyWrite(writes.buildSession(addMilliseconds(NOW, day * DAY_MS))),
    );
    for (const step of steps) {
      const { records, memberId } = studio;
      const cards = records.list('stampCards');
      const cardId = cards[step.cardIndex % cards.length]?.id;
      const sessionId = sessionIds[step.sessionIndex];
      studio.fixedNow = addMilliseconds(studio.fixedNow, step.elapsedMs);
      studio.tryWrite(STEP_BUILDERS[step.kind]({ ...step, records, memberId, sessionId, cardId }));
      assertInvariant(studio, records);
    }
  });
  fc.assert(property, { numRuns: RUN_COUNT });
}

test('a balance equals the opening balance plus the later deltas', () => {
  checkInvariant((studio) => {
    for (const card of studio.records.list('stampCards')) {
      let balance = card.openingBalance;
      // Each legacy card of this test arrives with one event.
      for (const event of studio.listEvents(card.id).slice(card.legacy ? 1 : 0)) {
        balance += event.delta;
        expect(event.balanceAfter).toBe(balance);
      }
      expect(card.remaining).toBe(balance);
    }
  });
});

test('a balance never drops below 0', () => {
  checkInvariant(({ records }) => {
    expect(records.list('stampCards').filter((card) => card.remaining < 0)).toEqual([]);
  });
});

test('an attendance holds one stamp if attended with method stamp, and otherwise none', () => {
  checkInvariant(({ records }) => {
    for (const { id, attended, paymentId } of records.list('attendances')) {
      const isStamped = attended && records.get('payments', paymentId)?.method === 'stamp';
      const events = records.list('stampEvents').filter((event) => event.attendanceId === id);
      expect(sumBy(events, 'delta')).toBe(isStamped ? -1 : 0);
    }
  });
});

test('no write changes or deletes an existing event', () => {
  checkInvariant(({ records }, previousRecords) => {
    const previousEvents = previousRecords.list('stampEvents');
    expect(previousEvents.map(({ id }) => records.get('stampEvents', id))).toEqual(previousEvents);
  });
});
