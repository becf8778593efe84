import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { parseStoredJson } from '../device/storage';
import { ACCENT_NAMES } from '../theme/colors';
import type { AppThunk } from './types';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('indigo'),
});

/** Settings of this phone, independent of the account. */
export type Preferences = z.output<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export function restorePreferences(): AppThunk {
  return async (dispatch, _getState, { keyValueStore }) => {
    const stored = parseStoredJson(preferencesSchema, await keyValueStore.getItem(STORAGE_KEY));
    if (stored) dispatch(preferencesChanged(stored));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { keyValueStore }) => {
    dispatch(preferencesChanged(changes));
    await keyValueStore.multiSet([[STORAGE_KEY, JSON.stringify(getState().preferences)]]);
  };
}
