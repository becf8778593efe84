import isEqual from 'lodash/isEqual';
import { serverApi } from '../api/serverApi';
import type { KeyValueStore } from '../device/storage';
import { credentialsChanged, type Credentials } from '../store/authSlice';
import { dataChanged, EMPTY_DATA, type DataState } from '../store/dataReducer';
import { toAuthor } from '../store/selectors';
import type { AppThunk } from '../store/types';
import { replayQueue } from './replayQueue';
import { createStudioStorage, listStoredStudioIds, type StudioStorage } from './studioStorage';

async function loadData(storage: StudioStorage): Promise<DataState> {
  // An unreadable cache is fetched again. An unreadable queue is an error, never an empty queue.
  const cache = await storage.cache.load().catch(() => null);
  const queue = await storage.queue.load(cache?.confirmedWriteIds ?? []);
  if (!cache) return { ...EMPTY_DATA, queue };

  const view = replayQueue(cache.records, queue, storage.author);
  return { ...EMPTY_DATA, confirmed: cache.records, position: cache.position, queue, view };
}

/**
 * A user who was removed while signed out, or with an expired token, never receives `no_studio`.
 * If the phone holds data of such a studio, returns credentials whose access to it has ended.
 */
async function detectEndedAccess(
  store: KeyValueStore,
  credentials: Credentials,
): Promise<Credentials> {
  const { token, account } = credentials;
  const studioIds = await listStoredStudioIds(store, account.userId);
  const studioId = studioIds.find((id) => id !== account.membership?.studioId);
  if (studioId === undefined) return credentials;

  const membership = { studioId, role: 'assistant' } as const;
  const storage = createStudioStorage(store, { userId: account.userId, ...membership });
  const { queue, position } = await loadData(storage);
  await storage.cache.clear();
  if (queue.length === 0 && position === null) return credentials;
  return { token, account: { ...account, membership }, hasAccessEnded: true };
}

/** Switches to the cache and queue of the user and studio in `requested`. */
export function activateCredentials(requested: Credentials | null): AppThunk {
  return async (dispatch, getState, { runtime, keyValueStore }) => {
    const isNewToken = requested !== null && requested.token !== getState().auth.credentials?.token;
    const credentials = isNewToken ? await detectEndedAccess(keyValueStore, requested) : requested;
    const author = toAuthor(credentials);
    if (!isEqual(author, runtime.storage?.author ?? null)) {
      const storage = author && createStudioStorage(keyValueStore, author);
      const data = storage ? await loadData(storage) : EMPTY_DATA;
      runtime.storage = storage;
      dispatch(dataChanged(data));
      dispatch(serverApi.util.resetApiState());
    }
    dispatch(credentialsChanged(credentials));
    if (credentials?.hasAccessEnded)
      dispatch(dataChanged({ ...EMPTY_DATA, queue: getState().data.queue }));
  };
}

export function saveCredentials(credentials: Credentials | null): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await (credentials ? tokenStore.write(JSON.stringify(credentials)) : tokenStore.clear());
    await dispatch(activateCredentials(credentials));
  };
}
