import assert from 'node:assert/strict';
import sumBy from 'lodash/sumBy';
import { getAttendanceId } from '../../domain/ids';
import { isMoneyMethod } from '../../domain/money';

// `records` are the server's. `history` lists what the users did, in order of arrival at the server.

function isAccepted({ result }) {
  return result.status === 200;
}

/** Holds on the server, and on a phone at any moment, because no card's events leave the window. */
export function assertStampsBalance(records) {
  const events = records.list('stampEvents');
  for (const { id, remaining, openingBalance } of records.list('stampCards')) {
    const expected = openingBalance + sumBy(records.listBy('eventsByCard', id), 'delta');
    assert.equal(
      remaining,
      expected,
      `Card ${id} has ${remaining} stamps, and its events give ${expected}`,
    );
  }
  for (const { id, attended, paymentId } of records.list('attendances')) {
    const payment = records.get('payments', paymentId);
    assert.equal(payment?.id ?? null, paymentId, `Attendance ${id} refers to a missing payment`);
    const expected = attended && payment?.method === 'stamp' ? 1 : 0;
    const takenCount =
      0 -
      sumBy(
        events.filter((event) => event.attendanceId === id),
        'delta',
      );
    assert.equal(
      takenCount,
      expected,
      `Attendance ${id} holds ${takenCount} stamps, not ${expected}`,
    );
  }
}

function assertNoStampTakenTwice(records, history) {
  for (const { id, memberId } of records.list('attendances')) {
    const requestsStamp = ({ request: { type, docId, payload } }) =>
      (docId === id && payload.payment?.method === 'stamp') ||
      (type === 'stampCards.set' && payload.memberId === memberId);
    const requestCount = history.filter(isAccepted).filter(requestsStamp).length;
    const useCount = records
      .list('stampEvents')
      .filter((event) => event.attendanceId === id && event.type === 'use').length;
    assert.ok(
      useCount <= requestCount,
      `Attendance ${id} was stamped ${useCount} times for ${requestCount} writes`,
    );
  }
}

function assertLastCheckInWins(records, history) {
  const lastCheckIns = new Map();
  for (const { checkIn, review, request } of history.filter(isAccepted)) {
    if (checkIn) lastCheckIns.set(getAttendanceId(checkIn.sessionId, checkIn.memberId), checkIn);
    // Recording a refused payment also checks its member in, unless another phone resolved it first.
    if (review?.kind === 'paymentRefused' && request.payload.status === 'restored') {
      const id = getAttendanceId(review.sessionId, review.memberId);
      if (!lastCheckIns.get(id)?.attended) lastCheckIns.delete(id);
    }
  }
  for (const [id, { sessionId, memberId, attended }] of lastCheckIns) {
    const isDeleted = !records.get('sessions', sessionId) || !records.get('members', memberId);
    const actual = records.get('attendances', id)?.attended;
    const expected = isDeleted ? undefined : attended;
    assert.equal(
      actual,
      expected,
      `Attendance ${id} has attended=${actual}, and its last write says ${expected}`,
    );
  }
}

function assertOnlyDeletedRecordsAreAbsent(records, history) {
  const acceptedWrites = history.filter(isAccepted).map(({ write }) => write);
  for (const { collection, docId } of acceptedWrites) {
    if (collection !== 'members' && collection !== 'sessions') continue;
    const isDeleted = acceptedWrites.some(
      (write) => write.docId === docId && write.op === 'delete',
    );
    assert.equal(
      !records.get(collection, docId),
      isDeleted,
      `${collection}/${docId} should have isDeleted=${isDeleted}`,
    );
  }
}

function assertMoneyAccountedFor(records, history) {
  const hasAmount = (payment, amount) =>
    isMoneyMethod(payment?.method) && payment.amount === amount;
  history.forEach(({ takenAmount: amount, request }, index) => {
    if (amount === undefined) return;
    const paymentCount = records
      .list('payments')
      .filter((payment) => hasAmount(payment, amount)).length;
    assert.ok(paymentCount <= 1, `The money entry of ${amount} is counted ${paymentCount} times`);

    const isInReview = records
      .list('reviews')
      .some(({ status, payment }) => status === 'open' && hasAmount(payment, amount));
    const isUndone = history.filter(isAccepted).some(({ undoneAmount }) => undoneAmount === amount);
    // Deleting a member also deletes their reviews.
    const isDeleted = history
      .slice(index)
      .filter(isAccepted)
      .some(({ write }) => write.op === 'delete' && write.docId === request.payload.memberId);
    assert.ok(
      paymentCount === 1 || isInReview || isUndone || isDeleted,
      `The money entry of ${amount} is lost`,
    );
  });
}

/** The server cannot tell a request's delay from a slow clock, so the delay shifts the date. */
function assertMoneyDatedWhenTaken(records, history) {
  for (const { amount, method, createdAt } of records.list('payments')) {
    const entries = history.filter(
      ({ takenAmount }) => isMoneyMethod(method) && takenAmount === amount,
    );
    // A correction keeps the date of the payment that it replaces, and Undo sends a date of its own.
    const isUndoTarget = history.some(
      ({ request: { payload } }) => payload.payment?.takenAt && payload.payment.amount === amount,
    );
    if (entries.length === 0 || entries[0].undoneAmount !== undefined || isUndoTarget) continue;
    assert.ok(
      entries.some(
        ({ trueTime, delayMs }) => Date.parse(createdAt) === Date.parse(trueTime) + delayMs,
      ),
      `The money entry of ${amount} was taken at ${entries[0].trueTime} and is dated ${createdAt}`,
    );
  }
}

function assertDuesBalance(records) {
  for (const { id, dueBalance } of records.list('members')) {
    const payments = records.listBy('paymentsByMember', id);
    const dues = payments.filter(({ method }) => method === 'due');
    const settlements = payments.filter(({ kind }) => kind === 'settlement');
    const expected = sumBy(dues, 'amount') - sumBy(settlements, 'amount');
    assert.equal(
      dueBalance,
      expected,
      `Member ${id} has dueBalance ${dueBalance}, not ${expected}`,
    );
  }
}

export function assertServerInvariants(records, history) {
  assertOnlyDeletedRecordsAreAbsent(records, history);
  assertLastCheckInWins(records, history);
  assertStampsBalance(records);
  assertNoStampTakenTwice(records, history);
  assertMoneyAccountedFor(records, history);
  assertMoneyDatedWhenTaken(records, history);
  assertDuesBalance(records);
}
