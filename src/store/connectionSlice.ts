import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { credentialsChanged } from './authSlice';

export interface ConnectionState {
  /** False if the device reports no network, as in flight mode. */
  hasNetwork: boolean;
  /** False if the device has no network or the last request got no response. */
  isReachable: boolean;
  /** A write has been pending for much longer than a sync usually takes. */
  isSlow: boolean;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** The error code of the last sync, or null if it succeeded or its cause has passed. */
  failureCode: string | null;
  /** The queue in memory holds writes that could not be saved on the device. */
  hasUnsavedWrites: boolean;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isReachable: true,
  isSlow: false,
  failureCount: 0,
  failureCode: null,
  hasUnsavedWrites: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, action: PayloadAction<boolean>) => {
      state.hasNetwork = action.payload;
      if (!action.payload) state.isReachable = false;
    },
    reachabilityChanged: (state, action: PayloadAction<boolean>) => {
      // Any response ends an outage, so the next sync need not wait for a long backoff.
      if (action.payload && !state.isReachable) {
        state.failureCount = Math.min(state.failureCount, 1);
        state.failureCode = null;
      }
      state.isReachable = action.payload;
    },
    slownessChanged: (state, action: PayloadAction<boolean>) => {
      state.isSlow = action.payload;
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
  extraReducers: (builder) => {
    builder.addCase(credentialsChanged, (state, action) => {
      state.failureCount = 0;
      state.failureCode = null;
      if (!action.payload) state.hasUnsavedWrites = false;
    });
  },
});

export const {
  networkChanged,
  reachabilityChanged,
  slownessChanged,
  syncSucceeded,
  syncFailed,
  queueSaveFinished,
} = connectionSlice.actions;
