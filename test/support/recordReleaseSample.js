import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import * as writes from '../../dev/writeBuilders';
import { version } from '../../package.json';
import { BookingStudio } from './bookingStudio';
import { TestPhone } from './testPhone';
import { STUDIO_DETAILS, TestServer } from './testServer';

const NOW = '2027-01-05T18:00:00.000Z';

async function populateStudio(server) {
  const owner = await server.signIn('owner@example.org');
  await owner.createStudio(STUDIO_DETAILS);
  await server.createAssistant(owner);
  const [aisha, ben] = ['Aisha', 'Ben'].map((firstName) => writes.buildMember({ firstName }));
  const template = writes.buildClassTemplate({ addRegularIds: [aisha.docId, ben.docId] });
  const session = writes.buildSession(NOW, { templateId: template.docId });
  const oldUse = { type: 'use', delta: -1, at: '2026-11-03T18:00:00.000Z' };
  await owner.applyWrites([
    aisha,
    ben,
    template,
    session,
    writes.buildCardTemplate(),
    writes.buildLegacyCard(aisha.docId, { total: 10, remaining: 7, events: [oldUse] }),
    // The due replaces cash that its write had not seen, which leaves a review.
    writes.buildPaidCheckIn(session.docId, ben.docId, 'cash'),
    writes.buildPaidCheckIn(session.docId, ben.docId, 'due'),
  ]);

  // With the inbox stopped, the confirmation stays in the outbox.
  await server.inbox.stop();
  const studio = await BookingStudio.create(server, owner);
  await studio.book(await studio.publishSession(), 'Chloé Martin', 'chloe@example.org');
  return { owner, sessionId: session.docId, aishaId: aisha.docId, benId: ben.docId };
}

/** Leaves one refused and two unsent writes in the phone's queue. */
async function populatePhone(server, { owner, sessionId, aishaId, benId }) {
  const deletedId = await owner.applyWrite(writes.buildMember({ firstName: 'Dan' }));
  const phone = await TestPhone.connect(server, owner);
  await owner.applyWrite(writes.buildWrite('members.delete', deletedId, {}));
  await phone.submitWrite(writes.buildAttendance(sessionId, deletedId));
  await phone.sync();
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, aishaId, 'stamp'));
  await phone.submitWrite(writes.buildSettlement(benId, 300));
  return {
    now: NOW,
    credentials: JSON.parse(await phone.tokenStore.read()),
    storage: Object.fromEntries(phone.storage.values),
  };
}

/** Records what this version stores, for test/sync/releasedData.test.js. Needs pg_dump. */
async function recordReleaseSample() {
  const outputDirectory = `test/fixtures/releases/${version}`;
  const server = new TestServer();
  server.fixedNow = NOW;
  await server.start();
  try {
    const phone = await populatePhone(server, await populateStudio(server));
    const dump = execFileSync('pg_dump', [
      '--inserts',
      '--no-owner',
      '--no-privileges',
      server.databaseUrl,
    ]);
    mkdirSync(outputDirectory, { recursive: true });
    // Without psql's backslash commands, the dump loads through any client.
    const statements = String(dump).replace(/^(\\.*|--.*)?\n/gm, '');
    // The "wx" flag refuses to overwrite a released sample.
    writeFileSync(`${outputDirectory}/database.sql`, statements, { flag: 'wx' });
    writeFileSync(`${outputDirectory}/phone.json`, JSON.stringify(phone, null, 2), { flag: 'wx' });
  } finally {
    await server.stop();
  }
}

recordReleaseSample();
