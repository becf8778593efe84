import type { PullResponse } from '../../domain/api/sync';
import type { ChangeSet, Instant } from '../../domain/records';
import { RecordDraft } from '../../domain/store/recordDraft';
import { RecordStore } from '../../domain/store/recordStore';
import { toLocalDate } from '../../domain/time';
import { dataChanged, type DataState } from '../store/dataReducer';
import type { AppThunk } from '../store/types';
import type { SyncPosition } from './cacheStorage';
import { replayQueue } from './replayQueue';
import { sendStudioRequest } from './studioRequest';
import { saveQueue, type StudioStorage } from './studioStorage';

/** On a slow connection, a large snapshot would exceed the default timeout on every attempt. */
const SNAPSHOT_RETRY_TIMEOUT_MS = 60_000;

interface PullResult {
  records: RecordStore;
  position: SyncPosition;
  /** Null if a snapshot replaced all records. */
  changeSet: ChangeSet | null;
}

/** Returns null once a day, so that a fresh snapshot moves the cached window. */
function getResumePosition({ position, confirmed }: DataState, now: Instant): SyncPosition | null {
  const timeZone = confirmed.list('studios')[0]?.timeZone;
  if (!position || !timeZone) return null;
  return toLocalDate(position.snapshotAt, timeZone) === toLocalDate(now, timeZone)
    ? position
    : null;
}

/** Fetches every page before any is applied, because one page alone can be inconsistent. */
function fetchChanges(storage: StudioStorage): AppThunk<Promise<PullResult>> {
  return async (dispatch, getState, { getNow }) => {
    const { confirmed } = getState().data;
    const position = getResumePosition(getState().data, getNow());
    const isSnapshotRetry = position === null && getState().connection.failureCount > 0;
    const timeoutMs = isSnapshotRetry ? SNAPSHOT_RETRY_TIMEOUT_MS : undefined;
    const draft = new RecordDraft(confirmed);
    let page: PullResponse | undefined;
    do {
      const query = { since: page?.cursor ?? position?.cursor };
      page = await dispatch(
        sendStudioRequest<PullResponse>(storage, {
          method: 'GET',
          path: '/sync',
          query,
          timeoutMs,
        }),
      );
      if (!page.snapshot) draft.addChanges(page);
    } while (page.more);

    const { cursor, window } = page;
    if (window) {
      return {
        records: RecordStore.create(page.changes),
        position: { cursor, window, snapshotAt: getNow() },
        changeSet: null,
      };
    }
    if (!position) throw new Error('GET /sync without a cursor returned no snapshot window');
    const changeSet = draft.toChangeSet();
    return {
      records: confirmed.applyChanges(changeSet),
      position: { ...position, cursor },
      changeSet,
    };
  };
}

/** Applies the server's changes and dequeues the writes in `acceptedIds`, whose results they include. */
export function pullChanges(storage: StudioStorage, acceptedIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    const { records, position, changeSet } = await dispatch(fetchChanges(storage));
    const previous = getState().data;
    const isUnchanged = changeSet !== null && position.cursor === previous.position?.cursor;
    if (isUnchanged && acceptedIds.length === 0) return;

    const confirmedIds = new Set(acceptedIds);
    const queue = previous.queue.filter(({ write }) => !confirmedIds.has(write.id));
    dispatch(
      dataChanged({
        confirmed: records,
        view: replayQueue(records, queue, storage.author),
        queue,
        position,
        loadedPaths: changeSet ? previous.loadedPaths : [],
      }),
    );

    // A failing store costs only the cache: the records stay in memory and on the server.
    await storage.queue
      .confirmWrites(acceptedIds, (confirmedWriteIds) =>
        storage.cache.save({ records, position, confirmedWriteIds }, changeSet),
      )
      .catch(() => undefined);
    await dispatch(saveQueue());
  };
}
