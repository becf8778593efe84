import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { RecordStore } from '../../domain/store/recordStore';
import type { SyncPosition } from '../sync/cacheStorage';
import type { QueueEntry } from '../sync/queueEntry';

export interface DataState {
  /** The records as the server last reported them. */
  confirmed: RecordStore;
  /** `confirmed` with the queue applied. Screens read only this. */
  view: RecordStore;
  queue: readonly QueueEntry[];
  /** Null until the first snapshot arrives. */
  position: SyncPosition | null;
  /** The on-demand loads that were added to `confirmed` since the last snapshot. */
  loadedPaths: readonly string[];
}

const NO_RECORDS = RecordStore.create();

export const EMPTY_DATA: DataState = {
  confirmed: NO_RECORDS,
  view: NO_RECORDS,
  queue: [],
  position: null,
  loadedPaths: [],
};

export const dataChanged = createAction<Partial<DataState>>('data/changed');

/** Not a slice, because Immer would freeze the lazy indexes inside a RecordStore. */
export function dataReducer(state: DataState = EMPTY_DATA, action: UnknownAction): DataState {
  return dataChanged.match(action) ? { ...state, ...action.payload } : state;
}
