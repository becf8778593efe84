import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getSessionStatus, listRegulars } from '../../domain/sessions';
import { MemoryStudio } from '../support/memoryStudio';

const STARTS_AT = '2027-01-07T18:00:00.000Z';

let studio, memberId, templateId, sessionId;
beforeEach(() => {
  studio = new MemoryStudio();
  studio.fixedNow = '2027-01-07T12:00:00.000Z';
  memberId = studio.applyWrite(writes.buildMember());
  templateId = studio.applyWrite(
    writes.buildClassTemplate({
      colour: '#F472B6',
      location: 'Main hall',
      addRegularIds: [memberId],
    }),
  );
  sessionId = studio.applyWrite(writes.buildSession(STARTS_AT, { templateId }));
});

const getSession = () => studio.records.get('sessions', sessionId);
const getStatus = (now = studio.getNow()) => getSessionStatus(studio.records, getSession(), now);
const updateSession = (fields) =>
  studio.tryWrite(writes.buildWrite('sessions.update', sessionId, fields));
const deleteSession = () => studio.tryWrite(writes.buildWrite('sessions.delete', sessionId, {}));
const setAttended = (attended) =>
  studio.applyWrite(writes.buildAttendance(sessionId, memberId, { attended }));

function payWithoutAttending() {
  studio.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
  setAttended(false);
  return studio.records.list('payments')[0];
}

describe('status', () => {
  test.each([
    ['2027-01-07T17:59:59.000Z', 'scheduled'],
    [STARTS_AT, 'live'],
    ['2027-01-08T06:59:59.000Z', 'live'],
    ['2027-01-08T07:00:00.000Z', 'closed'],
  ])('at %s is %s', (now, expectedStatus) => {
    expect(getStatus(now)).toBe(expectedStatus);
  });

  test('is scheduled again once an early check-in is undone', () => {
    setAttended(true);
    expect(getStatus()).toBe('live');
    setAttended(false);
    expect(getStatus()).toBe('scheduled');
  });
});

describe('cancelling', () => {
  test('is allowed after the start if nobody attended', () => {
    studio.fixedNow = '2027-01-10T12:00:00.000Z';
    updateSession({ status: 'cancelled' });
    expect(getStatus()).toBe('cancelled');
  });

  test('is refused once somebody attended', () => {
    setAttended(true);
    expect(updateSession({ status: 'cancelled' }).code).toBe('has_attendance');
  });

  test('is undone by restoring', () => {
    updateSession({ status: 'cancelled' });
    updateSession({ status: 'scheduled' });
    expect(getStatus()).toBe('scheduled');
  });

  test('keeps money that was not given back', () => {
    const payment = payWithoutAttending();
    updateSession({ status: 'cancelled' });
    expect(studio.records.list('payments')).toEqual([payment]);
  });

  test('removes money that was given back', () => {
    updateSession({ status: 'cancelled', refundPaymentIds: [payWithoutAttending().id] });
    expect(studio.records.list('payments')).toEqual([]);
  });
});

describe('deleting', () => {
  test('is refused with attendance', () => {
    setAttended(true);
    expect(deleteSession().code).toBe('has_attendance');
  });

  test('is refused with a payment', () => {
    payWithoutAttending();
    expect(deleteSession().code).toBe('has_payments');
  });

  test('is allowed after a check-in was undone', () => {
    setAttended(true);
    setAttended(false);
    deleteSession();
    expect(getSession()).toBeUndefined();
  });
});

test("a corrected title and start reach the session's payments", () => {
  payWithoutAttending();
  updateSession({ title: 'Slow flow', startsAt: '2027-01-07T19:00:00.000Z' });
  expect(studio.records.list('payments')).toMatchObject([
    { title: 'Slow flow', sessionStartsAt: '2027-01-07T19:00:00.000Z' },
  ]);
});

test.each([
  { title: ' ' },
  { title: 'x'.repeat(61) },
  { capacity: 0 },
  { capacity: 201 },
  { durationMin: 4 },
  { durationMin: 301 },
  { price: -1 },
])('a session with %o is refused', (fields) => {
  expect(studio.tryWrite(writes.buildSession(STARTS_AT, fields)).code).toBe('invalid');
});

describe('a template', () => {
  test('gives its colour and location to a session', () => {
    expect(getSession()).toMatchObject({ colour: '#F472B6', location: 'Main hall' });
  });

  test.each([
    ['classTemplates.update', { title: 'Slow flow', price: 900 }],
    ['classTemplates.delete', {}],
  ])('changes no session by %s', (type, payload) => {
    const expectedSession = getSession();
    studio.applyWrite(writes.buildWrite(type, templateId, payload));
    expect(getSession()).toEqual(expectedSession);
  });

  test('replaces one regular with another in one write', () => {
    const otherId = studio.applyWrite(writes.buildMember({ firstName: 'Ben' }));
    const payload = { addRegularIds: [otherId], removeRegularIds: [memberId] };
    studio.applyWrite(writes.buildWrite('classTemplates.update', templateId, payload));
    expect(listRegulars(studio.records, templateId).map(({ id }) => id)).toEqual([otherId]);
  });

  test('is unassigned from its regulars when it is deleted', () => {
    studio.applyWrite(writes.buildWrite('classTemplates.delete', templateId, {}));
    expect(studio.records.get('members', memberId).assignedTemplateIds).toEqual([]);
  });
});
