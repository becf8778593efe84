import isEqual from 'lodash/isEqual';
import { serverApi } from '../api/serverApi';
import { credentialsChanged, type Credentials } from '../store/authSlice';
import { dataChanged, EMPTY_DATA, type DataState } from '../store/dataReducer';
import { toAuthor } from '../store/selectors';
import type { AppThunk } from '../store/types';
import { replayQueue } from './replayQueue';
import { createStudioStorage, type StudioStorage } from './studioStorage';

async function loadData(storage: StudioStorage): Promise<DataState> {
  // An unreadable cache is fetched again. An unreadable queue is an error, never an empty queue.
  const [cache, storedQueue] = await Promise.all([
    storage.cache.load().catch(() => null),
    storage.queue.load(),
  ]);
  if (!cache) return { ...EMPTY_DATA, queue: storedQueue };

  const confirmedWriteIds = new Set(cache.confirmedWriteIds);
  const queue = storedQueue.filter(({ write }) => !confirmedWriteIds.has(write.id));
  const view = replayQueue(cache.records, queue, storage.author);
  return { ...EMPTY_DATA, confirmed: cache.records, position: cache.position, queue, view };
}

/** Switches to the cache and queue of the user and studio in `credentials`. */
export function activateCredentials(credentials: Credentials | null): AppThunk {
  return async (dispatch, _getState, { runtime, keyValueStore }) => {
    const author = toAuthor(credentials);
    if (!isEqual(author, runtime.storage?.author ?? null)) {
      const storage = author && createStudioStorage(keyValueStore, author);
      const data = storage ? await loadData(storage) : EMPTY_DATA;
      runtime.storage = storage;
      dispatch(dataChanged(data));
      dispatch(serverApi.util.resetApiState());
    }
    dispatch(credentialsChanged(credentials));
  };
}

export function saveCredentials(credentials: Credentials | null): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await (credentials ? tokenStore.write(JSON.stringify(credentials)) : tokenStore.clear());
    await dispatch(activateCredentials(credentials));
  };
}
