import { ApiError } from '../api/apiClient';
import { syncFailed, syncSucceeded } from '../store/connectionSlice';
import type { AppThunk } from '../store/types';
import { saveCredentials } from './credentials';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import type { StudioStorage } from './studioStorage';

/** Drops the studio's records. The queue stays until the user has seen it. */
function endAccess(storage: StudioStorage): AppThunk {
  return async (dispatch, getState) => {
    const { credentials } = getState().auth;
    if (credentials) await dispatch(saveCredentials({ ...credentials, hasAccessEnded: true }));
    await storage.cache.clear();
  };
}

function runSync(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { runtime }) => {
    const { storage } = runtime;
    const { isExpired, credentials } = getState().auth;
    if (!storage || isExpired || credentials?.hasAccessEnded) return false;
    try {
      // A pull follows only a successful push, so no write is replayed on top of its own result.
      await dispatch(pullChanges(storage, await dispatch(pushQueue(storage))));
      dispatch(syncSucceeded());
      return true;
    } catch (error) {
      if (runtime.storage !== storage) return false;
      const code = error instanceof ApiError ? error.code : 'internal';
      dispatch(syncFailed(code));
      // If storage fails here, the next sync or `forgetStudio` repeats the work.
      if (code === 'no_studio') await dispatch(endAccess(storage)).catch(() => undefined);
      return false;
    }
  };
}

/** Pushes, then pulls. Resolves with whether both succeeded. Calls during a sync share the next. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { runtime }) => {
    runtime.waitingSync ??= runtime.mutex.runExclusive(() => {
      runtime.waitingSync = null;
      return dispatch(runSync());
    });
    return runtime.waitingSync;
  };
}
