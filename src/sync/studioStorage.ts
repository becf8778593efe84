import uniq from 'lodash/uniq';
import type { Author } from '../../domain/writes/context';
import type { KeyValueStore } from '../device/storage';
import { queueSaveFinished } from '../store/connectionSlice';
import type { AppThunk } from '../store/types';
import { CacheStorage } from './cacheStorage';
import { QueueStorage } from './queueStorage';

/** The cache and queue of one user in one studio. */
export interface StudioStorage {
  author: Author;
  cache: CacheStorage;
  queue: QueueStorage;
}

export function createStudioStorage(store: KeyValueStore, author: Author): StudioStorage {
  const ownerPath = `${author.userId}/${author.studioId}/`;
  return {
    author,
    cache: new CacheStorage(store, `cache/${ownerPath}`),
    queue: new QueueStorage(store, `queue/${ownerPath}`),
  };
}

/** Lists the studios for which `store` holds a cache or queue of `userId`. */
export async function listStoredStudioIds(store: KeyValueStore, userId: string): Promise<string[]> {
  const keyPattern = new RegExp(`^(?:cache|queue)/${userId}/([^/]+)/`);
  return uniq((await store.getAllKeys()).flatMap((key) => keyPattern.exec(key)?.[1] ?? []));
}

/** Saves the queue. If the store is full, deletes the cache to make room and tries again. */
export function saveQueue(): AppThunk {
  return async (dispatch, getState, { runtime }) => {
    const { storage } = runtime;
    if (!storage) return;
    const { queue } = getState().data;
    try {
      await storage.queue.save(queue).catch(async () => {
        await storage.cache.clear();
        // Writes may have been queued meanwhile, and saving the older queue would delete them.
        await storage.queue.save(runtime.storage === storage ? getState().data.queue : queue);
      });
      dispatch(queueSaveFinished({ ok: true }));
    } catch {
      dispatch(queueSaveFinished({ ok: false }));
    }
  };
}
