import { RecordStore } from '../../domain/store/recordStore';
import { ApiError } from '../api/apiClient';
import { syncFailed, syncSucceeded } from '../store/connectionSlice';
import { dataChanged } from '../store/dataReducer';
import type { AppThunk } from '../store/types';
import { saveCredentials } from './credentials';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import type { StudioStorage } from './studioStorage';

/** Keeps only the studio record, whose currency and zone are needed to list unsent writes. */
function endAccess(storage: StudioStorage): AppThunk {
  return async (dispatch, getState) => {
    const { credentials } = getState().auth;
    const { confirmed, position } = getState().data;
    if (credentials) await dispatch(saveCredentials({ ...credentials, hasAccessEnded: true }));
    const records = RecordStore.create({ studios: [...confirmed.list('studios')] });
    dispatch(dataChanged({ confirmed: records, view: records }));
    if (position) await storage.cache.save({ records, position, confirmedWriteIds: [] }, null);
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
      if (code === 'no_studio') await dispatch(endAccess(storage));
      else dispatch(syncFailed(code));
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
