import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildPastClass, getDaysAgo } from '../support/classHistory';
import { setUpServer } from '../support/setUpServer';
import { insertUnsentMail } from '../support/unsentMail';

const server = setUpServer();
let owner;
let keptId;
let mergedId;
let sessionId;

beforeEach(async () => {
  owner = await server.createOwner();
  keptId = await owner.applyWrite(writes.buildMember());
  mergedId = await owner.applyWrite(writes.buildMember({ email: 'aisha@example.org' }));
  sessionId = await owner.applyWrite(writes.buildSession(getDaysAgo(2)));
});

function mergeMembers(request = { keptId, mergedId }, client = owner) {
  return client.post('/members/merge', request);
}

test('cards, dues and old history move to the kept member', async () => {
  await owner.applyWrites([
    writes.buildCardSale(mergedId),
    ...buildPastClass(mergedId, { daysAgo: 200, method: 'stamp' }),
    ...buildPastClass(mergedId, { daysAgo: 100, method: 'due' }),
  ]);

  await mergeMembers();

  const records = await owner.fetchSnapshot();
  const { entries } = await owner.get(`/members/${keptId}/attendance`);
  expect(records.list('members')).toMatchObject([{ id: keptId, dueBalance: 800 }]);
  expect(records.listBy('cardsByMember', keptId)).toMatchObject([{ remaining: 9 }]);
  expect(entries.map((entry) => entry.payment.method)).toEqual(['due', 'stamp']);
});

test('revenue is unchanged where both paid for one class', async () => {
  await owner.applyWrites([
    writes.buildPaidCheckIn(sessionId, keptId, 'cash'),
    writes.buildPaidCheckIn(sessionId, mergedId, 'card'),
  ]);

  await mergeMembers();

  const range = { from: getDaysAgo(4).slice(0, 10), to: getDaysAgo(0).slice(0, 10) };
  expect((await owner.get('/insights', range)).current).toMatchObject({
    revenue: 1600,
    attendance: 1,
  });
});

test('the preview shows an overlap and saves nothing', async () => {
  await owner.applyWrites([
    writes.buildCardSale(keptId, { stampSessionId: sessionId }),
    writes.buildPaidCheckIn(sessionId, mergedId, 'cash'),
  ]);
  const { cursor } = await owner.get('/sync');

  const preview = await owner.get('/members/merge-preview', { keptId, mergedId });

  expect(preview.overlaps).toMatchObject([
    { sessionId, keptPayment: { method: 'cash' }, surplusPayment: { method: 'stamp' } },
  ]);
  expect((await owner.get('/sync')).cursor).toBe(cursor);
});

test('two bookings of one session become one place', async () => {
  await owner.applyWrite(
    writes.buildSession(getDaysAgo(-2), { bookMemberIds: [keptId, mergedId] }),
  );

  await mergeMembers();

  const bookings = (await owner.fetchSnapshot()).list('bookings');
  expect(bookings.filter(({ status }) => status === 'confirmed')).toMatchObject([
    { memberId: keptId },
  ]);
});

test('unsent mail moves to the kept member', async () => {
  await insertUnsentMail(server, owner.studioId, mergedId, 'aisha@example.org');
  await mergeMembers();
  const mails = await server.db
    .selectFrom('mailOutbox')
    .select('memberId')
    .where('studioId', '=', owner.studioId)
    .execute();
  expect(mails).toEqual([{ memberId: keptId }]);
});

test('a late check-in for the merged member applies to the kept one', async () => {
  await mergeMembers();
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, mergedId, 'cash'));
  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ memberId: keptId }]);
});

test('a late check-in follows a chain of two merges', async () => {
  const finalId = await owner.applyWrite(writes.buildMember());
  await mergeMembers();
  await mergeMembers({ keptId: finalId, mergedId: keptId });
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, mergedId, 'cash'));
  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ memberId: finalId }]);
});

test('a repeated merge adds the dues once', async () => {
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, mergedId, 'due'));
  await Promise.all([mergeMembers(), mergeMembers()]);
  expect((await owner.fetchSnapshot()).get('members', keptId).dueBalance).toBe(800);
});

test('a merge whose notes would be too long is refused', async () => {
  await owner.applyWrites([
    writes.buildWrite('members.update', keptId, { notes: 'a'.repeat(2500) }),
    writes.buildWrite('members.update', mergedId, { notes: 'b'.repeat(2500) }),
  ]);
  await expect(mergeMembers()).rejects.toMatchObject({ status: 409, code: 'notes_too_long' });
});

test('a member cannot be merged into themselves', async () => {
  await expect(mergeMembers({ keptId, mergedId: keptId })).rejects.toMatchObject({
    code: 'invalid',
  });
});

test("another studio's member cannot be merged", async () => {
  const otherOwner = await server.createOwner();
  const foreignId = await otherOwner.applyWrite(writes.buildMember());
  await expect(mergeMembers({ keptId, mergedId: foreignId })).rejects.toMatchObject({
    code: 'member_deleted',
  });
});

test('an assistant cannot merge', async () => {
  const assistant = await server.createAssistant(owner);
  await expect(mergeMembers({ keptId, mergedId }, assistant)).rejects.toMatchObject({
    status: 403,
  });
});
