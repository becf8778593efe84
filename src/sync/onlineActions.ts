import type { RecordsResponse } from '../../domain/api/sync';
import { COLLECTIONS } from '../../domain/records';
import { RecordDraft } from '../../domain/store/recordDraft';
import { ApiError, type ApiRequest } from '../api/apiClient';
import { sendRequest } from '../api/sendRequest';
import { dataChanged } from '../store/dataReducer';
import { selectPendingCount } from '../store/selectors';
import type { AppThunk } from '../store/types';
import { retryWrite } from './queueActions';
import { replayQueue } from './replayQueue';
import { sendStudioRequest } from './studioRequest';
import { syncNow } from './syncNow';

/** Adds the records of a GET route that returns a RecordsResponse to the confirmed records. */
export function loadRecords(path: string): AppThunk {
  return (dispatch, getState, { runtime }) =>
    runtime.mutex.runExclusive(async () => {
      const { storage } = runtime;
      if (!storage || getState().data.loadedPaths.includes(path)) return;
      const { records } = await dispatch(
        sendStudioRequest<RecordsResponse>(storage, { method: 'GET', path }),
      );

      // Records that the phone already holds are left to the next pull, which keeps them in order.
      const { confirmed: previous, queue, loadedPaths } = getState().data;
      const draft = new RecordDraft(previous);
      for (const collection of COLLECTIONS) {
        for (const record of records[collection] ?? []) {
          if (!previous.get(collection, record.id)) draft.put(collection, record);
        }
      }
      const confirmed = previous.applyChanges(draft.toChangeSet());
      dispatch(
        dataChanged({
          confirmed,
          view: replayQueue(confirmed, queue, storage.author),
          loadedPaths: [...loadedPaths, path],
        }),
      );
    });
}

/** Runs an online command: sends the queue first, and pulls the command's changes afterwards. */
export function runCommand<T>(request: ApiRequest): AppThunk<Promise<T>> {
  return async (dispatch, getState) => {
    if (selectPendingCount(getState()) > 0 && !(await dispatch(syncNow()))) {
      throw new ApiError(0, getState().connection.failureCode ?? 'unreachable');
    }
    const response = await dispatch(sendRequest<T>(request));
    await dispatch(syncNow());
    return response;
  };
}

/** Retries a refused write and reports the result. Without a connection, the retry stays queued. */
export function retryAndSync(
  writeId: string,
): AppThunk<Promise<{ isSent: boolean; refusalCode?: string }>> {
  return async (dispatch, getState) => {
    const retryId = await dispatch(retryWrite(writeId));
    const isSent = await dispatch(syncNow());
    const retry = getState().data.queue.find(({ write }) => write.id === retryId);
    return { isSent, refusalCode: retry?.refusalCode };
  };
}
