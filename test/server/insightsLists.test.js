import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getTakings } from '../../domain/insights/takings';
import { RecordStore } from '../../domain/store/recordStore';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { setUpServer } from '../support/setUpServer';
import { buildTakingsExample } from '../support/takingsExample';

const NOW = '2027-02-02T12:00:00.000Z';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const server = setUpServer();
let owner;

beforeEach(async () => {
  server.fixedNow = NOW;
  owner = await server.createOwner();
});

function subtractDays(dayCount) {
  return addMilliseconds(NOW, -dayCount * DAY_MS);
}

describe('class history', () => {
  test('pages list each session once when many start together', async () => {
    const sessions = range(70).map((index) => writes.buildSession(subtractDays(5 + (index % 3))));
    await owner.applyWrites(sessions);

    const first = await owner.get('/insights/sessions', JANUARY);
    const second = await owner.get('/insights/sessions', { ...JANUARY, cursor: first.nextCursor });

    const listedIds = [...first.sessions, ...second.sessions].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(sessions.map(({ docId }) => docId).sort());
    expect(second.nextCursor).toBeNull();
  });

  test('a malformed cursor is refused', async () => {
    await expect(
      owner.get('/insights/sessions', { ...JANUARY, cursor: 'yesterday_1' }),
    ).rejects.toMatchObject({ status: 400 });
  });
});

test('the payments of a day before the cached window give its takings', async () => {
  await owner.applyWrites(buildTakingsExample('2026-07-01T23:30:00.000Z'));

  const { records } = await owner.get('/insights/payments', { date: '2026-07-02' });

  expect(getTakings(RecordStore.create(records), '2026-07-02', 'Europe/London')).toMatchObject({
    cash: 8600,
    totalReceived: 9400,
  });
});

describe('lapsed members', () => {
  async function addMemberWithVisits(daysAgo, memberFields) {
    const memberId = await owner.applyWrite(writes.buildMember(memberFields));
    for (const dayCount of daysAgo) {
      const session = writes.buildSession(subtractDays(dayCount), { title: `Class ${dayCount}` });
      await owner.applyWrites([session, writes.buildAttendance(session.docId, memberId)]);
    }
    return memberId;
  }

  async function listLapsedMembers() {
    return (await owner.get('/insights/lapsed-members')).members;
  }

  test('are listed with their last visit, most recent first', async () => {
    const earlierId = await addMemberWithVisits([60, 67, 74, 81]);
    const laterId = await addMemberWithVisits([21, 28, 35]);

    expect(await listLapsedMembers()).toMatchObject([
      { id: laterId, lastSeenAt: subtractDays(21), lastClassTitle: 'Class 21', visitCount: 3 },
      { id: earlierId, lastSeenAt: subtractDays(60), lastClassTitle: 'Class 60', visitCount: 4 },
    ]);
  });

  test('include a member assigned to a class after a single visit', async () => {
    const templateId = await owner.applyWrite(writes.buildClassTemplate());
    const id = await addMemberWithVisits([30], { assignedTemplateIds: [templateId] });

    expect(await listLapsedMembers()).toMatchObject([{ id }]);
  });

  test.each([
    ['seen within three weeks', [20, 28, 35, 42]],
    ['with only two visits', [28, 35]],
    ['last seen over six months ago', [190, 197, 204]],
  ])('exclude a member %s', async (_name, daysAgo) => {
    await addMemberWithVisits(daysAgo);

    expect(await listLapsedMembers()).toEqual([]);
  });

  test('exclude an archived member', async () => {
    const memberId = await addMemberWithVisits([28, 35, 42]);
    await owner.applyWrite(writes.buildWrite('members.update', memberId, { archived: true }));

    expect(await listLapsedMembers()).toEqual([]);
  });

  test('exclude a member who is booked into a future class', async () => {
    const memberId = await addMemberWithVisits([28, 35, 42]);
    const sessionId = await owner.applyWrite(writes.buildSession(addMilliseconds(NOW, DAY_MS)));
    await owner.applyWrite(
      writes.buildWrite('bookings.set', randomUUID(), { sessionId, memberId }),
    );

    expect(await listLapsedMembers()).toEqual([]);
  });
});
