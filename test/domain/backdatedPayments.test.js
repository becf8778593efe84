import { beforeEach, expect, test } from 'vitest';
import { buildAttendance, buildWrite } from '../../dev/writeBuilders';
import { CheckInStudio, STARTS_AT } from '../support/checkInStudio';

const BEFORE_AUTO_CLOSE = '2027-01-08T06:00:00.000Z';
const AFTER_AUTO_CLOSE = '2027-01-08T10:00:00.000Z';

let studio;
let cashAtClass;

beforeEach(() => {
  studio = new CheckInStudio();
  cashAtClass = buildAttendance(studio.sessionId, studio.addMember(), {
    attended: true,
    payment: { method: 'cash', amount: 800, takenAt: STARTS_AT },
  });
});

function restoreReview() {
  const [review] = studio.records.list('reviews');
  studio.applyWrite(buildWrite('reviews.update', review.id, { status: 'restored' }));
}

test('a refused payment is recorded at its takenAt, not at the time of the write', () => {
  studio.fixedNow = AFTER_AUTO_CLOSE;
  expect(studio.tryWrite(cashAtClass, studio.assistant).code).toBe('session_closed');

  restoreReview();

  expect(studio.records.list('payments')).toMatchObject([{ createdAt: STARTS_AT }]);
});

test('Restore brings back the taker when method, amount and date are equal', () => {
  studio.fixedNow = BEFORE_AUTO_CLOSE;
  studio.applyWrite(cashAtClass, studio.assistant);
  studio.applyWrite(cashAtClass, studio.owner);

  restoreReview();

  expect(studio.records.list('payments')).toMatchObject([{ createdBy: studio.assistant.userId }]);
});
