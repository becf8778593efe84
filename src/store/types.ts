import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { Instant } from '../../domain/records';
import type { ApiClient } from '../api/apiClient';
import type { KeyValueStore, TokenStore } from '../device/storage';
import type { StudioStorage } from '../sync/studioStorage';
import type { AuthState } from './authSlice';
import type { ConnectionState } from './connectionSlice';
import type { DataState } from './dataReducer';
import type { Preferences } from './preferencesSlice';

export interface StoreDependencies {
  api: ApiClient;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  getNow: () => Instant;
  createId: () => string;
}

export interface SyncRuntime {
  /** The storage of the signed-in user's studio. Replaced when either changes. */
  storage: StudioStorage | null;
  /** Serializes everything that changes the confirmed records. */
  mutex: Mutex;
  /** A sync that has been requested and has not started. */
  waitingSync: Promise<boolean> | null;
}

export interface ThunkContext extends StoreDependencies {
  runtime: SyncRuntime;
}

export interface RootState {
  auth: AuthState;
  connection: ConnectionState;
  data: DataState;
  preferences: Preferences;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<T = Promise<void>> = ThunkAction<T, RootState, ThunkContext, UnknownAction>;
