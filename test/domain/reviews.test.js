import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { canRestoreReview } from '../../domain/reviews';
import { MemoryStudio } from '../support/memoryStudio';

let studio, memberId, sessionId, review;

function takePayment(method) {
  studio.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, method));
}

function resolveReview(status, id = review.id) {
  return studio.tryWrite(writes.buildWrite('reviews.update', id, { status }));
}

function listOpenReviews() {
  return studio.records.list('reviews').filter(({ status }) => status === 'open');
}

beforeEach(() => {
  studio = new MemoryStudio();
  memberId = studio.applyWrite(writes.buildMember());
  sessionId = studio.applyWrite(writes.buildSession(studio.getNow()));
  takePayment('cash');
  takePayment('due');
  [review] = listOpenReviews();
});

test('Restore is offered until a settlement covers the due that it would replace', () => {
  expect(canRestoreReview(studio.records, review)).toBe(true);
  studio.applyWrite(writes.buildSettlement(memberId, 100));
  expect(canRestoreReview(studio.records, review)).toBe(false);
});

test('Restore puts money that was taken after the review into a new review', () => {
  takePayment('card');
  resolveReview('restored');
  expect(listOpenReviews()).toMatchObject([
    { payment: { method: 'card' }, replacement: { method: 'cash' } },
  ]);
});

test('the first of two phones to resolve a review decides', () => {
  resolveReview('kept');
  expect(resolveReview('restored').status).toBe(200);
  expect(studio.records.list('payments')).toMatchObject([{ method: 'due' }]);
});

test('resolving a review that no longer exists is accepted', () => {
  expect(resolveReview('kept', randomUUID()).status).toBe(200);
});

test('a review without a lost payment cannot be restored', () => {
  takePayment('stamp');
  const { id } = listOpenReviews().find(({ kind }) => kind === 'stampUnavailable');
  expect(resolveReview('restored', id).code).toBe('invalid');
});
