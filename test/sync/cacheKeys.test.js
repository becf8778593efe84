import { beforeEach, expect, test } from 'vitest';
import { CacheStorage } from '../../src/sync/cacheStorage';
import { createMemoryKeyValueStore } from '../support/memoryStorage';
import { MemoryStudio } from '../support/memoryStudio';

const REPORTS_KEY = 'cache/user/studio/insights';
const CONTENTS = {
  records: new MemoryStudio().records,
  position: {
    cursor: '1.tag',
    window: { from: '2027-01-01', to: '2027-01-29' },
    snapshotAt: '2027-01-15T09:00:00.000Z',
  },
  confirmedWriteIds: [],
};

let store;
let cache;

beforeEach(async () => {
  store = createMemoryKeyValueStore();
  cache = new CacheStorage(store, 'cache/user/studio/');
  await cache.save(CONTENTS, null);
  await store.multiSet([[REPORTS_KEY, '[]']]);
});

test('saving the cache keeps the saved reports', async () => {
  await cache.save(CONTENTS, null);

  expect(await store.getItem(REPORTS_KEY)).toBe('[]');
});

test('clearing the cache removes the saved reports', async () => {
  await cache.clear();

  expect(await store.getItem(REPORTS_KEY)).toBeNull();
});
