import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/api/account';

/** Stored as one value, so that a token is never paired with another user's queue. */
export interface Credentials {
  token: string;
  account: Account;
  /** The server reported that the user no longer belongs to `account.membership`'s studio. */
  hasAccessEnded?: boolean;
}

export interface AuthState {
  isRestored: boolean;
  credentials: Credentials | null;
  /** The server refused the token. The cache and queue stay usable. */
  isExpired: boolean;
}

const initialState: AuthState = { isRestored: false, credentials: null, isExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    credentialsChanged: (_state, action: PayloadAction<Credentials | null>) => ({
      isRestored: true,
      credentials: action.payload,
      isExpired: false,
    }),
    signInExpired: (state) => {
      state.isExpired = true;
    },
  },
});

export const { credentialsChanged, signInExpired } = authSlice.actions;
