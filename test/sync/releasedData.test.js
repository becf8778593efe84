import { readdirSync, readFileSync } from 'node:fs';
import { Client } from 'pg';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ensureDatabase } from '../../dev/postgres';
import { StudioClient } from '../../dev/studioClient';
import { COLLECTIONS } from '../../domain/records';
import { addMilliseconds, HOUR_MS } from '../../domain/time';
import { createHttpClient } from '../../src/api/httpClient';
import { TestPhone } from '../support/testPhone';
import { TestServer } from '../support/testServer';

const RELEASES_DIRECTORY = 'test/fixtures/releases';

function getBalances(records) {
  return {
    stampsLeft: records.list('stampCards').find((card) => card.legacy).remaining,
    dueBalance: records.list('members').find((member) => member.firstName === 'Ben').dueBalance,
  };
}

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by release %s', (version) => {
  const readSample = (name) => readFileSync(`${RELEASES_DIRECTORY}/${version}/${name}`, 'utf8');
  const { now, credentials, storage } = JSON.parse(readSample('phone.json'));
  let server;
  let owner;
  let phone;

  beforeEach(async () => {
    server = new TestServer();
    // Later than the sample, so that a mail's retry is due.
    server.fixedNow = addMilliseconds(now, HOUR_MS);
    const client = new Client(await ensureDatabase(server.databaseName));
    await client.connect();
    await client.query(readSample('database.sql'));
    await client.end();
    await server.start();
    owner = new StudioClient(server, credentials.token, credentials.account);

    phone = new TestPhone({
      api: createHttpClient(server.url),
      credentials,
      getNow: server.getNow,
    });
    await phone.storage.multiSet(Object.entries(storage));
    await phone.start();
  });
  afterEach(() => server.stop());

  test('the cache and the database open with the same records in every collection', async () => {
    const records = await owner.fetchSnapshot();
    for (const collection of COLLECTIONS) {
      const cachedRecords = phone.state.data.confirmed.list(collection);
      expect(cachedRecords, collection).not.toHaveLength(0);
      expect(cachedRecords, collection).toHaveLength(records.list(collection).length);
      for (const record of cachedRecords)
        expect(records.get(collection, record.id)).toMatchObject(record);
    }
  });

  test('the legacy card keeps its balance and its old event', async () => {
    const records = await owner.fetchSnapshot();
    expect(records.list('stampCards')).toMatchObject([{ total: 10, remaining: 7 }]);
    expect(records.list('stampEvents')).toMatchObject([{ type: 'use', balanceAfter: null }]);
  });

  test('the queue opens with its refused and unsent writes', () => {
    expect(phone.queue.map((entry) => entry.refusalCode)).toEqual([
      'member_deleted',
      undefined,
      undefined,
    ]);
    expect(getBalances(phone.view)).toEqual({ stampsLeft: 6, dueBalance: 500 });
  });

  test('the unsent writes reach the database', async () => {
    await phone.sync();
    expect(getBalances(await owner.fetchSnapshot())).toEqual({ stampsLeft: 6, dueBalance: 500 });
  });

  test('the unsent mail is delivered', async () => {
    const mail = await vi.waitUntil(
      () => server.inbox.listMessages('chloe@example.org')[0],
      20_000,
    );
    expect(mail.subject).toContain('Booked');
  });
});
