import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { toWallTime } from '../../domain/time';
import { setUpServer } from '../support/setUpServer';
import {
  createWeeklyClass,
  fetchSessions,
  fetchSessionValues,
  NOW,
  scheduleDates,
} from '../support/weeklyClass';

const server = setUpServer();

let owner, templateId, sessionIds;
beforeEach(async () => {
  server.fixedNow = NOW;
  owner = await server.createOwner();
  ({ templateId, sessionIds } = await createWeeklyClass(owner));
});

const applyChange = (change) => owner.post('/schedule/changes', change);
const previewChange = (change) => owner.post('/schedule/changes/preview', change);
const changeFollowing = (index, change) =>
  applyChange({ target: { sessionId: sessionIds[index] }, ...change });
const updateSession = (index, fields) =>
  owner.applyWrite(writes.buildWrite('sessions.update', sessionIds[index], fields));

/** Returns each start as "MM-DD HH:mm" in the studio's zone. */
async function fetchStarts() {
  return (await fetchSessions(owner)).map(({ startsAt }) => {
    const { date, time } = toWallTime(startsAt, 'Europe/London');
    return `${date.slice(5)} ${time}`;
  });
}

async function takeCash(index, { attended }) {
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrites([
    writes.buildPaidCheckIn(sessionIds[index], memberId, 'cash'),
    writes.buildAttendance(sessionIds[index], memberId, { attended }),
  ]);
}

describe('this and following', () => {
  test('moves the chosen session and the later ones, across a clock change', async () => {
    await changeFollowing(1, { action: 'edit', fields: { time: '19:30' } });
    expect(await fetchStarts()).toEqual([
      '03-09 19:00',
      '03-16 19:30',
      '03-23 19:30',
      '03-30 19:30',
    ]);
  });

  test('a move to another day that is sent twice applies once', async () => {
    const change = { action: 'edit', fields: { date: '2027-03-18' } };
    await changeFollowing(1, change);
    await changeFollowing(1, change);
    expect(await fetchStarts()).toEqual([
      '03-09 19:00',
      '03-18 19:00',
      '03-25 19:00',
      '04-01 19:00',
    ]);
  });

  test('leaves an attended session alone and counts it', async () => {
    await takeCash(1, { attended: true });
    const result = await changeFollowing(0, { action: 'edit', fields: { price: 900 } });
    expect(result.attendedCount).toBe(1);
    expect(await fetchSessionValues(owner, 'price')).toEqual([900, 800, 900, 900]);
  });

  test('deletes no session with a payment', async () => {
    await takeCash(2, { attended: false });
    expect(await changeFollowing(0, { action: 'delete' })).toMatchObject({ paidCount: 1 });
    expect(await fetchSessionValues(owner, 'id')).toEqual([sessionIds[2]]);
  });

  test('reaches no session outside the series', async () => {
    const otherId = await owner.applyWrite(
      writes.buildSession('2027-03-17T19:00:00Z', { templateId }),
    );
    await changeFollowing(0, { action: 'delete' });
    expect(await fetchSessionValues(owner, 'id')).toEqual([otherId]);
  });

  test('publishing books the regulars into the sessions that are not cancelled', async () => {
    await owner.applyWrite(writes.buildMember({ assignedTemplateIds: [templateId] }));
    await updateSession(1, { status: 'cancelled' });
    await changeFollowing(0, { action: 'edit', fields: { published: true, bookRegulars: true } });
    const { countsBySessionId } = await owner.get('/schedule/counts', {
      from: '2027-03-01',
      to: '2027-03-31',
    });
    expect(sessionIds.map((id) => countsBySessionId[id].bookedCount)).toEqual([1, 0, 1, 1]);
  });

  test('is refused for a deleted session', async () => {
    await owner.applyWrite(writes.buildWrite('sessions.delete', sessionIds[0], {}));
    await expect(changeFollowing(0, { action: 'cancel' })).rejects.toMatchObject({
      code: 'session_deleted',
    });
  });
});

describe("updating a template's future sessions", () => {
  const applyTemplate = (fields) =>
    applyChange({ action: 'applyTemplate', target: { templateId }, fields });

  test('changes only the edited fields', async () => {
    await updateSession(0, { location: 'The park' });
    await applyTemplate({ price: 900 });
    expect((await fetchSessions(owner))[0]).toMatchObject({ price: 900, location: 'The park' });
  });

  test('leaves past and cancelled sessions alone', async () => {
    await updateSession(2, { status: 'cancelled' });
    server.fixedNow = '2027-03-10T12:00:00.000Z';
    await applyTemplate({ price: 900 });
    expect(await fetchSessionValues(owner, 'price')).toEqual([800, 900, 800, 900]);
  });

  test('a new weekday moves each session within its week, but not into the past', async () => {
    await applyTemplate({ weekday: 1, startTime: '09:00' });
    expect(await fetchStarts()).toEqual([
      '03-09 19:00',
      '03-15 09:00',
      '03-22 09:00',
      '03-29 09:00',
    ]);
  });

  test('a new time does not move an extra session on another weekday', async () => {
    await scheduleDates(owner, templateId, ['2027-04-03'], { time: '10:00' });
    await applyTemplate({ startTime: '19:30' });
    expect((await fetchStarts()).slice(-2)).toEqual(['03-30 19:30', '04-03 10:00']);
  });

  test('clearing the weekday and time changes no session', async () => {
    expect((await applyTemplate({ weekday: null, startTime: null })).sessions).toEqual([]);
  });
});

describe('time off', () => {
  const timeOff = { action: 'cancel', target: { from: '2027-03-16', to: '2027-03-23' } };
  const fetchStatuses = () => fetchSessionValues(owner, 'status');

  test('the preview lists the sessions and changes none', async () => {
    const { sessions } = await previewChange(timeOff);
    expect(sessions.map(({ id }) => id)).toEqual(sessionIds.slice(1, 3));
    expect(await fetchStatuses()).not.toContain('cancelled');
  });

  test('the preview counts a client with two bookings once, and none without an address', async () => {
    for (const email of ['aisha@example.org', null]) {
      const memberId = await owner.applyWrite(writes.buildMember({ email }));
      await owner.applyWrites(
        sessionIds.map((sessionId) =>
          writes.buildWrite('bookings.set', randomUUID(), { sessionId, memberId }),
        ),
      );
    }
    expect((await previewChange(timeOff)).notifiedCount).toBe(1);
  });

  test('includes the first and last day', async () => {
    await applyChange(timeOff);
    expect(await fetchStatuses()).toEqual(['scheduled', 'cancelled', 'cancelled', 'scheduled']);
  });

  test('can be restored', async () => {
    await applyChange(timeOff);
    await applyChange({ ...timeOff, action: 'restore' });
    expect(await fetchStatuses()).not.toContain('cancelled');
  });

  test('refunds the previewed payment and keeps one taken since', async () => {
    await takeCash(1, { attended: false });
    const { payments } = await previewChange(timeOff);
    await takeCash(2, { attended: false });
    await applyChange({ ...timeOff, refundPaymentIds: payments.map(({ id }) => id) });
    expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([
      { sessionId: sessionIds[2] },
    ]);
  });

  test('is refused if it ends before it starts', async () => {
    const target = { from: '2027-03-23', to: '2027-03-16' };
    await expect(applyChange({ ...timeOff, target })).rejects.toMatchObject({ code: 'invalid' });
  });

  test('is refused for an assistant', async () => {
    const assistant = await server.createAssistant(owner);
    await expect(assistant.post('/schedule/changes', timeOff)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('reaches no other studio', async () => {
    const otherOwner = await server.createOwner();
    await otherOwner.post('/schedule/changes', timeOff);
    expect(await fetchStatuses()).not.toContain('cancelled');
  });
});
