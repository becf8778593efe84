import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getOutstandingAmount, isFullySettled, listOpenDues } from '../../domain/dues';
import { buildPastClass, getDaysAgo } from '../support/classHistory';
import { MemoryStudio } from '../support/memoryStudio';

let studio;
let memberId;

beforeEach(() => {
  studio = new MemoryStudio();
  memberId = studio.applyWrite(writes.buildMember());
});

function addClassPayment(fields) {
  const [session, checkIn] = buildPastClass(memberId, { daysAgo: 1, ...fields });
  studio.applyWrite(session);
  const attendanceId = studio.applyWrite(checkIn);
  return studio.records.get('payments', studio.records.get('attendances', attendanceId).paymentId);
}

const addDue = (fields) => addClassPayment({ method: 'due', ...fields });
const addSettlement = (amount) => studio.applyWrite(writes.buildSettlement(memberId, amount));
const voidPayment = (id, author) =>
  studio.tryWrite(writes.buildWrite('payments.delete', id, {}), author);
const getBalance = () => studio.records.get('members', memberId).dueBalance;
const getOutstanding = (due) => getOutstandingAmount(studio.records.get('payments', due.id));
const listReviewKinds = () => studio.records.list('reviews').map((review) => review.kind);

test('a due that is paid off is settled', () => {
  const due = addDue();
  addSettlement(800);
  expect(isFullySettled(studio.records.get('payments', due.id))).toBe(true);
  expect(getBalance()).toBe(0);
});

test('a partial settlement covers the oldest class first, whichever was entered first', () => {
  const newerDue = addDue({ daysAgo: 1 });
  const olderDue = addDue({ daysAgo: 8 });
  addSettlement(1000);
  expect([olderDue, newerDue].map(getOutstanding)).toEqual([0, 600]);
});

test('two settlements of one debt leave credit', () => {
  addDue();
  addSettlement(800);
  addSettlement(800);
  expect(getBalance()).toBe(-800);
});

test('credit covers the next due', () => {
  addSettlement(500);
  expect(getOutstanding(addDue())).toBe(300);
});

test('removing a due that earlier credit covered restores the credit without a review', () => {
  studio.applyWrite({ ...writes.buildSettlement(memberId, 800), at: getDaysAgo(5) });
  const due = addDue();
  studio.applyWrite(writes.buildAttendance(due.sessionId, memberId, { attended: false }));
  expect(getBalance()).toBe(-800);
  expect(listReviewKinds()).toEqual([]);
});

test('voiding a settlement reopens the due that it covered', () => {
  const dues = [addDue({ daysAgo: 8 }), addDue({ daysAgo: 1 })];
  const firstSettlementId = addSettlement(800);
  addSettlement(800);
  voidPayment(firstSettlementId);
  expect(dues.map(getOutstanding)).toEqual([800, 0]);
});

test('voiding one of two settlements of a debt leaves it settled', () => {
  addDue();
  const settlementId = addSettlement(800);
  addSettlement(800);
  voidPayment(settlementId);
  expect(getBalance()).toBe(0);
  expect(listOpenDues(studio.records, memberId)).toEqual([]);
});

test('voiding a settlement twice restores the debt once', () => {
  addDue();
  const settlementId = addSettlement(800);
  voidPayment(settlementId);
  voidPayment(settlementId);
  expect(getBalance()).toBe(800);
});

test('a change to a settled due from another phone leaves a credit and a review', () => {
  const due = addDue();
  addSettlement(800);
  studio.applyWrite(writes.buildPaidCheckIn(due.sessionId, memberId, 'cash'));
  expect(getBalance()).toBe(-800);
  expect(listReviewKinds()).toEqual(['settledDueChanged']);
});

test('a change to a due that only a duplicate settlement covers also leaves a review', () => {
  const due = addDue();
  const settlementId = addSettlement(800);
  addSettlement(800);
  voidPayment(settlementId);
  studio.applyWrite(writes.buildPaidCheckIn(due.sessionId, memberId, 'cash'));
  expect(listReviewKinds()).toEqual(['settledDueChanged']);
});

test('a partly settled due is not put on a new card', () => {
  const due = addDue();
  addSettlement(300);
  const cardId = studio.applyWrite(writes.buildCardSale(memberId, { coverPaymentIds: [due.id] }));
  expect(studio.records.get('stampCards', cardId).remaining).toBe(10);
  expect(getBalance()).toBe(500);
});

test('the payment of a check-in cannot be voided', () => {
  expect(voidPayment(addClassPayment({ method: 'cash' }).id).code).toBe('invalid');
});

test.each([0, -800, 8.5])('a settlement of %d hundredths is invalid', (amount) => {
  expect(studio.tryWrite(writes.buildSettlement(memberId, amount)).code).toBe('invalid');
});

test('an assistant cannot settle dues', () => {
  const result = studio.tryWrite(writes.buildSettlement(memberId, 800), studio.assistant);
  expect(result.code).toBe('forbidden');
});

test('an assistant cannot void a settlement', () => {
  expect(voidPayment(addSettlement(800), studio.assistant).code).toBe('forbidden');
});
