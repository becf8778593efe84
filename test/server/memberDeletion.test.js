import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildPastClass, getDaysAgo } from '../support/classHistory';
import { listTablesContaining } from '../support/databaseDump';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';
import { insertUnsentMail } from '../support/unsentMail';

const server = setUpServer();
let owner;
let details;
let memberId;

/** Gives the member a record of every kind: £78 of revenue, £5 of dues collected and a review. */
beforeEach(async () => {
  owner = await server.createOwner();
  const email = createEmail('zelda');
  details = { firstName: 'Zelda', lastName: email.split('@')[0].toUpperCase(), email };
  memberId = await owner.applyWrite(writes.buildMember(details));
  const [session, cashCheckIn] = buildPastClass(memberId, { daysAgo: 60, method: 'cash' });
  const nextSession = writes.buildSession(getDaysAgo(-3), { published: true });
  await owner.applyWrites([
    writes.buildWrite('studios.update', owner.studioId, { bookingEnabled: true }),
    writes.buildCardSale(memberId),
    session,
    cashCheckIn,
    writes.buildPaidCheckIn(session.docId, memberId, 'card'),
    ...buildPastClass(memberId, { daysAgo: 2, method: 'stamp' }),
    ...buildPastClass(memberId, { daysAgo: 1, method: 'due' }),
    writes.buildSettlement(memberId, 500),
    nextSession,
  ]);
  const [{ slug }] = (await owner.fetchSnapshot()).list('studios');
  await owner.post(`/public/${slug}/bookings`, {
    sessionId: nextSession.docId,
    name: `Zelda ${details.lastName}`,
    email,
  });
});

function deleteMember(client, query) {
  return client.send({ method: 'DELETE', path: `/members/${memberId}`, query });
}

async function findMember() {
  return (await owner.fetchSnapshot()).get('members', memberId);
}

test('the preview counts what leaves the reports', async () => {
  expect(await owner.get(`/members/${memberId}/deletion-preview`)).toEqual({
    attendanceCount: 3,
    paymentCount: 5,
    cardCount: 1,
    bookingCount: 1,
    revenue: 7800,
    duesCollected: 500,
  });
});

test("after a deletion, the member's name and address are nowhere in the database", async () => {
  await insertUnsentMail(server, owner.studioId, memberId, details.email);
  const personalTexts = [details.lastName, details.email];
  expect(await listTablesContaining(server.db, ...personalTexts)).toEqual(
    expect.arrayContaining(['bookings', 'mail_outbox', 'members']),
  );

  await deleteMember(owner);

  expect(await listTablesContaining(server.db, ...personalTexts)).toEqual([]);
});

test("after a deletion, only tombstones hold the member's id or their card's", async () => {
  const [card] = (await owner.fetchSnapshot()).list('stampCards');
  await deleteMember(owner);
  expect(await listTablesContaining(server.db, memberId, card.id)).toEqual(['tombstones']);
});

test("a deletion leaves another member's payment in the same class", async () => {
  const [session, checkIn] = buildPastClass(memberId, { daysAgo: 3, method: 'cash' });
  const otherId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrites([
    session,
    checkIn,
    writes.buildPaidCheckIn(session.docId, otherId, 'cash'),
  ]);

  await deleteMember(owner);

  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ memberId: otherId }]);
});

test('a deletion is refused if money arrived after its preview', async () => {
  await owner.applyWrite(writes.buildSettlement(memberId, 300));
  await expect(deleteMember(owner, { seenTotalReceived: 8300 })).rejects.toMatchObject({
    status: 409,
    code: 'payments_changed',
  });
  expect(await findMember()).toBeDefined();
});

test('a repeated deletion succeeds', async () => {
  await deleteMember(owner, { seenTotalReceived: 8300 });
  await deleteMember(owner, { seenTotalReceived: 8300 });
  expect(await findMember()).toBeUndefined();
});

test('a late write does not recreate a deleted member', async () => {
  await deleteMember(owner);
  const result = await owner.tryWrite(writes.buildWrite('members.set', memberId, details));
  expect(result.code).toBe('member_deleted');
});

test('an assistant cannot delete a member', async () => {
  await expect(deleteMember(await server.createAssistant(owner))).rejects.toMatchObject({
    status: 403,
  });
});

test("another studio's request deletes nothing", async () => {
  await deleteMember(await server.createOwner());
  expect(await findMember()).toBeDefined();
});

test('archiving keeps the history, cards and dues', async () => {
  const previewPath = `/members/${memberId}/deletion-preview`;
  const previousSummary = await owner.get(previewPath);

  await owner.applyWrite(writes.buildWrite('members.update', memberId, { archived: true }));

  expect(await owner.get(previewPath)).toEqual(previousSummary);
  expect(await findMember()).toMatchObject({ archived: true, dueBalance: 300 });
});
