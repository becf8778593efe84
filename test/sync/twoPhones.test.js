import { beforeEach, describe, expect, test, vi } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { ApiError } from '../../src/api/apiClient';
import { selectOpenReviews, selectPendingCount } from '../../src/store/selectors';
import { setUpServer } from '../support/setUpServer';
import { createLiveClass, expectConverged, syncInOrder } from './liveClass';

const START = '2027-01-31T18:00:00.000Z';
const server = setUpServer();
let owner, assistant, ownerPhone, assistantPhone, memberId, sessionId;

beforeEach(async () => {
  server.fixedNow = START;
  ({ owner, assistant, ownerPhone, assistantPhone, memberId, sessionId } =
    await createLiveClass(server));
});

function advanceClock(milliseconds) {
  server.fixedNow = addMilliseconds(server.fixedNow, milliseconds);
}

function takePayment(phone, method, targetSessionId = sessionId) {
  return phone.submitWrite(writes.buildPaidCheckIn(targetSessionId, memberId, method));
}

async function addCard(fields) {
  const cardId = await owner.applyWrite(writes.buildLegacyCard(memberId, fields));
  await syncInOrder(ownerPhone, assistantPhone);
  return cardId;
}

test('both phones stamp one member into one class: one attendance and one stamp', async () => {
  const cardId = await addCard({ remaining: 7 });
  await takePayment(ownerPhone, 'stamp');
  await takePayment(assistantPhone, 'stamp');
  await syncInOrder(ownerPhone, assistantPhone);

  expect(assistantPhone.view.list('attendances')).toMatchObject([{ attended: true }]);
  expect(assistantPhone.view.list('stampEvents')).toMatchObject([{ type: 'use' }]);
  expect(assistantPhone.view.get('stampCards', cardId).remaining).toBe(6);
});

describe('the last stamp is used for two classes', () => {
  async function stampTwoClasses() {
    const laterSessionId = await owner.applyWrite(writes.buildSession(START, { price: 950 }));
    await addCard({ remaining: 1, expiresAt: addMilliseconds(START, DAY_MS) });
    await takePayment(ownerPhone, 'stamp');
    await takePayment(assistantPhone, 'stamp', laterSessionId);
    await syncInOrder(ownerPhone, assistantPhone);
    return ownerPhone.view.listBy('paymentsBySession', laterSessionId);
  }

  test('the later check-in is due at its price, with a review', async () => {
    expect(await stampTwoClasses()).toMatchObject([{ method: 'due', amount: 950 }]);
    expect(ownerPhone.view.list('attendances')).toMatchObject([
      { attended: true },
      { attended: true },
    ]);
    expect(selectOpenReviews(ownerPhone.state)).toMatchObject([{ kind: 'stampUnavailable' }]);
  });

  test('the later check-in takes the next card if there is one', async () => {
    const stampCardId = await addCard({ remaining: 5 });
    expect(await stampTwoClasses()).toMatchObject([{ method: 'stamp', stampCardId }]);
    expect(selectOpenReviews(ownerPhone.state)).toEqual([]);
  });
});

describe('a write meets cash that its phone had not seen', () => {
  let cashEntry;

  beforeEach(async () => {
    cashEntry = {
      method: 'cash',
      amount: 800,
      createdAt: START,
      createdBy: assistant.account.userId,
    };
    await takePayment(assistantPhone, 'cash');
    advanceClock(MINUTE_MS);
  });

  test('replacing it wins, with a review that names its taker and time', async () => {
    await takePayment(ownerPhone, 'card');
    await syncInOrder(assistantPhone, ownerPhone);

    expect(assistantPhone.view.list('payments')).toMatchObject([{ method: 'card' }]);
    expect(selectOpenReviews(ownerPhone.state)).toMatchObject([
      { kind: 'paymentReplaced', payment: cashEntry, replacement: { method: 'card' } },
    ]);
  });

  test('removing it wins, with a review', async () => {
    await ownerPhone.submitWrite(writes.buildAttendance(sessionId, memberId, { payment: null }));
    await syncInOrder(assistantPhone, ownerPhone);

    expect(assistantPhone.view.list('payments')).toEqual([]);
    expect(selectOpenReviews(ownerPhone.state)).toMatchObject([
      { payment: cashEntry, replacement: null },
    ]);
  });

  async function replaceAndResolve(status) {
    await takePayment(ownerPhone, 'due');
    await syncInOrder(assistantPhone, ownerPhone);
    const [review] = selectOpenReviews(ownerPhone.state);
    await ownerPhone.submitWrite(writes.buildWrite('reviews.update', review.id, { status }));
    await syncInOrder(ownerPhone, assistantPhone);
  }

  test('Keep leaves the replacement', async () => {
    await replaceAndResolve('kept');
    expect(assistantPhone.view.list('payments')).toMatchObject([{ method: 'due' }]);
    expect(selectOpenReviews(ownerPhone.state)).toEqual([]);
  });

  test('Keep on a review that the phone predicted does not hide money that it never saw', async () => {
    await syncInOrder(assistantPhone, ownerPhone);
    await takePayment(ownerPhone, 'due');
    const [{ id }] = selectOpenReviews(ownerPhone.state);
    await ownerPhone.submitWrite(writes.buildWrite('reviews.update', id, { status: 'kept' }));
    const [{ id: seenPaymentId }] = assistantPhone.view.list('payments');
    const payment = { method: 'card', amount: 1200 };
    await assistant.applyWrite(
      writes.buildAttendance(sessionId, memberId, { payment, seenPaymentId }),
    );
    await syncInOrder(ownerPhone);

    expect(selectOpenReviews(ownerPhone.state)).toMatchObject([{ payment }]);
  });

  test('Restore brings the cash back with its date and taker', async () => {
    await replaceAndResolve('restored');
    expect(assistantPhone.view.list('payments')).toMatchObject([cashEntry]);
    expect(assistantPhone.view.get('members', memberId).dueBalance).toBe(0);
  });
});

test("an assistant's write made before the session closed is accepted after it", async () => {
  await takePayment(assistantPhone, 'cash');
  advanceClock(MINUTE_MS);
  await ownerPhone.submitWrite(
    writes.buildWrite('sessions.update', sessionId, { status: 'closed' }),
  );
  advanceClock(2 * DAY_MS);
  await syncInOrder(ownerPhone, assistantPhone);

  expect(ownerPhone.view.list('payments')).toMatchObject([{ method: 'cash', createdAt: START }]);
});

test('a check-in restores a session that was cancelled elsewhere, with a review', async () => {
  await ownerPhone.submitWrite(
    writes.buildWrite('sessions.update', sessionId, { status: 'cancelled' }),
  );
  await takePayment(assistantPhone, 'cash');
  await syncInOrder(ownerPhone, assistantPhone);

  expect(ownerPhone.view.get('sessions', sessionId).status).toBe('scheduled');
  expect(ownerPhone.view.list('attendances')).toMatchObject([{ attended: true }]);
  expect(selectOpenReviews(ownerPhone.state)).toMatchObject([{ kind: 'sessionRestored' }]);
});

test.each([1, 2])(
  'a write for a member merged %i times applies to the one kept',
  async (mergeCount) => {
    await takePayment(assistantPhone, 'cash');
    let keptId = memberId;
    for (let index = 0; index < mergeCount; index++) {
      const mergedId = keptId;
      keptId = await owner.applyWrite(writes.buildMember());
      await owner.post('/members/merge', { keptId, mergedId });
    }
    await syncInOrder(assistantPhone);

    expect(assistantPhone.view.list('payments')).toMatchObject([
      { method: 'cash', memberId: keptId },
    ]);
    await expectConverged(assistantPhone, assistant);
  },
);

test('a batch whose response was lost is applied once, with the same response', async () => {
  const cardId = await addCard({ remaining: 7 });
  await takePayment(ownerPhone, 'stamp');
  await takePayment(ownerPhone, 'cash');
  const { send } = ownerPhone.api;
  let lostResponse;
  const sendSpy = vi.spyOn(ownerPhone.api, 'send').mockImplementationOnce(async (request) => {
    lostResponse = await send(request);
    throw new ApiError(0, 'timeout');
  });

  expect(await ownerPhone.sync()).toBe(false);
  await syncInOrder(ownerPhone);

  expect(sendSpy).toHaveNthResolvedWith(2, lostResponse);
  expect(ownerPhone.view.get('stampCards', cardId)).toMatchObject({ remaining: 7, eventCount: 2 });
});

describe("a phone's clock is wrong", () => {
  test.each([3 * HOUR_MS, -400 * DAY_MS])('an offset of %i ms is corrected', async (offsetMs) => {
    ownerPhone.getNow = () => addMilliseconds(server.getNow(), offsetMs);
    await ownerPhone.start();
    await takePayment(ownerPhone, 'cash');
    advanceClock(2 * DAY_MS);
    await syncInOrder(ownerPhone);

    expect(ownerPhone.view.list('payments')).toMatchObject([{ createdAt: START }]);
  });

  test('a write queued after its batch was sent is not dated in the future', async () => {
    const checkIn = writes.buildPaidCheckIn(sessionId, memberId, 'cash');
    await owner.applyWrite({ ...checkIn, at: addMilliseconds(START, DAY_MS) });

    expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ createdAt: START }]);
  });
});

test('three members checked in and then paid for are 3 pending', async () => {
  const others = [writes.buildMember(), writes.buildMember()];
  await owner.applyWrites(others);
  await syncInOrder(ownerPhone);
  for (const id of [memberId, ...others.map(({ docId }) => docId)]) {
    await ownerPhone.submitWrite(writes.buildAttendance(sessionId, id));
    await ownerPhone.submitWrite(writes.buildPaidCheckIn(sessionId, id, 'cash'));
  }

  expect(selectPendingCount(ownerPhone.state)).toBe(3);
});
