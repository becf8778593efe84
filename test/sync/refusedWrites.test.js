import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import {
  selectAttentionCount,
  selectOpenReviews,
  selectPendingCount,
} from '../../src/store/selectors';
import { retryAndSync } from '../../src/sync/onlineActions';
import { discardWrite, retryWrite } from '../../src/sync/queueActions';
import { setUpServer } from '../support/setUpServer';
import { createLiveClass, expectConverged, syncInOrder } from './liveClass';

const TAKEN_AT = '2027-01-12T18:30:00.000Z';
const server = setUpServer();
let owner, assistant, ownerPhone, assistantPhone, memberId, sessionId;

beforeEach(async () => {
  server.fixedNow = '2027-01-12T18:00:00.000Z';
  ({ owner, assistant, ownerPhone, assistantPhone, memberId, sessionId } =
    await createLiveClass(server));
});

function setSessionStatus(status) {
  return owner.applyWrite(writes.buildWrite('sessions.update', sessionId, { status }));
}

async function takeCashAndSync(phone) {
  server.fixedNow = TAKEN_AT;
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
  server.fixedNow = '2027-01-12T19:00:00.000Z';
  await syncInOrder(phone, ownerPhone);
}

test.each([
  ['members', 'member_deleted'],
  ['sessions', 'session_deleted'],
])(
  'a write for one of the deleted %s is refused and recreates nothing',
  async (collection, refusalCode) => {
    const [{ id }] = ownerPhone.view.list(collection);
    await owner.applyWrite(writes.buildWrite(`${collection}.delete`, id, {}));
    await takeCashAndSync(assistantPhone);

    expect(assistantPhone.queue).toMatchObject([{ refusalCode }]);
    expect(assistantPhone.view.list(collection)).toEqual([]);
    await expectConverged(assistantPhone, assistant);
  },
);

test('a member deleted with all their history cannot be set again', async () => {
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'card'));
  await owner.send({ method: 'DELETE', path: `/members/${memberId}` });
  await ownerPhone.submitWrite({ ...writes.buildMember(), docId: memberId });
  await syncInOrder(ownerPhone);

  expect(ownerPhone.queue).toMatchObject([{ refusalCode: 'member_deleted' }]);
  expect(ownerPhone.view.list('members')).toEqual([]);
});

describe("an assistant's cash entry for a session that was already closed", () => {
  let refusedWrite;

  beforeEach(async () => {
    await setSessionStatus('closed');
    await takeCashAndSync(assistantPhone);
    refusedWrite = assistantPhone.queue[0].write;
  });

  test('stays queued and marked after a restart', async () => {
    await assistantPhone.start();
    expect(assistantPhone.queue).toMatchObject([
      { write: refusedWrite, refusalCode: 'session_closed' },
    ]);
  });

  test('leaves the view and the pending count', () => {
    expect(assistantPhone.view.list('attendances')).toEqual([]);
    expect(selectPendingCount(assistantPhone.state)).toBe(0);
  });

  test('gives the owner a review with its amount, taker and time', () => {
    const payment = { amount: 800, createdBy: assistant.account.userId, createdAt: TAKEN_AT };
    expect(selectOpenReviews(ownerPhone.state)).toMatchObject([
      { kind: 'paymentRefused', payment },
    ]);
  });

  test('blocks no later write', async () => {
    await assistantPhone.submitWrite(
      writes.buildWrite('members.update', memberId, { notes: 'Knee' }),
    );
    await syncInOrder(assistantPhone, ownerPhone);
    expect(ownerPhone.view.get('members', memberId).notes).toBe('Knee');
  });

  test('is recorded by Retry with its original time, which clears the review', async () => {
    await setSessionStatus('scheduled');
    await assistantPhone.dispatch(retryWrite(refusedWrite.id));
    await syncInOrder(assistantPhone, ownerPhone);

    expect(ownerPhone.view.list('payments')).toMatchObject([{ amount: 800, createdAt: TAKEN_AT }]);
    expect(selectOpenReviews(ownerPhone.state)).toEqual([]);
  });

  test('is queued once by a double tap on Retry', async () => {
    await assistantPhone.dispatch(retryWrite(refusedWrite.id));
    await assistantPhone.dispatch(retryWrite(refusedWrite.id));
    expect(assistantPhone.queue).toMatchObject([{ write: { retryOf: refusedWrite.id } }]);
  });

  test('does not reopen a dismissed review when its retry is refused', async () => {
    const [review] = selectOpenReviews(ownerPhone.state);
    await owner.applyWrite(writes.buildWrite('reviews.update', review.id, { status: 'kept' }));

    const result = await assistantPhone.dispatch(retryAndSync(refusedWrite.id));

    expect(result.refusalCode).toBe('session_closed');
    expect((await owner.fetchSnapshot()).list('reviews')).toEqual([]);
  });

  test("is removed by Discard, which leaves the owner's review", async () => {
    await assistantPhone.dispatch(discardWrite(refusedWrite.id));
    await assistantPhone.start();
    await syncInOrder(assistantPhone, ownerPhone);

    expect(assistantPhone.queue).toEqual([]);
    expect(selectOpenReviews(ownerPhone.state)).toHaveLength(1);
  });

  test.each([
    ['is replaced by a later write that sets the payment', { payment: null }, 0],
    ['is not replaced by a later write that sets no payment', {}, 1],
  ])('%s', async (_name, fields, expectedCount) => {
    await setSessionStatus('scheduled');
    await syncInOrder(assistantPhone);
    await assistantPhone.submitWrite(writes.buildAttendance(sessionId, memberId, fields));

    expect(selectAttentionCount(assistantPhone.state)).toBe(expectedCount);
  });

  test('can be recorded from the review with its check-in, taker and time', async () => {
    const [review] = selectOpenReviews(ownerPhone.state);
    await ownerPhone.submitWrite(
      writes.buildWrite('reviews.update', review.id, { status: 'restored' }),
    );
    await syncInOrder(ownerPhone);

    expect(ownerPhone.view.list('attendances')).toMatchObject([{ attended: true }]);
    expect(ownerPhone.view.list('payments')).toMatchObject([
      { amount: 800, createdBy: assistant.account.userId, createdAt: TAKEN_AT },
    ]);
  });
});

describe("the owner's own refused cash entry", () => {
  beforeEach(async () => {
    await owner.applyWrite(writes.buildWrite('sessions.delete', sessionId, {}));
    await takeCashAndSync(ownerPhone);
  });

  test('needs attention once, although it also has a review', () => {
    expect(ownerPhone.view.list('reviews')).toHaveLength(1);
    expect(selectAttentionCount(ownerPhone.state)).toBe(1);
  });

  test('is discarded together with its review', async () => {
    await ownerPhone.dispatch(discardWrite(ownerPhone.queue[0].write.id));
    await syncInOrder(ownerPhone);
    expect(selectAttentionCount(ownerPhone.state)).toBe(0);
  });
});
