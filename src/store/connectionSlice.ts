import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** False if the device has no network or the last request got no response. */
  isReachable: boolean;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** The error code of the last sync, or null if it succeeded. */
  failureCode: string | null;
  /** The queue in memory holds writes that could not be saved on the device. */
  hasUnsavedWrites: boolean;
}

const initialState: ConnectionState = {
  isReachable: true,
  failureCount: 0,
  failureCode: null,
  hasUnsavedWrites: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged: (state, action: PayloadAction<boolean>) => {
      state.isReachable = action.payload;
    },
    syncSucceeded: (state) => {
      state.failureCount = 0;
      state.failureCode = null;
    },
    syncFailed: (state, action: PayloadAction<string>) => {
      state.failureCount += 1;
      state.failureCode = action.payload;
    },
    queueSaveFinished: (state, action: PayloadAction<{ ok: boolean }>) => {
      state.hasUnsavedWrites = !action.payload.ok;
    },
  },
});

export const { reachabilityChanged, syncSucceeded, syncFailed, queueSaveFinished } =
  connectionSlice.actions;
