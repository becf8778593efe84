import { beforeEach, expect, test } from 'vitest';
import {
  buildCloseWrite,
  getDefaultTiming,
  isOnEarlierDay,
} from '../../domain/checkIn/attendanceWrites';
import {
  getSessionTotals,
  listAbsentMembers,
  listBlankMembers,
} from '../../domain/checkIn/summary';
import { PAYMENT_METHODS } from '../../domain/records';
import { buildCardSale, buildSettlement } from '../../dev/writeBuilders';
import { CheckInStudio, STARTS_AT } from '../support/checkInStudio';

const NEXT_DAY = '2027-01-08T10:00:00.000Z';
const EXPECTED_BALANCES = {
  cash: { taken: 800, outstanding: 0, dueBalance: 0, remaining: 10 },
  card: { taken: 800, outstanding: 0, dueBalance: 0, remaining: 10 },
  stamp: { taken: 0, outstanding: 0, dueBalance: 0, remaining: 9 },
  free: { taken: 0, outstanding: 0, dueBalance: 0, remaining: 10 },
  due: { taken: 0, outstanding: 800, dueBalance: 800, remaining: 10 },
  blank: { taken: 0, outstanding: 0, dueBalance: 0, remaining: 10 },
};

let studio;
let memberId;

beforeEach(() => {
  studio = new CheckInStudio();
  memberId = studio.addMember();
  studio.applyWrite(buildCardSale(memberId));
});

function getBalances() {
  const { member, cards } = studio.getEntry(memberId);
  const { taken, outstanding } = getSessionTotals(studio.records, studio.sessionId);
  return { taken, outstanding, dueBalance: member.dueBalance, remaining: cards[0].remaining };
}

test.each(PAYMENT_METHODS.flatMap((from) => PAYMENT_METHODS.map((to) => [from, to])))(
  'changing %s to %s leaves only the effects of the second method',
  (from, to) => {
    studio.recordPayment(memberId, from);
    studio.recordPayment(memberId, to);
    expect(studio.records.listBy('paymentsBySession', studio.sessionId)).toMatchObject([
      { method: to },
    ]);
    expect(getBalances()).toEqual(EXPECTED_BALANCES[to]);
    expect(studio.records.list('reviews')).toEqual([]);
  },
);

test.each(PAYMENT_METHODS)('choosing %s marks the member attended', (method) => {
  expect(studio.recordPayment(memberId, method).after.attended).toBe(true);
});

test.each(PAYMENT_METHODS)('marking attended keeps a %s payment', (method) => {
  const { payment } = studio.recordPayment(memberId, method).after;
  expect(studio.applyChange(memberId, { attended: true }).after.payment).toEqual(payment);
});

test.each(PAYMENT_METHODS)('clearing %s reverses its effects', (method) => {
  studio.recordPayment(memberId, method);
  studio.applyChange(memberId, { attended: true, payment: null });
  expect(getBalances()).toEqual(EXPECTED_BALANCES.blank);
});

test.each(['stamp', 'free', 'due'])('un-attending removes a %s payment', (method) => {
  studio.recordPayment(memberId, method);
  expect(studio.applyChange(memberId, { attended: false }).after.payment).toBeUndefined();
  expect(getBalances()).toEqual(EXPECTED_BALANCES.blank);
});

test.each(['cash', 'card'])('un-attending keeps a %s payment', (method) => {
  studio.recordPayment(memberId, method);
  studio.applyChange(memberId, { attended: false });
  expect(getBalances()).toEqual(EXPECTED_BALANCES[method]);
});

test('un-attending keeps a due that a settlement partly covers', () => {
  studio.recordPayment(memberId, 'due');
  studio.applyWrite(buildSettlement(memberId, 300));
  studio.applyChange(memberId, { attended: false });
  expect(getBalances()).toMatchObject({ outstanding: 500, dueBalance: 500 });
});

test('correcting a cash payment keeps its date and taker', () => {
  const { createdAt, createdBy } = studio.recordPayment(memberId, 'cash', {
    author: studio.assistant,
  }).after.payment;
  studio.fixedNow = NEXT_DAY;
  const { payment } = studio.recordPayment(memberId, 'card', { amount: 900 }).after;
  expect(payment).toMatchObject({ method: 'card', amount: 900, createdAt, createdBy });
});

test.each([
  ['atClass', STARTS_AT],
  ['today', NEXT_DAY],
])('timing "%s" dates a payment entered the next day at %s', (timing, expected) => {
  studio.fixedNow = NEXT_DAY;
  expect(studio.recordPayment(memberId, 'cash', { timing }).after.payment.createdAt).toBe(expected);
});

test.each([
  [false, undefined, null],
  [true, undefined, 'atClass'],
  [true, { method: 'stamp' }, 'atClass'],
  [true, { method: 'due' }, 'today'],
  [true, { method: 'cash' }, null],
])('getDefaultTiming(%s, %j) is %s', (isEarlierDay, current, expected) => {
  expect(getDefaultTiming(isEarlierDay, current)).toBe(expected);
});

test("isOnEarlierDay compares dates in the studio's time zone", () => {
  const now = '2027-01-08T00:30:00.000Z';
  expect(isOnEarlierDay(studio.session, now, 'Europe/London')).toBe(true);
  expect(isOnEarlierDay(studio.session, now, 'America/New_York')).toBe(false);
});

test('closing with blanksAsDue charges only attended members without a payment', () => {
  const blankId = studio.addRegular('Dan Whitlock');
  studio.addBookedMember('Elif Kaya');
  studio.applyChange(blankId, { attended: true });
  studio.recordPayment(memberId, 'cash');
  studio.applyWrite(buildCloseWrite(studio.sessionId, true), studio.assistant);
  const dues = studio.records.list('payments').filter(({ method }) => method === 'due');
  expect(dues).toMatchObject([{ memberId: blankId, amount: 800 }]);
});

test('the owner can fill the blanks of a session that closed automatically', () => {
  studio.applyChange(memberId, { attended: true });
  studio.fixedNow = NEXT_DAY;
  expect(listBlankMembers(studio.records, studio.sessionId)).toMatchObject([{ id: memberId }]);
  studio.applyWrite(buildCloseWrite(studio.sessionId, true));
  expect(getBalances()).toEqual(EXPECTED_BALANCES.due);
});

test('the totals count and sum each method, without the card sale', () => {
  studio.recordPayment(memberId, 'stamp');
  for (const [method, amount] of [
    ['cash', 800],
    ['cash', 450],
    ['card', 900],
    ['free', 800],
    ['due', 700],
  ]) {
    studio.recordPayment(studio.addMember(), method, { amount });
  }
  expect(getSessionTotals(studio.records, studio.sessionId)).toEqual({
    attendedCount: 6,
    taken: 2150,
    outstanding: 700,
    byMethod: {
      cash: { count: 2, amount: 1250 },
      card: { count: 1, amount: 900 },
      stamp: { count: 1, amount: 0 },
      free: { count: 1, amount: 0 },
      due: { count: 1, amount: 700 },
    },
  });
});

test('only a booked member who is not attended counts as absent', () => {
  const absentId = studio.addBookedMember('Elif Kaya');
  studio.addRegular('Dan Whitlock');
  studio.applyChange(studio.addBookedMember('Freya Lund'), { attended: true });
  expect(listAbsentMembers(studio.records, studio.sessionId)).toMatchObject([{ id: absentId }]);
});
