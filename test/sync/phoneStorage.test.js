import sumBy from 'lodash/sumBy';
import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { selectSyncStatus } from '../../src/store/selectors';
import { saveQueue } from '../../src/sync/studioStorage';
import { FakeApi } from '../support/fakeApi';
import { TestPhone } from '../support/testPhone';

let api, phone, memberId, sessionId;

/** Queues a stamp that is then changed to cash. Replaying both twice would add stamp events. */
async function openPhoneWithQueue() {
  api = new FakeApi();
  memberId = api.studio.applyWrite(writes.buildMember());
  sessionId = api.studio.applyWrite(writes.buildSession(api.studio.getNow()));
  api.studio.applyWrite(writes.buildLegacyCard(memberId));
  phone = await TestPhone.open({ api, credentials: api.getCredentials('owner') });
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'stamp'));
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
}

beforeEach(openPhoneWithQueue);

function expectWritesShownOnce() {
  expect(phone.view.list('payments')).toMatchObject([{ method: 'cash' }]);
  expect(phone.view.list('stampCards')).toMatchObject([{ remaining: 7, eventCount: 2 }]);
  expect(phone.view.list('reviews')).toEqual([]);
}

function findKey(part) {
  return [...phone.storage.values.keys()].find((key) => key.includes(part));
}

function changeValue(keyPart, getValue) {
  const key = findKey(keyPart);
  phone.storage.values.set(key, getValue(phone.storage.values.get(key)));
}

function limitStorage(freeLength) {
  const getLength = (entries) => sumBy([...new Map(entries).values()], 'length');
  const capacity = getLength(phone.storage.values) + freeLength;
  phone.onStorageCall = (method, entries) => {
    if (method === 'multiSet' && getLength([...phone.storage.values, ...entries]) > capacity)
      throw new Error('database or disk is full');
  };
}

test('the app starts with its records and queue, and without a request', async () => {
  api.requests = [];
  await phone.start();
  expectWritesShownOnce();
  expect(api.requests).toEqual([]);
});

test('a kill before any storage call of a sync neither loses nor repeats a write', async () => {
  for (let killIndex = 0, isSynced = false; !isSynced; killIndex++) {
    await openPhoneWithQueue();
    let callIndex = 0;
    phone.onStorageCall = () => callIndex++ === killIndex && phone.kill();
    isSynced = await phone.sync();
    phone.onStorageCall = null;
    await phone.start();
    expectWritesShownOnce();
  }
});

test('confirmed writes are not replayed when two pulls in a row are killed', async () => {
  phone.onStorageCall = (method) => method === 'multiRemove' && phone.kill();
  await phone.sync();
  await phone.start();
  api.studio.applyWrite(writes.buildMember());
  await phone.sync();
  await phone.start();
  expectWritesShownOnce();
});

test('a superseded refused write does not return after a kill', async () => {
  api.refusalCode = 'session_closed';
  await phone.sync();
  phone.onStorageCall = (method) => method === 'multiRemove' && phone.kill();
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'card'));
  await phone.start();
  expect(phone.queue).toMatchObject([{ write: { payload: { payment: { method: 'card' } } } }]);
});

describe.each([
  ['a truncated shard', '/members/', (json) => json.slice(0, 20)],
  ['a shard that lost its records', '/members/', () => '[]'],
  ['a missing shard', '/sessions/', () => null],
  ['an unreadable manifest', '/manifest', () => '{'],
  [
    'another format version',
    '/manifest',
    (json) => JSON.stringify({ ...JSON.parse(json), version: 0 }),
  ],
])('a cache with %s', (_name, keyPart, getValue) => {
  test('is fetched again, and the queue is sent', async () => {
    changeValue(keyPart, getValue);
    await phone.start();
    expect(phone.state.data.position).toBeNull();

    await phone.sync();
    await phone.start();
    expectWritesShownOnce();
  });
});

test('a queue entry of an unknown version stays in storage and blocks no other', async () => {
  changeValue('queue/', (json) => JSON.stringify({ ...JSON.parse(json), version: 2 }));
  await phone.start();
  await phone.sync();

  expect(api.studio.records.list('payments')).toMatchObject([{ method: 'cash' }]);
  expect(findKey('queue/')).toBeDefined();
});

describe('a full store', () => {
  test('gives up the cache to save a new write', async () => {
    limitStorage(0);
    await phone.submitWrite(writes.buildMember());
    expect(selectSyncStatus(phone.state)).toBeNull();

    await phone.start();
    expect(phone.queue).toHaveLength(3);
  });

  test('keeps no cache that lacks the results of dequeued writes', async () => {
    limitStorage(0);
    expect(await phone.sync()).toBe(true);

    expectWritesShownOnce();
    expect(findKey('cache/')).toBeUndefined();
  });

  test('replaces the cache if there is room for only one copy', async () => {
    await phone.sync();
    api.studio.applyWrite(writes.buildWrite('members.update', memberId, { firstName: 'Al' }));
    limitStorage(0);
    await phone.sync();
    await phone.start();

    expect(phone.view.get('members', memberId).firstName).toBe('Al');
  });

  test('reports a write that it cannot save until a retry saves it', async () => {
    limitStorage(-Infinity);
    await phone.submitWrite(writes.buildMember());
    expect(selectSyncStatus(phone.state)).toBe('unsaved');

    limitStorage(Infinity);
    await phone.dispatch(saveQueue());
    expect(selectSyncStatus(phone.state)).toBeNull();
    await phone.start();
    expect(phone.queue).toHaveLength(3);
  });
});
