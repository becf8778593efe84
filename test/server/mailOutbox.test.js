import { sql } from 'kysely';
import { Client } from 'pg';
import { beforeEach, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/postgres';
import { buildMember, buildWrite } from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../domain/time';
import { claimNextMail } from '../../server/mail/outboxRepository';
import { BookingStudio } from '../support/bookingStudio';
import { receiveMail, waitForLog } from '../support/outbox';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';

const server = setUpServer();
let studio;
let sessionId;
let memberId;
let email;

// Each test starts with the SMTP server down and a confirmation whose first attempt has failed.
beforeEach(async () => {
  server.fixedNow = '2027-06-30T09:00:00.000Z';
  email = createEmail('elif');
  studio = await BookingStudio.create(server);
  sessionId = await studio.publishSession();
  await server.inbox.stop();
  await Promise.all([
    waitForLog(server, 'Sending queued mail failed'),
    studio.book(sessionId, 'Elif Kaya', email),
  ]);
  [{ memberId }] = await studio.listRecords('bookings');
});

/** Ends the SMTP outage after `durationMs` and returns the mail that the client then receives. */
async function endOutage(durationMs = MINUTE_MS) {
  await server.inbox.start();
  server.fixedNow = addMilliseconds(server.fixedNow, durationMs);
  return receiveMail(server, email);
}

test('sends the mail after an outage and a restart of the server', async () => {
  await server.restartApi();
  expect(await endOutage()).toHaveLength(1);
});

test('sends a client’s mail in the order in which it was queued', async () => {
  await studio.updateSession(sessionId, { status: 'cancelled' });
  expect(await endOutage()).toMatchObject([
    { subject: expect.stringMatching(/^Booked/) },
    { subject: expect.stringMatching(/^Class cancelled/) },
  ]);
});

test('sends mail that a crashed process had claimed', async () => {
  const claimedAt = addMilliseconds(server.fixedNow, MINUTE_MS);
  const claimed = await claimNextMail(server.db, claimedAt, addMilliseconds(claimedAt, MINUTE_MS));
  expect(claimed.memberId).toBe(memberId);
  expect(await endOutage(2 * MINUTE_MS)).toHaveLength(1);
});

test('drops mail about a class that has ended', async () => {
  expect(await endOutage(2 * DAY_MS)).toEqual([]);
});

test('drops the mail of a deleted member', async () => {
  await studio.owner.applyWrite(buildWrite('members.delete', memberId, {}));
  expect(await endOutage()).toEqual([]);
});

test('drops the mail of a deleted studio', async () => {
  await sql`delete from studios where id = ${studio.owner.studioId}`.execute(server.db);
  expect(await endOutage()).toEqual([]);
});

test('keeps the mail of a member who is merged into another', async () => {
  const keptId = await studio.owner.applyWrite(buildMember());
  await studio.owner.post('/members/merge', { keptId, mergedId: memberId });
  expect(await endOutage()).toHaveLength(1);
});

test('resumes after a database outage', async ({ onTestFinished }) => {
  const admin = new Client(getDatabaseUrl());
  await admin.connect();
  onTestFinished(() => admin.end());
  const { databaseName } = server;

  await admin.query(`alter database ${databaseName} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
  await waitForLog(server, 'Processing the mail outbox failed');
  await admin.query(`alter database ${databaseName} allow_connections true`);

  expect(await endOutage()).toHaveLength(1);
});
