import { sql } from 'kysely';
import range from 'lodash/range';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { startServerProcess } from '../../dev/serverProcess';
import * as writes from '../../dev/writeBuilders';
import { MAX_NOTES_LENGTH } from '../../domain/schemas/member';
import { createHttpClient } from '../../src/api/httpClient';
import { setUpServer } from '../support/setUpServer';
import { createLiveClass, expectConverged, syncInOrder } from './liveClass';

const server = setUpServer();
let owner, assistant, ownerPhone, assistantPhone, memberId, sessionId;

beforeEach(async () => {
  ({ owner, assistant, ownerPhone, assistantPhone, memberId, sessionId } =
    await createLiveClass(server));
  await owner.applyWrite(writes.buildLegacyCard(memberId, { total: 20, remaining: 20 }));
  await syncInOrder(ownerPhone, assistantPhone);
});

/** Starts a release server on the test's database and points `phone` at it. */
async function connectToNewProcess(phone) {
  const serverProcess = await startServerProcess(server.databaseUrl, server.inbox.smtpUrl);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  phone.api = createHttpClient(serverProcess.url);
  return serverProcess;
}

async function countWaitingTransactions() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
  return rows.length;
}

/** Stands in for pg_dump and pg_restore, which a developer's machine may lack. */
async function copyDatabase(sourceName, targetName) {
  await server.stopApi();
  await dropDatabase(targetName);
  await ensureDatabase(targetName, sourceName);
  await server.startApi();
}

async function expectPhonesToConverge() {
  await syncInOrder(ownerPhone, assistantPhone);
  await expectConverged(ownerPhone, owner);
  await expectConverged(assistantPhone, assistant);
}

test('a batch is applied once although the server was killed in the middle of it', async () => {
  const serverProcess = await connectToNewProcess(ownerPhone);
  await ownerPhone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'stamp'));
  await ownerPhone.submitWrite(writes.buildCardSale(memberId));

  await server.db.transaction().execute(async (trx) => {
    // Blocks the server's transaction before it can record the writes' ids and commit.
    await sql`lock table applied_writes in share mode`.execute(trx);
    const synced = ownerPhone.sync();
    await expect.poll(countWaitingTransactions, { timeout: 10_000 }).toBe(1);
    await serverProcess.stop('SIGKILL');
    expect(await synced).toBe(false);
  });
  expect((await owner.fetchSnapshot()).list('payments')).toEqual([]);

  await connectToNewProcess(ownerPhone);
  await expectPhonesToConverge();
  expect(
    ownerPhone.view
      .list('payments')
      .map(({ method }) => method)
      .sort(),
  ).toEqual(['cash', 'stamp']);
});

test('after an older dump is restored, phones drop what it lacks and keep their queues', async () => {
  const dumpName = `${server.databaseName}_dump`;
  onTestFinished(() => dropDatabase(dumpName));
  await copyDatabase(server.databaseName, dumpName);
  const lostMemberId = await owner.applyWrite(writes.buildMember());
  await syncInOrder(ownerPhone, assistantPhone);
  await assistantPhone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));

  await copyDatabase(dumpName, server.databaseName);
  // This write takes the revision number that both phones' cursors hold.
  await syncInOrder(assistantPhone);

  await expectPhonesToConverge();
  expect(ownerPhone.view.get('members', lostMemberId)).toBeUndefined();
  expect(ownerPhone.view.list('payments')).toMatchObject([{ method: 'cash' }]);
});

test('two server processes on one database take each stamp once', async () => {
  const sessions = range(15).map(() => writes.buildSession(server.getNow()));
  await owner.applyWrites(sessions);
  const phones = [ownerPhone, assistantPhone];
  await Promise.all(phones.map(connectToNewProcess));
  await syncInOrder(...phones);

  for (const { docId } of sessions) {
    for (const phone of phones)
      await phone.submitWrite(writes.buildPaidCheckIn(docId, memberId, 'stamp'));
    expect(await Promise.all(phones.map((phone) => phone.sync()))).toEqual([true, true]);
  }

  await expectPhonesToConverge();
  expect(ownerPhone.view.list('stampCards')).toMatchObject([{ remaining: 5, eventCount: 15 }]);
});

test("a backlog above the server's body limit is sent in smaller batches", async () => {
  const notes = '語'.repeat(MAX_NOTES_LENGTH);
  for (let index = 0; index < 400; index++)
    await ownerPhone.submitWrite(writes.buildWrite('members.update', memberId, { notes }));

  await expectPhonesToConverge();
  expect(assistantPhone.view.get('members', memberId).notes).toBe(notes);
});

test('a backlog of more than 500 writes is sent in order', async () => {
  for (const index of range(501))
    await ownerPhone.submitWrite(
      writes.buildWrite('members.update', memberId, { notes: `${index}` }),
    );

  await expectPhonesToConverge();
  expect(assistantPhone.view.get('members', memberId).notes).toBe('500');
});
